import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import type { ColorName } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/layout';

import { AppText } from './AppText';
import { type Glyph, Icon } from './Icon';
import { PressTarget } from './PressTarget';

const COLORS_BY_KIND = {
  primary: { surface: 'primary', content: 'onPrimary' },
  secondary: { surface: 'mutedSurface', content: 'text' },
  destructive: { surface: 'errorSurface', content: 'error' },
  inverse: { surface: 'text', content: 'background' },
  plain: { surface: null, content: 'secondaryText' },
} satisfies Record<string, { surface: ColorName | null; content: ColorName }>;

interface ButtonProps {
  label: string;
  /** Replaces an abbreviated `label` for screen readers. */
  spokenLabel?: string;
  onPress(): void;
  kind?: keyof typeof COLORS_BY_KIND;
  glyph?: Glyph;
  isGlyphFilled?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  layoutStyle?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  spokenLabel = label,
  kind = 'primary',
  glyph,
  isGlyphFilled,
  isBusy,
  ...props
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { surface, content } = COLORS_BY_KIND[kind];
  return (
    <PressTarget
      {...props}
      label={spokenLabel}
      style={[styles.button, surface === null ? styles.plain : { backgroundColor: palette[surface] }]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[content]} />}
      {!isBusy && glyph && <Icon glyph={glyph} color={content} isFilled={isGlyphFilled} />}
      <AppText variant="button" color={content} isCentered>
        {label}
      </AppText>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
  },
  plain: { minHeight: 48 },
});
