import type { ReactElement } from 'react';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { SvgXml } from 'react-native-svg';

import type { CharacterId, Mood } from '@/domain/characters/characters';
import { buildCharacterSvg } from '@/theme/characterArt';

interface CharacterFigureProps {
  characterId: CharacterId;
  mood: Mood;
  size: number;
  isAnimated?: boolean;
}

/** An animated figure bobs, or hops when proud. It holds still while watching, so that it does not distract. */
export function CharacterFigure({
  characterId,
  mood,
  size,
  isAnimated = false,
}: CharacterFigureProps): ReactElement {
  const isMoving = !useReducedMotion() && isAnimated && mood !== 'watching';
  return (
    <Animated.View aria-hidden style={[isMoving && (mood === 'proud' ? animations.hop : animations.bob)]}>
      <SvgXml xml={buildCharacterSvg(characterId, mood)} width={size} height={size} />
    </Animated.View>
  );
}

const animations = css.create({
  bob: {
    animationName: { from: { transform: [{ translateY: 1 }] }, to: { transform: [{ translateY: -3 }] } },
    animationDuration: 1600,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  },
  hop: {
    animationName: {
      '0%, 20%, 34%, 100%': { transform: [{ translateY: 0 }] },
      '10%': { transform: [{ translateY: -9 }] },
      '27%': { transform: [{ translateY: -4 }] },
    },
    animationDuration: 2400,
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  },
});
