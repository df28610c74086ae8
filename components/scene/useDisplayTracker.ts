import { useLayoutEffect, useRef } from 'react';

import type { Layer } from '@/theme/art';

/** Returns the callback for a displayed layer. It calls `onLoad` when the last of `layers` is displayed. */
export function useDisplayTracker(layers: readonly Layer[], onLoad?: () => void): (layer: Layer) => void {
  const displayedLayers = useRef<Layer[]>([]);

  useLayoutEffect(() => {
    displayedLayers.current = displayedLayers.current.filter((layer) => layers.includes(layer));
  }, [layers]);

  return (displayedLayer) => {
    // expo-image reports a layer again when its size changes.
    if (displayedLayers.current.includes(displayedLayer)) return;
    displayedLayers.current.push(displayedLayer);
    if (layers.every((layer) => displayedLayers.current.includes(layer))) onLoad?.();
  };
}
