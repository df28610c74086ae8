import type { FinishedSession } from '../sessions/session';
import { countDaysBetween, type LocalDate } from '../time/localDate';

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
}

export const EMPTY_STATISTICS: Statistics = { dayStats: {}, minutesByGoalId: {} };

/** Returns `statistics` with the completed ones of `sessions` added. */
export function creditSessions(statistics: Statistics, sessions: readonly FinishedSession[]): Statistics {
  const completedSessions = sessions.filter((session) => session.status === 'completed');
  if (completedSessions.length === 0) return statistics;
  const dayStats = { ...statistics.dayStats };
  const minutesByGoalId = { ...statistics.minutesByGoalId };
  for (const { localDate, goalId, creditedMin } of completedSessions) {
    const dayStat = dayStats[localDate] ?? { minutes: 0, sessions: 0 };
    dayStats[localDate] = { minutes: dayStat.minutes + creditedMin, sessions: dayStat.sessions + 1 };
    minutesByGoalId[goalId] = (minutesByGoalId[goalId] ?? 0) + creditedMin;
  }
  return { dayStats, minutesByGoalId };
}

export function buildStatistics(sessions: readonly FinishedSession[]): Statistics {
  return creditSessions(EMPTY_STATISTICS, sessions);
}

export function getMinutesOnDate(dayStats: DayStats, date: LocalDate): number {
  return dayStats[date]?.minutes ?? 0;
}

export function countFocusedDays(dayStats: DayStats): number {
  return Object.keys(dayStats).length;
}

export function sumMinutes({ minutesByGoalId }: Statistics): number {
  return Object.values(minutesByGoalId).reduce((sum, minutes) => sum + minutes, 0);
}

export function findFirstFocusedDate(dayStats: DayStats): LocalDate | null {
  return Object.keys(dayStats).reduce<LocalDate | null>(
    (firstDate, date) => (firstDate === null || date < firstDate ? date : firstDate),
    null,
  );
}

/** Returns the days from the last focused date before `date` to `date`, or null if there is none. */
export function countDaysAway(dayStats: DayStats, date: LocalDate): number | null {
  const lastDate = Object.keys(dayStats).reduce(
    (latestDate, focusedDate) => (focusedDate < date && focusedDate > latestDate ? focusedDate : latestDate),
    '',
  );
  return lastDate === '' ? null : countDaysBetween(lastDate, date);
}
