import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { buildCellsPath } from '@/components/grid/cellGeometry';
import { DAYS_PER_WEEK } from '@/domain/time/localDate';
import { usePalette } from '@/hooks/usePalette';

const CELL_SIZE = 24;
const GAP = 5;
const STEP = CELL_SIZE + GAP;

/** A grid's cells are in column order, so those of one row are a week apart. */
function buildRowPath(dayIndexes: readonly number[]): string {
  return buildCellsPath(
    dayIndexes.map((dayIndex) => dayIndex * DAYS_PER_WEEK),
    CELL_SIZE,
    GAP,
  );
}

function buildChecksPath(dayIndexes: readonly number[]): string {
  return dayIndexes.map((dayIndex) => `M${dayIndex * STEP + 7.5} 12.5l3 3l6 -6.5`).join('');
}

const ALL_CELLS_PATH = buildRowPath(Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => dayIndex));

interface GoalDaysProps {
  color: string;
  /** Null while they are unknown. The row then keeps its height, and draws no day as missed. */
  focusedDayIndexes: ReadonlySet<number> | null;
}

/** The last 7 days, ending today, with a check on each focused one. One drawing, so that a long list scrolls fast. */
export function GoalDays({ color, focusedDayIndexes }: GoalDaysProps): ReactElement {
  const palette = usePalette();
  if (focusedDayIndexes === null) return <View style={{ height: CELL_SIZE }} />;
  return (
    <Svg aria-hidden width={DAYS_PER_WEEK * STEP - GAP} height={CELL_SIZE}>
      <Path d={ALL_CELLS_PATH} fill={palette.gridLevels[0]} />
      {focusedDayIndexes.size > 0 && (
        <>
          <Path d={buildRowPath([...focusedDayIndexes])} fill={color} />
          <Path
            d={buildChecksPath([...focusedDayIndexes])}
            fill="none"
            stroke={palette.card}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </>
      )}
    </Svg>
  );
}
