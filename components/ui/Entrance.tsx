import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { DURATION_MS } from '@/theme/motion';

interface EntranceProps {
  /** `pop` and `pulse` move the content, so it must not contain a control. Reduced motion makes them fade. */
  effect: 'fade' | 'pop' | 'pulse' | 'none';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Animates its content once, when it mounts. */
export function Entrance({ effect, style, children }: EntranceProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const animation = animations[effect !== 'none' && isMotionReduced ? 'fade' : effect];
  return <Animated.View style={[style, animation]}>{children}</Animated.View>;
}

const animations = css.create({
  none: {},
  fade: {
    // Starts above 0, because glass inside stays blank after an opacity of 0.
    animationName: { from: { opacity: 0.05 }, to: { opacity: 1 } },
    animationDuration: DURATION_MS.normal,
  },
  pulse: { animationName: { '40%': { transform: [{ scale: 1.12 }] } }, animationDuration: DURATION_MS.fill },
  pop: {
    animationName: {
      from: { opacity: 0, transform: [{ scale: 0.3 }] },
      '55%': { opacity: 1, transform: [{ scale: 1.25 }] },
      to: { opacity: 1, transform: [{ scale: 1 }] },
    },
    animationDuration: DURATION_MS.fill,
    animationDelay: DURATION_MS.fast,
    animationFillMode: 'backwards',
    animationTimingFunction: 'ease-in-out',
  },
});
