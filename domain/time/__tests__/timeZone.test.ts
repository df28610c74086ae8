import * as fc from 'fast-check';

import { formatLocalTime, NEW_YORK } from '@/test/support/builders';
import { PROPERTY_SEED, zonedInstantArbitrary } from '@/test/support/nudgeArbitraries';

import { parseTimeOfDay } from '../timeOfDay';
import { getLocalTime, isSupportedTimeZone, resolveLocalTime } from '../timeZone';
import { getStartOfDate } from '../userDate';

describe('getLocalTime', () => {
  it('agrees with Intl around offset changes', () => {
    fc.assert(
      fc.property(zonedInstantArbitrary, ({ now, timeZone }) => {
        const [date, time] = formatLocalTime(now, timeZone).split(' ');

        expect(getLocalTime(now, timeZone)).toEqual({ date, minuteOfDay: parseTimeOfDay(time!) });
      }),
      { seed: PROPERTY_SEED, numRuns: 300 },
    );
  });

  it.each([
    ['+05:30', 17 * 60 + 30],
    ['-03:30', 8 * 60 + 30],
    ['UTC', 12 * 60],
  ])('accepts the fixed offset %s', (timeZone, minuteOfDay) => {
    expect(getLocalTime(new Date('2027-02-10T12:00Z'), timeZone)).toEqual({
      date: '2027-02-10',
      minuteOfDay,
    });
  });

  it('throws for an unknown zone instead of returning an invalid date', () => {
    expect(() => getLocalTime(new Date(0), 'Mars/Olympus')).toThrow('received Mars/Olympus');
  });
});

it.each([
  ['Asia/Kolkata', true],
  ['Mars/Olympus', false],
])('reports the support of %s as %s', (timeZone, isSupported) => {
  expect(isSupportedTimeZone(timeZone)).toBe(isSupported);
});

describe('resolveLocalTime', () => {
  it('uses the first of a time that occurs twice', () => {
    expect(resolveLocalTime({ date: '2027-11-07', minuteOfDay: 90 }, NEW_YORK)).toEqual({
      instant: new Date('2027-11-07T01:30-04:00'),
      exists: true,
    });
  });

  it('reports a skipped time', () => {
    expect(resolveLocalTime({ date: '2027-03-14', minuteOfDay: 150 }, NEW_YORK).exists).toBe(false);
  });

  it('uses the new offset after a change on the same date', () => {
    expect(resolveLocalTime({ date: '2027-03-14', minuteOfDay: 180 }, NEW_YORK)).toEqual({
      instant: new Date('2027-03-14T03:00-04:00'),
      exists: true,
    });
  });
});

it('starts a date at 01:00 where daylight saving skips midnight', () => {
  expect(getStartOfDate('2027-03-14', 'America/Havana', 0)).toEqual(new Date('2027-03-14T01:00-04:00'));
});
