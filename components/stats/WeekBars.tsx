import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PressTarget } from '@/components/ui/PressTarget';
import type { DayBar } from '@/domain/progress/weekChart';
import type { LocalDate } from '@/domain/time/localDate';
import { useFormatters, useStoreState } from '@/hooks/useAppStore';
import { useDescribeDay } from '@/hooks/useDescribeDay';
import { usePalette } from '@/hooks/usePalette';
import { getGoalColor } from '@/theme/colors';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/layout';

const MAX_BAR_HEIGHT = 104;
const MIN_BAR_HEIGHT = 5;
/** The least value of a full bar, so that one short session does not fill the chart. */
const MIN_SCALE_MINUTES = 60;
/** Seven columns have no room for larger labels. */
const MAX_LABEL_FONT_SCALE = 1.3;

interface WeekBarsProps {
  bars: readonly DayBar[];
  selectedDate: LocalDate;
  /** While true, the bars have their height and no colors. */
  isLoading: boolean;
  onSelectDate(date: LocalDate): void;
}

/** A bar for each day, stacked from the bottom in the legend's order. */
export function WeekBars({ bars, selectedDate, isLoading, onSelectDate }: WeekBarsProps): ReactElement {
  const palette = usePalette();
  const { formatDate, formatNumber } = useFormatters();
  const describeDay = useDescribeDay();
  const today = useStoreState((state) => state.today);
  const scaleMinutes = Math.max(MIN_SCALE_MINUTES, ...bars.map((bar) => bar.minutes));

  function renderBar({ date, minutes, segments }: DayBar, dayIndex: number): ReactElement {
    const isSelected = date === selectedDate;
    const height = Math.max((minutes / scaleMinutes) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT);
    const hasColors = minutes > 0 && !isLoading;
    return (
      <PressTarget
        key={dayIndex}
        label={
          date > today
            ? formatDate(date, 'short')
            : `${formatDate(date, 'short')}: ${describeDay(date).summary}`
        }
        size="small"
        isSelected={isSelected}
        isDisabled={date > today}
        onPress={() => onSelectDate(date)}
        layoutStyle={styles.touchArea}
        style={styles.column}
      >
        <View style={styles.plot}>
          {minutes > 0 && (
            <AppText
              variant="caption"
              color={isSelected ? 'text' : 'mutedText'}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {formatNumber(minutes)}
            </AppText>
          )}
          <View style={[styles.bar, { height }, !hasColors && { backgroundColor: palette.gridLevels[0] }]}>
            {hasColors &&
              segments.map((segment, segmentIndex) => (
                <View
                  key={segmentIndex}
                  testID="bar-segment"
                  style={{ flex: segment.minutes, backgroundColor: getGoalColor(palette, segment.goal) }}
                />
              ))}
          </View>
        </View>
        <View style={[styles.weekday, isSelected && { backgroundColor: palette.text }]}>
          <AppText
            variant="caption"
            color={isSelected ? 'background' : 'mutedText'}
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          >
            {formatDate(date, 'weekdayInitial')}
          </AppText>
        </View>
      </PressTarget>
    );
  }

  return (
    <View testID="week-bars" style={styles.chart}>
      {bars.map(renderBar)}
    </View>
  );
}

const styles = StyleSheet.create({
  // Extends into the card's padding, for wider touch areas.
  chart: { flexDirection: 'row', marginHorizontal: -SPACING.sm },
  touchArea: { flex: 1 },
  column: { alignItems: 'center', gap: SPACING.xs },
  plot: {
    width: '100%',
    height: MAX_BAR_HEIGHT + SPACING.xxl,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  bar: {
    width: '72%',
    maxWidth: MIN_TOUCH_SIZE,
    flexDirection: 'column-reverse',
    gap: 1.5,
    borderRadius: 9,
    overflow: 'hidden',
  },
  weekday: {
    width: SPACING.xxl,
    height: SPACING.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SPACING.md,
  },
});
