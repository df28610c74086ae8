import { useEffect, useState } from 'react';

import type { Layer } from '@/theme/art';

import { REVEAL_END_MS } from './sceneMotion';

/** Allows for an animation that starts some frames after the timeout does. */
const START_TOLERANCE_MS = 500;

/** True until the reveal of `layer` has played once, so that it does not replay when motion resumes. */
export function useIsRevealing(layer: Layer | null, isEnabled: boolean): boolean {
  const [revealedLayer, setRevealedLayer] = useState<Layer | null>(null);
  const isRevealing = isEnabled && layer !== revealedLayer;

  useEffect(() => {
    if (!isRevealing) return;
    const timeout = setTimeout(() => setRevealedLayer(layer), REVEAL_END_MS + START_TOLERANCE_MS);
    return () => clearTimeout(timeout);
  }, [isRevealing, layer]);

  return isRevealing;
}
