import {
  buildAbandonedSession,
  buildCompletedSession,
  buildGoal,
  buildStreakSessions,
  GOAL_ID,
  NEW_YORK,
} from '@/test/support/builders';

import { buildStatistics, EMPTY_STATISTICS } from '../../progress/statistics';
import {
  countIdleDays,
  findNeglectedGoal,
  groupDayIndexesByGoalId,
  listLastSevenDates,
} from '../goalActivity';

const CALENDAR = { today: '2027-01-05', timeZone: NEW_YORK, dayStartHour: 0 } as const;
const taxGoal = buildGoal({ id: 'taxes', createdAt: '2026-12-01T07:00:00.000Z' });

const buildStatisticsOnDate = (date) => buildStatistics([buildCompletedSession(`${date} 08:00`)]);

describe('countIdleDays', () => {
  it.each([
    ['2027-01-06', 0],
    ['2027-01-05', 0],
    ['2026-12-30', 6],
  ])('counts from a session on %s', (date, expectedDays) => {
    expect(countIdleDays(buildGoal(), buildStatisticsOnDate(date), CALENDAR)).toBe(expectedDays);
  });

  it.each([
    [0, 35],
    [4, 36],
  ])('counts from the creation of an unstarted goal, with dayStartHour %i', (dayStartHour, expectedDays) => {
    expect(countIdleDays(taxGoal, EMPTY_STATISTICS, { ...CALENDAR, dayStartHour })).toBe(expectedDays);
  });

  it.each([{}, { [GOAL_ID]: null }])(
    'is unknown for a started goal with the last dates %j',
    (lastDateByGoalId) => {
      expect(
        countIdleDays(buildGoal(), { ...buildStatisticsOnDate('2027-01-05'), lastDateByGoalId }, CALENDAR),
      ).toBeNull();
    },
  );
});

describe('findNeglectedGoal', () => {
  it.each([
    ['2026-12-30', null],
    ['2026-12-29', { goal: buildGoal(), idleDays: 7 }],
  ])('needs 7 idle days after %s', (date, expectedResult) => {
    expect(findNeglectedGoal([buildGoal()], buildStatisticsOnDate(date), CALENDAR)).toEqual(expectedResult);
  });

  it('finds the goal that was left longest, even an unstarted one', () => {
    expect(
      findNeglectedGoal([buildGoal(), taxGoal], buildStatisticsOnDate('2026-12-20'), CALENDAR).goal,
    ).toBe(taxGoal);
  });

  it.each(['archived', 'deleted'])('skips a goal that is %s', (fieldName) => {
    expect(findNeglectedGoal([{ ...taxGoal, [fieldName]: true }], EMPTY_STATISTICS, CALENDAR)).toBeNull();
  });

  it('waits for the backfill', () => {
    const statistics = { ...buildStatisticsOnDate('2026-01-01'), lastDateByGoalId: { [GOAL_ID]: null } };

    expect(findNeglectedGoal([buildGoal(), taxGoal], statistics, CALENDAR)).toBeNull();
  });
});

it("marks each goal's completed sessions among the last 7 days", () => {
  const sessions = [
    ...buildStreakSessions('2026-12-31', 3),
    buildAbandonedSession('2027-01-02 08:00'),
    buildCompletedSession('2027-01-05 08:00', 25, 'taxes'),
  ];

  expect(groupDayIndexesByGoalId(sessions, listLastSevenDates('2027-01-05'))).toEqual(
    new Map([
      [GOAL_ID, new Set([0, 1])],
      ['taxes', new Set([6])],
    ]),
  );
});
