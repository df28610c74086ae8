import { formatLocalTime, NEW_YORK } from '@/test/support/builders';

import { getRiskStart } from '../streakRisk';

it.each([
  ['2027-02-10', 0, '2027-02-10 20:00'],
  ['2027-02-10', 6, '2027-02-11 02:00'],
  // Daylight saving time starts and ends during these nights.
  ['2027-03-13', 4, '2027-03-13 23:00'],
  ['2027-11-06', 3, '2027-11-07 00:00'],
])('starts 4 elapsed hours before %s ends with dayStartHour %d', (date, dayStartHour, expectedTime) => {
  expect(formatLocalTime(getRiskStart(date, NEW_YORK, dayStartHour))).toBe(expectedTime);
});
