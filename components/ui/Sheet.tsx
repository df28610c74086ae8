import {
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheetTimingConfigs,
} from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '@/hooks/useAndroidBack';
import { usePalette } from '@/hooks/usePalette';
import { CONTENT_WIDTH_LIMIT, RADIUS, SCREEN_PADDING, SPACING } from '@/theme/layout';
import { DURATION_MS } from '@/theme/motion';

import { InsideSheetContext } from './sheetContext';
import { useSheetRegistration } from './SheetHost';
import { SheetScrim } from './SheetScrim';

const LIST_SNAP_POINTS = ['85%'];

interface SheetProps {
  label: string;
  /** Set to true to slide the sheet away. */
  isClosing: boolean;
  /** Called once the sheet has had the time to slide away, whoever closed it. Unmount the sheet and navigate then. */
  onClosed(): void;
  /** True when `children` holds its own `BottomSheetFlatList`; the sheet then has a fixed height. */
  hasList?: boolean;
  children: ReactNode;
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const palette = usePalette();
  return <View style={[style, styles.background, { backgroundColor: palette.card }]} />;
}

function SheetHandle(): ReactElement {
  const palette = usePalette();
  return <View style={[styles.handle, { backgroundColor: palette.controlBorder }]} />;
}

/** A bottom sheet that opens when it mounts. */
export function Sheet({ label, isClosing, onClosed, hasList = false, children }: SheetProps): ReactElement {
  const modalRef = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const animationConfigs = useBottomSheetTimingConfigs({ duration: DURATION_MS.normal });
  const [isCloseRequested, setIsCloseRequested] = useState(false);
  const closeSheet = (): void => setIsCloseRequested(true);
  const shouldClose = isClosing || isCloseRequested;
  // The library keeps the callbacks that it had before the dismissal, so its event goes through state.
  const [isClosed, setIsClosed] = useState(false);
  const reportClosed = useEffectEvent(onClosed);

  const { isCovered } = useSheetRegistration();
  useAndroidBack(closeSheet);
  useEffect(() => {
    if (!shouldClose) return modalRef.current?.present();
    modalRef.current?.dismiss({ duration: DURATION_MS.sheetExit });
    // The library never calls onDismiss for a sheet that is dismissed before it starts to open.
    const timeout = setTimeout(() => setIsClosed(true), DURATION_MS.sheetExit);
    return () => clearTimeout(timeout);
  }, [shouldClose]);
  useEffect(() => {
    if (isClosed) reportClosed();
  }, [isClosed]);

  const content = (
    <View
      role="dialog"
      aria-label={label}
      aria-modal
      aria-hidden={isCovered}
      onAccessibilityEscape={closeSheet}
      style={[styles.content, hasList && styles.fill]}
    >
      <InsideSheetContext value>{children}</InsideSheetContext>
    </View>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      // By default the sheet is one accessibility element, which hides its controls.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={animationConfigs}
      backdropComponent={SheetScrim}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      enableDynamicSizing={!hasList}
      snapPoints={hasList ? LIST_SNAP_POINTS : undefined}
      enableBlurKeyboardOnGesture
      keyboardBlurBehavior="restore"
      stackBehavior="push"
      topInset={insets.top + SPACING.lg}
      style={{ marginHorizontal: Math.max(width - CONTENT_WIDTH_LIMIT, 0) / 2 }}
      onDismiss={() => setIsClosed(true)}
    >
      {hasList ? (
        content
      ) : (
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.md }}
        >
          {content}
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: RADIUS.xl, borderTopRightRadius: RADIUS.xl },
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    marginVertical: SPACING.md,
    borderRadius: RADIUS.pill,
    opacity: 0.5,
  },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_PADDING },
  fill: { flex: 1 },
});
