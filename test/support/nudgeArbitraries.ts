import * as fc from 'fast-check';

import { CHARACTER_IDS } from '@/domain/characters/characters';
import { MIN_WINDOW_MINUTES } from '@/domain/nudges/nudgeWindow';
import { FREQUENCIES } from '@/domain/settings';
import { MINUTES_PER_DAY } from '@/domain/time/localDate';
import { DAY_START_HOURS } from '@/domain/time/userDate';

export const PROPERTY_SEED = 20270210;

/** Each zone with its offset changes in 2027. Havana and Santiago change at midnight, Lord Howe by 30 minutes. */
export const TRANSITION_DATES_BY_TIME_ZONE: Record<string, string[]> = {
  'America/New_York': ['2027-03-14', '2027-11-07'],
  'America/St_Johns': ['2027-03-14', '2027-11-07'],
  'America/Havana': ['2027-03-14', '2027-11-07'],
  'America/Santiago': ['2027-04-04', '2027-09-05'],
  'Europe/London': ['2027-03-28', '2027-10-31'],
  'Australia/Lord_Howe': ['2027-04-04', '2027-10-03'],
  'Pacific/Chatham': ['2027-04-04', '2027-09-26'],
  'Asia/Kolkata': [],
  'Asia/Kathmandu': [],
  'Pacific/Kiritimati': [],
  'Pacific/Pago_Pago': [],
};

export const timeZoneArbitrary = fc.constantFrom(...Object.keys(TRANSITION_DATES_BY_TIME_ZONE));

/** A zone and an instant in the week before one of its offset changes, the new year or a leap day. */
export const zonedInstantArbitrary = timeZoneArbitrary.chain((timeZone) =>
  fc
    .tuple(
      fc.constantFrom(...TRANSITION_DATES_BY_TIME_ZONE[timeZone]!, '2028-01-01', '2028-02-29'),
      fc.integer({ min: -7 * 86_400, max: 86_400 }),
    )
    .map(([date, offsetSeconds]) => ({ timeZone, now: new Date(Date.parse(date) + offsetSeconds * 1000) })),
);

function formatTimeOfDay(minute: number): string {
  return new Date(minute * 60_000).toISOString().slice(11, 16);
}

const windowArbitrary = fc
  .tuple(fc.nat(MINUTES_PER_DAY - 1), fc.integer({ min: MIN_WINDOW_MINUTES, max: MINUTES_PER_DAY - 1 }))
  .map(([startMinute, lengthMinutes]) => ({
    windowStart: formatTimeOfDay(startMinute),
    windowEnd: formatTimeOfDay(startMinute + lengthMinutes),
  }));

export const preferencesArbitrary = fc
  .tuple(windowArbitrary, fc.constantFrom(...FREQUENCIES), fc.constantFrom(...CHARACTER_IDS), fc.boolean())
  .map(([window, frequency, characterId, sound]) => ({ ...window, frequency, characterId, sound }));

export const settingsArbitrary = fc
  .tuple(preferencesArbitrary, fc.uuid())
  .map(([preferences, nudgeSeed]) => ({ ...preferences, nudgeSeed }));

const secondWindowArbitrary = fc
  .tuple(windowArbitrary, fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }))
  .map(([window, weekdays]) => ({ ...window, weekdays }));

/** How many days before today each focused date is: a recent run and an earlier one. */
const focusedDaysAgoArbitrary = fc
  .tuple(fc.constantFrom(0, 1, 1, 1, 2, 3, 40), fc.nat(8), fc.constantFrom(0, 0, 4, 11, 95))
  .map(([lastDaysAgo, recentCount, earlierCount]) =>
    Array.from(
      { length: recentCount + earlierCount },
      (_, index) => lastDaysAgo + index + (index < recentCount ? 0 : 2),
    ),
  );

/** A user's settings and history, relative to `zonedInstant`. */
export const historyArbitrary = fc.record({
  zonedInstant: zonedInstantArbitrary,
  settings: settingsArbitrary,
  dayStartHour: fc.constantFrom(...DAY_START_HOURS),
  secondWindow: fc.option(secondWindowArbitrary, { freq: 2 }),
  focusedDaysAgo: focusedDaysAgoArbitrary,
  muteDayCount: fc.constantFrom(0, 0, 0, 0, 0, 1, 3, 7),
  abandonedDaysAgo: fc.nat(3),
  commitmentLeadMinutes: fc.option(fc.integer({ min: -14, max: 400 }), { freq: 2 }),
  sessionStatus: fc.constantFrom(null, null, null, 'running', 'paused'),
  plannedMin: fc.constantFrom(5, 25, 180),
});
