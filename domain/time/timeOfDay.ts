/** A wall clock time, `HH:mm`. */
export type TimeOfDay = string;

export const TIME_OF_DAY_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

/** Returns the minutes since 00:00. */
export function parseTimeOfDay(time: TimeOfDay): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function toTimeOfDay(minuteOfDay: number): TimeOfDay {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
}
