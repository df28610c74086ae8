import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CellTarget } from '@/components/ui/CellTarget';
import { type GridMonth, listWeekDates } from '@/domain/grid';
import type { LocalDate } from '@/domain/localDate';
import { useFormatters, useStoreState } from '@/hooks/useAppStore';
import { useDaySummary } from '@/hooks/useDaySummary';
import { usePalette } from '@/hooks/usePalette';

import { CELL_GAP, getCellStyle } from './cellStyle';

export const MONTH_LABEL_HEIGHT = 22;

interface MonthColumnsProps {
  gridMonth: GridMonth;
  cellSize: number;
  /** Null when the selected date is in another month's columns, so that a selection redraws two months at most. */
  selectedDate: LocalDate | null;
  onSelectDate(date: LocalDate): void;
}

/** One item of the year grid. Memoized by hand, because a list renders its items outside React Compiler's cache. */
export const MonthColumns = memo(function MonthColumns(props: MonthColumnsProps): ReactElement {
  const { gridMonth, cellSize, selectedDate, onSelectDate } = props;
  const palette = usePalette();
  const { formatDate } = useFormatters();
  const describeDay = useDaySummary();
  const today = useStoreState((state) => state.today);
  const dayStats = useStoreState((state) => state.statistics.dayStats);
  const selectionStyle = { boxShadow: `0 0 0 1px ${palette.card}, 0 0 0 3px ${palette.text}` };

  function renderCell(date: LocalDate): ReactElement {
    const dayStat = dayStats[date];
    const isSelected = date === selectedDate;
    return (
      <CellTarget
        key={date}
        label={`${formatDate(date, 'full')}: ${describeDay(dayStat)}`}
        isSelected={isSelected}
        hitSlop={CELL_GAP / 2}
        onPress={() => onSelectDate(date)}
        style={[
          getCellStyle(palette, cellSize, dayStat?.minutes ?? 0, date === today),
          isSelected && selectionStyle,
        ]}
      />
    );
  }

  return (
    <View style={styles.month}>
      <AppText aria-hidden variant="caption" color="mutedText" allowFontScaling={false} style={styles.label}>
        {formatDate(gridMonth.month, 'month')}
      </AppText>
      {gridMonth.weekStarts.map((weekStart) => (
        <View key={weekStart} style={styles.week}>
          {listWeekDates(weekStart, today).map(renderCell)}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  month: { flexDirection: 'row', paddingTop: MONTH_LABEL_HEIGHT, paddingBottom: CELL_GAP },
  label: { position: 'absolute', top: 0, left: 0, width: 60, maxWidth: 60 },
  week: { gap: CELL_GAP, paddingRight: CELL_GAP },
});
