import {
  type ReactElement,
  type Ref,
  useDeferredValue,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { getColumnIndex, type GridMonth, listGridMonths } from '@/domain/progress/gridColumns';
import {
  addDays,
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
import { MonthBlock } from './MonthBlock';
import { MONTH_LABEL_HEIGHT, MonthLabels } from './MonthLabels';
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
  /** Reports the year of the newest visible column, or null while today is visible. */
  onScrolledYearChange(year: number | null): void;
}

/** A hook of its own, so that React Compiler caches the months across scrolls and selections. */
function useGridMonths(startDate: LocalDate): GridMonth[] {
  const today = useStoreState((state) => state.today);
  const firstWeekday = useStoreState((state) => state.regionalSettings.firstWeekday);
  return listGridMonths(startDate, today, firstWeekday);
}

/** Every day from `startDate` through today. Only the months in and near the viewport are mounted. */
export function YearGrid({
  ref,
  startDate,
  selectedDate,
  onSelectDate,
  onScrolledYearChange,
}: YearGridProps): ReactElement {
  const today = useStoreState((state) => state.today);
  const firstWeekday = useStoreState((state) => state.regionalSettings.firstWeekday);
  const gridMonths = useGridMonths(startDate);
  const firstUseDate = useFirstUseDate();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const scrollViewRef = useRef<ScrollView>(null);
  const [scrolledWeekCount, setScrolledWeekCount] = useState(0);

  const columnsWidth = useLayoutMetrics().cardContentWidth - WEEKDAY_LABEL_WIDTH + CELL_GAP;
  const visibleColumnCount = Math.floor(columnsWidth / MIN_COLUMN_WIDTH);
  // Whole points, so that a snapped grid shows no sliver of the next column.
  const columnWidth = Math.floor(columnsWidth / visibleColumnCount);
  const firstWeekStart = getWeekStart(startDate, firstWeekday);
  const todayColumn = getColumnIndex(today, firstWeekStart);
  const maxScrolledWeekCount = todayColumn + 1 - visibleColumnCount;
  const endOffset = maxScrolledWeekCount * columnWidth;
  const lastVisibleColumn = todayColumn - scrolledWeekCount;
  const firstVisibleColumn = lastVisibleColumn + 1 - visibleColumnCount;
  // The first frame mounts only the visible months.
  const overscanColumnCount = useDeferredValue(visibleColumnCount, 0);
  const mountedMonths = gridMonths.filter(
    ({ firstColumn, weekStarts }) =>
      firstColumn <= lastVisibleColumn + overscanColumnCount &&
      firstColumn + weekStarts.length > firstVisibleColumn - overscanColumnCount,
  );

  function updateScrollPosition(offset: number): void {
    const weekCount = Math.min(
      Math.max(Math.round((endOffset - offset) / columnWidth), 0),
      maxScrolledWeekCount,
    );
    // The first year may be too short to reach the newest visible column, so the grid's start stands for it.
    const date =
      weekCount === maxScrolledWeekCount
        ? startDate
        : addDays(firstWeekStart, (todayColumn - weekCount) * DAYS_PER_WEEK);
    setScrolledWeekCount(weekCount);
    onScrolledYearChange(weekCount === 0 ? null : getYear(date));
  }

  // A new week or window size moves the end of the grid, and the grid returns to it.
  useLayoutEffect(() => {
    scrollViewRef.current?.scrollTo({ x: endOffset, animated: false });
  }, [endOffset]);

  useImperativeHandle(ref, () => {
    function scrollToDate(date: LocalDate): void {
      const offset = Math.max(getColumnIndex(date, firstWeekStart) + 1 - visibleColumnCount, 0) * columnWidth;
      updateScrollPosition(offset);
      scrollViewRef.current?.scrollTo({ x: offset, animated: false });
    }
    function revealDate(date: LocalDate): void {
      const column = getColumnIndex(date, firstWeekStart);
      if (column < firstVisibleColumn || column > lastVisibleColumn) scrollToDate(date);
    }
    return { scrollToDate, revealDate };
  });

  const selectedMonth = getMonth(getWeekStart(selectedDate, firstWeekday));
  return (
    <View style={styles.grid}>
      <WeekdayLabels cellSize={columnWidth - CELL_GAP} />
      <ScrollView
        ref={scrollViewRef}
        testID="year-grid"
        horizontal
        contentOffset={{ x: endOffset, y: 0 }}
        snapToOffsets={gridMonths
          .map(
            ({ firstColumn, weekStarts }) =>
              (firstColumn + weekStarts.length - visibleColumnCount) * columnWidth,
          )
          .filter((offset) => offset > 0)}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        onScroll={(event) => updateScrollPosition(event.nativeEvent.contentOffset.x)}
        scrollEventThrottle={16}
        style={[styles.scrollView, { width: visibleColumnCount * columnWidth + CELL_GAP }]}
        contentContainerStyle={{
          width: (todayColumn + 1) * columnWidth + CELL_GAP,
          height: MONTH_LABEL_HEIGHT + DAYS_PER_WEEK * columnWidth,
        }}
      >
        <MonthLabels
          firstWeekStart={firstWeekStart}
          firstColumn={firstVisibleColumn}
          lastColumn={lastVisibleColumn}
          columnWidth={columnWidth}
        />
        {mountedMonths.map((gridMonth) => (
          <MonthBlock
            key={gridMonth.month}
            gridMonth={gridMonth}
            firstUseDate={firstUseDate}
            cellSize={columnWidth - CELL_GAP}
            selectedDate={gridMonth.month === selectedMonth ? selectedDate : null}
            isScreenReaderEnabled={isScreenReaderEnabled}
            onSelectDate={onSelectDate}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', justifyContent: 'space-between' },
  // Wider than its cells by one gap on each side, for the outline of a selected cell.
  scrollView: { flexGrow: 0, marginHorizontal: -CELL_GAP },
});
