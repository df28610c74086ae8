import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useHasElapsed } from '@/hooks/useHasElapsed';
import type { Layer } from '@/theme/art';

import { LayerImage } from './LayerImage';
import type { Viewport } from './sceneLayout';
import { sceneAnimations } from './sceneMotion';

/** Keeps the image out of the scene's first render and out of a cross-fade. */
const MOUNT_DELAY_MS = 1000;

interface BlinkProps {
  closedEyes: Layer;
  viewport: Viewport;
}

/** Shows `closedEyes` briefly, every few seconds. */
export function Blink({ closedEyes, viewport }: BlinkProps): ReactElement | null {
  const hasStarted = useHasElapsed(MOUNT_DELAY_MS);

  if (!hasStarted) return null;
  return <LayerImage layer={closedEyes} viewport={viewport} style={[styles.hidden, sceneAnimations.blink]} />;
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
});
