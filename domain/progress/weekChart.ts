import type { Goal } from '../goals/goals';
import { type GoalTotal, listGoalTotals } from '../goals/goalTotals';
import type { FinishedSession } from '../sessions/session';
import {
  addDays,
  DAYS_PER_WEEK,
  getWeekday,
  getWeekStart,
  listDates,
  type LocalDate,
} from '../time/localDate';
import { listWeekDates } from './gridColumns';
import { buildStatistics, type DayStats, getMinutesOnDate, sumMinutesOnDates } from './statistics';

const MAX_NAMED_SERIES_COUNT = 5;

/** A part of a bar or of the week. */
export interface Segment {
  /** Null stands for the deleted goals, and `other` for all time that no other segment has. */
  goal: Goal | null | 'other';
  minutes: number;
}

export interface DayBar {
  date: LocalDate;
  minutes: number;
  /** In the order of the chart's `series`. They add up to `minutes`. */
  segments: Segment[];
}

export interface WeekChart {
  minutes: number;
  /** The named goals, largest first, and then `other`. They add up to `minutes`. */
  series: Segment[];
  bars: DayBar[];
}

interface WeekChartInput {
  weekStart: LocalDate;
  dayStats: DayStats;
  goals: readonly Goal[];
  sessions: readonly FinishedSession[];
}

/** Appends the rest of `totalMinutes` as `other`, and drops empty segments. */
function appendRemainder(segments: readonly Segment[], totalMinutes: number): Segment[] {
  const minutes = segments.reduce((remainder, segment) => remainder - segment.minutes, totalMinutes);
  return [...segments, { goal: 'other' as const, minutes }].filter((segment) => segment.minutes > 0);
}

/** Returns all of `totals` if they fit. Otherwise it returns the largest ones, with no color twice. */
function chooseNamedSeries(totals: readonly GoalTotal[]): readonly GoalTotal[] {
  if (totals.length <= MAX_NAMED_SERIES_COUNT) return totals;
  const colorIndexes = totals.map(({ goal }) => goal?.colorIndex);
  return totals
    .filter(({ goal }, totalIndex) => colorIndexes.indexOf(goal?.colorIndex) === totalIndex)
    .slice(0, MAX_NAMED_SERIES_COUNT);
}

/** The totals come from `dayStats`, so they are right before `sessions` are read. `sessions` only divide them. */
export function buildWeekChart({ weekStart, dayStats, goals, sessions }: WeekChartInput): WeekChart {
  function listTotalsOnDates(dates: readonly LocalDate[]): GoalTotal[] {
    const { minutesByGoalId } = buildStatistics(
      sessions.filter(({ localDate }) => dates.includes(localDate)),
    );
    return listGoalTotals(
      goals.filter((goal) => goal.id in minutesByGoalId),
      minutesByGoalId,
    );
  }

  const weekDates = listDates(weekStart, DAYS_PER_WEEK);
  const weekMinutes = sumMinutesOnDates(dayStats, weekDates);
  const namedSeries = chooseNamedSeries(listTotalsOnDates(weekDates));
  const bars = weekDates.map((date) => {
    const minutes = getMinutesOnDate(dayStats, date);
    const dayTotals = listTotalsOnDates([date]);
    const segments = namedSeries.flatMap(({ goal }) => dayTotals.filter((total) => total.goal === goal));
    return { date, minutes, segments: appendRemainder(segments, minutes) };
  });
  return { minutes: weekMinutes, series: appendRemainder(namedSeries, weekMinutes), bars };
}

/** Returns the minutes of the week's dates through `today`, minus those of the same weekdays a week earlier. */
export function getWeekChange(dayStats: DayStats, weekStart: LocalDate, today: LocalDate): number {
  const dates = listWeekDates(weekStart, today);
  const previousDates = dates.map((date) => addDays(date, -DAYS_PER_WEEK));
  return sumMinutesOnDates(dayStats, dates) - sumMinutesOnDates(dayStats, previousDates);
}

/** Consecutive weeks. Both ends are included. */
export interface WeekRange {
  firstWeekStart: LocalDate;
  lastWeekStart: LocalDate;
}

/** Returns the start of the week of `range` that is nearest to `date`. */
export function getNearestWeekStart(
  { firstWeekStart, lastWeekStart }: WeekRange,
  date: LocalDate,
): LocalDate {
  if (date < firstWeekStart) return firstWeekStart;
  return date > lastWeekStart ? lastWeekStart : getWeekStart(date, getWeekday(firstWeekStart));
}

/** Returns `range` without its last week, or null if it has no other. */
export function dropLastWeek({ firstWeekStart, lastWeekStart }: WeekRange): WeekRange | null {
  return firstWeekStart < lastWeekStart
    ? { firstWeekStart, lastWeekStart: addDays(lastWeekStart, -DAYS_PER_WEEK) }
    : null;
}
