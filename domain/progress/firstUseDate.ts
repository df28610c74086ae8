import type { Goal } from '../goals/goals';
import { type LocalDate } from '../time/localDate';
import { type DayStartHour, getUserDate } from '../time/userDate';
import { type DayStats } from './statistics';
import { findFirstFocusedDate } from './streak';

interface FirstUseInput {
  dayStats: DayStats;
  goals: readonly Goal[];
  today: LocalDate;
  timeZone: string;
  dayStartHour: DayStartHour;
}

/** Returns the earliest of the first focused date, the creation date of the oldest goal, and `today`. */
export function getFirstUseDate({
  dayStats,
  goals,
  today,
  timeZone,
  dayStartHour,
}: FirstUseInput): LocalDate {
  const creationTimesMs = goals.flatMap(({ createdAt }) => (createdAt === null ? [] : Date.parse(createdAt)));
  const firstGoalDate =
    creationTimesMs.length === 0
      ? today
      : getUserDate(new Date(Math.min(...creationTimesMs)), timeZone, dayStartHour);
  return [findFirstFocusedDate(dayStats) ?? today, firstGoalDate, today].reduce((earliestDate, date) =>
    date < earliestDate ? date : earliestDate,
  );
}
