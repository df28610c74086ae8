import { type ReactElement, useId } from 'react';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { BRAND_COLORS } from '@/theme/colors';

/** A radial gradient behind the upper half of a screen. */
export function Glow({ color = BRAND_COLORS.aqua }: { color?: string }): ReactElement {
  const gradientId = useId();
  return (
    <Svg width="100%" height="100%">
      <Defs>
        <RadialGradient id={gradientId} cx="50%" cy="38%" fx="50%" fy="38%" r="60%">
          <Stop offset="0" stopColor={color} stopOpacity={0.2} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}
