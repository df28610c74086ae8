import type { FinishedSession } from '../sessions/session';
import type { FocusState, UserData } from '../userData';
import { getRankIndex } from './rank';
import { countFocusedDays, creditSessions, type DayStats } from './statistics';
import { getLongestStreak } from './streak';

/** Raises the rank and the best streak to what `dayStats` supports. Neither ever falls. */
export function raiseProgress(focus: FocusState, dayStats: DayStats): FocusState {
  const rankIndex = Math.max(focus.rankIndex, getRankIndex(countFocusedDays(dayStats)));
  const bestStreak = Math.max(focus.bestStreak, getLongestStreak(dayStats));
  const isUnchanged = rankIndex === focus.rankIndex && bestStreak === focus.bestStreak;
  return isUnchanged ? focus : { ...focus, rankIndex, bestStreak };
}

/** Ends the active session as `session`, and credits it if it is completed. */
export function recordFinishedSession(
  userData: UserData,
  session: FinishedSession,
): Pick<UserData, 'focus' | 'statistics'> {
  const focus = { ...userData.focus, activeSession: null, journal: [...userData.focus.journal, session] };
  if (session.status === 'abandoned') return { focus, statistics: userData.statistics };

  const statistics = creditSessions(userData.statistics, [session]);
  return {
    focus: raiseProgress(
      { ...focus, pendingCompletion: session, lastCompletedAt: session.endAt },
      statistics.dayStats,
    ),
    statistics,
  };
}

/** Returns the index of the next rank whose Celebration has not been dismissed. */
export function findUncelebratedRankIndex({ rankIndex, celebratedRankIndex }: FocusState): number | null {
  return celebratedRankIndex < rankIndex ? celebratedRankIndex + 1 : null;
}
