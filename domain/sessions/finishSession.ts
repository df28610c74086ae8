import { resolveCommitmentBySession } from '../nudges/commitments';
import { raiseProgress } from '../progress/progress';
import { creditSessions } from '../progress/statistics';
import { getUserDate } from '../time/userDate';
import type { UserData } from '../userData';
import { completeSession, type FinishedSession } from './session';
import { findRunningSession } from './timer';

function moveToJournal(
  { timer, journal }: UserData,
  session: FinishedSession,
): Pick<UserData, 'timer' | 'journal'> {
  return {
    timer: { ...timer, activeSession: null, endDate: null, lastSeenAt: null },
    journal: [...journal, session],
  };
}

/** Returns the running session as it will be once completed, or null if none runs. */
export function projectCompletedSession(
  { timer, settings }: UserData,
  timeZone: string,
): FinishedSession | null {
  const session = findRunningSession(timer);
  if (session === null) return null;
  // A session that started under format 1 has no `endDate`.
  return completeSession(
    session,
    timer.endDate ?? getUserDate(new Date(session.endAt), timeZone, settings.dayStartHour),
  );
}

/** Returns the parts of `userData` that change when the active session ends as the completed `session`. */
export function recordCompletedSession(userData: UserData, session: FinishedSession): Partial<UserData> {
  const { timer, journal } = moveToJournal(userData, session);
  const statistics = creditSessions(userData.statistics, [session]);
  const progress = raiseProgress(userData.progress, statistics.dayStats);
  const isNewBest = progress.bestStreak > userData.progress.bestStreak;
  return {
    timer: { ...timer, pendingCompletion: session },
    journal,
    statistics,
    commitments: resolveCommitmentBySession(userData.commitments, session),
    progress: {
      ...progress,
      bestStreakDate: isNewBest ? session.localDate : progress.bestStreakDate,
      lastCompletedAt: session.endAt,
    },
  };
}

/** Returns the parts of `userData` that change when the active session ends as the abandoned `session`. */
export function recordAbandonedSession(userData: UserData, session: FinishedSession): Partial<UserData> {
  return {
    ...moveToJournal(userData, session),
    progress: { ...userData.progress, lastAbandonedDate: session.localDate },
  };
}
