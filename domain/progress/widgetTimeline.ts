import type { CharacterId } from '../characters/characters';
import { projectCompletedSession } from '../sessions/finishSession';
import type { RunningSession } from '../sessions/session';
import { findRunningSession } from '../sessions/timer';
import { addDays, listDates } from '../time/localDate';
import { getStartOfDate, getUserDate } from '../time/userDate';
import type { UserData } from '../userData';
import { getGridLevel, type GridLevel } from './grid';
import { creditSessions, getMinutesOnDate } from './statistics';
import { getCurrentStreak } from './streak';
import { getRiskStart, MIN_LIVE_STREAK } from './streakRisk';

const GRID_DATE_COUNT = 35;

/** On the last date every focused date has left the grid, so the last entry stays true indefinitely. */
const LATER_DATE_COUNT = GRID_DATE_COUNT + 1;

/** What a widget shows. It contains no goal title, because app group storage may be backed up. */
export interface WidgetSnapshot {
  currentStreak: number;
  todayDone: boolean;
  /** False while a running session will complete today. */
  isStreakAtRisk: boolean;
  /** Oldest first. The last element is today. */
  last35: GridLevel[];
  /** The instant at which the timeline was built. */
  updatedAt: string;
  onboarded: boolean;
  characterId: CharacterId;
  runningSession: Pick<RunningSession, 'startedAt' | 'endAt'> | null;
}

/** `snapshot` applies from `startAt` until the next entry starts. */
export interface WidgetTimelineEntry {
  startAt: string;
  snapshot: WidgetSnapshot;
}

export interface WidgetTimeline {
  timeZone: string;
  /** Never empty, and in ascending order of `startAt`. */
  entries: readonly WidgetTimelineEntry[];
}

/**
 * Returns what the widgets show at `now`, at a running session's `endAt`, when the streak becomes at risk and at
 * the start of each following date, provided that the app is not opened again. A running session counts as
 * completed from its `endAt`.
 */
export function buildWidgetTimeline(userData: UserData, now: Date, timeZone: string): WidgetTimeline {
  const { settings, statistics, timer } = userData;
  const session = findRunningSession(timer);
  const completedSession = projectCompletedSession(userData, timeZone);
  const finalDayStats =
    completedSession === null ? statistics.dayStats : creditSessions(statistics, [completedSession]).dayStats;

  const isRunningAt = (instant: Date): boolean => session !== null && instant < new Date(session.endAt);

  function buildEntry(startAt: Date): WidgetTimelineEntry {
    const date = getUserDate(startAt, timeZone, settings.dayStartHour);
    const runningSession = isRunningAt(startAt) ? session : null;
    const dayStats = runningSession === null ? finalDayStats : statistics.dayStats;
    const currentStreak = getCurrentStreak(dayStats, date);

    return {
      startAt: startAt.toISOString(),
      snapshot: {
        currentStreak,
        todayDone: date in dayStats,
        isStreakAtRisk:
          currentStreak >= MIN_LIVE_STREAK &&
          !(date in finalDayStats) &&
          startAt >= getRiskStart(date, timeZone, settings.dayStartHour),
        last35: listDates(addDays(date, 1 - GRID_DATE_COUNT), GRID_DATE_COUNT).map((gridDate) =>
          getGridLevel(getMinutesOnDate(dayStats, gridDate)),
        ),
        updatedAt: now.toISOString(),
        onboarded: settings.onboarded,
        characterId: settings.characterId,
        runningSession: runningSession && {
          startedAt: runningSession.startedAt,
          endAt: runningSession.endAt,
        },
      },
    };
  }

  const { dayStartHour } = settings;
  const today = getUserDate(now, timeZone, dayStartHour);
  const laterDates = listDates(addDays(today, 1), LATER_DATE_COUNT);
  const dateStarts = laterDates.map((date) => getStartOfDate(date, timeZone, dayStartHour));
  const riskStarts = [today, ...laterDates]
    .filter((date) => !(date in finalDayStats) && getCurrentStreak(finalDayStats, date) >= MIN_LIVE_STREAK)
    .map((date) => getRiskStart(date, timeZone, dayStartHour))
    .filter((riskStart) => riskStart > now);
  const changeTimes = [...dateStarts, ...riskStarts].map((instant) => instant.toISOString());
  if (session !== null && isRunningAt(now)) changeTimes.push(session.endAt);
  const startTimes = [now.toISOString(), ...new Set(changeTimes)].sort();
  return { timeZone, entries: startTimes.map((startAt) => buildEntry(new Date(startAt))) };
}

/** Returns the snapshot that applies at `instant`, or the first one if `instant` precedes the timeline. */
export function getWidgetSnapshot({ entries }: WidgetTimeline, instant: Date): WidgetSnapshot {
  return entries.reduce((currentEntry, entry) => (new Date(entry.startAt) <= instant ? entry : currentEntry))
    .snapshot;
}
