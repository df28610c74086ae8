import { createContext, use } from 'react';
import { Dimensions, type ScaledSize } from 'react-native';

import { BORDER_WIDTH, CARD_PADDING, CONTENT_WIDTH_LIMIT, SCREEN_PADDING } from '@/theme/layout';

interface LayoutMetrics {
  /** The width inside a screen's padding. */
  contentWidth: number;
  /** The width inside a full-width card's padding. */
  cardContentWidth: number;
  windowWidth: number;
  windowHeight: number;
  /** The system text size, where 1 is the default. */
  fontScale: number;
  /** True on the smallest phones, where illustrations shrink. */
  isCompact: boolean;
  /** True when the system text size makes side-by-side text too narrow, so rows stack. */
  isLargeText: boolean;
}

/** Sizes derived from the window, so that the first frame needs no measuring pass. */
export function getLayoutMetrics({ width, height, fontScale }: ScaledSize): LayoutMetrics {
  const contentWidth = Math.min(width, CONTENT_WIDTH_LIMIT) - 2 * SCREEN_PADDING;
  return {
    contentWidth,
    cardContentWidth: contentWidth - 2 * (CARD_PADDING + BORDER_WIDTH),
    windowWidth: width,
    windowHeight: height,
    fontScale,
    isCompact: width < 360 || height < 700,
    isLargeText: fontScale > 1.3,
  };
}

/** `App` provides the current window's metrics, so that it alone listens to the window. */
export const LayoutMetricsContext = createContext(getLayoutMetrics(Dimensions.get('window')));

export function useLayoutMetrics(): LayoutMetrics {
  return use(LayoutMetricsContext);
}
