import BottomSheet, {
  type BottomSheetBackgroundProps,
  useBottomSheetTimingConfigs,
} from '@gorhom/bottom-sheet';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { usePalette } from '@/hooks/usePalette';
import { CONTENT_WIDTH_LIMIT, RADIUS, SPACING } from '@/theme/layout';
import { DURATION_MS } from '@/theme/motion';

import { SheetBody } from './SheetBody';
import { SheetScrim } from './SheetScrim';

interface SheetSurfaceProps {
  ref: Ref<BottomSheet>;
  isInitiallyOpen: boolean;
  onClose(): void;
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const palette = usePalette();
  return <View style={[style, styles.background, { backgroundColor: palette.card }]} />;
}

function SheetHandle(): ReactElement {
  const palette = usePalette();
  return <View style={[styles.handle, { backgroundColor: palette.controlBorder }]} />;
}

/** The library's sheet. It is slow to render, so its props are constant and `OverlayContext` brings the content. */
export function SheetSurface({ ref, isInitiallyOpen, onClose }: SheetSurfaceProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { windowWidth } = useLayoutMetrics();
  const animationConfigs = useBottomSheetTimingConfigs({ duration: DURATION_MS.normal });
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View style={styles.fill}>
        <BottomSheet
          ref={ref}
          index={isInitiallyOpen ? 0 : -1}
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
          enablePanDownToClose
          topInset={insets.top + SPACING.lg}
          style={{ marginHorizontal: Math.max(windowWidth - CONTENT_WIDTH_LIMIT, 0) / 2 }}
          onClose={onClose}
        >
          <SheetBody />
        </BottomSheet>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  background: { borderTopLeftRadius: RADIUS.xl, borderTopRightRadius: RADIUS.xl },
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    marginVertical: SPACING.md,
    borderRadius: RADIUS.pill,
    opacity: 0.5,
  },
});
