import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { GradientFill } from '@/components/ui/GradientFill';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { BRAND_COLORS } from '@/theme/colors';

const RAY_COUNT = 14;
/** The rays are drawn small and scaled up: at full size their bitmap would take about 100 MB. */
const CANVAS_SIZE = 600;

const RAYS_PATH = Array.from({ length: RAY_COUNT }, (_, rayIndex) => {
  const points = [rayIndex, rayIndex + 0.5].map((position) => {
    const angle = (2 * Math.PI * position) / RAY_COUNT;
    return `${Math.cos(angle).toFixed(4)} ${Math.sin(angle).toFixed(4)}`;
  });
  return `M0 0L${points.join('L')}Z`;
}).join('');

/** Slowly turning rays on deep teal, from a point `centerY` below the top of the screen. */
export function Sunburst({ centerY }: { centerY: number }): ReactElement {
  const { windowWidth: width, windowHeight: height } = useLayoutMetrics();
  const isMotionReduced = useReducedMotion();
  const frame = {
    top: centerY - CANVAS_SIZE / 2,
    left: (width - CANVAS_SIZE) / 2,
    transform: [{ scale: (2 * Math.hypot(width / 2, height)) / CANVAS_SIZE }],
  };
  return (
    <>
      <GradientFill colors={[BRAND_COLORS.teal, BRAND_COLORS.deepTeal]} />
      <Animated.View style={[styles.rays, frame]}>
        <Animated.View style={[!isMotionReduced && animations.spin]}>
          <Svg width={CANVAS_SIZE} height={CANVAS_SIZE} viewBox="-1 -1 2 2">
            <Path d={RAYS_PATH} fill="white" fillOpacity={0.05} />
          </Svg>
        </Animated.View>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  rays: { position: 'absolute' },
});

const animations = css.create({
  spin: {
    animationName: { from: { transform: [{ rotate: '0deg' }] }, to: { transform: [{ rotate: '360deg' }] } },
    animationDuration: '90s',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'linear',
  },
});
