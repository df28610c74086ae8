import { findWindowError, getWindowLengthMinutes } from '../nudges/nudgeWindow';

it.each([
  ['09:00', '11:00'],
  ['20:00', '02:00'],
  ['23:00', '01:00'],
  ['00:00', '23:59'],
])('accepts the window %s–%s', (windowStart, windowEnd) => {
  expect(findWindowError({ windowStart, windowEnd })).toBeNull();
});

it.each([
  ['09:00', '10:55', 'tooShort'],
  ['09:00', '10:59', 'tooShort'],
  ['23:30', '01:00', 'tooShort'],
  ['09:00', '09:00', 'sameTime'],
])('rejects the window %s–%s as %s', (windowStart, windowEnd, expectedError) => {
  expect(findWindowError({ windowStart, windowEnd })).toBe(expectedError);
});

it('measures a window across midnight', () => {
  expect(getWindowLengthMinutes({ windowStart: '20:00', windowEnd: '02:30' })).toBe(390);
});
