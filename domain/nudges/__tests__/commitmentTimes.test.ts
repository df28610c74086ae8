import { formatLocalTime, NEW_YORK, parseLocalTime } from '@/test/support/builders';

import type { DayStartHour } from '../../time/userDate';
import { findDueAtError, listCommitmentOptions, resolveTimeToday } from '../commitmentTimes';

function buildDay(localTime: string, dayStartHour: DayStartHour = 0) {
  return { now: parseLocalTime(localTime), today: '2027-02-10', timeZone: NEW_YORK, dayStartHour };
}

it.each([
  ['2027-02-10 10:00:40', 0, ['10:15', '11:00', '20:00']],
  ['2027-02-10 19:00', 0, ['19:15', '20:00', '21:00']],
  ['2027-02-10 22:54', 0, ['23:09', '23:54']],
  ['2027-02-10 23:39', 0, ['23:54']],
  ['2027-02-10 23:40', 0, []],
  ['2027-02-11 01:00', 4, ['01:15', '02:00']],
] as const)('at %s with a day start of %i, offers %j', (localTime, dayStartHour, expectedTimes) => {
  const options = listCommitmentOptions(buildDay(localTime, dayStartHour));

  expect(options.map(({ dueAt }) => formatLocalTime(dueAt).slice(11))).toEqual(expectedTimes);
});

it.each([
  ['10:00', 'past'],
  ['10:01', null],
  ['23:54', null],
  ['23:55', 'tooLate'],
])('at 10:00, the error of %s is %s', (time, expectedError) => {
  expect(findDueAtError(parseLocalTime(`2027-02-10 ${time}`), buildDay('2027-02-10 10:00'))).toBe(
    expectedError,
  );
});

it('resolves a time before the day start to the next calendar date', () => {
  expect(formatLocalTime(resolveTimeToday(60, buildDay('2027-02-10 10:00', 4)))).toBe('2027-02-11 01:00');
});
