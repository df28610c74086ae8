import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { buildRemark, type Remark } from '@/domain/characters/remark';
import {
  countIdleDays,
  findNeglectedGoal,
  groupDayIndexesByGoalId,
  listLastSevenDates,
  MIN_NEGLECTED_DAYS,
} from '@/domain/goals/goalActivity';
import type { Goal } from '@/domain/goals/goals';
import { logError } from '@/services/logError';

import { useActions, useFormatters, useStoreState } from './useAppStore';
import { useUserCalendar } from './useCalendar';
import { useScript } from './useCharacter';
import { useIsPainted } from './useIsPainted';
import { type SessionsRead, useSessions } from './useSessions';

/** Returns the character's remark on the goal that has been left longest, or null if none is neglected. */
export function useNeglectRemark(): Remark | null {
  const script = useScript();
  const { formatNumber } = useFormatters();
  const goals = useStoreState((state) => state.goalList.goals);
  const statistics = useStoreState((state) => state.statistics);
  const neglected = findNeglectedGoal(goals, statistics, useUserCalendar());
  if (neglected === null) return null;
  return buildRemark(script, 'neglectedGoal', {
    goal: neglected.goal.title,
    days: formatNumber(neglected.idleDays),
  });
}

export interface GoalDescription {
  /** The total and the last activity, such as "3 h 10 min · 2 days ago". An unknown last date is left out. */
  summary: string;
  isNeglected: boolean;
}

export function useDescribeGoal(): (goal: Goal) => GoalDescription {
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useFormatters();
  const statistics = useStoreState((state) => state.statistics);
  const calendar = useUserCalendar();

  function describeLastSession(idleDays: number): string {
    if (idleDays === 0) return t('goals.workedToday');
    return idleDays === 1
      ? t('goals.workedYesterday')
      : t('goals.workedDaysAgo', { days: formatNumber(idleDays) });
  }

  return (goal) => {
    const minutes = statistics.minutesByGoalId[goal.id] ?? 0;
    const total = minutes === 0 ? t('goals.noTime') : formatDuration(minutes);
    const idleDays = countIdleDays(goal, statistics, calendar);
    if (idleDays !== null && idleDays >= MIN_NEGLECTED_DAYS && !goal.archived) {
      const idleText = t(minutes === 0 ? 'goals.addedDaysAgo' : 'goals.untouched', {
        days: formatNumber(idleDays),
      });
      return { summary: `${total} · ${idleText}`, isNeglected: true };
    }
    const hasLastSession = idleDays !== null && minutes > 0;
    return {
      summary: hasLastSession ? `${total} · ${describeLastSession(idleDays)}` : total,
      isNeglected: false,
    };
  };
}

const NO_DAY_INDEXES: ReadonlySet<number> = new Set();

/** Returns each goal's focused days among the last 7, which are null until `recentRead` succeeds. */
export function useRecentGoalDays(): {
  getDayIndexes(goalId: string): ReadonlySet<number> | null;
  recentRead: SessionsRead;
} {
  const dates = listLastSevenDates(useStoreState((state) => state.today));
  // The read starts after the first frame, so that parsing a month does not delay the screen.
  const isPainted = useIsPainted();
  const recentRead = useSessions(isPainted ? dates : []);
  const indexesByGoalId = groupDayIndexesByGoalId(recentRead.sessions, dates);
  const isKnown = isPainted && recentRead.status === 'ready';
  return {
    getDayIndexes: (goalId) => (isKnown ? (indexesByGoalId.get(goalId) ?? NO_DAY_INDEXES) : null),
    recentRead,
  };
}

/** Starts the backfill whenever the screen gains focus, so that a failed one is repeated. */
export function useLastDateBackfill(): void {
  const { backfillLastDates } = useActions();
  useFocusEffect(
    useCallback(() => {
      backfillLastDates().catch((error: unknown) => logError('Backfilling lastDateByGoalId', error));
    }, [backfillLastDates]),
  );
}
