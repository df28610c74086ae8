import { buildCompletedSession, buildRunningSession } from '@/test/support/builders';

import { abandonSession } from '../../sessions/session';
import { buildStatistics, creditSessions, fillLastDates, getMinutesOnDate, sumMinutes } from '../statistics';
import { countFocusedDays, findFirstFocusedDate } from '../streak';

const sessions = [
  buildCompletedSession('2027-02-10 10:00', 25, 'exam'),
  buildCompletedSession('2027-02-10 12:00', 45, 'taxes'),
  buildCompletedSession('2027-01-31 10:00', 15, 'exam'),
  abandonSession(buildRunningSession('2027-01-05 10:00', 60, 'guitar'), '2027-01-05'),
];
const statistics = buildStatistics(sessions);

it('sums the completed sessions by date', () => {
  expect(statistics.dayStats).toEqual({
    '2027-01-31': { minutes: 15, sessions: 1 },
    '2027-02-10': { minutes: 70, sessions: 2 },
  });
});

it('sums the completed sessions by goal', () => {
  expect(statistics.minutesByGoalId).toEqual({ exam: 40, taxes: 45 });
});

it('gives the same result when sessions are credited one at a time', () => {
  const credited = sessions.reduce(
    (result, session) => creditSessions(result, [session]),
    buildStatistics([]),
  );

  expect(credited).toEqual(statistics);
});

it('counts a date with two sessions as one focused day', () => {
  expect(countFocusedDays(statistics.dayStats)).toBe(2);
});

it('totals the minutes of all goals', () => {
  expect(sumMinutes(statistics)).toBe(85);
});

it('has 0 minutes on a date with only an abandoned session', () => {
  expect(getMinutesOnDate(statistics.dayStats, '2027-01-05')).toBe(0);
});

it('finds the earliest focused date', () => {
  expect(findFirstFocusedDate(statistics.dayStats)).toBe('2027-01-31');
});

it("keeps the date of each goal's latest completed session, in any order of sessions", () => {
  expect(statistics.lastDateByGoalId).toEqual({ exam: '2027-02-10', taxes: '2027-02-10' });
});

it.each([
  ['fills a null date', { exam: null }, { exam: '2027-01-31' }],
  ['keeps a date that was credited meanwhile', { exam: '2027-02-10' }, { exam: '2027-02-10' }],
  ['removes a date that it did not find', { taxes: null }, {}],
])('the backfill %s', (_, lastDateByGoalId, expectedDates) => {
  const filledStatistics = fillLastDates({ ...statistics, lastDateByGoalId }, { exam: '2027-01-31' });

  expect(filledStatistics.lastDateByGoalId).toEqual(expectedDates);
});
