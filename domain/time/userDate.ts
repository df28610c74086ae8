import { addDays, type LocalDate } from './localDate';
import { getLocalTime, resolveLocalTime } from './timeZone';

export const DAY_START_HOURS = [0, 1, 2, 3, 4, 5, 6] as const;
export type DayStartHour = (typeof DAY_START_HOURS)[number];

/** Returns the first instant of the user's `date`. */
export function getStartOfDate(date: LocalDate, timeZone: string, dayStartHour: DayStartHour): Date {
  return resolveLocalTime({ date, minuteOfDay: dayStartHour * 60 }, timeZone).instant;
}

/** Returns the date that `instant` counts for. Every rule gets its dates from this function. */
export function getUserDate(instant: Date, timeZone: string, dayStartHour: DayStartHour): LocalDate {
  const { date } = getLocalTime(instant, timeZone);
  return instant < getStartOfDate(date, timeZone, dayStartHour) ? addDays(date, -1) : date;
}

/** Returns the first instant that no longer belongs to the user's `date`. */
export function getEndOfDate(date: LocalDate, timeZone: string, dayStartHour: DayStartHour): Date {
  return getStartOfDate(addDays(date, 1), timeZone, dayStartHour);
}
