import type { Goal } from '../goals/goals';
import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getMonth,
  getWeekStart,
  listDates,
  type LocalDate,
  type LocalMonth,
  type Weekday,
} from '../time/localDate';
import { type DayStartHour, getUserDate } from '../time/userDate';
import { type DayStats, getMinutesOnDate } from './statistics';
import { findFirstFocusedDate } from './streak';

export type GridLevel = 0 | 1 | 2 | 3 | 4;

export const GRID_LEVELS: readonly GridLevel[] = [0, 1, 2, 3, 4];
export const RECENT_WEEK_COUNT = 12;

export function getGridLevel(minutes: number): GridLevel {
  if (minutes >= 120) return 4;
  if (minutes >= 60) return 3;
  if (minutes >= 25) return 2;
  return minutes > 0 ? 1 : 0;
}

/** A date before the first day of use was not missed, so it is drawn fainter than level 0. */
export type CellShade = GridLevel | 'beforeFirstUse';

/** Returns each shade that occurs in `dates`, with the indexes that have it. A null date has no shade. */
export function groupCellsByShade(
  dates: readonly (LocalDate | null)[],
  dayStats: DayStats,
  firstUseDate: LocalDate,
): { shade: CellShade; cellIndexes: number[] }[] {
  const indexesByShade = new Map<CellShade, number[]>();
  dates.forEach((date, cellIndex) => {
    if (date === null) return;
    const shade = date < firstUseDate ? 'beforeFirstUse' : getGridLevel(getMinutesOnDate(dayStats, date));
    indexesByShade.set(shade, [...(indexesByShade.get(shade) ?? []), cellIndex]);
  });
  return Array.from(indexesByShade, ([shade, cellIndexes]) => ({ shade, cellIndexes }));
}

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

/** Returns the dates of one grid column. The current week stops at `today`. */
export function listWeekDates(weekStart: LocalDate, today: LocalDate): LocalDate[] {
  return listDates(weekStart, DAYS_PER_WEEK).filter((date) => date <= today);
}

/** Returns the first date of each of the last `weekCount` weeks, oldest first. */
export function listRecentWeekStarts(
  today: LocalDate,
  firstWeekday: Weekday,
  weekCount: number,
): LocalDate[] {
  const currentWeekStart = getWeekStart(today, firstWeekday);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    addDays(currentWeekStart, (weekIndex + 1 - weekCount) * DAYS_PER_WEEK),
  );
}

/** Returns the dates of the last `RECENT_WEEK_COUNT` columns, oldest first. */
export function listRecentDates(today: LocalDate, firstWeekday: Weekday): LocalDate[] {
  return listRecentWeekStarts(today, firstWeekday, RECENT_WEEK_COUNT).flatMap((weekStart) =>
    listWeekDates(weekStart, today),
  );
}

/** The grid columns whose week starts in `month`. */
export interface GridMonth {
  month: LocalMonth;
  weekStarts: LocalDate[];
  /** The index of the month's first column in the grid. */
  firstColumn: number;
}

/** Returns the first date of the Stats grid: a year before `today`, or the first focused date if earlier. */
export function getGridStartDate(today: LocalDate, firstFocusedDate: LocalDate | null): LocalDate {
  const yearAgo = addDays(today, -365);
  return firstFocusedDate !== null && firstFocusedDate < yearAgo ? firstFocusedDate : yearAgo;
}

/** Returns the column of `date` in a grid whose column 0 starts on `firstWeekStart`. */
export function getColumnIndex(date: LocalDate, firstWeekStart: LocalDate): number {
  return Math.floor(countDaysBetween(firstWeekStart, date) / DAYS_PER_WEEK);
}

/** Returns the columns from `startDate` through `today` by month, oldest first. */
export function listGridMonths(startDate: LocalDate, today: LocalDate, firstWeekday: Weekday): GridMonth[] {
  const weekCount = getColumnIndex(today, getWeekStart(startDate, firstWeekday)) + 1;
  const gridMonths: GridMonth[] = [];
  listRecentWeekStarts(today, firstWeekday, weekCount).forEach((weekStart, column) => {
    const newestMonth = gridMonths.at(-1);
    if (newestMonth?.month === getMonth(weekStart)) {
      newestMonth.weekStarts.push(weekStart);
    } else {
      gridMonths.push({ month: getMonth(weekStart), weekStarts: [weekStart], firstColumn: column });
    }
  });
  return gridMonths;
}

/** Returns the month whose first day is in the week of `weekStart`, unless that day is after `today`. */
export function findMonthStartingInWeek(weekStart: LocalDate, today: LocalDate): LocalMonth | null {
  const month = getMonth(addDays(weekStart, DAYS_PER_WEEK - 1));
  const firstDate = `${month}-01`;
  return firstDate >= weekStart && firstDate <= today ? month : null;
}
