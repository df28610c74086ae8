import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { groupCellsByShade } from '@/domain/progress/grid';
import { DAYS_PER_WEEK, type LocalDate } from '@/domain/time/localDate';
import { useStoreState } from '@/hooks/useAppStore';
import { usePalette } from '@/hooks/usePalette';

import { buildCellsPath, CELL_OUTLINE_WIDTH } from './cellGeometry';

const BEFORE_FIRST_USE_OPACITY = 0.4;

interface GridDrawingProps {
  /** In column order: the first 7 are the first column. Null leaves a cell undrawn. */
  dates: readonly (LocalDate | null)[];
  firstUseDate: LocalDate;
  cellSize: number;
  gap: number;
}

/** Draws the cells of every grid, with one path for each shade and one for today's outline. */
export function GridDrawing({ dates, firstUseDate, cellSize, gap }: GridDrawingProps): ReactElement {
  const palette = usePalette();
  const today = useStoreState((state) => state.today);
  const dayStats = useStoreState((state) => state.statistics.dayStats);
  const step = cellSize + gap;

  return (
    <Svg
      aria-hidden
      width={Math.ceil(dates.length / DAYS_PER_WEEK) * step}
      height={Math.min(dates.length, DAYS_PER_WEEK) * step}
      style={styles.drawing}
    >
      {groupCellsByShade(dates, dayStats, firstUseDate).map(({ shade, cellIndexes }) => (
        <Path
          key={shade}
          d={buildCellsPath(cellIndexes, cellSize, gap)}
          fill={palette.gridLevels[shade === 'beforeFirstUse' ? 0 : shade]}
          fillOpacity={shade === 'beforeFirstUse' ? BEFORE_FIRST_USE_OPACITY : 1}
        />
      ))}
      {dates.includes(today) && (
        <Path
          d={buildCellsPath([dates.indexOf(today)], cellSize, gap, CELL_OUTLINE_WIDTH / 2)}
          fill="none"
          stroke={palette.accent}
          strokeWidth={CELL_OUTLINE_WIDTH}
        />
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({
  // The drawing includes the gap after its last cells, because a phone truncates an SVG's size to whole points.
  drawing: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
