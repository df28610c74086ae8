import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { GridLegend } from '@/components/grid/GridLegend';
import { YearGrid, type YearGridHandle } from '@/components/grid/YearGrid';
import { Card } from '@/components/ui/Card';
import { getGridStartDate } from '@/domain/progress/grid';
import { findFirstFocusedDate } from '@/domain/progress/statistics';
import { getYear, type LocalDate } from '@/domain/time/localDate';
import { useStoreState } from '@/hooks/useAppStore';
import { SPACING } from '@/theme/layout';

import { DayDetail } from './DayDetail';
import { YearChips } from './YearChips';

/** The year grid with the selected day's detail. The selection follows today until the user picks a day. */
export function HistoryCard(): ReactElement {
  const today = useStoreState((state) => state.today);
  const dayStats = useStoreState((state) => state.statistics.dayStats);
  const [pickedDate, setPickedDate] = useState<LocalDate | null>(null);
  const [scrolledYear, setScrolledYear] = useState<number | null>(null);
  const gridRef = useRef<YearGridHandle>(null);
  const firstFocusedDate = findFirstFocusedDate(dayStats);
  const startDate = getGridStartDate(today, firstFocusedDate);
  const hasOverYearOfHistory = startDate === firstFocusedDate;
  const selectedDate = pickedDate !== null && pickedDate < today ? pickedDate : today;

  function showYear(year: number): void {
    const lastDate = year === getYear(today) ? today : `${year}-12-31`;
    setPickedDate(lastDate);
    setScrolledYear(year);
    gridRef.current?.scrollToDate(lastDate);
  }

  function stepToDate(date: LocalDate): void {
    setPickedDate(date);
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
      <View style={styles.grid}>
        <YearGrid
          startDate={startDate}
          selectedDate={selectedDate}
          ref={gridRef}
          onSelectDate={setPickedDate}
          onVisibleYearChange={setScrolledYear}
        />
        <GridLegend />
      </View>
      <DayDetail date={selectedDate} startDate={startDate} onSelectDate={stepToDate} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  grid: { gap: SPACING.xs },
});
