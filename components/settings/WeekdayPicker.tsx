import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PressTarget } from '@/components/ui/PressTarget';
import { getWeekday, type LocalDate, type Weekday } from '@/domain/time/localDate';
import { useFormatters } from '@/hooks/useAppStore';
import { useCurrentWeekDates } from '@/hooks/useCalendar';
import { usePalette } from '@/hooks/usePalette';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/layout';

interface WeekdayPickerProps {
  value: readonly Weekday[];
  onChange(weekdays: Weekday[]): void;
}

export function WeekdayPicker({ value, onChange }: WeekdayPickerProps): ReactElement {
  const palette = usePalette();
  const { formatDate } = useFormatters();

  function renderWeekday(date: LocalDate): ReactElement {
    const weekday = getWeekday(date);
    const isChecked = value.includes(weekday);
    return (
      <PressTarget
        key={weekday}
        role="checkbox"
        label={formatDate(date, 'weekday')}
        isChecked={isChecked}
        size="small"
        onPress={() => onChange(isChecked ? value.filter((other) => other !== weekday) : [...value, weekday])}
        layoutStyle={styles.touchArea}
        style={[styles.weekday, { backgroundColor: isChecked ? palette.primary : palette.mutedSurface }]}
      >
        <AppText variant="label" color={isChecked ? 'onPrimary' : 'text'}>
          {formatDate(date, 'weekdayInitial')}
        </AppText>
      </PressTarget>
    );
  }

  return <View style={styles.week}>{useCurrentWeekDates().map(renderWeekday)}</View>;
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', gap: SPACING.xs },
  touchArea: { flex: 1 },
  weekday: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
  },
});
