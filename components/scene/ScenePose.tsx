import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import type { CharacterId, Mood } from '@/domain/characters/characters';
import { ART_FRAME, type Layer } from '@/theme/art';
import { SCENES } from '@/theme/generated/scenes';

import { Blink } from './Blink';
import { CrossFadeLayer } from './CrossFadeLayer';
import { projectFrame, type Viewport } from './sceneLayout';
import { accentAnimations, sceneAnimations, type SceneMotion } from './sceneMotion';

/** A reaction squashes and stretches the figure's height by these fractions in turn. */
const REACTION_STRETCHES = [-0.07, 0.04, -0.02, 0];
const REACTION_STEP_DURATION_MS = 110;

interface ScenePoseProps {
  characterId: CharacterId;
  mood: Mood;
  viewport: Viewport;
  motion: SceneMotion;
  reactionCount: number;
  onDisplay(layer: Layer): void;
}

/** The figure, its blink and its accent. */
export function ScenePose({
  characterId,
  mood,
  viewport,
  motion,
  reactionCount,
  onDisplay,
}: ScenePoseProps): ReactElement {
  const stretch = useSharedValue(0);
  const previousReactionCount = useRef(reactionCount);
  const reactionStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: 1 - stretch.get() / 2 }, { scaleY: 1 + stretch.get() }],
  }));

  useEffect(() => {
    if (motion === 'full' && reactionCount > previousReactionCount.current) {
      const steps = REACTION_STRETCHES.map((value) =>
        withTiming(value, { duration: REACTION_STEP_DURATION_MS }),
      );
      stretch.set(withSequence(...steps));
    }
    previousReactionCount.current = reactionCount;
  }, [motion, reactionCount, stretch]);

  const { figure, closedEyes, accent } = SCENES[characterId].poses[mood];
  const isAnimated = motion !== 'none';
  // The containers cover the art's frame, so their layers are positioned from its corner.
  const localViewport = { scale: viewport.scale, origin: { x: 0, y: 0 } };
  const layerProps = { viewport: localViewport, isAnimated, onDisplay };
  return (
    <Animated.View style={[styles.container, projectFrame(ART_FRAME, viewport), reactionStyle]}>
      <Animated.View
        style={[styles.container, StyleSheet.absoluteFill, isAnimated && sceneAnimations.breathe]}
      >
        <CrossFadeLayer {...layerProps} layer={figure} />
        {isAnimated && closedEyes && (
          <Blink key={`${characterId}-${mood}`} closedEyes={closedEyes} viewport={localViewport} />
        )}
      </Animated.View>
      <CrossFadeLayer {...layerProps} layer={accent} style={motion === 'full' && accentAnimations[mood]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // The origin is the desk's far edge, 204 of 240 units down, so the figure never lifts off it.
  container: { position: 'absolute', transformOrigin: '50% 85%' },
});
