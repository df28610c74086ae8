import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { usePalette } from '@/hooks/usePalette';
import type { Gradient } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/layout';
import { DURATION_MS } from '@/theme/motion';

import { GradientFill } from './GradientFill';

/** Decorative: the text beside it states the value. `fraction` is from 0 to 1, and a change is animated. */
export function ProgressBar({ fraction, colors }: { fraction: number; colors: Gradient }): ReactElement {
  const palette = usePalette();
  const transitionDuration = useReducedMotion() ? 0 : DURATION_MS.fill;
  return (
    <View style={[styles.track, { backgroundColor: palette.mutedSurface }]}>
      <Animated.View
        style={[
          styles.fill,
          fraction > 0 && styles.visibleFill,
          { width: `${fraction * 100}%`, transitionProperty: 'width', transitionDuration },
        ]}
      >
        <GradientFill colors={colors} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: SPACING.sm, borderRadius: RADIUS.pill, overflow: 'hidden' },
  fill: { flex: 1, borderRadius: RADIUS.pill, overflow: 'hidden' },
  visibleFill: { minWidth: SPACING.sm },
});
