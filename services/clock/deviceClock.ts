import { getCalendars } from 'expo-localization';

import { toTimeOfDay } from '@/domain/time/timeOfDay';
import { isSupportedTimeZone } from '@/domain/time/timeZone';

import type { Clock } from './clock';

/** Returns the device's current UTC offset, such as `+05:30`. */
function getUtcOffset(): string {
  const offsetMinutes = -new Date().getTimezoneOffset();
  return `${offsetMinutes < 0 ? '-' : '+'}${toTimeOfDay(Math.abs(offsetMinutes))}`;
}

function isUsableTimeZone(timeZone: string): boolean {
  // Hermes on iOS accepts some names (Asia/Kolkata) only after a formatter has read the device's own zone.
  new Intl.DateTimeFormat();
  return isSupportedTimeZone(timeZone);
}

export function createDeviceClock(): Clock {
  // Formatters are slow to construct on Hermes, so each zone is checked once.
  const isUsableByTimeZone = new Map<string, boolean>();

  return {
    getNow: () => new Date(),
    getTimeZone() {
      // `Date` keeps the old zone until the process restarts, so each call reads it from the system.
      const [{ timeZone }] = getCalendars();
      if (!timeZone) return getUtcOffset();
      if (!isUsableByTimeZone.has(timeZone)) isUsableByTimeZone.set(timeZone, isUsableTimeZone(timeZone));
      return isUsableByTimeZone.get(timeZone) ? timeZone : getUtcOffset();
    },
  };
}
