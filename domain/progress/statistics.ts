import type { FinishedSession } from '../sessions/session';
import { getMonth, type LocalDate, type LocalMonth } from '../time/localDate';

export interface DayStat {
  minutes: number;
  sessions: number;
}

/** Has an entry for each focused date and for no other. */
export type DayStats = Readonly<Record<LocalDate, DayStat>>;

/** A cache that `buildStatistics` can rebuild from the sessions. */
export interface Statistics {
  dayStats: DayStats;
  minutesByGoalId: Readonly<Record<string, number>>;
  /** The date of each goal's latest completed session. Null until the backfill of format 1 data has found it. */
  lastDateByGoalId: Readonly<Record<string, LocalDate | null>>;
}

export const EMPTY_STATISTICS: Statistics = { dayStats: {}, minutesByGoalId: {}, lastDateByGoalId: {} };

/** Returns `statistics` with the completed ones of `sessions` added. */
export function creditSessions(statistics: Statistics, sessions: readonly FinishedSession[]): Statistics {
  const completedSessions = sessions.filter((session) => session.status === 'completed');
  if (completedSessions.length === 0) return statistics;
  const dayStats = { ...statistics.dayStats };
  const minutesByGoalId = { ...statistics.minutesByGoalId };
  const lastDateByGoalId = { ...statistics.lastDateByGoalId };
  for (const { localDate, goalId, creditedMin } of completedSessions) {
    const dayStat = dayStats[localDate] ?? { minutes: 0, sessions: 0 };
    dayStats[localDate] = { minutes: dayStat.minutes + creditedMin, sessions: dayStat.sessions + 1 };
    minutesByGoalId[goalId] = (minutesByGoalId[goalId] ?? 0) + creditedMin;
    if (localDate > (lastDateByGoalId[goalId] ?? '')) lastDateByGoalId[goalId] = localDate;
  }
  return { dayStats, minutesByGoalId, lastDateByGoalId };
}

export function buildStatistics(sessions: readonly FinishedSession[]): Statistics {
  return creditSessions(EMPTY_STATISTICS, sessions);
}

/** Returns the ids of the goals whose last date awaits the backfill. */
export function listBackfillGoalIds({ lastDateByGoalId }: Statistics): string[] {
  return Object.keys(lastDateByGoalId).filter((goalId) => lastDateByGoalId[goalId] === null);
}

/** Replaces each null last date from `foundDates`. One that was not found is removed, so no backfill repeats. */
export function fillLastDates(
  statistics: Statistics,
  foundDates: Statistics['lastDateByGoalId'],
): Statistics {
  const entries = Object.entries(statistics.lastDateByGoalId)
    .map(([goalId, lastDate]) => [goalId, lastDate ?? foundDates[goalId] ?? null] as const)
    .filter(([, lastDate]) => lastDate !== null);
  return { ...statistics, lastDateByGoalId: Object.fromEntries(entries) };
}

export function getMinutesOnDate(dayStats: DayStats, date: LocalDate): number {
  return dayStats[date]?.minutes ?? 0;
}

export function sumMinutesOnDates(dayStats: DayStats, dates: readonly LocalDate[]): number {
  return dates.reduce((sum, date) => sum + getMinutesOnDate(dayStats, date), 0);
}

/** Returns the months that contain `dates`, oldest first. */
export function listMonths(dates: readonly LocalDate[]): LocalMonth[] {
  return [...new Set(dates.map(getMonth))].sort();
}

export function sumMinutes({ minutesByGoalId }: Statistics): number {
  return Object.values(minutesByGoalId).reduce((sum, minutes) => sum + minutes, 0);
}

export function countSessions(dayStats: DayStats): number {
  return Object.values(dayStats).reduce((sum, dayStat) => sum + dayStat.sessions, 0);
}
