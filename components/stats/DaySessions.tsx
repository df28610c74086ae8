import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/Toast';
import { findGoalTitle } from '@/domain/goals/goals';
import type { FinishedSession } from '@/domain/sessions/session';
import { addDays, getMonth, type LocalDate } from '@/domain/time/localDate';
import { getLocalTime, type LocalTime } from '@/domain/time/timeZone';
import { useFormatters, useStoreState } from '@/hooks/useAppStore';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { useMonthSessions } from '@/hooks/useMonthSessions';
import { SPACING } from '@/theme/layout';
import { TEXT_STYLES } from '@/theme/typography';

const ROW_PADDING = 3;
const ROW_HEIGHT = TEXT_STYLES.body.lineHeight + 2 * ROW_PADDING;
const EVENING_START_MINUTE = 18 * 60;

export function DaySessions({ date }: { date: LocalDate }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatTime } = useFormatters();
  const { isLargeText } = useLayoutMetrics();
  const timeZone = useStoreState((state) => state.timeZone);
  const goals = useStoreState((state) => state.goalList.goals);
  const sessionCount = useStoreState((state) => state.statistics.dayStats[date]?.sessions ?? 0);
  const { sessions, retryRead } = useMonthSessions(getMonth(date), () =>
    showToast({ kind: 'error', message: t('stats.retryFailed') }),
  );

  function describeStart(start: LocalTime): string {
    return start.date === addDays(date, -1) && start.minuteOfDay >= EVENING_START_MINUTE
      ? t('stats.beganEveningBefore')
      : t('stats.beganOn', { date: formatDate(start.date, 'short') });
  }

  // The key is the index, so that another day updates the rows' text and mounts no new views.
  function renderRow(session: FinishedSession, rowIndex: number): ReactElement {
    const startedAt = new Date(session.startedAt);
    const start = getLocalTime(startedAt, timeZone);
    const goalTitle = findGoalTitle(goals, session.goalId);
    return (
      <View
        key={rowIndex}
        accessible
        testID="session-row"
        style={isLargeText ? styles.stackedRow : styles.row}
      >
        <AppText variant="caption" color="mutedText" style={styles.time}>
          {formatTime(startedAt, timeZone)}
        </AppText>
        <AppText color={goalTitle === null ? 'mutedText' : 'text'} style={!isLargeText && styles.goal}>
          {goalTitle ?? t('goals.deleted')}
        </AppText>
        <AppText variant="label">{formatDuration(session.creditedMin)}</AppText>
        {start.date !== date && (
          <AppText variant="caption" color="mutedText" style={styles.startNote}>
            {describeStart(start)}
          </AppText>
        )}
      </View>
    );
  }

  if (sessionCount === 0) return null;
  if (sessions === 'newerFormat')
    return <Notice kind="warning" message={t('storage.writeFailures.newerFormat')} />;
  if (sessions === 'readFailed') {
    return (
      <Notice
        kind="error"
        message={t('stats.sessionsFailed')}
        action={{ label: t('common.retry'), onPress: retryRead }}
      />
    );
  }
  // Reserves the rows' height while they load, so that the content below does not jump.
  if (sessions === 'loading') return <View style={{ height: sessionCount * ROW_HEIGHT }} />;
  return <View>{sessions.filter((session) => session.localDate === date).map(renderRow)}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
    paddingVertical: ROW_PADDING,
  },
  stackedRow: { paddingVertical: SPACING.sm },
  time: { minWidth: 58 },
  goal: { flex: 1 },
  startNote: { width: '100%' },
});
