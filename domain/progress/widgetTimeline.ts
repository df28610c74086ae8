import type { CharacterId } from '../characters/characters';
import { completeSession, type RunningSession } from '../sessions/session';
import { addDays, listDates, type LocalDate } from '../time/localDate';
import { getLocalDate, getStartOfDate } from '../time/timeZone';
import type { UserData } from '../userData';
import { getGridLevel, type GridLevel } from './grid';
import { creditSessions, type DayStats, getMinutesOnDate } from './statistics';
import { getCurrentStreak } from './streak';

const GRID_DATE_COUNT = 35;

/** At the last midnight every focused date has left the grid, so the last entry stays true indefinitely. */
const MIDNIGHT_COUNT = GRID_DATE_COUNT + 1;

/** What a widget shows. It contains no goal title, because app group storage may be backed up. */
export interface WidgetSnapshot {
  currentStreak: number;
  todayDone: boolean;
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

/** Returns the number of consecutive focused dates that end on the date before `date`. */
function getStreakBeforeDate(dayStats: DayStats, date: LocalDate): number {
  return getCurrentStreak(dayStats, date) - (date in dayStats ? 1 : 0);
}

/**
 * Returns what the widgets show at `now`, at a running session's `endAt` and at each following midnight,
 * provided that the app is not opened again. A running session counts as completed from its `endAt`.
 */
export function buildWidgetTimeline(userData: UserData, now: Date, timeZone: string): WidgetTimeline {
  const { settings, statistics, focus } = userData;
  const session = focus.activeSession?.status === 'running' ? focus.activeSession : null;
  const completedSession = session === null ? null : completeSession(session, timeZone);
  const finalDayStats =
    completedSession === null ? statistics.dayStats : creditSessions(statistics, [completedSession]).dayStats;

  const isRunningAt = (instant: Date): boolean => session !== null && instant < new Date(session.endAt);

  function buildEntry(startAt: Date, date: LocalDate, streakBeforeDate: number): WidgetTimelineEntry {
    const runningSession = isRunningAt(startAt) ? session : null;
    const dayStats = runningSession === null ? finalDayStats : statistics.dayStats;
    const todayDone = date in dayStats;
    return {
      startAt: startAt.toISOString(),
      snapshot: {
        currentStreak: streakBeforeDate + (todayDone ? 1 : 0),
        todayDone,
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

  const today = getLocalDate(now, timeZone);
  const entries: WidgetTimelineEntry[] = [];
  // Counted once and then carried from date to date, because a streak can span years.
  let streakBeforeDate = getStreakBeforeDate(finalDayStats, today);
  for (const date of listDates(today, 1 + MIDNIGHT_COUNT)) {
    const startAt = date === today ? now : getStartOfDate(date, timeZone);
    entries.push(buildEntry(startAt, date, streakBeforeDate));
    if (completedSession?.localDate === date && isRunningAt(startAt)) {
      entries.push(buildEntry(new Date(completedSession.endAt), date, streakBeforeDate));
    }
    streakBeforeDate = date in finalDayStats ? streakBeforeDate + 1 : 0;
  }
  return { timeZone, entries };
}

/** Returns the snapshot that applies at `instant`, or the first one if `instant` precedes the timeline. */
export function getWidgetSnapshot({ entries }: WidgetTimeline, instant: Date): WidgetSnapshot {
  return entries.reduce((currentEntry, entry) => (new Date(entry.startAt) <= instant ? entry : currentEntry))
    .snapshot;
}
