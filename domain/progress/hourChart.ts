import type { FinishedSession } from '../sessions/session';
import { getLocalTime } from '../time/timeZone';

export const MIN_BEST_HOUR_SESSION_COUNT = 10;

const HOURS_PER_DAY = 24;

export interface HourChart {
  /** The index is the wall clock hour. */
  minutesByHour: number[];
  sessionCount: number;
  /** The earliest hour with the most minutes. Null below `MIN_BEST_HOUR_SESSION_COUNT`. */
  bestHour: number | null;
}

/** Counts each completed session's minutes from its start, because the times of its pauses are not stored. */
export function buildHourChart(sessions: readonly FinishedSession[], timeZone: string): HourChart {
  const completedSessions = sessions.filter((session) => session.status === 'completed');
  const minutesByHour = new Array<number>(HOURS_PER_DAY).fill(0);
  for (const { startedAt, creditedMin } of completedSessions) {
    const startMinute = getLocalTime(new Date(startedAt), timeZone).minuteOfDay;
    const endMinute = startMinute + creditedMin;
    for (let hour = Math.floor(startMinute / 60); hour * 60 < endMinute; hour += 1) {
      const overlapMinutes = Math.min(endMinute, (hour + 1) * 60) - Math.max(startMinute, hour * 60);
      const hourOfDay = hour % HOURS_PER_DAY;
      minutesByHour[hourOfDay] = (minutesByHour[hourOfDay] ?? 0) + overlapMinutes;
    }
  }
  const sessionCount = completedSessions.length;
  const bestHour =
    sessionCount < MIN_BEST_HOUR_SESSION_COUNT ? null : minutesByHour.indexOf(Math.max(...minutesByHour));
  return { minutesByHour, sessionCount, bestHour };
}
