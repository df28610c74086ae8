import {
  buildAbandonedSession,
  buildCompletedSession,
  buildStreakSessions,
  NEW_YORK,
} from '@/test/support/builders';

import { listDates } from '../../time/localDate';
import { toTimeOfDay } from '../../time/timeOfDay';
import { buildHourChart } from '../hourChart';
import { buildStatistics, sumMinutes } from '../statistics';

function listFocusedHours(sessions, timeZone = NEW_YORK) {
  return [...buildHourChart(sessions, timeZone).minutesByHour.entries()].filter(([, minutes]) => minutes > 0);
}

it.each([
  ['2027-02-10 08:00', 60, [[8, 60]]],
  [
    '2027-02-10 08:50',
    90,
    [
      [8, 10],
      [9, 60],
      [10, 20],
    ],
  ],
  [
    '2026-12-31 23:50',
    25,
    [
      [0, 15],
      [23, 10],
    ],
  ],
])('divides a session at %s of %i minutes among its hours', (startTime, minutes, expectedHours) => {
  expect(listFocusedHours([buildCompletedSession(startTime, minutes)])).toEqual(expectedHours);
});

it('uses the hours of timeZone', () => {
  expect(listFocusedHours([buildCompletedSession('2027-02-10 08:00')], 'Asia/Kolkata')).toEqual([[18, 25]]);
});

it('has the total of the day statistics', () => {
  const sessions = listDates('2026-12-25', 84).map((date, index) =>
    buildCompletedSession(`${date} ${toTimeOfDay(index * 17)}`, 5 + (index % 36) * 5),
  );

  const { minutesByHour } = buildHourChart(sessions, NEW_YORK);

  expect(minutesByHour.reduce((sum, minutes) => sum + minutes)).toBe(sumMinutes(buildStatistics(sessions)));
});

it.each([
  [0, null],
  [9, null],
  [10, 8],
])('has, for %i completed sessions and an abandoned one, the best hour %s', (sessionCount, expectedHour) => {
  const sessions = [
    ...buildStreakSessions('2027-02-09', sessionCount),
    buildAbandonedSession('2027-02-10 08:00'),
  ];

  expect(buildHourChart(sessions, NEW_YORK).bestHour).toBe(expectedHour);
});
