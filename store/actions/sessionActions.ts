import { randomUUID } from 'expo-crypto';

import { findActiveGoal, selectGoal } from '@/domain/goals/goals';
import { createBreak } from '@/domain/sessions/breaks';
import { recordAbandonedSession } from '@/domain/sessions/finishSession';
import {
  abandonSession,
  createSession,
  MIN_DURATION_MINUTES,
  pauseSession,
  resumeSession,
  type RunningSession,
} from '@/domain/sessions/session';
import { markTimerSeen, type TimerState, updateEndDate } from '@/domain/sessions/timer';

import { applyElapsedTime } from '../elapsedTime';
import type { StoreContext } from '../storeState';

export interface SessionActions {
  /** Does nothing during a session. */
  openSetupSheet(): void;
  closeSheet(): void;
  /** Starts a session and remembers its goal and length. Does nothing during another session. */
  startTimer(goalId: string, plannedMin: number): void;
  /** Starts the shortest session on the active goal, or opens the setup sheet if there is no goal. */
  startShortestTimer(): void;
  /** Starts a session of the remembered length in the same way. */
  startNextTimer(): void;
  /** Replaces the completion screen with a break. */
  startBreak(): void;
  endBreak(): void;
  pauseTimer(): void;
  resumeTimer(): void;
  giveUpTimer(): void;
  dismissCompletion(): void;
  dismissCelebration(rankIndex: number): void;
}

export function createSessionActions(context: StoreContext): SessionActions {
  const { services, getState, setState } = context;

  function updateTimer(changes: Partial<TimerState>): void {
    setState(({ timer }) => ({ timer: { ...timer, ...changes } }));
  }

  /** Returns the timer with `activeSession` running from now on. */
  function buildRunningTimer(activeSession: RunningSession): TimerState {
    const { timer, now, timeZone, settings } = getState();
    const runningTimer = markTimerSeen({ ...timer, activeSession }, now);
    return updateEndDate(runningTimer, now, timeZone, settings.dayStartHour);
  }

  function startSession(goalId: string, plannedMin: number, lastPlannedMinutes: number): void {
    const { goalList, now } = getState();
    const timer = buildRunningTimer(createSession({ id: randomUUID(), goalId, plannedMin }, now));
    setState({
      timer: { ...timer, lastPlannedMinutes, pendingCompletion: null, activeBreak: null },
      goalList: selectGoal(goalList, goalId),
      openSheet: null,
      newlyCreditedDate: null,
    });
    services.feedback.playHaptic('start');
  }

  function openSetupSheet(): void {
    const { timer } = applyElapsedTime(context);
    if (timer.activeSession === null) setState({ openSheet: 'setup' });
  }

  function startOnActiveGoal(plannedMin: number): void {
    const { timer, goalList } = applyElapsedTime(context);
    if (timer.activeSession !== null) return;
    const goal = findActiveGoal(goalList);
    if (goal === null) {
      openSetupSheet();
    } else {
      startSession(goal.id, plannedMin, timer.lastPlannedMinutes);
    }
  }

  function dismissCompletion(): void {
    const { pendingCompletion } = getState().timer;
    if (pendingCompletion === null) return;
    setState({ newlyCreditedDate: pendingCompletion.localDate });
    updateTimer({ pendingCompletion: null });
  }

  return {
    openSetupSheet,
    closeSheet: () => setState({ openSheet: null }),
    startTimer(goalId, plannedMin) {
      const { timer } = applyElapsedTime(context);
      if (timer.activeSession !== null) return;
      startSession(goalId, plannedMin, plannedMin);
    },
    startShortestTimer: () => startOnActiveGoal(MIN_DURATION_MINUTES),
    startNextTimer: () => startOnActiveGoal(getState().timer.lastPlannedMinutes),
    startBreak() {
      const { timer, now } = applyElapsedTime(context);
      if (timer.pendingCompletion === null) return;
      updateTimer({ activeBreak: createBreak(timer.pendingCompletion, now), lastSeenAt: now.toISOString() });
      dismissCompletion();
    },
    endBreak: () => updateTimer({ activeBreak: null }),
    pauseTimer() {
      const { timer, now } = applyElapsedTime(context);
      if (timer.activeSession?.status !== 'running') return;
      updateTimer({ activeSession: pauseSession(timer.activeSession, now) });
    },
    resumeTimer() {
      const { timer, now } = applyElapsedTime(context);
      if (timer.activeSession?.status !== 'paused') return;
      setState({ timer: buildRunningTimer(resumeSession(timer.activeSession, now)) });
    },
    giveUpTimer() {
      const state = applyElapsedTime(context);
      if (state.timer.activeSession === null) return;
      setState(recordAbandonedSession(state, abandonSession(state.timer.activeSession, state.today)));
      // The session may have been all that could keep a commitment.
      applyElapsedTime(context);
    },
    dismissCompletion,
    dismissCelebration(rankIndex) {
      const { progress } = getState();
      if (rankIndex > progress.celebratedRankIndex) {
        setState({ progress: { ...progress, celebratedRankIndex: rankIndex } });
      }
    },
  };
}
