import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { BORDER_WIDTH, CARD_PADDING, RADIUS } from '@/theme/layout';

/** Returns the style of a card, for a control whose surface is one. */
export function useCardStyle(isSelected = false): StyleProp<ViewStyle> {
  const palette = usePalette();
  const colors = {
    backgroundColor: palette.card,
    borderColor: isSelected ? palette.primary : palette.border,
  };
  return [styles.card, colors, isSelected && { boxShadow: `inset 0 0 0 1px ${palette.primary}` }];
}

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[useCardStyle(), style]} />;
}

const styles = StyleSheet.create({
  card: { padding: CARD_PADDING, borderWidth: BORDER_WIDTH, borderRadius: RADIUS.md },
});
