import { buildCompletedSession, parseLocalTime } from '@/test/support/builders';

import { canContinueAfter, getBreakMinutes } from '../breaks';

it.each([
  [5, 5],
  [30, 5],
  [35, 10],
  [60, 10],
  [65, 15],
  [180, 15],
])('follows a session of %i minutes with a break of %i', (sessionMinutes, expectedMinutes) => {
  expect(getBreakMinutes(sessionMinutes)).toBe(expectedMinutes);
});

it.each([
  ['10:55:00', true],
  ['10:55:01', false],
])('canContinueAfter an end at 10:25 is, at %s, %s', (time, expectedResult) => {
  const session = buildCompletedSession('2027-02-10 10:00');

  expect(canContinueAfter(session, parseLocalTime(`2027-02-10 ${time}`))).toBe(expectedResult);
});
