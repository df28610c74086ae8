import { type ActiveSession, getRemainingMs } from '../sessions/session';
import { MS_PER_MINUTE } from '../time/localDate';
import type { Moment } from './script';

const LINE_DURATION_MS = 10 * MS_PER_MINUTE;

/** Returns the timer's moment. `lineNumber` rises about every 10 minutes. */
export function getTimerMoment(session: ActiveSession, now: Date): { moment: Moment; lineNumber: number } {
  if (session.status === 'paused') return { moment: 'paused', lineNumber: 0 };
  const remainingMs = getRemainingMs(session, now);
  if (remainingMs <= MS_PER_MINUTE) return { moment: 'lastMinute', lineNumber: 0 };
  const halfMs = (session.plannedMin * MS_PER_MINUTE) / 2;
  // Each half has a whole number of lines, so none is cut short at the halfway point.
  const linesPerHalf = Math.max(Math.round(halfMs / LINE_DURATION_MS), 1);
  const lineNumber = Math.floor(((2 * halfMs - remainingMs) * linesPerHalf) / halfMs);
  return { moment: lineNumber === linesPerHalf ? 'halfway' : 'running', lineNumber };
}
