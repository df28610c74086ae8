import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';

const MIN_VISIBLE_HEIGHT = 130;
const MAX_HEIGHT = 340;
/** The art is 320 × 240 units, and its top 36 may be covered. */
const CROPPED_HEIGHT_RATIO = 204 / 320;
const UNCROPPED_HEIGHT_RATIO = 240 / 320;

/**
 * Returns the height of a full-width scene that leaves `reservedHeight` to the rest of the screen. The status
 * bar covers the scene's top `topInset`.
 */
export function useSceneHeight(reservedHeight: number, topInset = 0): number {
  const { windowWidth: width, windowHeight: height } = useLayoutMetrics();
  const freeHeight = height - useSafeAreaInsets().bottom - reservedHeight;
  const fullHeight = Math.min(
    Math.max(width * UNCROPPED_HEIGHT_RATIO, width * CROPPED_HEIGHT_RATIO + topInset),
    MAX_HEIGHT,
  );
  return Math.round(Math.max(Math.min(freeHeight, fullHeight), MIN_VISIBLE_HEIGHT + topInset));
}
