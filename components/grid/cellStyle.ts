import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { getGridLevel, GRID_LEVELS } from '@/domain/grid';
import type { Palette } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/layout';

export const CELL_GAP = SPACING.xs;

/** Returns the side of a cell when `columnCount` columns fill `width`. */
export function getCellSize(width: number, columnCount: number): number {
  return (width + CELL_GAP) / columnCount - CELL_GAP;
}

export type GetCellStyle = (
  minutes: number,
  state: { isToday: boolean; isSelected?: boolean },
) => StyleProp<ViewStyle>;

/** All cells of a grid share one style sheet, so a cell creates no style of its own. */
export function createGetCellStyle(palette: Palette, size: number): GetCellStyle {
  const levelStyles = StyleSheet.create(
    Object.fromEntries(GRID_LEVELS.map((level) => [level, { backgroundColor: palette.gridLevels[level] }])),
  );
  const styles = StyleSheet.create({
    cell: { width: size, height: size, borderRadius: Math.min(RADIUS.xs, size * 0.3) },
    today: { borderWidth: 2, borderColor: palette.accent },
    selected: { boxShadow: `0 0 0 1px ${palette.card}, 0 0 0 3px ${palette.text}` },
  });
  return (minutes, { isToday, isSelected }) => [
    styles.cell,
    levelStyles[getGridLevel(minutes)],
    isToday && styles.today,
    isSelected && styles.selected,
  ];
}
