import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CellCheck } from '@/components/grid/CellCheck';
import { AppText } from '@/components/ui/AppText';
import { Entrance } from '@/components/ui/Entrance';
import { getGridLevel } from '@/domain/progress/grid';
import { getMinutesOnDate } from '@/domain/progress/statistics';
import { DAYS_PER_WEEK, getWeekStart, listDates, type LocalDate } from '@/domain/time/localDate';
import { useFormatters, useStoreState } from '@/hooks/useAppStore';
import { usePalette } from '@/hooks/usePalette';
import { SPACING } from '@/theme/layout';

const MAX_CELL_SIZE = 44;

interface WeekStripProps {
  creditedDate: LocalDate;
  /** While false, the cell of `creditedDate` is still empty. */
  isCreditShown: boolean;
}

/** The week of `creditedDate`, with a check on each focused day. */
export function WeekStrip({ creditedDate, isCreditShown }: WeekStripProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatCount, formatDate } = useFormatters();
  const dayStats = useStoreState((state) => state.statistics.dayStats);
  const firstWeekday = useStoreState((state) => state.regionalSettings.firstWeekday);
  const dates = listDates(getWeekStart(creditedDate, firstWeekday), DAYS_PER_WEEK);
  const focusedDays = formatCount(dates.filter((date) => date in dayStats).length, 'focusedDays');

  function renderFill(date: LocalDate): ReactElement | null {
    const level = getGridLevel(getMinutesOnDate(dayStats, date));
    if (level === 0) return null;
    const style = [styles.fill, { backgroundColor: palette.gridLevels[level] }];
    const check = <CellCheck level={level} />;
    if (date !== creditedDate) return <View style={style}>{check}</View>;
    return isCreditShown ? (
      <Entrance effect="pop" style={style}>
        {check}
      </Entrance>
    ) : null;
  }

  return (
    <View accessible role="img" aria-label={t('completion.week', { focusedDays })} style={styles.week}>
      {dates.map((date) => (
        <View key={date} style={styles.day}>
          <View style={[styles.outline, date === creditedDate && { borderColor: palette.accent }]}>
            <View
              testID={`week-cell-${date}`}
              style={[styles.cell, { backgroundColor: palette.gridLevels[0] }]}
            >
              {renderFill(date)}
            </View>
          </View>
          <AppText variant="caption" color="mutedText" isCentered>
            {formatDate(date, 'weekdayInitial')}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', justifyContent: 'space-between', marginHorizontal: -SPACING.xs },
  day: { flex: 1, maxWidth: MAX_CELL_SIZE },
  outline: { aspectRatio: 1, padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: 15 },
  cell: { flex: 1, borderRadius: 11 },
  fill: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 11 },
});
