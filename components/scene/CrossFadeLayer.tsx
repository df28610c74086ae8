import { type ReactElement, useEffect, useState } from 'react';

import type { Layer } from '@/theme/art';

import { LayerImage, type LayerStyle } from './LayerImage';
import type { Viewport } from './sceneLayout';
import { CROSS_FADE_DURATION_MS, getCrossFadeTransition } from './sceneMotion';

interface CrossFadeLayerProps {
  layer: Layer | null;
  viewport: Viewport;
  /** If false, the images are swapped without a fade. */
  isAnimated: boolean;
  /** Applies to the current image only. */
  style?: LayerStyle;
  onDisplay(layer: Layer): void;
}

interface CrossFadeState {
  current: { key: number; layer: Layer | null };
  previous: CrossFadeState['current'] | null;
  /** True from a change of `layer` until its image is ready. */
  isLoading: boolean;
}

/** Shows `layer`. When it changes, the previous image stays until the new one is ready, and they cross-fade. */
export function CrossFadeLayer({
  layer,
  viewport,
  isAnimated,
  style,
  onDisplay,
}: CrossFadeLayerProps): ReactElement {
  const [{ current, previous, isLoading }, setState] = useState<CrossFadeState>({
    current: { key: 0, layer },
    previous: null,
    isLoading: false,
  });
  if (layer !== current.layer) {
    setState({
      current: { key: current.key + 1, layer },
      previous: isLoading ? previous : current,
      isLoading: layer !== null,
    });
  }

  useEffect(() => {
    if (isLoading || previous === null) return;
    const timeout = setTimeout(
      () => setState((state) => ({ ...state, previous: null })),
      CROSS_FADE_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [isLoading, previous]);

  function handleDisplay(): void {
    if (isLoading) setState((state) => ({ ...state, isLoading: false }));
    if (layer !== null) onDisplay(layer);
  }

  // Both curves favor full opacity, so that little of the wall shows where the two images overlap.
  const fadeOut = getCrossFadeTransition('opacity', isAnimated, 'ease-in');
  const isFirstImage = current.key === 0;
  const fadeIn = !isFirstImage && getCrossFadeTransition('opacity', isAnimated, 'ease-out');
  return (
    <>
      {previous?.layer && (
        <LayerImage
          key={previous.key}
          layer={previous.layer}
          viewport={viewport}
          style={[{ opacity: isLoading ? 1 : 0 }, fadeOut]}
        />
      )}
      {current.layer && (
        <LayerImage
          key={current.key}
          layer={current.layer}
          viewport={viewport}
          style={[{ opacity: isLoading ? 0 : 1 }, fadeIn, style]}
          onDisplay={handleDisplay}
        />
      )}
    </>
  );
}
