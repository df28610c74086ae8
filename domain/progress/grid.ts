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
import { type DayStats, findFirstFocusedDate, getMinutesOnDate } from './statistics';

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

/** Returns the dates of `weekCount` grid columns from `weekStart`, oldest first. They stop at `today`. */
export function listColumnDates(weekStart: LocalDate, weekCount: number, today: LocalDate): LocalDate[] {
  return listDates(weekStart, weekCount * DAYS_PER_WEEK).filter((date) => date <= today);
}

/** Returns the dates of the last `RECENT_WEEK_COUNT` columns, oldest first. */
export function listRecentDates(today: LocalDate, firstWeekday: Weekday): LocalDate[] {
  const weekStart = addDays(getWeekStart(today, firstWeekday), (1 - RECENT_WEEK_COUNT) * DAYS_PER_WEEK);
  return listColumnDates(weekStart, RECENT_WEEK_COUNT, today);
}

/** Returns the dates of one grid column. The current week stops at `today`. */
export function listWeekDates(weekStart: LocalDate, today: LocalDate): LocalDate[] {
  return listColumnDates(weekStart, 1, today);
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

/** The grid columns whose week starts in `month`. */
export interface GridMonth {
  month: LocalMonth;
  weekStarts: LocalDate[];
  /** The number of columns between this month's last one and the end of the grid. */
  laterWeekCount: number;
}

/** Returns the first date of the Stats grid: a year before `today`, or the first focused date if earlier. */
export function getGridStartDate(today: LocalDate, firstFocusedDate: LocalDate | null): LocalDate {
  const yearAgo = addDays(today, -365);
  return firstFocusedDate !== null && firstFocusedDate < yearAgo ? firstFocusedDate : yearAgo;
}

/** Returns the columns from `startDate` through `today` by month, newest month first. */
export function listGridMonths(startDate: LocalDate, today: LocalDate, firstWeekday: Weekday): GridMonth[] {
  const weekCount =
    Math.floor(countDaysBetween(getWeekStart(startDate, firstWeekday), today) / DAYS_PER_WEEK) + 1;
  const gridMonths: GridMonth[] = [];
  listRecentWeekStarts(today, firstWeekday, weekCount)
    .reverse()
    .forEach((weekStart, laterWeekCount) => {
      const oldestMonth = gridMonths.at(-1);
      if (oldestMonth?.month === getMonth(weekStart)) {
        oldestMonth.weekStarts.unshift(weekStart);
      } else {
        gridMonths.push({ month: getMonth(weekStart), weekStarts: [weekStart], laterWeekCount });
      }
    });
  return gridMonths;
}
