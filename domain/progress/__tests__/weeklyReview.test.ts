import { buildAbandonedSession, buildCompletedSession, buildStreakSessions } from '@/test/support/builders';

import { NO_COMMITMENTS, resolveCommitmentBySession } from '../../nudges/commitments';
import { listDates } from '../../time/localDate';
import { buildStatistics } from '../statistics';
import { buildWeeklyReview } from '../weeklyReview';

function buildReview({ sessions = [], outcomes = [], weekStart = '2026-12-27' }) {
  return buildWeeklyReview({ weekStart, sessions, outcomes, dayStats: buildStatistics(sessions).dayStats });
}

const buildOutcome = (date, isKept = true) => ({ date, dueAt: `${date}T20:00:00.000Z`, isKept });

it.each([
  ['Saturday', '2026-12-26', 45],
  ['Sunday', '2026-12-27', 100],
  ['Monday', '2026-12-28', 85],
])('sums a week that starts on %s and spans two years', (_, weekStart, expectedMinutes) => {
  const sessions = [
    buildCompletedSession('2026-12-26 08:00', 5),
    buildCompletedSession('2026-12-27 08:00', 15),
    buildCompletedSession('2027-01-01 08:00', 25, 'deleted'),
    buildCompletedSession('2027-01-02 08:00', 60),
  ];

  expect(buildReview({ sessions, weekStart }).minutes).toBe(expectedMinutes);
});

it.each([
  [85, 'worseWeek'],
  [90, 'steadyWeek'],
  [110, 'steadyWeek'],
  [115, 'betterWeek'],
])('judges %i minutes after 100 as %s', (minutes, expectedVerdict) => {
  const sessions = [
    buildCompletedSession('2026-12-20 08:00', 100),
    buildCompletedSession('2027-01-02 08:00', minutes),
  ];

  expect(buildReview({ sessions }).verdict).toBe(expectedVerdict);
});

it.each([
  [0, 'emptyWeek'],
  [6, 'betterWeek'],
  [7, 'fullWeek'],
])('judges %i focused days after none as %s', (dateCount, expectedVerdict) => {
  expect(buildReview({ sessions: buildStreakSessions('2027-01-02', dateCount) }).verdict).toBe(
    expectedVerdict,
  );
});

it('counts the sessions of the week only, by status', () => {
  const sessions = [
    ...buildStreakSessions('2026-12-28', 4),
    buildAbandonedSession('2027-01-02 08:00'),
    buildAbandonedSession('2027-01-03 08:00'),
  ];

  expect(buildReview({ sessions })).toMatchObject({ completedCount: 2, abandonedCount: 1 });
});

it('counts the commitments of the week only', () => {
  const outcomes = [
    buildOutcome('2026-12-27'),
    buildOutcome('2027-01-02', false),
    buildOutcome('2027-01-03'),
  ];

  expect(buildReview({ outcomes }).commitments).toEqual({ keptCount: 1, totalCount: 2 });
});

it('leaves out the commitments of a week that had none', () => {
  expect(buildReview({ outcomes: [buildOutcome('2027-01-03')] }).commitments).toBeNull();
});

it('leaves out the commitments of a week whose first outcomes were dropped', () => {
  const { outcomes } = listDates('2026-12-27', 103).reduce(
    (commitments, date) =>
      resolveCommitmentBySession(
        { ...commitments, pending: buildOutcome(date) },
        buildCompletedSession(`${date} 08:00`),
      ),
    NO_COMMITMENTS,
  );

  expect(buildReview({ outcomes }).commitments).toBeNull();
  expect(buildReview({ outcomes, weekStart: '2027-01-03' }).commitments).toEqual({
    keptCount: 7,
    totalCount: 7,
  });
});
