import { css, type CSSTransitionProperties } from 'react-native-reanimated';

import { DURATION_MS } from '@/theme/motion';

/** `calm` leaves out the accent's loop and the reaction. `none` is a still picture. */
export type SceneMotion = 'full' | 'calm' | 'none';

export const CROSS_FADE_DURATION_MS = DURATION_MS.normal;

/**
 * Disables the transition with a duration of 0 instead of omitting it. On a phone, a transition that is
 * added to a mounted view starts from the property's default value, which would flash.
 */
export function getCrossFadeTransition(
  property: 'opacity' | 'backgroundColor',
  isAnimated: boolean,
  timingFunction: 'ease-in' | 'ease-out' = 'ease-out',
): CSSTransitionProperties {
  return {
    transitionProperty: property,
    transitionDuration: isAnimated ? CROSS_FADE_DURATION_MS : 0,
    transitionTimingFunction: timingFunction,
  };
}

const REVEAL_DELAY_MS = 900;
const REVEAL_DURATION_MS = 520;
export const REVEAL_END_MS = REVEAL_DELAY_MS + REVEAL_DURATION_MS;

const ALTERNATING_LOOP = {
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} as const;

export const sceneAnimations = css.create({
  breathe: {
    ...ALTERNATING_LOOP,
    animationName: { from: { transform: [{ scaleY: 1 }] }, to: { transform: [{ scaleY: 0.984 }] } },
    animationDuration: 1900,
  },
  blink: {
    animationName: { '0%, 20%, 24%, 100%': { opacity: 0 }, '20.5%, 23.5%': { opacity: 1 } },
    animationDuration: 4400,
    animationIterationCount: 'infinite',
    animationTimingFunction: 'linear',
  },
  reveal: {
    animationName: {
      from: { opacity: 0, transform: [{ scale: 0.4 }] },
      '60%': { opacity: 1, transform: [{ scale: 1.18 }] },
      to: { opacity: 1, transform: [{ scale: 1 }] },
    },
    animationDelay: REVEAL_DELAY_MS,
    animationDuration: REVEAL_DURATION_MS,
    animationFillMode: 'backwards',
    animationTimingFunction: 'ease-in-out',
  },
  revealMarker: {
    animationName: {
      '0%, 50%': { opacity: 0, transform: [{ translateY: 8 }] },
      to: { opacity: 1, transform: [{ translateY: 0 }] },
    },
    animationDelay: REVEAL_DELAY_MS,
    animationDuration: REVEAL_DURATION_MS,
    animationFillMode: 'backwards',
    animationTimingFunction: 'ease-out',
  },
});

/** The loop of each mood's accent. Each starts at rest, so that starting it moves nothing abruptly. */
export const accentAnimations = css.create({
  nagging: {
    ...ALTERNATING_LOOP,
    animationName: { from: { transform: [{ scale: 1 }] }, to: { transform: [{ scale: 1.12 }] } },
    animationDuration: 750,
  },
  alarmed: {
    ...ALTERNATING_LOOP,
    animationName: { from: { transform: [{ scale: 1 }] }, to: { transform: [{ scale: 1.05 }] } },
    animationDuration: 260,
  },
  watching: {
    ...ALTERNATING_LOOP,
    animationName: { from: { transform: [{ translateY: 0 }] }, to: { transform: [{ translateY: -4 }] } },
    animationDuration: 1300,
  },
  proud: {
    ...ALTERNATING_LOOP,
    animationName: {
      from: { transform: [{ translateY: 0 }, { scale: 1 }] },
      to: { transform: [{ translateY: -4 }, { scale: 1.04 }] },
    },
    animationDuration: 900,
  },
  disappointed: {
    ...ALTERNATING_LOOP,
    animationName: { from: { transform: [{ translateY: 0 }] }, to: { transform: [{ translateY: 4 }] } },
    animationDuration: 1700,
  },
});
