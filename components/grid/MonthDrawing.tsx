import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getGridLevel, GRID_LEVELS } from '@/domain/progress/grid';
import { getMinutesOnDate } from '@/domain/progress/statistics';
import { DAYS_PER_WEEK, type LocalDate } from '@/domain/time/localDate';
import { useStoreState } from '@/hooks/useAppStore';
import { usePalette } from '@/hooks/usePalette';

import { CELL_GAP, CELL_OUTLINE_WIDTH, getCellRadius } from './cellGeometry';

interface MonthDrawingProps {
  /** In column order: the first 7 are the first column. */
  dates: readonly LocalDate[];
  cellSize: number;
  selectedDate: LocalDate | null;
  pressedDate: LocalDate | null;
}

/** Returns the path of the rounded square at `cellIndex`, grown by `outset` on each side. */
function buildCellPath(cellIndex: number, cellSize: number, outset = 0): string {
  const step = cellSize + CELL_GAP;
  const left = CELL_GAP + Math.floor(cellIndex / DAYS_PER_WEEK) * step - outset;
  const top = CELL_GAP + (cellIndex % DAYS_PER_WEEK) * step - outset;
  const radius = getCellRadius(cellSize) + outset;
  const side = cellSize + 2 * (outset - radius);
  const buildCorner = (x: number, y: number): string =>
    `a${radius} ${radius} 0 0 1 ${x * radius} ${y * radius}`;
  return (
    `M${left + radius} ${top}h${side}${buildCorner(1, 1)}v${side}${buildCorner(-1, 1)}` +
    `h${-side}${buildCorner(-1, -1)}v${-side}${buildCorner(1, -1)}z`
  );
}

/** Draws a month's cells with one path for each level, which mounts far faster than a view for each day. */
export function MonthDrawing({
  dates,
  cellSize,
  selectedDate,
  pressedDate,
}: MonthDrawingProps): ReactElement {
  const palette = usePalette();
  const today = useStoreState((state) => state.today);
  const dayStats = useStoreState((state) => state.statistics.dayStats);
  const levels = dates.map((date) => getGridLevel(getMinutesOnDate(dayStats, date)));
  const step = cellSize + CELL_GAP;

  function renderOutline(date: LocalDate | null, outset: number, color: string): ReactElement | null {
    if (date === null || !dates.includes(date)) return null;
    const path = buildCellPath(dates.indexOf(date), cellSize, outset);
    return <Path d={path} fill="none" stroke={color} strokeWidth={CELL_OUTLINE_WIDTH} />;
  }

  return (
    <Svg
      aria-hidden
      width={Math.ceil(dates.length / DAYS_PER_WEEK) * step + CELL_GAP}
      height={DAYS_PER_WEEK * step + CELL_GAP}
      style={styles.drawing}
    >
      {GRID_LEVELS.filter((level) => levels.includes(level)).map((level) => (
        <Path
          key={level}
          fill={palette.gridLevels[level]}
          d={levels
            .map((cellLevel, cellIndex) => (cellLevel === level ? buildCellPath(cellIndex, cellSize) : ''))
            .join('')}
        />
      ))}
      {renderOutline(today, -CELL_OUTLINE_WIDTH / 2, palette.accent)}
      {renderOutline(pressedDate, CELL_OUTLINE_WIDTH, palette.controlBorder)}
      {renderOutline(selectedDate, CELL_OUTLINE_WIDTH, palette.text)}
    </Svg>
  );
}

const styles = StyleSheet.create({
  // The drawing extends one gap beyond its cells, for their outlines.
  drawing: { position: 'absolute', top: -CELL_GAP, left: -CELL_GAP, pointerEvents: 'none' },
});
