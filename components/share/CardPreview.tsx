import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { usePalette } from '@/hooks/usePalette';
import { BORDER_WIDTH, RADIUS } from '@/theme/layout';

import { CARD_ASPECT_RATIO } from './CardFrame';

/** The title, the picker, the week buttons, the footer and the gaps between them. */
const FIXED_CONTENT_HEIGHT = 272;
const MIN_HEIGHT = 260;

/** Frames a card at the largest width that suits the window. */
export function CardPreview({ renderCard }: { renderCard(width: number): ReactElement }): ReactElement {
  const palette = usePalette();
  const { contentWidth, windowHeight } = useLayoutMetrics();
  const insets = useSafeAreaInsets();
  const maxHeight = Math.max(windowHeight - insets.top - insets.bottom - FIXED_CONTENT_HEIGHT, MIN_HEIGHT);
  return (
    <View style={[styles.preview, { borderColor: palette.border }]}>
      {renderCard(Math.min(contentWidth - 2 * BORDER_WIDTH, maxHeight * CARD_ASPECT_RATIO))}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'center', borderWidth: BORDER_WIDTH, borderRadius: RADIUS.md, overflow: 'hidden' },
});
