import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Polygon, Stop } from 'react-native-svg';

import { type Glyph, Icon } from '@/components/ui/Icon';
import {
  BarbellIcon,
  CouchIcon,
  FlameIcon,
  HourglassMediumIcon,
  LightningIcon,
  PlanetIcon,
  PlantIcon,
} from '@/components/ui/icons';
import type { RankId } from '@/domain/progress/rank';
import { usePalette } from '@/hooks/usePalette';
import { BRAND_COLORS } from '@/theme/colors';

const GLYPHS: Record<RankId, Glyph> = {
  terminalProcrastinator: CouchIcon,
  threeDayQuitter: HourglassMediumIcon,
  justStarter: PlantIcon,
  enteringOrbit: PlanetIcon,
  actionMuscle: BarbellIcon,
  routineMonster: FlameIcon,
  actionItself: LightningIcon,
};

const OUTER_HEXAGON = '50,6 88,28 88,72 50,94 12,72 12,28';
const INNER_HEXAGON = '50,13 82,31.5 82,68.5 50,87 18,68.5 18,31.5';

interface RankBadgeProps {
  rankId: RankId;
  size: number;
  isReached?: boolean;
}

export function RankBadge({ rankId, size, isReached = true }: RankBadgeProps): ReactElement {
  const palette = usePalette();
  const gradientId = useId();
  const fill = isReached ? `url(#${gradientId})` : palette.border;
  return (
    <View aria-hidden style={[styles.badge, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={BRAND_COLORS.highlight} />
            <Stop offset="0.45" stopColor={palette.accentGradient[0]} />
            <Stop offset="1" stopColor={palette.accentGradient[1]} />
          </LinearGradient>
        </Defs>
        {/* The round stroke softens the corners. */}
        <Polygon points={OUTER_HEXAGON} fill={fill} stroke={fill} strokeWidth={10} strokeLinejoin="round" />
        <Polygon
          points={INNER_HEXAGON}
          fill="none"
          stroke="white"
          strokeOpacity={isReached ? 0.55 : 0.15}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
      <Icon glyph={GLYPHS[rankId]} color={isReached ? 'onAccent' : 'mutedText'} size={size * 0.46} isFilled />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
