import { MIN_DURATION_MINUTES } from '../sessions/session';
import { addDays, type LocalDate, MS_PER_MINUTE } from '../time/localDate';
import { resolveLocalTime } from '../time/timeZone';
import { type DayStartHour, getEndOfDate } from '../time/userDate';

/** The evening option is the first of these hours that comes after the option of one hour. */
const EVENING_HOURS = [20, 21, 22, 23];

export interface CommitmentOption {
  name: 'quarterHour' | 'hour' | 'evening';
  dueAt: Date;
}

/** The current instant and date, with the settings that define the date's boundaries. */
export interface CurrentDay {
  now: Date;
  today: LocalDate;
  timeZone: string;
  dayStartHour: DayStartHour;
}

/** Returns the last whole minute at which the shortest session still ends today. */
export function getLatestDueAt({ today, timeZone, dayStartHour }: CurrentDay): Date {
  return new Date(
    getEndOfDate(today, timeZone, dayStartHour).getTime() - (MIN_DURATION_MINUTES + 1) * MS_PER_MINUTE,
  );
}

export function findDueAtError(dueAt: Date, day: CurrentDay): 'past' | 'tooLate' | null {
  if (dueAt <= day.now) return 'past';
  return dueAt > getLatestDueAt(day) ? 'tooLate' : null;
}

/** Returns the instant of today at which the clock shows `minuteOfDay`. It may be after midnight. */
export function resolveTimeToday(minuteOfDay: number, { today, timeZone, dayStartHour }: CurrentDay): Date {
  const date = minuteOfDay < dayStartHour * 60 ? addDays(today, 1) : today;
  return resolveLocalTime({ date, minuteOfDay }, timeZone).instant;
}

export function listCommitmentOptions(day: CurrentDay): CommitmentOption[] {
  const minuteStartMs = day.now.getTime() - (day.now.getTime() % MS_PER_MINUTE);
  const inOneHour = new Date(minuteStartMs + 60 * MS_PER_MINUTE);
  const options: CommitmentOption[] = [
    { name: 'quarterHour', dueAt: new Date(minuteStartMs + 15 * MS_PER_MINUTE) },
    { name: 'hour', dueAt: inOneHour },
  ];
  const evening = EVENING_HOURS.map((hour) => resolveTimeToday(hour * 60, day)).find(
    (dueAt) => dueAt > inOneHour,
  );
  if (evening !== undefined) options.push({ name: 'evening', dueAt: evening });
  return options.filter(({ dueAt }) => findDueAtError(dueAt, day) === null);
}
