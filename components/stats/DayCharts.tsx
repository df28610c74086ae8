import { type ReactElement, useDeferredValue, useRef, useState } from 'react';
import { View } from 'react-native';

import type { YearGridHandle } from '@/components/grid/YearGrid';
import type { LocalDate } from '@/domain/time/localDate';
import { useStoreState } from '@/hooks/useAppStore';

import { HistoryCard } from './HistoryCard';
import { WeekCard } from './WeekCard';

interface DayChartsProps {
  isWeekShown: boolean;
  scrollIntoView(view: View | null): void;
}

/** The year grid and the week chart, which share a selected day. It follows today until the user picks another. */
export function DayCharts({ isWeekShown, scrollIntoView }: DayChartsProps): ReactElement {
  const today = useStoreState((state) => state.today);
  const [pickedDate, setPickedDate] = useState<LocalDate | null>(null);
  const [pickedWeekStart, setPickedWeekStart] = useState<LocalDate | null>(null);
  const gridRef = useRef<YearGridHandle>(null);
  const dayDetailRef = useRef<View>(null);
  const selectedDate = pickedDate !== null && pickedDate < today ? pickedDate : today;
  // Deferred, so that the day's sessions never wait for the week chart.
  const chartSelectedDate = useDeferredValue(selectedDate);
  const weekDate = useDeferredValue(pickedWeekStart ?? selectedDate);

  function selectDate(date: LocalDate): void {
    setPickedDate(date);
    setPickedWeekStart(null);
  }

  function selectAndRevealDate(date: LocalDate): void {
    selectDate(date);
    gridRef.current?.revealDate(date);
    scrollIntoView(dayDetailRef.current);
  }

  return (
    <>
      <HistoryCard
        selectedDate={selectedDate}
        gridRef={gridRef}
        dayDetailRef={dayDetailRef}
        onSelectDate={selectDate}
      />
      {isWeekShown && (
        <WeekCard
          weekDate={weekDate}
          selectedDate={chartSelectedDate}
          onChangeWeek={setPickedWeekStart}
          onSelectDate={selectAndRevealDate}
        />
      )}
    </>
  );
}
