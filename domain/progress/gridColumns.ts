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

export const RECENT_WEEK_COUNT = 12;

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
