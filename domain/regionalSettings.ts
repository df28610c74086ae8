import type { Weekday } from './localDate';

/** The device preferences that decide how dates, times and numbers are shown. */
export interface RegionalSettings {
  languageTag: string;
  firstWeekday: Weekday;
  uses24hourClock: boolean;
}
