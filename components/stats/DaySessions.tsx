import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import type { FinishedSession } from '@/domain/sessions/session';
import type { LocalDate } from '@/domain/time/localDate';
import { useFormatters, useStoreState } from '@/hooks/useAppStore';
import { useDaySessions } from '@/hooks/useDaySessions';
import { useGoalTitle } from '@/hooks/useGoals';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { SPACING } from '@/theme/layout';

const ROW_HEIGHT = 28;

function SessionRow({ session }: { session: FinishedSession }): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatCount } = useFormatters();
  const { isLargeText } = useLayoutMetrics();
  const timeZone = useStoreState((state) => state.timeZone);
  const goalTitle = useGoalTitle(session.goalId);
  return (
    <View accessible style={isLargeText ? styles.stackedRow : styles.row}>
      <AppText variant="caption" color="mutedText" style={styles.time}>
        {formatTime(new Date(session.startedAt), timeZone)}
      </AppText>
      <AppText
        color={goalTitle === null ? 'mutedText' : 'text'}
        numberOfLines={isLargeText ? undefined : 1}
        style={styles.goal}
      >
        {goalTitle ?? t('goals.deleted')}
      </AppText>
      <AppText variant="label" style={styles.minutes}>
        {formatCount(session.creditedMin, 'shortMinutes')}
      </AppText>
    </View>
  );
}

export function DaySessions({ date, sessionCount }: { date: LocalDate; sessionCount: number }): ReactElement {
  const { t } = useTranslation();
  const { sessions, retryRead } = useDaySessions(date);
  if (sessions === 'failed') {
    return (
      <Notice
        kind="error"
        message={t('stats.sessionsFailed')}
        action={{ label: t('common.retry'), onPress: retryRead }}
      />
    );
  }
  // Reserves the rows' height while they load, so that the content below does not jump.
  if (sessions === null) return <View style={{ height: sessionCount * ROW_HEIGHT }} />;
  return (
    <View>
      {sessions.map((session) => (
        <SessionRow key={session.id} session={session} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stackedRow: { paddingVertical: SPACING.sm },
  time: { minWidth: 58, flexShrink: 0 },
  goal: { flexGrow: 1 },
  minutes: { flexShrink: 0 },
});
