import { type ReactElement, type ReactNode, use, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import type { CharacterId, Mood } from '@/domain/characters/characters';
import { CoveredContext } from '@/hooks/useIsInView';
import { usePalette } from '@/hooks/usePalette';
import { SCENES } from '@/theme/generated/scenes';

import { CrossFadeLayer } from './CrossFadeLayer';
import { PropMarker } from './PropMarker';
import { listSceneLayers } from './sceneLayers';
import { getViewport, projectPoint } from './sceneLayout';
import { getCrossFadeTransition, sceneAnimations, type SceneMotion } from './sceneMotion';
import { ScenePose } from './ScenePose';
import { useDisplayTracker } from './useDisplayTracker';
import { useIsRevealing } from './useIsRevealing';

export interface CharacterSceneProps {
  characterId: CharacterId;
  mood: Mood;
  rankIndex: number;
  width: number;
  height: number;
  /** The part of `height` that lies under the status bar. The character stays below it. */
  topInset?: number;
  /** Pass `none` while the scene is out of view. Reduced motion always means `none`. */
  motion: SceneMotion;
  /** Each increase plays a short reaction, if `motion` is `full`. */
  reactionCount?: number;
  /** Makes the prop of `rankIndex` pop in after a delay. */
  isNewestPropRevealed?: boolean;
  /** Placed just above the prop of `rankIndex`, inside the scene's bounds. */
  propMarker?: ReactNode;
  /** Called once all images are displayed, and again after a change that loads other images. */
  onLoad?(): void;
}

/** A character in its room, among the props earned up to `rankIndex`. Hidden from screen readers. */
export function CharacterScene({
  characterId,
  mood,
  rankIndex,
  width,
  height,
  topInset,
  motion: requestedMotion,
  reactionCount = 0,
  isNewestPropRevealed = false,
  propMarker,
  onLoad,
}: CharacterSceneProps): ReactElement {
  const { scheme, characterSurfaces } = usePalette();
  const isCovered = use(CoveredContext);
  const motion = useReducedMotion() ? 'none' : requestedMotion;
  const isAnimated = motion !== 'none';
  // No image is decoded in time for the first frame, so the screen does not wait for their views.
  const isFirstFrameDone = useDeferredValue(true, false);

  const { backdrop, fixtures } = SCENES[characterId].rooms[scheme];
  const propArt = SCENES[characterId].propsByRank[rankIndex];
  const newestProp = propArt?.newest ?? null;
  const isRevealing = useIsRevealing(newestProp, isNewestPropRevealed && isAnimated);
  const onDisplay = useDisplayTracker(listSceneLayers(characterId, { mood, rankIndex, scheme }), onLoad);

  const viewport = getViewport(width, height, topInset);
  const isWiderThanBackdrop = width > backdrop.frame.width * viewport.scale;
  const layerProps = { viewport, isAnimated, onDisplay };
  return (
    <Animated.View
      aria-hidden
      testID={isCovered ? undefined : 'character-scene'}
      style={[
        styles.scene,
        { width, height, backgroundColor: characterSurfaces[characterId] },
        getCrossFadeTransition('backgroundColor', isAnimated),
      ]}
    >
      {isFirstFrameDone && (
        <>
          <CrossFadeLayer
            {...layerProps}
            layer={backdrop}
            style={isWiderThanBackdrop && { left: 0, width }}
          />
          <CrossFadeLayer {...layerProps} layer={fixtures} />
          <CrossFadeLayer {...layerProps} layer={propArt?.earlier ?? null} />
          <CrossFadeLayer {...layerProps} layer={newestProp} style={isRevealing && sceneAnimations.reveal} />
          <ScenePose
            characterId={characterId}
            mood={mood}
            viewport={viewport}
            motion={motion}
            reactionCount={reactionCount}
            onDisplay={onDisplay}
          />
          {propArt && propMarker ? (
            <PropMarker
              anchor={projectPoint(propArt.markerAnchor, viewport)}
              sceneWidth={width}
              isRevealing={isRevealing}
            >
              {propMarker}
            </PropMarker>
          ) : null}
        </>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scene: { overflow: 'hidden' },
});
