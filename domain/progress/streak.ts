import { addDays, countDaysBetween, type LocalDate, MS_PER_DAY } from '../time/localDate';
import type { DayStats } from './statistics';

/** A run of consecutive focused dates. */
interface Streak {
  startDate: LocalDate;
  endDate: LocalDate;
  length: number;
}

/** One screen or plan asks dozens of questions about the same `dayStats`, which can span thousands of dates. */
const streaksByDayStats = new WeakMap<DayStats, readonly Streak[]>();

function buildStreaks(dayStats: DayStats): Streak[] {
  const streaks: Streak[] = [];
  let previousDateMs = -Infinity;
  for (const date of Object.keys(dayStats).sort()) {
    const dateMs = Date.parse(date);
    const streak = streaks.at(-1);
    if (streak !== undefined && dateMs - previousDateMs === MS_PER_DAY) {
      streak.endDate = date;
      streak.length += 1;
    } else {
      streaks.push({ startDate: date, endDate: date, length: 1 });
    }
    previousDateMs = dateMs;
  }
  return streaks;
}

/** Returns every streak, oldest first. */
function listStreaks(dayStats: DayStats): readonly Streak[] {
  const streaks = streaksByDayStats.get(dayStats) ?? buildStreaks(dayStats);
  streaksByDayStats.set(dayStats, streaks);
  return streaks;
}

/** Returns the last streak that starts on or before `date`. */
function findLatestStreak(dayStats: DayStats, date: LocalDate): Streak | undefined {
  return listStreaks(dayStats).findLast((streak) => streak.startDate <= date);
}

/** Counts back from `today`, or from yesterday while `today` is not focused. */
export function getCurrentStreak(dayStats: DayStats, today: LocalDate): number {
  const endDate = today in dayStats ? today : addDays(today, -1);
  const streak = findLatestStreak(dayStats, endDate);
  return streak !== undefined && endDate in dayStats ? countDaysBetween(streak.startDate, endDate) + 1 : 0;
}

export function getLongestStreak(dayStats: DayStats): number {
  return Math.max(0, ...listStreaks(dayStats).map((streak) => streak.length));
}

export function countFocusedDays(dayStats: DayStats): number {
  return listStreaks(dayStats).reduce((sum, streak) => sum + streak.length, 0);
}

export function findFirstFocusedDate(dayStats: DayStats): LocalDate | null {
  return listStreaks(dayStats)[0]?.startDate ?? null;
}

/** Returns the days from the last focused date before `date` to `date`, or null if there is none. */
export function countDaysAway(dayStats: DayStats, date: LocalDate): number | null {
  const previousDate = addDays(date, -1);
  if (previousDate in dayStats) return 1;
  const streak = findLatestStreak(dayStats, previousDate);
  return streak === undefined ? null : countDaysBetween(streak.endDate, date);
}
