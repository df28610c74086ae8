import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { usePalette } from '@/hooks/usePalette';
import { DURATION_MS } from '@/theme/motion';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const RADIUS = 42.5;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: 50, cy: 50, r: RADIUS, fill: 'none', strokeWidth: 6 } as const;

interface CountdownRingProps {
  size: number;
  accentColor: string;
  /** From 1 at the start to 0 at the end. */
  remainingFraction: number;
  isPaused: boolean;
}

export function CountdownRing({
  size,
  accentColor,
  remainingFraction,
  isPaused,
}: CountdownRingProps): ReactElement {
  const palette = usePalette();
  const color = isPaused ? palette.controlBorder : accentColor;
  const shownFraction = useSharedValue(remainingFraction);
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: CIRCUMFERENCE * (1 - shownFraction.get()) }));

  useEffect(() => {
    shownFraction.set(withTiming(remainingFraction, { duration: DURATION_MS.normal }));
  }, [remainingFraction, shownFraction]);

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100" style={styles.ring}>
      <Circle cx={50} cy={50} r={50} fill={palette.card} fillOpacity={0.85} />
      <Circle {...CIRCLE_PROPS} stroke={color} strokeOpacity={0.15} />
      <AnimatedCircle
        {...CIRCLE_PROPS}
        stroke={color}
        strokeLinecap="round"
        strokeDasharray={CIRCUMFERENCE}
        animatedProps={arcProps}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  // The arc starts at the top.
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
