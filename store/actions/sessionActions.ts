import { randomUUID } from 'expo-crypto';

import { selectGoal } from '@/domain/goals/goals';
import { recordFinishedSession } from '@/domain/progress/progress';
import {
  abandonSession,
  type ActiveSession,
  completeSession,
  createSession,
  type FinishedSession,
  hasReachedEnd,
  mergeSessions,
  pauseSession,
  resumeSession,
} from '@/domain/sessions/session';
import { getMonth, type LocalDate } from '@/domain/time/localDate';
import type { FocusState } from '@/domain/userData';

import { readTimeState } from '../deviceState';
import { readMonthSessions } from '../persistence/sessionArchive';
import type { StoreContext } from '../storeState';

/** A completion noticed later than this was already announced by its notification. */
const COMPLETION_SOUND_MAX_DELAY_MS = 5000;

export interface SessionActions {
  openSetupSheet(): void;
  handleSetupSheetClosed(): void;
  /** Does nothing while another session is running or paused. */
  startTimer(goalId: string, plannedMin: number): void;
  pauseTimer(): void;
  resumeTimer(): void;
  giveUpTimer(): void;
  dismissCompletion(): void;
  dismissCelebration(rankIndex: number): void;
  clearNewlyCreditedDate(): void;
  /** Returns the date's completed sessions in order. Rejects when storage fails. */
  listCompletedSessions(date: LocalDate): Promise<FinishedSession[]>;
}

export function updateFocus({ setState }: StoreContext, changes: Partial<FocusState>): void {
  setState((state) => ({ focus: { ...state.focus, ...changes } }));
}

/**
 * Reads the clock, completes the running session if it has ended, and returns the session that is still
 * active. Call it only in the foreground: elsewhere it would cancel an alert that is about to be delivered.
 */
export function advanceTime({ services, getState, setState }: StoreContext): ActiveSession | null {
  const time = readTimeState(services.clock);
  const state = getState();
  const session = state.focus.activeSession;
  if (session?.status !== 'running' || !hasReachedEnd(session, time.now)) {
    setState(time);
    return session;
  }

  setState({ ...time, ...recordFinishedSession(state, completeSession(session, time.timeZone)) });
  services.feedback.playHaptic('completion');
  const delayMs = time.now.getTime() - Date.parse(session.endAt);
  if (state.settings.sound && delayMs <= COMPLETION_SOUND_MAX_DELAY_MS)
    services.feedback.playCompletionSound();
  return null;
}

export function createSessionActions(context: StoreContext): SessionActions {
  const { services, getState, setState } = context;
  return {
    openSetupSheet() {
      if (advanceTime(context) === null) setState({ isSetupSheetOpen: true });
    },
    handleSetupSheetClosed: () => setState({ isSetupSheetOpen: false }),
    startTimer(goalId, plannedMin) {
      if (advanceTime(context) !== null) return;
      const activeSession = createSession({ id: randomUUID(), goalId, plannedMin }, getState().now);
      setState(({ focus, goalList }) => ({
        focus: { ...focus, activeSession, lastPlannedMin: plannedMin },
        goalList: selectGoal(goalList, goalId),
      }));
      services.feedback.playHaptic('start');
    },
    pauseTimer() {
      const session = advanceTime(context);
      if (session?.status !== 'running') return;
      updateFocus(context, { activeSession: pauseSession(session, getState().now) });
    },
    resumeTimer() {
      const session = advanceTime(context);
      if (session?.status !== 'paused') return;
      updateFocus(context, { activeSession: resumeSession(session, getState().now) });
    },
    giveUpTimer() {
      const session = advanceTime(context);
      if (session === null) return;
      setState((state) => recordFinishedSession(state, abandonSession(session, state.today)));
    },
    dismissCompletion() {
      const { pendingCompletion } = getState().focus;
      if (pendingCompletion === null) return;
      setState({ newlyCreditedDate: pendingCompletion.localDate });
      updateFocus(context, { pendingCompletion: null });
    },
    dismissCelebration(rankIndex) {
      if (rankIndex > getState().focus.celebratedRankIndex) {
        updateFocus(context, { celebratedRankIndex: rankIndex });
      }
    },
    clearNewlyCreditedDate: () => setState({ newlyCreditedDate: null }),
    async listCompletedSessions(date) {
      // Taken before the read, because the writer may empty the journal while the read is in progress.
      const { journal } = getState().focus;
      return mergeSessions(await readMonthSessions(context, getMonth(date)), journal)
        .filter((session) => session.status === 'completed' && session.localDate === date)
        .sort((first, second) => Date.parse(first.startedAt) - Date.parse(second.startedAt));
    },
  };
}
