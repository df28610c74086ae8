import { RADIUS, SPACING } from '@/theme/layout';

export const CELL_GAP = SPACING.xs;
export const CELL_OUTLINE_WIDTH = 2;

/** Returns the side of a cell when `columnCount` columns fill `width`. */
export function getCellSize(width: number, columnCount: number): number {
  return (width + CELL_GAP) / columnCount - CELL_GAP;
}

export function getCellRadius(cellSize: number): number {
  return Math.min(RADIUS.xs, cellSize * 0.3);
}
