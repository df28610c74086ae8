import type { LocalDate } from '../time/localDate';
import { getRankIndex } from './rank';
import type { DayStats } from './statistics';
import { countFocusedDays, getLongestStreak } from './streak';

export interface Progress {
  bestStreak: number;
  /** The date of the session that set `bestStreak`, if known. */
  bestStreakDate: LocalDate | null;
  rankIndex: number;
  /** The highest rank whose Celebration was dismissed. */
  celebratedRankIndex: number;
  lastCompletedAt: string | null;
  lastAbandonedDate: LocalDate | null;
}

export const INITIAL_PROGRESS: Progress = {
  bestStreak: 0,
  bestStreakDate: null,
  rankIndex: 0,
  celebratedRankIndex: 0,
  lastCompletedAt: null,
  lastAbandonedDate: null,
};

/** Raises the rank and the best streak to what `dayStats` supports. Neither ever falls. */
export function raiseProgress(progress: Progress, dayStats: DayStats): Progress {
  const rankIndex = Math.max(progress.rankIndex, getRankIndex(countFocusedDays(dayStats)));
  const bestStreak = Math.max(progress.bestStreak, getLongestStreak(dayStats));
  const isUnchanged = rankIndex === progress.rankIndex && bestStreak === progress.bestStreak;
  return isUnchanged ? progress : { ...progress, rankIndex, bestStreak };
}

/** Returns the index of the next rank whose Celebration has not been dismissed. */
export function findUncelebratedRankIndex({ rankIndex, celebratedRankIndex }: Progress): number | null {
  return celebratedRankIndex < rankIndex ? celebratedRankIndex + 1 : null;
}
