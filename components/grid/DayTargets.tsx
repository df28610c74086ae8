import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CellTarget } from '@/components/ui/CellTarget';
import type { LocalDate } from '@/domain/time/localDate';
import { useDescribeDay } from '@/hooks/useDescribeDay';

interface DayTargetsProps {
  dates: readonly LocalDate[];
  /** The distance from one cell to the next. */
  step: number;
  selectedDate: LocalDate | null;
  onSelectDate(date: LocalDate): void;
}

/** A labelled control over each cell of a month, for screen readers. */
export function DayTargets({ dates, step, selectedDate, onSelectDate }: DayTargetsProps): ReactElement {
  const describeDay = useDescribeDay();
  const cellStyle = { width: step, height: step };
  return (
    <View style={styles.columns}>
      {dates.map((date) => (
        <CellTarget
          key={date}
          label={describeDay(date).label}
          isSelected={date === selectedDate}
          onPress={() => onSelectDate(date)}
          style={cellStyle}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { ...StyleSheet.absoluteFill, flexWrap: 'wrap' },
});
