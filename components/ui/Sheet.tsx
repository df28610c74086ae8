import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
  useBottomSheetTimingConfigs,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { type ReactElement, type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '@/hooks/useAndroidBack';
import { usePalette } from '@/hooks/usePalette';
import { CONTENT_WIDTH_LIMIT, RADIUS, SCREEN_PADDING, SPACING } from '@/theme/layout';
import { DURATION_MS } from '@/theme/motion';

import { useOverlay } from './OverlayHost';
import { SheetScrim } from './SheetScrim';
import { blockTouches } from './TouchGuard';

const LIST_SNAP_POINTS = ['90%'];

export interface SheetControls {
  /** Starts the close animation. */
  close(): void;
}

interface SheetProps {
  ref?: Ref<SheetControls>;
  label: string;
  /** Called after the close animation ends. The parent unmounts the sheet then, or at any earlier time. */
  onClose(): void;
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

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({ ref, label, onClose, hasList = false, children }: SheetProps): ReactElement {
  const sheetRef = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const animationConfigs = useBottomSheetTimingConfigs({ duration: DURATION_MS.normal });
  const { isCovered } = useOverlay('sheet');

  function closeSheet(): void {
    blockTouches();
    Keyboard.dismiss();
    sheetRef.current?.forceClose({ duration: DURATION_MS.sheetExit });
  }

  useImperativeHandle(ref, () => ({ close: closeSheet }));
  // Back can come before the first layout, when the library ignores a request to close.
  useAndroidBack(onClose);

  const content = (
    <View
      role="dialog"
      aria-label={label}
      aria-modal
      onAccessibilityEscape={closeSheet}
      style={[styles.content, hasList && styles.fill]}
    >
      {children}
    </View>
  );

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View aria-hidden={isCovered} style={styles.fill}>
          <BottomSheet
            ref={sheetRef}
            // By default the sheet is one accessibility element, which hides its controls.
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            // A tap that moves by less than this stays a tap.
            activeOffsetY={[-SPACING.md, SPACING.md]}
            animationConfigs={animationConfigs}
            backdropComponent={SheetScrim}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            enableDynamicSizing={!hasList}
            snapPoints={hasList ? LIST_SNAP_POINTS : undefined}
            enablePanDownToClose
            topInset={insets.top + SPACING.lg}
            style={{ marginHorizontal: Math.max(width - CONTENT_WIDTH_LIMIT, 0) / 2 }}
            onClose={onClose}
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
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </Portal>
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
