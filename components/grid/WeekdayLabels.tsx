import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { DAYS_PER_WEEK, getWeekStart, listDates } from '@/domain/time/localDate';
import { useFormatters, useStoreState } from '@/hooks/useAppStore';
import { TEXT_STYLES } from '@/theme/typography';

import { CELL_GAP } from './cellGeometry';
import { MONTH_LABEL_HEIGHT } from './MonthLabels';

export const WEEKDAY_LABEL_WIDTH = 36;

/** Labels every second row of a grid. The labels keep their size, because the rows do. */
export function WeekdayLabels({ cellSize }: { cellSize: number }): ReactElement {
  const { formatDate } = useFormatters();
  const today = useStoreState((state) => state.today);
  const firstWeekday = useStoreState((state) => state.regionalSettings.firstWeekday);
  const getLabelTop = (rowIndex: number): number =>
    rowIndex * (cellSize + CELL_GAP) + (cellSize - TEXT_STYLES.caption.lineHeight) / 2;

  return (
    <View aria-hidden testID="weekday-labels" style={styles.column}>
      {listDates(getWeekStart(today, firstWeekday), DAYS_PER_WEEK).map(
        (date, rowIndex) =>
          rowIndex % 2 === 1 && (
            <AppText
              key={date}
              variant="caption"
              color="mutedText"
              allowFontScaling={false}
              numberOfLines={1}
              style={[styles.label, { top: getLabelTop(rowIndex) }]}
            >
              {formatDate(date, 'weekday')}
            </AppText>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { width: WEEKDAY_LABEL_WIDTH, marginTop: MONTH_LABEL_HEIGHT },
  label: { position: 'absolute' },
});
