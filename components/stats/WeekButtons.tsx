import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CaretLeftIcon, CaretRightIcon } from '@/components/ui/icons';
import { RoundButton } from '@/components/ui/RoundButton';
import type { WeekRange } from '@/domain/progress/weekChart';
import { addDays, DAYS_PER_WEEK, type LocalDate } from '@/domain/time/localDate';
import { SPACING } from '@/theme/layout';

interface WeekButtonsProps {
  range: WeekRange;
  weekStart: LocalDate;
  onChange(weekStart: LocalDate): void;
  /** Placed between the two buttons. */
  children?: ReactNode;
}

/** Steps through the weeks of `range`. */
export function WeekButtons({ range, weekStart, onChange, children }: WeekButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <RoundButton
        glyph={CaretLeftIcon}
        label={t('stats.week.previous')}
        isDisabled={weekStart <= range.firstWeekStart}
        onPress={() => onChange(addDays(weekStart, -DAYS_PER_WEEK))}
      />
      {children}
      <RoundButton
        glyph={CaretRightIcon}
        label={t('stats.week.next')}
        isDisabled={weekStart >= range.lastWeekStart}
        onPress={() => onChange(addDays(weekStart, DAYS_PER_WEEK))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm },
});
