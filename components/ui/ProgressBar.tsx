import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { usePalette } from '@/hooks/usePalette';
import type { Gradient } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/layout';
import { DURATION_MS } from '@/theme/motion';

import { GradientFill } from './GradientFill';

/** Decorative: the text beside it states the value. `fraction` is from 0 to 1. */
export function ProgressBar({ fraction, colors }: { fraction: number; colors: Gradient }): ReactElement {
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();
  return (
    <View style={[styles.track, { backgroundColor: palette.mutedSurface }]}>
      {fraction > 0 && (
        <Animated.View
          style={[styles.fill, { width: `${fraction * 100}%` }, !isMotionReduced && animations.grow]}
        >
          <GradientFill colors={colors} />
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: SPACING.sm, borderRadius: RADIUS.pill, overflow: 'hidden' },
  fill: { flex: 1, minWidth: SPACING.sm, borderRadius: RADIUS.pill, overflow: 'hidden' },
});

const animations = css.create({
  grow: {
    animationName: {
      from: { transform: [{ translateX: '-100%' }] },
      to: { transform: [{ translateX: '0%' }] },
    },
    animationDuration: DURATION_MS.fill,
    animationTimingFunction: 'ease-out',
  },
});
