import type { CurrentDay } from '../nudges/commitmentTimes';
import { listBackfillGoalIds, type Statistics } from '../progress/statistics';
import type { FinishedSession } from '../sessions/session';
import { addDays, countDaysBetween, DAYS_PER_WEEK, listDates, type LocalDate } from '../time/localDate';
import { getUserDate } from '../time/userDate';
import { type Goal, listUnarchivedGoals } from './goals';

export const MIN_NEGLECTED_DAYS = 7;

export type GoalCalendar = Pick<CurrentDay, 'today' | 'timeZone' | 'dayStartHour'>;

function hasFocusedTime(goal: Goal, { minutesByGoalId }: Statistics): boolean {
  return goal.id in minutesByGoalId;
}

/** Returns the days since the goal's last completed session, or since its creation if it has none. Null if unknown. */
export function countIdleDays(
  goal: Goal,
  statistics: Statistics,
  { today, timeZone, dayStartHour }: GoalCalendar,
): number | null {
  const startDate = hasFocusedTime(goal, statistics)
    ? statistics.lastDateByGoalId[goal.id]
    : goal.createdAt && getUserDate(new Date(goal.createdAt), timeZone, dayStartHour);
  // A change of time zone can put a stored date after today.
  return startDate ? Math.max(countDaysBetween(startDate, today), 0) : null;
}

export interface NeglectedGoal {
  goal: Goal;
  idleDays: number;
}

/** Returns the unarchived goal with the most idle days, from `MIN_NEGLECTED_DAYS` on. Null before the backfill. */
export function findNeglectedGoal(
  goals: readonly Goal[],
  statistics: Statistics,
  calendar: GoalCalendar,
): NeglectedGoal | null {
  if (listBackfillGoalIds(statistics).length > 0) return null;
  const unarchivedGoals = listUnarchivedGoals(goals);
  // Goals are in order of creation, so the other unstarted ones need no time zone conversion.
  const oldestUnstartedGoal = unarchivedGoals.find(
    (goal) => !hasFocusedTime(goal, statistics) && goal.createdAt !== null,
  );
  const [neglectedGoal = null] = unarchivedGoals
    .filter((goal) => hasFocusedTime(goal, statistics) || goal === oldestUnstartedGoal)
    .map((goal) => ({ goal, idleDays: countIdleDays(goal, statistics, calendar) ?? 0 }))
    .filter(({ idleDays }) => idleDays >= MIN_NEGLECTED_DAYS)
    .sort((first, second) => second.idleDays - first.idleDays);
  return neglectedGoal;
}

/** Returns the 7 dates that end on `today`. */
export function listLastSevenDates(today: LocalDate): LocalDate[] {
  return listDates(addDays(today, 1 - DAYS_PER_WEEK), DAYS_PER_WEEK);
}

/** Returns the indexes of the `dates` on which each goal has a completed session. A goal with none has no entry. */
export function groupDayIndexesByGoalId(
  sessions: readonly FinishedSession[],
  dates: readonly LocalDate[],
): Map<string, ReadonlySet<number>> {
  const indexesByGoalId = new Map<string, Set<number>>();
  for (const { status, goalId, localDate } of sessions) {
    if (status !== 'completed' || !dates.includes(localDate)) continue;
    indexesByGoalId.set(goalId, new Set(indexesByGoalId.get(goalId)).add(dates.indexOf(localDate)));
  }
  return indexesByGoalId;
}
