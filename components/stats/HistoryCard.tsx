import { type ReactElement, type Ref, type RefObject, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { GridLegend } from '@/components/grid/GridLegend';
import { YearGrid, type YearGridHandle } from '@/components/grid/YearGrid';
import { Card } from '@/components/ui/Card';
import { getGridStartDate } from '@/domain/progress/gridColumns';
import { findFirstFocusedDate } from '@/domain/progress/streak';
import { getYear, type LocalDate } from '@/domain/time/localDate';
import { useStoreState } from '@/hooks/useAppStore';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/layout';

import { DayDetail } from './DayDetail';
import { TodayButton } from './TodayButton';
import { YearChips } from './YearChips';

function useFirstFocusedDate(): LocalDate | null {
  return findFirstFocusedDate(useStoreState((state) => state.statistics.dayStats));
}

interface HistoryCardProps {
  selectedDate: LocalDate;
  gridRef: RefObject<YearGridHandle | null>;
  dayDetailRef: Ref<View>;
  onSelectDate(date: LocalDate): void;
}

/** The year grid with the selected day's detail. */
export function HistoryCard({
  selectedDate,
  gridRef,
  dayDetailRef,
  onSelectDate,
}: HistoryCardProps): ReactElement {
  const today = useStoreState((state) => state.today);
  const [scrolledYear, setScrolledYear] = useState<number | null>(null);
  const firstFocusedDate = useFirstFocusedDate();
  const startDate = getGridStartDate(today, firstFocusedDate);
  const hasOverYearOfHistory = startDate === firstFocusedDate;

  function showYear(year: number): void {
    const lastDate = year === getYear(today) ? today : `${year}-12-31`;
    onSelectDate(lastDate);
    gridRef.current?.scrollToDate(lastDate);
  }

  function stepToDate(date: LocalDate): void {
    onSelectDate(date);
    gridRef.current?.revealDate(date);
  }

  return (
    <Card style={styles.card}>
      {hasOverYearOfHistory && (
        <YearChips
          firstYear={getYear(startDate)}
          lastYear={getYear(today)}
          selectedYear={scrolledYear ?? getYear(today)}
          onSelect={showYear}
        />
      )}
      <View>
        <YearGrid
          startDate={startDate}
          selectedDate={selectedDate}
          ref={gridRef}
          onSelectDate={onSelectDate}
          onScrolledYearChange={setScrolledYear}
        />
        <View style={styles.gridFooter}>
          <GridLegend />
          {scrolledYear !== null && <TodayButton onPress={() => showYear(getYear(today))} />}
        </View>
      </View>
      <DayDetail ref={dayDetailRef} date={selectedDate} startDate={startDate} onSelectDate={stepToDate} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  // As tall as the Today button, so that nothing moves when it appears.
  gridFooter: {
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: -SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
