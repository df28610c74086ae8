import { expireCommitment, withdrawDisplacedCommitment } from '@/domain/nudges/commitments';
import { projectCompletedSession, recordCompletedSession } from '@/domain/sessions/finishSession';
import { expireBreak } from '@/domain/sessions/timer';

import { selectCurrentDay } from './currentDay';
import { refreshTime } from './deviceState';
import type { StoreContext, StoreState } from './storeState';

/** A completion noticed later than this was already announced by its notification. */
const COMPLETION_SOUND_MAX_DELAY_MS = 5000;

function completeEndedSession({ services, getState, setState }: StoreContext): void {
  const state = getState();
  const session = projectCompletedSession(state, state.timeZone);
  if (session === null || state.now < new Date(session.endAt)) return;

  setState(recordCompletedSession(state, session));
  services.feedback.playHaptic('completion');
  const delayMs = state.now.getTime() - Date.parse(session.endAt);
  if (state.settings.sound && delayMs <= COMPLETION_SOUND_MAX_DELAY_MS)
    services.feedback.playCompletionSound();
}

/** Each `setState` runs every mounted selector, so a tick on which nothing expires sets nothing. */
function applyExpirations({ getState, setState }: StoreContext): void {
  const state = getState();
  const remainingCommitments = withdrawDisplacedCommitment(state.commitments, selectCurrentDay(state));
  const commitments = expireCommitment(remainingCommitments, state.timer.activeSession, state.now);
  const timer = expireBreak(state.timer, state.now);
  if (commitments !== state.commitments || timer !== state.timer) setState({ commitments, timer });
}

/**
 * Applies everything that the passing of time has caused, and returns the resulting state. Call it only in
 * the foreground: elsewhere a completion would cancel an alert that is about to be delivered.
 */
export function applyElapsedTime(context: StoreContext): StoreState {
  refreshTime(context);
  completeEndedSession(context);
  applyExpirations(context);
  return context.getState();
}
