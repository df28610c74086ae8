import { findOutcomeOfDate } from '../nudges/commitments';
import { countDaysAway, countFocusedDays, getCurrentStreak } from '../progress/streak';
import { MIN_LIVE_STREAK } from '../progress/streakRisk';
import type { FinishedSession } from '../sessions/session';
import type { LocalDate } from '../time/localDate';
import type { UserData } from '../userData';
import type { Moment } from './script';

/** A session is a comeback after this many dates without focus. */
const MIN_COMEBACK_GAP_DAYS = 2;

type CompletionData = Pick<UserData, 'statistics' | 'progress' | 'commitments'> & { today: LocalDate };

/** Returns true if `session`, the latest one, raised the best streak, and that is the current streak. */
export function hasSetBestStreak(
  { statistics, progress, today }: CompletionData,
  session: FinishedSession,
): boolean {
  return (
    progress.bestStreak >= MIN_LIVE_STREAK &&
    progress.bestStreakDate === session.localDate &&
    statistics.dayStats[session.localDate]?.sessions === 1 &&
    getCurrentStreak(statistics.dayStats, today) === progress.bestStreak
  );
}

/** Returns the rarest moment that holds for `session`, the latest one. */
export function getCompletionMoment(data: CompletionData, session: FinishedSession): Moment {
  const { dayStats } = data.statistics;
  if (dayStats[session.localDate]?.sessions === 1) {
    if (countFocusedDays(dayStats) === 1) return 'firstCompletion';
    if ((countDaysAway(dayStats, session.localDate) ?? 0) > MIN_COMEBACK_GAP_DAYS) return 'comeback';
    if (findOutcomeOfDate(data.commitments, session.localDate)?.isKept) return 'commitmentKept';
  }
  return hasSetBestStreak(data, session) ? 'newBestStreak' : 'completion';
}
