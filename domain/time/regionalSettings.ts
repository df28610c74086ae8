import type { Weekday } from './localDate';

/** The device preferences that decide how dates, times and numbers are shown. */
export interface RegionalSettings {
  languageTag: string;
  firstWeekday: Weekday;
  /** Null leaves the choice to the locale. */
  uses24hourClock: boolean | null;
}
