import type { Moment } from '../characters/script';
import { type CommitmentOutcome, MAX_OUTCOME_COUNT } from '../nudges/commitments';
import type { FinishedSession } from '../sessions/session';
import { addDays, DAYS_PER_WEEK, listDates, type LocalDate } from '../time/localDate';
import { type DayStats, getMinutesOnDate, sumMinutesOnDates } from './statistics';

/** A week is steady if it differs from the week before by at most this fraction of that week. */
const MAX_STEADY_CHANGE_RATIO = 0.1;

export type Verdict = Extract<Moment, `${string}Week`>;

export interface WeeklyReview {
  weekStart: LocalDate;
  days: { date: LocalDate; minutes: number }[];
  minutes: number;
  focusedDayCount: number;
  completedCount: number;
  abandonedCount: number;
  /** Null if the week had none, or if some of its outcomes may no longer be stored. */
  commitments: { keptCount: number; totalCount: number } | null;
  verdict: Verdict;
}

interface WeeklyReviewInput {
  weekStart: LocalDate;
  dayStats: DayStats;
  sessions: readonly FinishedSession[];
  outcomes: readonly CommitmentOutcome[];
}

function chooseVerdict(focusedDayCount: number, minutes: number, previousMinutes: number): Verdict {
  if (focusedDayCount === 0) return 'emptyWeek';
  if (focusedDayCount === DAYS_PER_WEEK) return 'fullWeek';
  if (Math.abs(minutes - previousMinutes) <= previousMinutes * MAX_STEADY_CHANGE_RATIO) return 'steadyWeek';
  return minutes > previousMinutes ? 'betterWeek' : 'worseWeek';
}

function countCommitments(
  outcomes: readonly CommitmentOutcome[],
  dates: readonly LocalDate[],
): WeeklyReview['commitments'] {
  const weekOutcomes = outcomes.filter(({ date }) => dates.includes(date));
  const mayBeTruncated = outcomes.length >= MAX_OUTCOME_COUNT && weekOutcomes[0] === outcomes[0];
  if (weekOutcomes.length === 0 || mayBeTruncated) return null;
  return { keptCount: weekOutcomes.filter(({ isKept }) => isKept).length, totalCount: weekOutcomes.length };
}

export function buildWeeklyReview({
  weekStart,
  dayStats,
  sessions,
  outcomes,
}: WeeklyReviewInput): WeeklyReview {
  const dates = listDates(weekStart, DAYS_PER_WEEK);
  const previousDates = listDates(addDays(weekStart, -DAYS_PER_WEEK), DAYS_PER_WEEK);
  const minutes = sumMinutesOnDates(dayStats, dates);
  const focusedDayCount = dates.filter((date) => date in dayStats).length;
  return {
    weekStart,
    days: dates.map((date) => ({ date, minutes: getMinutesOnDate(dayStats, date) })),
    minutes,
    focusedDayCount,
    completedCount: dates.reduce((sum, date) => sum + (dayStats[date]?.sessions ?? 0), 0),
    abandonedCount: sessions.filter(
      ({ status, localDate }) => status === 'abandoned' && dates.includes(localDate),
    ).length,
    commitments: countCommitments(outcomes, dates),
    verdict: chooseVerdict(focusedDayCount, minutes, sumMinutesOnDates(dayStats, previousDates)),
  };
}
