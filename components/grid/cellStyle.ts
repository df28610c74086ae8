import type { ViewStyle } from 'react-native';

import { getGridLevel } from '@/domain/grid';
import type { Palette } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/layout';

export const CELL_GAP = SPACING.xs;

/** Returns the side of a cell when `columnCount` columns fill `width`. */
export function getCellSize(width: number, columnCount: number): number {
  return (width + CELL_GAP) / columnCount - CELL_GAP;
}

export function getCellStyle(palette: Palette, size: number, minutes: number, isToday: boolean): ViewStyle {
  return {
    width: size,
    height: size,
    borderRadius: Math.min(RADIUS.xs, size * 0.3),
    backgroundColor: palette.gridLevels[getGridLevel(minutes)],
    ...(isToday && { borderWidth: 2, borderColor: palette.accent }),
  };
}
