import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CaretLeftIcon, CaretRightIcon } from '@/components/ui/icons';
import { RoundButton } from '@/components/ui/RoundButton';
import { addDays, getYear, type LocalDate } from '@/domain/time/localDate';
import { useChangeAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatters, useStoreState } from '@/hooks/useAppStore';
import { useDescribeDay } from '@/hooks/useDescribeDay';
import { usePalette } from '@/hooks/usePalette';
import { BORDER_WIDTH, SPACING } from '@/theme/layout';

import { DaySessions } from './DaySessions';

interface DayDetailProps {
  ref: Ref<View>;
  date: LocalDate;
  startDate: LocalDate;
  onSelectDate(date: LocalDate): void;
}

/** The selected day. Its buttons stand in for grid cells, which are below `MIN_TOUCH_SIZE`. */
export function DayDetail({ ref, date, startDate, onSelectDate }: DayDetailProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatDate } = useFormatters();
  const describeDay = useDescribeDay();
  const { summary, label } = describeDay(date);
  const today = useStoreState((state) => state.today);
  useChangeAnnouncement(label);

  return (
    <View ref={ref} style={[styles.detail, { borderColor: palette.border }]}>
      <View style={styles.header}>
        <View accessible style={styles.texts}>
          <AppText variant="subheading" role="heading">
            {formatDate(date, getYear(date) === getYear(today) ? 'short' : 'shortWithYear')}
          </AppText>
          <AppText variant="caption" color="mutedText">
            {summary}
          </AppText>
        </View>
        <View style={styles.buttons}>
          <RoundButton
            glyph={CaretLeftIcon}
            label={t('stats.previousDay')}
            isDisabled={date <= startDate}
            onPress={() => onSelectDate(addDays(date, -1))}
          />
          <RoundButton
            glyph={CaretRightIcon}
            label={t('stats.nextDay')}
            isDisabled={date >= today}
            onPress={() => onSelectDate(addDays(date, 1))}
          />
        </View>
      </View>
      <DaySessions date={date} />
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { gap: SPACING.sm, paddingTop: SPACING.md, borderTopWidth: BORDER_WIDTH },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1 },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
});
