import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { usePalette } from '@/hooks/usePalette';
import { BORDER_WIDTH, RADIUS } from '@/theme/layout';

import { CARD_ASPECT_RATIO } from './CardFrame';

const MAX_HEIGHT_RATIO = 0.53;

/** Frames a card at the largest width that suits the window. */
export function CardPreview({ renderCard }: { renderCard(width: number): ReactElement }): ReactElement {
  const palette = usePalette();
  const { contentWidth, windowHeight } = useLayoutMetrics();
  return (
    <View style={[styles.preview, { borderColor: palette.border }]}>
      {renderCard(
        Math.min(contentWidth - 2 * BORDER_WIDTH, windowHeight * MAX_HEIGHT_RATIO * CARD_ASPECT_RATIO),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'center', borderWidth: BORDER_WIDTH, borderRadius: RADIUS.md, overflow: 'hidden' },
});
