import { shiftInstant } from '../time/instant';
import type { LocalDate } from '../time/localDate';
import { type DayStartHour, getUserDate } from '../time/userDate';
import { type Break, canContinueAfter } from './breaks';
import {
  type ActiveSession,
  DEFAULT_DURATION_MINUTES,
  type FinishedSession,
  hasReachedEnd,
  type Interval,
  type RunningSession,
} from './session';

export interface TimerState {
  activeSession: ActiveSession | null;
  /** Stays after its end, until the user leaves its screen. Null during a session. */
  activeBreak: Break | null;
  /** The date of the running session's `endAt`, in the last zone that the app saw before that instant. */
  endDate: LocalDate | null;
  /** The latest stored clock reading of a countdown. An earlier reading means that the clock was set back. */
  lastSeenAt: string | null;
  /** The session whose completion screen has not been dismissed. */
  pendingCompletion: FinishedSession | null;
  /** The length that the setup sheet offers. */
  lastPlannedMinutes: number;
}

export const IDLE_TIMER: TimerState = {
  activeSession: null,
  activeBreak: null,
  endDate: null,
  lastSeenAt: null,
  pendingCompletion: null,
  lastPlannedMinutes: DEFAULT_DURATION_MINUTES,
};

export function findRunningSession({ activeSession }: TimerState): RunningSession | null {
  return activeSession?.status === 'running' ? activeSession : null;
}

export function findActiveInterval({ activeSession, activeBreak }: TimerState): Interval | null {
  return activeSession ?? activeBreak;
}

/** Returns the active interval, unless it is a break that has ended. */
export function findUnfinishedInterval(timer: TimerState, now: Date): Interval | null {
  const interval = findActiveInterval(timer);
  return interval?.status === 'break' && hasReachedEnd(interval, now) ? null : interval;
}

function findRunningInterval(timer: TimerState): RunningSession | Break | null {
  return findRunningSession(timer) ?? timer.activeBreak;
}

/** Removes a break that ended too long ago to continue from. */
export function expireBreak(timer: TimerState, now: Date): TimerState {
  return timer.activeBreak === null || canContinueAfter(timer.activeBreak, now)
    ? timer
    : { ...timer, activeBreak: null };
}

/** Records that the running countdown was seen at `now`. */
export function markTimerSeen(timer: TimerState, now: Date): TimerState {
  return findRunningInterval(timer) === null ? timer : { ...timer, lastSeenAt: now.toISOString() };
}

/** If the clock was set back, moves the countdown with it, so that it continues from the last time seen. */
export function followClockChange(timer: TimerState, previousNow: Date, now: Date): TimerState {
  const interval = findRunningInterval(timer);
  if (interval === null) return timer;
  const lastSeenMs = Math.max(previousNow.getTime(), Date.parse(timer.lastSeenAt ?? interval.startedAt));
  const offsetMs = now.getTime() - lastSeenMs;
  if (offsetMs >= 0) return timer;
  const moved = {
    ...interval,
    startedAt: shiftInstant(interval.startedAt, offsetMs),
    endAt: shiftInstant(interval.endAt, offsetMs),
  };
  return markTimerSeen(
    moved.status === 'break' ? { ...timer, activeBreak: moved } : { ...timer, activeSession: moved },
    now,
  );
}

/** Keeps `endDate` current until the session ends. A later zone change leaves it as it is. */
export function updateEndDate(
  timer: TimerState,
  now: Date,
  timeZone: string,
  dayStartHour: DayStartHour,
): TimerState {
  const session = findRunningSession(timer);
  if (session === null || hasReachedEnd(session, now)) return timer;
  const endDate = getUserDate(new Date(session.endAt), timeZone, dayStartHour);
  return endDate === timer.endDate ? timer : { ...timer, endDate };
}
