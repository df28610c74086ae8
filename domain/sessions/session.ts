import { shiftInstant } from '../time/instant';
import { type LocalDate, MS_PER_MINUTE } from '../time/localDate';
import type { Break } from './breaks';

export const PRESET_DURATIONS_MINUTES = [15, 25, 45, 60] as const;
export const MIN_DURATION_MINUTES = 5;
const MAX_DURATION_MINUTES = 180;
export const DURATION_STEP_MINUTES = 5;
export const DEFAULT_DURATION_MINUTES = 25;

interface SessionFields {
  id: string;
  goalId: string;
  plannedMin: number;
  startedAt: string;
  /** The planned end. Each pause moves it later. */
  endAt: string;
  pausedTotalMs: number;
  creditedMin: number;
}

export interface RunningSession extends SessionFields {
  status: 'running';
  pausedAt: null;
  localDate: null;
}

export interface PausedSession extends SessionFields {
  status: 'paused';
  pausedAt: string;
  localDate: null;
}

export interface FinishedSession extends SessionFields {
  status: 'completed' | 'abandoned';
  pausedAt: null;
  localDate: LocalDate;
}

export type ActiveSession = RunningSession | PausedSession;

/** Whatever the timer counts down. */
export type Interval = ActiveSession | Break;

export function isValidDuration(plannedMin: number): boolean {
  return (
    plannedMin >= MIN_DURATION_MINUTES &&
    plannedMin <= MAX_DURATION_MINUTES &&
    plannedMin % DURATION_STEP_MINUTES === 0
  );
}

/** Returns the longest valid length that ends before `deadline`, or null if none does. */
export function findLongestDurationBefore(deadline: Date, now: Date): number | null {
  const stepCount =
    Math.ceil((deadline.getTime() - now.getTime()) / (DURATION_STEP_MINUTES * MS_PER_MINUTE)) - 1;
  const plannedMin = Math.min(stepCount * DURATION_STEP_MINUTES, MAX_DURATION_MINUTES);
  return isValidDuration(plannedMin) ? plannedMin : null;
}

export function createSession(
  { id, goalId, plannedMin }: Pick<SessionFields, 'id' | 'goalId' | 'plannedMin'>,
  now: Date,
): RunningSession {
  if (!isValidDuration(plannedMin)) {
    throw new RangeError(
      `plannedMin must be a multiple of ${DURATION_STEP_MINUTES} from ${MIN_DURATION_MINUTES} to ${MAX_DURATION_MINUTES}; received ${plannedMin}`,
    );
  }
  return {
    id,
    goalId,
    plannedMin,
    startedAt: now.toISOString(),
    endAt: shiftInstant(now.toISOString(), plannedMin * MS_PER_MINUTE),
    pausedTotalMs: 0,
    pausedAt: null,
    status: 'running',
    creditedMin: 0,
    localDate: null,
  };
}

/** Returns the remaining time, clamped to `0..plannedMin` whatever the device clock does. */
export function getRemainingMs(interval: Interval, now: Date): number {
  const referenceMs = interval.status === 'paused' ? Date.parse(interval.pausedAt) : now.getTime();
  const remainingMs = Date.parse(interval.endAt) - referenceMs;
  return Math.min(Math.max(remainingMs, 0), interval.plannedMin * MS_PER_MINUTE);
}

/** Rounds up, so 0 means that the session has ended. */
export function getRemainingMinutes(session: ActiveSession, now: Date): number {
  return Math.ceil(getRemainingMs(session, now) / MS_PER_MINUTE);
}

export function hasReachedEnd(interval: Interval, now: Date): boolean {
  return interval.status !== 'paused' && getRemainingMs(interval, now) === 0;
}

export function pauseSession(session: RunningSession, now: Date): PausedSession {
  return { ...session, status: 'paused', pausedAt: now.toISOString() };
}

export function resumeSession(session: PausedSession, now: Date): RunningSession {
  const pausedMs = Math.max(now.getTime() - Date.parse(session.pausedAt), 0);
  return {
    ...session,
    status: 'running',
    pausedAt: null,
    pausedTotalMs: session.pausedTotalMs + pausedMs,
    endAt: shiftInstant(now.toISOString(), getRemainingMs(session, now)),
  };
}

export function completeSession(session: RunningSession, endDate: LocalDate): FinishedSession {
  return { ...session, status: 'completed', creditedMin: session.plannedMin, localDate: endDate };
}

export function abandonSession(session: ActiveSession, today: LocalDate): FinishedSession {
  return { ...session, status: 'abandoned', pausedAt: null, creditedMin: 0, localDate: today };
}

/** Returns one session per id. A session in `newSessions` replaces the one with its id. */
export function mergeSessions(
  sessions: readonly FinishedSession[],
  newSessions: readonly FinishedSession[],
): FinishedSession[] {
  return [...new Map([...sessions, ...newSessions].map((session) => [session.id, session])).values()];
}
