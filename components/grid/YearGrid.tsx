import { type ReactElement, type Ref, useImperativeHandle, useRef } from 'react';
import { FlatList, type NativeScrollEvent, type NativeSyntheticEvent, StyleSheet, View } from 'react-native';

import { type GridMonth, listGridMonths } from '@/domain/progress/grid';
import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getMonth,
  getWeekStart,
  getYear,
  type LocalDate,
} from '@/domain/time/localDate';
import { useStoreState } from '@/hooks/useAppStore';
import { useFirstUseDate } from '@/hooks/useFirstUseDate';
import { useIsScreenReaderEnabled } from '@/hooks/useIsScreenReaderEnabled';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';

import { CELL_GAP } from './cellGeometry';
import { MONTH_LABEL_HEIGHT, MonthBlock } from './MonthBlock';
import { WEEKDAY_LABEL_WIDTH, WeekdayLabels } from './WeekdayLabels';

const MIN_COLUMN_WIDTH = 24;

export interface YearGridHandle {
  /** Makes the column of `date` the newest visible one. */
  scrollToDate(date: LocalDate): void;
  /** Scrolls only if `date` is out of view. */
  revealDate(date: LocalDate): void;
}

interface YearGridProps {
  ref?: Ref<YearGridHandle>;
  startDate: LocalDate;
  selectedDate: LocalDate;
  onSelectDate(date: LocalDate): void;
  /** Reports the year of the newest visible column. */
  onVisibleYearChange(year: number): void;
}

/** Every day from `startDate` through today. The list is inverted, so offset 0 shows today. */
export function YearGrid({
  ref,
  startDate,
  selectedDate,
  onSelectDate,
  onVisibleYearChange,
}: YearGridProps): ReactElement {
  const today = useStoreState((state) => state.today);
  const firstWeekday = useStoreState((state) => state.regionalSettings.firstWeekday);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const firstUseDate = useFirstUseDate();
  const listRef = useRef<FlatList<GridMonth>>(null);
  const firstVisibleColumnRef = useRef(0);

  const columnsWidth = useLayoutMetrics().cardContentWidth - WEEKDAY_LABEL_WIDTH + CELL_GAP;
  const visibleColumnCount = Math.floor(columnsWidth / MIN_COLUMN_WIDTH);
  // Whole points, so that a snapped list shows no sliver of the next column.
  const columnWidth = Math.floor(columnsWidth / visibleColumnCount);
  const cellSize = columnWidth - CELL_GAP;
  const gridMonths = listGridMonths(startDate, today, firstWeekday);
  const currentWeekStart = getWeekStart(today, firstWeekday);
  const selectedMonth = getMonth(getWeekStart(selectedDate, firstWeekday));

  useImperativeHandle(ref, () => {
    const getColumn = (date: LocalDate): number =>
      countDaysBetween(getWeekStart(date, firstWeekday), currentWeekStart) / DAYS_PER_WEEK;
    const scrollToDate = (date: LocalDate): void =>
      listRef.current?.scrollToOffset({ offset: getColumn(date) * columnWidth, animated: false });
    return {
      scrollToDate,
      revealDate(date) {
        const distance = getColumn(date) - firstVisibleColumnRef.current;
        if (distance < 0 || distance >= visibleColumnCount) scrollToDate(date);
      },
    };
  });

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    const column = Math.max(Math.round(event.nativeEvent.contentOffset.x / columnWidth), 0);
    firstVisibleColumnRef.current = column;
    onVisibleYearChange(getYear(column === 0 ? today : addDays(currentWeekStart, -column * DAYS_PER_WEEK)));
  }

  return (
    <View style={styles.grid}>
      <View style={styles.weekdayLabels}>
        <WeekdayLabels cellSize={cellSize} />
      </View>
      <FlatList
        ref={listRef}
        testID="year-grid"
        horizontal
        inverted
        data={gridMonths}
        keyExtractor={(gridMonth) => gridMonth.month}
        renderItem={({ item }) => (
          <MonthBlock
            gridMonth={item}
            firstUseDate={firstUseDate}
            cellSize={cellSize}
            selectedDate={item.month === selectedMonth ? selectedDate : null}
            isScreenReaderEnabled={isScreenReaderEnabled}
            onSelectDate={onSelectDate}
          />
        )}
        getItemLayout={(_, index) => ({
          index,
          offset: (gridMonths[index]?.laterWeekCount ?? 0) * columnWidth,
          length: (gridMonths[index]?.weekStarts.length ?? 0) * columnWidth,
        })}
        initialNumToRender={
          gridMonths.filter((gridMonth) => gridMonth.laterWeekCount < visibleColumnCount).length
        }
        windowSize={3}
        maxToRenderPerBatch={2}
        snapToOffsets={gridMonths.map((gridMonth) => gridMonth.laterWeekCount * columnWidth)}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        onScroll={handleScroll}
        scrollEventThrottle={32}
        style={[styles.list, { width: visibleColumnCount * columnWidth + CELL_GAP }]}
        contentContainerStyle={styles.listContent}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', justifyContent: 'space-between' },
  weekdayLabels: { paddingTop: MONTH_LABEL_HEIGHT },
  // The list is wider than its cells by one gap on each side, for the outline of a selected cell.
  list: { flexGrow: 0, marginHorizontal: -CELL_GAP },
  listContent: { paddingRight: CELL_GAP },
});
