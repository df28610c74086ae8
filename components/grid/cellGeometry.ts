import { DAYS_PER_WEEK } from '@/domain/time/localDate';
import { RADIUS, SPACING } from '@/theme/layout';

export const CELL_GAP = SPACING.xs;
export const CELL_OUTLINE_WIDTH = 2;

/** Returns the side of a cell when `columnCount` columns fill `width`. */
export function getCellSize(width: number, columnCount: number, gap: number = CELL_GAP): number {
  return (width + gap) / columnCount - gap;
}

export function getCellRadius(cellSize: number): number {
  return Math.min(RADIUS.xs, cellSize * 0.3);
}

/** Cells are in column order. `step` is the distance from one cell to the next. */
export function getCellPosition(cellIndex: number, step: number): { left: number; top: number } {
  return { left: Math.floor(cellIndex / DAYS_PER_WEEK) * step, top: (cellIndex % DAYS_PER_WEEK) * step };
}

/** Returns the SVG path of a rounded square at each of `cellIndexes`, shrunk by `inset` on each side. */
export function buildCellsPath(
  cellIndexes: readonly number[],
  cellSize: number,
  gap: number,
  inset = 0,
): string {
  const radius = getCellRadius(cellSize) - inset;
  const side = cellSize - 2 * (inset + radius);
  const buildCorner = (x: number, y: number): string =>
    `a${radius} ${radius} 0 0 1 ${x * radius} ${y * radius}`;
  const square =
    `h${side}${buildCorner(1, 1)}v${side}${buildCorner(-1, 1)}` +
    `h${-side}${buildCorner(-1, -1)}v${-side}${buildCorner(1, -1)}z`;
  return cellIndexes
    .map((cellIndex) => getCellPosition(cellIndex, cellSize + gap))
    .map(({ left, top }) => `M${left + inset + radius} ${top + inset}${square}`)
    .join('');
}
