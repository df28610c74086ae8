import { type LocalDate, MS_PER_MINUTE } from '../time/localDate';
import { type DayStartHour, getEndOfDate } from '../time/userDate';

/** The shortest streak that can be at risk. */
export const MIN_LIVE_STREAK = 2;

const RISK_DURATION_MS = 4 * 60 * MS_PER_MINUTE;

/** Returns the instant from which a live streak is at risk if `date` is unfocused: 4 hours before it ends. */
export function getRiskStart(date: LocalDate, timeZone: string, dayStartHour: DayStartHour): Date {
  return new Date(getEndOfDate(date, timeZone, dayStartHour).getTime() - RISK_DURATION_MS);
}
