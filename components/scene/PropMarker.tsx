import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import type { Point } from '@/theme/art';
import { SPACING } from '@/theme/layout';

import { sceneAnimations } from './sceneMotion';

const MARGIN = SPACING.xs;

interface PropMarkerProps {
  /** The top center of the prop, in the scene's points. */
  anchor: Point;
  sceneWidth: number;
  isRevealing: boolean;
  children: ReactNode;
}

/**
 * Centers its content above `anchor`. The box is attached to the scene's nearest top corner, so content
 * that does not fit grows inward and needs no measurement.
 */
export function PropMarker({ anchor, sceneWidth, isRevealing, children }: PropMarkerProps): ReactElement {
  const side = anchor.x < sceneWidth / 2 ? styles.left : styles.right;
  const distanceToSide = Math.min(anchor.x, sceneWidth - anchor.x);
  const minSize = { minWidth: 2 * (distanceToSide - MARGIN), minHeight: Math.max(anchor.y - 2 * MARGIN, 0) };
  return (
    <Animated.View style={[styles.box, side, minSize, isRevealing && sceneAnimations.revealMarker]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  box: { position: 'absolute', top: MARGIN, alignItems: 'center', justifyContent: 'flex-end' },
  left: { left: MARGIN },
  right: { right: MARGIN },
});
