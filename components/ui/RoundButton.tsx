import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/layout';

import { GlassFill } from './GlassFill';
import { type Glyph, Icon } from './Icon';
import { PressTarget, type PressTargetProps } from './PressTarget';

export interface RoundButtonProps extends Pick<
  PressTargetProps,
  'label' | 'onPress' | 'onHoldChange' | 'isDisabled'
> {
  glyph: Glyph;
  /** `floating` sits on the screen's background; the others sit on a card. */
  kind?: 'floating' | 'filled' | 'plain';
}

export function RoundButton({ glyph, kind = 'filled', ...props }: RoundButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <PressTarget
      {...props}
      size="small"
      style={[styles.surface, kind === 'filled' && { backgroundColor: palette.mutedSurface }]}
    >
      {kind === 'floating' && <GlassFill borderRadius={MIN_TOUCH_SIZE / 2} />}
      <Icon glyph={glyph} color={kind === 'plain' ? 'secondaryText' : 'text'} />
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  surface: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
