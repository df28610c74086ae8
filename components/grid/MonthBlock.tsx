import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { type Point, PointTarget } from '@/components/ui/PointTarget';
import { type GridMonth, listWeekDates } from '@/domain/progress/grid';
import { DAYS_PER_WEEK, type LocalDate } from '@/domain/time/localDate';
import { useFormatters, useStoreState } from '@/hooks/useAppStore';

import { CELL_GAP } from './cellGeometry';
import { DayTargets } from './DayTargets';
import { GridDrawing } from './GridDrawing';
import { CellOutline } from './CellOutline';

export const MONTH_LABEL_HEIGHT = 22;

interface MonthBlockProps {
  gridMonth: GridMonth;
  firstUseDate: LocalDate;
  cellSize: number;
  /** Null when the selected date is in another block, so that a selection renders two blocks at most. */
  selectedDate: LocalDate | null;
  isScreenReaderEnabled: boolean;
  onSelectDate(date: LocalDate): void;
}

/** One item of the year grid. Memoized by hand, because a list renders its items outside React Compiler's cache. */
export const MonthBlock = memo(function MonthBlock(props: MonthBlockProps): ReactElement {
  const { gridMonth, firstUseDate, cellSize, selectedDate, isScreenReaderEnabled, onSelectDate } = props;
  const { formatDate } = useFormatters();
  const today = useStoreState((state) => state.today);
  const [pressedDate, setPressedDate] = useState<LocalDate | null>(null);
  const dates = gridMonth.weekStarts.flatMap((weekStart) => listWeekDates(weekStart, today));
  const step = cellSize + CELL_GAP;

  function findDateAt({ x, y }: Point): LocalDate | null {
    return dates[Math.floor(x / step) * DAYS_PER_WEEK + Math.floor(y / step)] ?? null;
  }

  function selectDateAt(point: Point): void {
    const date = findDateAt(point);
    if (date !== null) onSelectDate(date);
  }

  return (
    <View style={[styles.cells, { width: gridMonth.weekStarts.length * step, height: DAYS_PER_WEEK * step }]}>
      <AppText aria-hidden variant="caption" color="mutedText" allowFontScaling={false} style={styles.label}>
        {formatDate(gridMonth.month, 'month')}
      </AppText>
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
  cells: { marginTop: MONTH_LABEL_HEIGHT },
  label: { position: 'absolute', top: -MONTH_LABEL_HEIGHT, left: 0, width: 60, maxWidth: 60 },
});
