import type { ReactElement } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { findMonthStartingInWeek } from '@/domain/progress/gridColumns';
import { addDays, DAYS_PER_WEEK, type LocalDate } from '@/domain/time/localDate';
import { useFormatters, useStoreState } from '@/hooks/useAppStore';

import { CELL_GAP } from './cellGeometry';

export const MONTH_LABEL_HEIGHT = 22;

const LABEL_WIDTH = 60;

interface MonthLabelsProps {
  /** The first date of column 0. */
  firstWeekStart: LocalDate;
  firstColumn: number;
  lastColumn: number;
  columnWidth: number;
}

/** Labels each column from `firstColumn` through `lastColumn` that has the first day of a month. */
export function MonthLabels({
  firstWeekStart,
  firstColumn,
  lastColumn,
  columnWidth,
}: MonthLabelsProps): ReactElement {
  const { formatDate } = useFormatters();
  const today = useStoreState((state) => state.today);
  const columns = Array.from({ length: lastColumn + 1 - firstColumn }, (_, index) => firstColumn + index);

  function renderLabel(column: number): ReactElement | null {
    const month = findMonthStartingInWeek(addDays(firstWeekStart, column * DAYS_PER_WEEK), today);
    if (month === null) return null;
    // A label can be wider than its column, so the last one extends to the left and is not clipped.
    const position: TextStyle =
      column === lastColumn
        ? { left: (column + 1) * columnWidth - LABEL_WIDTH, textAlign: 'right' }
        : { left: column * columnWidth + CELL_GAP };
    return (
      <AppText
        key={month}
        aria-hidden
        variant="caption"
        color="mutedText"
        allowFontScaling={false}
        style={[styles.label, position]}
      >
        {formatDate(month, 'month')}
      </AppText>
    );
  }

  return <>{columns.map(renderLabel)}</>;
}

const styles = StyleSheet.create({
  label: { position: 'absolute', top: 0, width: LABEL_WIDTH },
});
