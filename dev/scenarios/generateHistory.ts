import { type Goal, GOAL_COLOR_COUNT } from '@/domain/goals/goals';
import { computeHash } from '@/domain/hash';
import {
  completeSession,
  createSession,
  type FinishedSession,
  PRESET_DURATIONS_MINUTES,
} from '@/domain/sessions/session';
import { addDays, listDates, type LocalDate, MS_PER_MINUTE } from '@/domain/time/localDate';
import { resolveLocalTime } from '@/domain/time/timeZone';

export const FIRST_SESSION_MINUTE = 8 * 60;
const SESSION_INTERVAL_MINUTES = 100;

export interface HistoryOptions {
  seed: string;
  today: LocalDate;
  timeZone: string;
  /** The history covers this many dates and ends yesterday. */
  dayCount: number;
  goals: readonly Goal[];
  /** Returns the number of sessions, at most 9, of the date that is `daysAgo` before today. */
  getSessionCount(daysAgo: number): number;
}

/** Returns an id with the length of a UUID, so that stored sizes are realistic. */
function createId(...parts: (string | number)[]): string {
  return `${parts.join('-')}-`.padEnd(36, '0');
}

export function createGoals(titles: readonly string[]): Goal[] {
  return titles.map((title, goalIndex) => ({
    id: createId('goal', goalIndex),
    title,
    createdAt: '2015-01-01T00:00:00.000Z',
    colorIndex: goalIndex % GOAL_COLOR_COUNT,
    archived: false,
    deleted: false,
  }));
}

export function generateHistory(options: HistoryOptions): FinishedSession[] {
  const { seed, today, timeZone, dayCount, goals, getSessionCount } = options;
  return listDates(addDays(today, -dayCount), dayCount).flatMap((date, dateIndex) => {
    const firstStart = resolveLocalTime({ date, minuteOfDay: FIRST_SESSION_MINUTE }, timeZone).instant;
    return Array.from(
      { length: getSessionCount(dayCount - dateIndex) },
      (_, sessionIndex): FinishedSession => {
        const pickIndex = (purpose: string, count: number): number =>
          computeHash(seed, date, sessionIndex, purpose) % count;
        const plannedMin =
          PRESET_DURATIONS_MINUTES[pickIndex('duration', PRESET_DURATIONS_MINUTES.length)] ?? 25;
        const goalId = goals[pickIndex('goal', goals.length)]?.id ?? '';
        const offsetMinutes = sessionIndex * SESSION_INTERVAL_MINUTES + pickIndex('start', 8) * 5;
        const startedAt = new Date(firstStart.getTime() + offsetMinutes * MS_PER_MINUTE);
        const session = createSession(
          { id: createId('session', date, sessionIndex), goalId, plannedMin },
          startedAt,
        );
        return completeSession(session, date);
      },
    );
  });
}
