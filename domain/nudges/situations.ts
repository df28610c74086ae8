import type { Situation } from '../characters/script';
import { findNextRank, type RankId } from '../progress/rank';
import { countDaysAway, countFocusedDays, getCurrentStreak } from '../progress/streak';
import { MIN_LIVE_STREAK } from '../progress/streakRisk';
import type { LocalDate } from '../time/localDate';
import type { UserData } from '../userData';
import { expireCommitment, findOutcomeOfDate } from './commitments';
import type { NudgeSlot } from './nudgeSlots';

const MIN_DAYS_AWAY = 2;

/** A situation, and the facts that its lines can state. */
export interface SituationFacts {
  situation: Situation;
  streak?: number;
  daysAway?: number;
  rankId?: RankId;
  dueAt?: string;
}

function findActivitySituation(
  { timer, commitments, progress }: UserData,
  { date, fireAt }: NudgeSlot,
): SituationFacts | null {
  if (timer.activeSession?.status === 'paused') return { situation: 'paused' };
  const outcome = findOutcomeOfDate(expireCommitment(commitments, null, fireAt), date);
  if (outcome?.isKept === false) return { situation: 'commitmentBroken', dueAt: outcome.dueAt };
  return progress.lastAbandonedDate === date ? { situation: 'gaveUp' } : null;
}

function findHistorySituation(
  { progress, statistics: { dayStats } }: UserData,
  date: LocalDate,
  streak: number,
): SituationFacts | null {
  const focusedDays = countFocusedDays(dayStats);
  if (focusedDays === 0) return { situation: 'neverFocused' };
  const daysAway = streak > 0 ? 0 : (countDaysAway(dayStats, date) ?? 0);
  if (daysAway >= MIN_DAYS_AWAY) return { situation: 'daysAway', daysAway };
  const nextRank = findNextRank(progress.rankIndex);
  if (nextRank?.minFocusedDays === focusedDays + 1) return { situation: 'rankNear', rankId: nextRank.id };
  if (streak >= MIN_LIVE_STREAK)
    return { situation: streak === progress.bestStreak ? 'bestStreakNear' : 'liveStreak', streak };
  return streak === 1 ? { situation: 'focusedYesterday' } : null;
}

/**
 * Returns the most specific situation that holds when `slot` fires, if the user does nothing until then.
 * `userData` already counts a running session as completed.
 */
export function findSituation(
  userData: UserData,
  slot: NudgeSlot,
  isLastOfDate: boolean,
): SituationFacts | null {
  const streak = getCurrentStreak(userData.statistics.dayStats, slot.date);
  const isStreakEnding = isLastOfDate && streak >= MIN_LIVE_STREAK;
  if (slot.window === null) {
    const dueAt = slot.fireAt.toISOString();
    return isStreakEnding
      ? { situation: 'commitmentDueForStreak', dueAt, streak }
      : { situation: 'commitmentDue', dueAt };
  }
  if (isStreakEnding) return { situation: 'streakEnding', streak };
  return findActivitySituation(userData, slot) ?? findHistorySituation(userData, slot.date, streak);
}
