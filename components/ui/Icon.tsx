import type { Icon as PhosphorIcon } from 'phosphor-react-native';
import type { ReactElement } from 'react';

import { usePalette } from '@/hooks/usePalette';
import type { ColorName } from '@/theme/colors';
import { ICON_SIZE } from '@/theme/layout';

export type Glyph = PhosphorIcon;

interface IconProps {
  glyph: Glyph;
  color?: ColorName;
  size?: number;
  /** Filled icons mark a state; all others are bold. */
  isFilled?: boolean;
}

/** Decorative: the control around it carries the label. */
export function Icon({
  glyph: GlyphComponent,
  color = 'text',
  size = ICON_SIZE.md,
  isFilled,
}: IconProps): ReactElement {
  const palette = usePalette();
  return <GlyphComponent size={size} color={palette[color]} weight={isFilled ? 'fill' : 'bold'} />;
}
