import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { findGoal } from '@/domain/goals/goals';
import type { FinishedSession } from '@/domain/sessions/session';
import { addDays, type LocalDate } from '@/domain/time/localDate';
import { getLocalTime, type LocalTime } from '@/domain/time/timeZone';
import { useFormatters, useStoreState } from '@/hooks/useAppStore';
import { usePalette } from '@/hooks/usePalette';
import { useSessions } from '@/hooks/useSessions';
import { getGoalColor } from '@/theme/colors';
import { SPACING } from '@/theme/layout';
import { TEXT_STYLES } from '@/theme/typography';

import { ReadFailureNote } from './ReadFailureGroup';

const ROW_GAP = SPACING.sm;
const ROW_STEP = TEXT_STYLES.body.lineHeight + ROW_GAP;
const EVENING_START_MINUTE = 18 * 60;

export function DaySessions({ date }: { date: LocalDate }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatTime } = useFormatters();
  const palette = usePalette();
  const timeZone = useStoreState((state) => state.timeZone);
  const goals = useStoreState((state) => state.goalList.goals);
  const sessionCount = useStoreState((state) => state.statistics.dayStats[date]?.sessions ?? 0);
  const read = useSessions([date]);

  function describeStart(start: LocalTime): string {
    return start.date === addDays(date, -1) && start.minuteOfDay >= EVENING_START_MINUTE
      ? t('stats.beganEveningBefore')
      : t('stats.beganOn', { date: formatDate(start.date, 'short') });
  }

  // The key is the index, so that another day updates the rows' text and mounts no new views.
  function renderRow(session: FinishedSession, rowIndex: number): ReactElement {
    const startedAt = new Date(session.startedAt);
    const start = getLocalTime(startedAt, timeZone);
    const goal = findGoal(goals, session.goalId);
    return (
      <View
        key={rowIndex}
        accessible
        testID="session-row"
        style={[styles.row, { borderColor: getGoalColor(palette, goal) }]}
      >
        <AppText color={goal === null ? 'mutedText' : 'text'}>{goal?.title ?? t('goals.deleted')}</AppText>
        <View style={styles.details}>
          <AppText variant="caption" color="mutedText">
            {formatTime(startedAt, timeZone)}
          </AppText>
          <AppText variant="label" style={styles.duration}>
            {formatDuration(session.creditedMin)}
          </AppText>
        </View>
        {start.date !== date && (
          <AppText variant="caption" color="mutedText" style={styles.startNote}>
            {describeStart(start)}
          </AppText>
        )}
      </View>
    );
  }

  if (sessionCount === 0) return null;
  // Reserves the rows' height while they load, so that the content below does not jump.
  if (read.status === 'loading') return <View style={{ height: sessionCount * ROW_STEP - ROW_GAP }} />;
  if (read.status !== 'ready') return <ReadFailureNote read={read} message={t('stats.sessionsFailed')} />;
  return (
    <View style={styles.list}>
      {read.sessions.filter(({ status }) => status === 'completed').map(renderRow)}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: ROW_GAP },
  // A long title takes the whole width, and the details wrap under it.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingLeft: SPACING.sm,
    borderLeftWidth: SPACING.xs,
  },
  details: {
    maxWidth: '100%',
    marginLeft: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  duration: { minWidth: 50, textAlign: 'right' },
  startNote: { width: '100%' },
});
