import type { Goal } from '@/domain/goals/goals';
import { INITIAL_PROGRESS, type Progress } from '@/domain/progress/progress';
import { type DayStats, EMPTY_STATISTICS } from '@/domain/progress/statistics';
import {
  abandonSession,
  completeSession,
  createSession,
  type FinishedSession,
  type RunningSession,
} from '@/domain/sessions/session';
import { IDLE_TIMER, type TimerState } from '@/domain/sessions/timer';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import { addDays, listDates, type LocalDate, MS_PER_MINUTE } from '@/domain/time/localDate';
import { parseTimeOfDay } from '@/domain/time/timeOfDay';
import { resolveLocalTime } from '@/domain/time/timeZone';
import { INITIAL_USER_DATA, type UserData } from '@/domain/userData';

export const NEW_YORK = 'America/New_York';
export const GOAL_ID = 'goal-1';

/** Returns the instant of a wall clock reading, `YYYY-MM-DD HH:mm` with optional seconds. */
export function parseLocalTime(text: string, timeZone = NEW_YORK): Date {
  const localTime = { date: text.slice(0, 10), minuteOfDay: parseTimeOfDay(text.slice(11, 16)) };
  return new Date(resolveLocalTime(localTime, timeZone).instant.getTime() + Number(text.slice(17)) * 1000);
}

const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** Returns `YYYY-MM-DD HH:mm`. Uses Intl directly, so it does not depend on the conversion under test. */
export function formatLocalTime(instant: Date | string, timeZone = NEW_YORK): string {
  const format =
    formatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  formatsByTimeZone.set(timeZone, format);
  return format.format(Date.parse(typeof instant === 'string' ? instant : instant.toISOString()));
}

export function addMinutes(instant: Date | string, minuteCount: number): Date {
  return new Date(new Date(instant).getTime() + minuteCount * MS_PER_MINUTE);
}

export function buildGoal(fields: Partial<Goal> = {}): Goal {
  return {
    id: GOAL_ID,
    title: 'Study for exam',
    createdAt: '2027-01-01T15:00:00.000Z',
    colorIndex: 0,
    archived: false,
    deleted: false,
    ...fields,
  };
}

/** `startTime` is a wall clock reading in New York. */
export function buildRunningSession(startTime: string, plannedMin = 25, goalId = GOAL_ID): RunningSession {
  return createSession({ id: `session-${startTime}`, goalId, plannedMin }, parseLocalTime(startTime));
}

export function buildCompletedSession(startTime: string, plannedMin = 25, goalId = GOAL_ID): FinishedSession {
  const session = buildRunningSession(startTime, plannedMin, goalId);
  return completeSession(session, formatLocalTime(session.endAt).slice(0, 10));
}

export function buildAbandonedSession(startTime: string): FinishedSession {
  return abandonSession(buildRunningSession(startTime), startTime.slice(0, 10));
}

/** Returns the `dateCount` consecutive dates that end on `endDate`. */
export function listStreakDates(endDate: LocalDate, dateCount: number): LocalDate[] {
  return listDates(addDays(endDate, 1 - dateCount), dateCount);
}

/** Returns one 25-minute session on each date of a streak. */
export function buildStreakSessions(endDate: LocalDate, dateCount: number): FinishedSession[] {
  return listStreakDates(endDate, dateCount).map((date) => buildCompletedSession(`${date} 08:00`));
}

export function buildDayStats(focusedDates: readonly LocalDate[]): DayStats {
  return Object.fromEntries(focusedDates.map((date) => [date, { minutes: 25, sessions: 1 }]));
}

interface UserDataOptions {
  settings?: Partial<Settings>;
  timer?: Partial<TimerState>;
  progress?: Partial<Progress>;
  focusedDates?: readonly LocalDate[];
}

/** Returns the data of an onboarded user. */
export function buildUserData({
  settings,
  timer,
  progress,
  focusedDates = [],
}: UserDataOptions = {}): UserData {
  return {
    ...INITIAL_USER_DATA,
    settings: { ...DEFAULT_SETTINGS, onboarded: true, nudgeSeed: 'seed', ...settings },
    timer: { ...IDLE_TIMER, ...timer },
    progress: { ...INITIAL_PROGRESS, ...progress },
    statistics: { ...EMPTY_STATISTICS, dayStats: buildDayStats(focusedDates) },
  };
}
