import { BottomSheetScrollView, useBottomSheet } from '@gorhom/bottom-sheet';
import { type ReactElement, use, useImperativeHandle } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_PADDING, SPACING } from '@/theme/layout';
import { DURATION_MS } from '@/theme/motion';

import { OverlayContext } from './overlays';
import { blockTouches } from './TouchGuard';

function SheetDialog(): ReactElement | null {
  const insets = useSafeAreaInsets();
  const { animatedIndex, forceClose, snapToIndex } = useBottomSheet();
  const { id, sheet } = use(OverlayContext) ?? {};

  /**
   * The library ignores a request to open that comes before its own first layout. In an open sheet, a request
   * during a resize would aim at the previous position, which the library takes for a close.
   */
  function openIfClosed(): void {
    if (animatedIndex.get() === -1) snapToIndex(0);
  }

  function closeSheet(): void {
    blockTouches();
    Keyboard.dismiss();
    forceClose({ duration: DURATION_MS.sheetExit });
  }

  useImperativeHandle(sheet?.ref, () => ({ close: closeSheet }));

  if (!sheet) return null;
  return (
    <View
      key={id}
      role="dialog"
      aria-label={sheet.label}
      onLayout={() => requestAnimationFrame(openIfClosed)}
      aria-modal
      onAccessibilityEscape={closeSheet}
      style={[styles.dialog, sheet.hasList ? styles.fill : { marginBottom: insets.bottom }]}
    >
      {sheet.children}
    </View>
  );
}

/** The content of the frame's sheet. It scrolls, unless it has a list of its own. */
export function SheetBody(): ReactElement {
  const hasList = use(OverlayContext)?.sheet?.hasList;
  if (hasList) return <SheetDialog />;
  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrollContent}>
      <SheetDialog />
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  dialog: { gap: SPACING.md, paddingHorizontal: SCREEN_PADDING },
  scrollContent: { paddingBottom: SPACING.md },
  fill: { flex: 1 },
});
