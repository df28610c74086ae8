import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
  useBottomSheetTimingConfigs,
} from '@gorhom/bottom-sheet';
import { type ReactElement, useEffect, useImperativeHandle, useRef } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '@/hooks/usePalette';
import { CONTENT_WIDTH_LIMIT, RADIUS, SCREEN_PADDING, SPACING } from '@/theme/layout';
import { DURATION_MS } from '@/theme/motion';

import type { SheetContent } from './overlays';
import { SheetScrim } from './SheetScrim';
import { blockTouches } from './TouchGuard';

interface SheetFrameProps {
  sheetId?: string;
  /** Without one, the frame is closed. */
  sheet?: SheetContent | null;
  isCovered: boolean;
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const palette = usePalette();
  return <View style={[style, styles.background, { backgroundColor: palette.card }]} />;
}

function SheetHandle(): ReactElement {
  const palette = usePalette();
  return <View style={[styles.handle, { backgroundColor: palette.controlBorder }]} />;
}

/** The scrim, the surface and the gestures of one sheet. */
export function SheetFrame({ sheetId, sheet, isCovered }: SheetFrameProps): ReactElement {
  const sheetRef = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const animationConfigs = useBottomSheetTimingConfigs({ duration: DURATION_MS.normal });
  const isOpen = Boolean(sheet);

  function closeSheet(): void {
    blockTouches();
    Keyboard.dismiss();
    sheetRef.current?.forceClose({ duration: DURATION_MS.sheetExit });
  }

  useImperativeHandle(sheet?.ref, () => ({ close: closeSheet }));

  useEffect(() => {
    if (!isOpen) sheetRef.current?.close({ duration: 1 });
  }, [isOpen]);

  const content = sheet && (
    <View
      key={sheetId}
      role="dialog"
      aria-label={sheet.label}
      // The library ignores a change of `index` that comes before its own first layout.
      onLayout={() => requestAnimationFrame(() => sheetRef.current?.snapToIndex(0))}
      aria-modal
      onAccessibilityEscape={closeSheet}
      style={[styles.content, sheet.hasList ? styles.fill : { marginBottom: insets.bottom }]}
    >
      {sheet.children}
    </View>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, !isOpen && styles.closed]}>
      <View aria-hidden={isCovered || !isOpen} style={styles.fill}>
        <BottomSheet
          ref={sheetRef}
          index={isOpen ? 0 : -1}
          // By default the sheet is one accessibility element, which hides its controls.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          // A tap that moves by less than this stays a tap.
          activeOffsetY={[-SPACING.md, SPACING.md]}
          animationConfigs={animationConfigs}
          backdropComponent={isOpen ? SheetScrim : undefined}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}

          enablePanDownToClose
          topInset={insets.top + SPACING.lg}
          style={{ marginHorizontal: Math.max(width - CONTENT_WIDTH_LIMIT, 0) / 2 }}
          onClose={sheet?.onClose}
        >
          {sheet?.hasList ? (
            content
          ) : (
            <BottomSheetScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.scrollContent}
            >
              {content}
            </BottomSheetScrollView>
          )}
        </BottomSheet>
      </View>
    </KeyboardAvoidingView>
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
  scrollContent: { paddingBottom: SPACING.md },
  fill: { flex: 1 },
  // Off screen, where it keeps its measurements and takes no touch.
  closed: { transform: [{ translateX: '-100%' }] },
});
