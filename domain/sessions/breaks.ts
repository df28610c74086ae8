import { shiftInstant } from '../time/instant';
import { MS_PER_MINUTE } from '../time/localDate';
import type { FinishedSession } from './session';

/** This long after the end of a session or a break, the user is no longer in the middle of working. */
const CONTINUATION_PERIOD_MS = 30 * MS_PER_MINUTE;

/** A rest between sessions. It credits nothing and is in no statistic. */
export interface Break {
  id: string;
  status: 'break';
  plannedMin: number;
  startedAt: string;
  endAt: string;
}

export function getBreakMinutes(sessionMinutes: number): number {
  if (sessionMinutes <= 30) return 5;
  return sessionMinutes <= 60 ? 10 : 15;
}

export function createBreak({ id, creditedMin }: FinishedSession, now: Date): Break {
  const plannedMin = getBreakMinutes(creditedMin);
  const startedAt = now.toISOString();
  return {
    id,
    status: 'break',
    plannedMin,
    startedAt,
    endAt: shiftInstant(startedAt, plannedMin * MS_PER_MINUTE),
  };
}

export function canContinueAfter({ endAt }: FinishedSession | Break, now: Date): boolean {
  return now.getTime() - Date.parse(endAt) <= CONTINUATION_PERIOD_MS;
}
