import { tzOffset } from '@date-fns/tz/tzOffset';

import { formatUtcDate, type LocalDate, MS_PER_DAY, MS_PER_MINUTE } from './localDate';

/** A wall clock reading. */
export interface LocalTime {
  date: LocalDate;
  minuteOfDay: number;
}

export function isSupportedTimeZone(timeZone: string): boolean {
  return !Number.isNaN(tzOffset(timeZone, new Date(0)));
}

function getOffsetMs(epochMs: number, timeZone: string): number {
  const offsetMinutes = tzOffset(timeZone, new Date(epochMs));
  if (Number.isNaN(offsetMinutes)) {
    throw new RangeError(`timeZone must be an IANA name or a UTC offset; received ${timeZone}`);
  }
  return offsetMinutes * MS_PER_MINUTE;
}

export function getLocalTime(instant: Date, timeZone: string): LocalTime {
  const wallClock = new Date(instant.getTime() + getOffsetMs(instant.getTime(), timeZone));
  return {
    date: formatUtcDate(wallClock.getTime()),
    minuteOfDay: wallClock.getUTCHours() * 60 + wallClock.getUTCMinutes(),
  };
}

/**
 * Returns the instant at which clocks in `timeZone` show `localTime`; the first one if they show it twice.
 * If a daylight saving change skips it, `exists` is false and `instant` is later by the skipped duration.
 */
export function resolveLocalTime(localTime: LocalTime, timeZone: string): { instant: Date; exists: boolean } {
  const wallClockMs = Date.parse(localTime.date) + localTime.minuteOfDay * MS_PER_MINUTE;
  const offsetBeforeMs = getOffsetMs(wallClockMs - MS_PER_DAY, timeZone);
  const offsetAfterMs = getOffsetMs(wallClockMs + MS_PER_DAY, timeZone);
  const offsetMs =
    offsetBeforeMs === offsetAfterMs
      ? offsetBeforeMs
      : [offsetBeforeMs, offsetAfterMs].find(
          (candidateMs) => getOffsetMs(wallClockMs - candidateMs, timeZone) === candidateMs,
        );
  return { instant: new Date(wallClockMs - (offsetMs ?? offsetBeforeMs)), exists: offsetMs !== undefined };
}
