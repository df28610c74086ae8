import { formatLocalTime, NEW_YORK, parseLocalTime } from '@/test/support/builders';

import { addDays, listDates } from '../localDate';
import { DAY_START_HOURS, getStartOfDate, getUserDate } from '../userDate';

it.each([
  ['2027-02-10 23:59:59', 0, '2027-02-10'],
  ['2027-02-11 00:00', 0, '2027-02-11'],
  ['2027-02-11 03:59:59', 4, '2027-02-10'],
  ['2027-02-11 04:00', 4, '2027-02-11'],
  ['2027-01-01 05:00', 6, '2026-12-31'],
] as const)('assigns %s with dayStartHour %i to %s', (localTime, dayStartHour, expectedDate) => {
  expect(getUserDate(parseLocalTime(localTime), NEW_YORK, dayStartHour)).toBe(expectedDate);
});

it('starts a date that has no 02:00 at 03:00', () => {
  expect(formatLocalTime(getStartOfDate('2027-03-14', NEW_YORK, 2))).toBe('2027-03-14 03:00');
});

it('starts a date that has 01:00 twice at the first one', () => {
  expect(getStartOfDate('2027-11-07', NEW_YORK, 1).toISOString()).toBe('2027-11-07T05:00:00.000Z');
});

describe.each([NEW_YORK, 'America/Santiago', 'Australia/Lord_Howe'])('in %s', (timeZone) => {
  it.each(DAY_START_HOURS)('changes the date exactly at each start of 2027 with dayStartHour %i', (hour) => {
    for (const date of listDates('2027-01-01', 365)) {
      const start = getStartOfDate(date, timeZone, hour);

      expect(getUserDate(new Date(start.getTime() - 1), timeZone, hour)).toBe(addDays(date, -1));
      expect(getUserDate(start, timeZone, hour)).toBe(date);
    }
  });
});
