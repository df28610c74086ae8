import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import type { ColorName } from '@/theme/colors';
import { MAX_FONT_SCALES, TEXT_STYLES, type TextVariant } from '@/theme/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: AppTextProps): ReactElement {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...props}
      style={[styles.base, styles[variant], { color: palette[color] }, isCentered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_STYLES,
  base: { includeFontPadding: false, flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
