import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { listWeekDates } from '@/domain/progress/gridColumns';
import {
  buildWeekChart,
  dropLastWeek,
  getNearestWeekStart,
  getWeekChange,
  type Segment,
} from '@/domain/progress/weekChart';
import type { LocalDate } from '@/domain/time/localDate';
import { useFormatters, useStoreState } from '@/hooks/useAppStore';
import { useSessions } from '@/hooks/useSessions';
import { useFormatWeek, useWeekRange } from '@/hooks/useWeeks';
import { SPACING } from '@/theme/layout';

import { GoalTimeRow, useGoalName } from './GoalTimeRow';
import { ReadFailureNote } from './ReadFailureGroup';
import { ReviewLink } from './ReviewLink';
import { WeekBars } from './WeekBars';
import { WeekButtons } from './WeekButtons';
import { WeekChange } from './WeekChange';

function WeekLegend({ series }: { series: readonly Segment[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const getGoalName = useGoalName();
  const seriesTexts = series.map(({ goal, minutes }) => `${getGoalName(goal)}, ${formatDuration(minutes)}`);
  return (
    <View
      accessible
      role="img"
      aria-label={t('stats.week.summary', { series: seriesTexts.join('; ') })}
      style={styles.legend}
    >
      {series.map((segment, seriesIndex) => (
        <GoalTimeRow key={seriesIndex} {...segment} variant="detail" />
      ))}
    </View>
  );
}

interface WeekCardProps {
  /** Any date of the week to show. */
  weekDate: LocalDate;
  selectedDate: LocalDate;
  onChangeWeek(weekStart: LocalDate): void;
  onSelectDate(date: LocalDate): void;
}

export function WeekCard({
  weekDate,
  selectedDate,
  onChangeWeek,
  onSelectDate,
}: WeekCardProps): ReactElement {
  const { t } = useTranslation();
  const formatWeek = useFormatWeek();
  const { formatDuration } = useFormatters();
  const today = useStoreState((state) => state.today);
  const dayStats = useStoreState((state) => state.statistics.dayStats);
  const goals = useStoreState((state) => state.goalList.goals);
  const range = useWeekRange();
  const weekStart = getNearestWeekStart(range, weekDate);
  const read = useSessions(listWeekDates(weekStart, today));
  const { minutes, series, bars } = buildWeekChart({ weekStart, dayStats, goals, sessions: read.sessions });
  const isCurrentWeek = weekStart === range.lastWeekStart;
  const changeMinutes = getWeekChange(dayStats, weekStart, today);
  const hasComparison = weekStart > range.firstWeekStart && (minutes > 0 || changeMinutes !== 0);
  const finishedRange = dropLastWeek(range);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View accessible style={styles.total}>
          <AppText variant="caption" color="mutedText" role="heading">
            {isCurrentWeek ? t('stats.week.current') : formatWeek(weekStart)}
          </AppText>
          <AppText variant="title" testID="week-total">
            {formatDuration(minutes)}
          </AppText>
        </View>
        <WeekButtons range={range} weekStart={weekStart} onChange={onChangeWeek} />
      </View>
      {hasComparison && <WeekChange minutes={changeMinutes} isCurrentWeek={isCurrentWeek} />}
      <View>
        <WeekBars
          bars={bars}
          selectedDate={selectedDate}
          isLoading={read.status === 'loading'}
          onSelectDate={onSelectDate}
        />
        {minutes === 0 && (
          <View style={styles.emptyNote}>
            <AppText variant="smallHeading" color="mutedText" isCentered>
              {t(isCurrentWeek ? 'stats.week.emptyCurrent' : 'stats.week.emptyFinished')}
            </AppText>
          </View>
        )}
      </View>
      {minutes > 0 && read.status === 'ready' && <WeekLegend series={series} />}
      {minutes > 0 && <ReadFailureNote read={read} message={t('stats.week.readFailed')} />}
      {finishedRange !== null && (
        <ReviewLink
          weekStart={getNearestWeekStart(finishedRange, weekStart)}
          label={t(
            weekStart < finishedRange.lastWeekStart ? 'stats.week.openReview' : 'stats.week.reviewReady',
          )}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'flex-start',
    gap: SPACING.xs,
  },
  total: { maxWidth: '100%' },
  legend: { gap: SPACING.xs },
  emptyNote: { ...StyleSheet.absoluteFill, bottom: 36, justifyContent: 'center', pointerEvents: 'none' },
});
