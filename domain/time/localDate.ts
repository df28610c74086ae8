/** A calendar date, `YYYY-MM-DD`. Its arithmetic runs in UTC, so it needs no time zone conversion. */
export type LocalDate = string;

/** A calendar month, `YYYY-MM`. */
export type LocalMonth = string;

/** 0 is Sunday and 6 is Saturday. */
export type Weekday = number;

export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60 * MS_PER_SECOND;
export const MINUTES_PER_DAY = 24 * 60;
export const MS_PER_DAY = MINUTES_PER_DAY * MS_PER_MINUTE;
export const DAYS_PER_WEEK = 7;

export function formatUtcDate(epochMs: number): LocalDate {
  return new Date(epochMs).toISOString().slice(0, 10);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return formatUtcDate(Date.parse(date) + dayCount * MS_PER_DAY);
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

export function listDates(startDate: LocalDate, dateCount: number): LocalDate[] {
  return Array.from({ length: dateCount }, (_, dateIndex) => addDays(startDate, dateIndex));
}

export function getMonth(date: LocalDate): LocalMonth {
  return date.slice(0, 7);
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

export function getWeekday(date: LocalDate): Weekday {
  return new Date(date).getUTCDay();
}

export function getWeekStart(date: LocalDate, firstWeekday: Weekday): LocalDate {
  return addDays(date, -((getWeekday(date) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK));
}
