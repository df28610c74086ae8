import type { Settings } from '../settings';
import { countDaysBetween, type LocalDate } from '../time/localDate';

/** Each count includes today. */
export const MUTE_DAY_COUNTS = [1, 3, 7] as const;
export type MuteDayCount = (typeof MUTE_DAY_COUNTS)[number];

/** The longest mute, plus a date that a flight can repeat. A longer wait means that the clock was set back. */
const MAX_REMAINING_DAYS = 8;

/** Returns the date on which nudges return, or null if they are not muted on `today`. */
export function findMuteEndDate({ muteEndDate }: Settings, today: LocalDate): LocalDate | null {
  if (muteEndDate === null) return null;
  const remainingDays = countDaysBetween(today, muteEndDate);
  return remainingDays > 0 && remainingDays <= MAX_REMAINING_DAYS ? muteEndDate : null;
}
