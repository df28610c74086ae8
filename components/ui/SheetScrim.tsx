import { type BottomSheetBackdropProps, useBottomSheet } from '@gorhom/bottom-sheet';
import { type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { usePalette } from '@/hooks/usePalette';

import { OverlayContext } from './overlays';

/** Takes no touch in a closed frame. The library's own backdrop can swallow the first tap after closing. */
export function SheetScrim({ animatedIndex }: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { close } = useBottomSheet();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: Math.min(animatedIndex.get() + 1, 1) }));
  const isOpen = use(OverlayContext) !== undefined;
  return (
    <>
      <Animated.View style={[styles.scrim, { backgroundColor: palette.scrim }, fadeStyle]} />
      {isOpen && (
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={() => close()}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
