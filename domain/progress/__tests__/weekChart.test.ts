import {
  buildAbandonedSession,
  buildCompletedSession,
  buildDayStats,
  buildGoal,
} from '@/test/support/builders';

import { getWeekStart, listDates } from '../../time/localDate';
import { buildStatistics } from '../statistics';
import { buildWeekChart, dropLastWeek, getNearestWeekStart, getWeekChange } from '../weekChart';

const examGoal = buildGoal();
const taxGoal = buildGoal({ id: 'taxes', title: 'Tax return' });
const GOALS = [examGoal, taxGoal, buildGoal({ id: 'deleted', title: '', deleted: true })];

function buildChart(weekStart, sessions, goals = GOALS) {
  return buildWeekChart({ weekStart, sessions, goals, dayStats: buildStatistics(sessions).dayStats });
}

const sumPartMinutes = (parts) => parts.reduce((sum, part) => sum + part.minutes, 0);

describe.each([
  ['two years', '2026-12-26', '2026-12-30'],
  ['two months', '2027-03-27', '2027-03-31'],
])('a week that spans %s', (_, firstSaturday, wednesday) => {
  // 5 minutes on the first Saturday, and 5 more on each later date.
  const sessions = listDates(firstSaturday, 9).map((date, index) =>
    buildCompletedSession(`${date} 08:00`, 5 * (index + 1), GOALS[index % 3].id),
  );

  it.each([
    ['Saturday', 6, 140],
    ['Sunday', 0, 175],
    ['Monday', 1, 210],
  ])(
    'has one total in its figure, legend and bars when it starts on %s',
    (_, firstWeekday, expectedMinutes) => {
      const { minutes, series, bars } = buildChart(getWeekStart(wednesday, firstWeekday), sessions);

      expect(minutes).toBe(expectedMinutes);
      expect(sumPartMinutes(series.filter(({ goal }) => goal !== 'other'))).toBe(expectedMinutes);
      expect(sumPartMinutes(bars.flatMap((bar) => bar.segments))).toBe(expectedMinutes);
    },
  );
});

it("orders a bar's segments by the week's totals", () => {
  const { bars } = buildChart('2027-02-07', [
    buildCompletedSession('2027-02-07 08:00', 25),
    buildCompletedSession('2027-02-07 09:00', 15, 'taxes'),
    buildCompletedSession('2027-02-08 09:00', 60, 'taxes'),
  ]);

  expect(bars[0].segments).toEqual([
    { goal: taxGoal, minutes: 15 },
    { goal: examGoal, minutes: 25 },
  ]);
});

it('has one series for deleted and unknown goals', () => {
  const { series } = buildChart('2027-02-07', [
    buildCompletedSession('2027-02-07 08:00', 25, 'deleted'),
    buildCompletedSession('2027-02-08 08:00', 15, 'unknown'),
  ]);

  expect(series).toEqual([{ goal: null, minutes: 40 }]);
});

it('has no series for an abandoned session', () => {
  expect(buildChart('2027-02-07', [buildAbandonedSession('2027-02-07 08:00')]).series).toEqual([]);
});

describe('a week with 500 goals', () => {
  const goals = Array.from({ length: 500 }, (_, index) =>
    buildGoal({ id: `goal-${index}`, colorIndex: Math.floor(index / 64) }),
  );
  const sessions = goals.map((goal) => buildCompletedSession('2027-02-07 08:00', 5, goal.id));
  const { series } = buildChart('2027-02-07', sessions, goals);

  it('names 5 goals of different colors', () => {
    expect(series.slice(0, 5).map(({ goal }) => goal.colorIndex)).toEqual([0, 1, 2, 3, 4]);
  });

  it('sums the rest', () => {
    expect(series.slice(5)).toEqual([{ goal: 'other', minutes: 2475 }]);
  });
});

it('keeps the day statistics of sessions that could not be read', () => {
  const chart = buildWeekChart({
    weekStart: '2027-02-07',
    dayStats: buildDayStats(['2027-02-07']),
    goals: GOALS,
    sessions: [],
  });

  expect(chart.bars[0].segments).toEqual([{ goal: 'other', minutes: 25 }]);
});

it.each([
  ['the same weekdays during the week', '2027-01-04', 25],
  ['the whole week before once it is finished', '2027-02-10', -25],
])('compares a week with %s', (_, today, expectedMinutes) => {
  const dayStats = buildDayStats(['2026-12-28', '2026-12-29', '2027-01-02', '2027-01-03', '2027-01-04']);

  expect(getWeekChange(dayStats, '2027-01-03', today)).toBe(expectedMinutes);
});

it.each([
  ['2026-01-01', '2026-12-21'],
  ['2027-01-03', '2026-12-28'],
  ['2027-06-01', '2027-01-11'],
])('finds the week nearest to %s', (date, expectedStart) => {
  expect(getNearestWeekStart({ firstWeekStart: '2026-12-21', lastWeekStart: '2027-01-11' }, date)).toBe(
    expectedStart,
  );
});

it('has no finished week during the first week', () => {
  expect(dropLastWeek({ firstWeekStart: '2027-02-07', lastWeekStart: '2027-02-07' })).toBeNull();
});
