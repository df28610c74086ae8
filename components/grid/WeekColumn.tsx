import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CellTarget } from '@/components/ui/CellTarget';
import { type GridWeek, listWeekDates } from '@/domain/grid';
import type { LocalDate } from '@/domain/localDate';
import { useFormatters, useStoreState } from '@/hooks/useAppStore';
import type { DescribeDay } from '@/hooks/useDaySummary';

import { CELL_GAP, type GetCellStyle } from './cellStyle';

export const MONTH_LABEL_HEIGHT = 22;

interface WeekColumnProps {
  gridWeek: GridWeek;
  /** Null when the selected date is in another column, so that a selection renders two columns at most. */
  selectedDate: LocalDate | null;
  describeDay: DescribeDay;
  getCellStyle: GetCellStyle;
  onSelectDate(date: LocalDate): void;
}

/** One item of the year grid. Memoized by hand, because a list renders its items outside React Compiler's cache. */
export const WeekColumn = memo(function WeekColumn(props: WeekColumnProps): ReactElement {
  const { gridWeek, selectedDate, describeDay, getCellStyle, onSelectDate } = props;
  const { formatDate } = useFormatters();
  const today = useStoreState((state) => state.today);
  const dayStats = useStoreState((state) => state.statistics.dayStats);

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
        style={getCellStyle(dayStat?.minutes ?? 0, { isToday: date === today, isSelected })}
      />
    );
  }

  return (
    <View style={styles.week}>
      {gridWeek.isFirstOfMonth && (
        <AppText
          aria-hidden
          variant="caption"
          color="mutedText"
          allowFontScaling={false}
          style={styles.label}
        >
          {formatDate(gridWeek.weekStart, 'month')}
        </AppText>
      )}
      {listWeekDates(gridWeek.weekStart, today).map(renderCell)}
    </View>
  );
});

const styles = StyleSheet.create({
  week: { gap: CELL_GAP, paddingTop: MONTH_LABEL_HEIGHT, paddingRight: CELL_GAP, paddingBottom: CELL_GAP },
  label: { position: 'absolute', top: 0, left: 0, width: 60, maxWidth: 60 },
});
