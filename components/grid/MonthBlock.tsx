import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PointTarget } from '@/components/ui/PointTarget';
import { type GridMonth, listWeekDates } from '@/domain/progress/gridColumns';
import { DAYS_PER_WEEK, type LocalDate } from '@/domain/time/localDate';
import { useStoreState } from '@/hooks/useAppStore';
import type { Point } from '@/theme/art';

import { CELL_GAP } from './cellGeometry';
import { CellOutline } from './CellOutline';
import { DayTargets } from './DayTargets';
import { GridDrawing } from './GridDrawing';
import { MONTH_LABEL_HEIGHT } from './MonthLabels';

interface MonthBlockProps {
  gridMonth: GridMonth;
  firstUseDate: LocalDate;
  cellSize: number;
  /** Null when the selected date is in another block, so that a selection renders two blocks at most. */
  selectedDate: LocalDate | null;
  isScreenReaderEnabled: boolean;
  onSelectDate(date: LocalDate): void;
}

/** One month of the year grid. Memoized by hand, because React Compiler does not cache the items of a list. */
export const MonthBlock = memo(function MonthBlock(props: MonthBlockProps): ReactElement {
  const { gridMonth, firstUseDate, cellSize, selectedDate, isScreenReaderEnabled, onSelectDate } = props;
  const today = useStoreState((state) => state.today);
  const dates = gridMonth.weekStarts.flatMap((weekStart) => listWeekDates(weekStart, today));
  const [pressedDate, setPressedDate] = useState<LocalDate | null>(null);
  const step = cellSize + CELL_GAP;
  const frame = {
    left: gridMonth.firstColumn * step + CELL_GAP,
    width: gridMonth.weekStarts.length * step,
    height: DAYS_PER_WEEK * step,
  };

  function findDateAt({ x, y }: Point): LocalDate | null {
    return dates[Math.floor(x / step) * DAYS_PER_WEEK + Math.floor(y / step)] ?? null;
  }

  function selectDateAt(point: Point): void {
    const date = findDateAt(point);
    if (date !== null) onSelectDate(date);
  }

  return (
    <View style={[styles.block, frame]}>
      <GridDrawing dates={dates} firstUseDate={firstUseDate} cellSize={cellSize} gap={CELL_GAP} />
      {pressedDate !== null && (
        <CellOutline cellIndex={dates.indexOf(pressedDate)} cellSize={cellSize} color="controlBorder" />
      )}
      {selectedDate !== null && (
        <CellOutline cellIndex={dates.indexOf(selectedDate)} cellSize={cellSize} color="text" />
      )}
      {isScreenReaderEnabled ? (
        <DayTargets dates={dates} step={step} selectedDate={selectedDate} onSelectDate={onSelectDate} />
      ) : (
        <PointTarget
          testID={`month-${gridMonth.month}`}
          onPressChange={(point) => setPressedDate(point && findDateAt(point))}
          onPress={selectDateAt}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  block: { position: 'absolute', top: MONTH_LABEL_HEIGHT },
});
