import { EMPTY_GOAL_LIST, type GoalList } from './goals/goals';
import { EMPTY_STATISTICS, type Statistics } from './progress/statistics';
import { type ActiveSession, DEFAULT_DURATION_MINUTES, type FinishedSession } from './sessions/session';
import { DEFAULT_SETTINGS, type Settings } from './settings';
import type { LocalDate } from './time/localDate';

/** Everything that starting or ending a session changes. It is one record, so each change is one write. */
export interface FocusState {
  activeSession: ActiveSession | null;
  /** Finished sessions that are not yet in their month's record. */
  journal: readonly FinishedSession[];
  /** The session whose completion screen has not been dismissed. */
  pendingCompletion: FinishedSession | null;
  lastPlannedMin: number;
  lastCompletedAt: string | null;
  bestStreak: number;
  rankIndex: number;
  /** The highest rank whose Celebration was dismissed. */
  celebratedRankIndex: number;
  /** Oldest first. After process death, Android can deliver an earlier notification response again. */
  handledResponseIds: readonly string[];
}

export interface ScheduledNudge {
  notificationId: string;
  fireAt: string;
  lineId: string;
  date: LocalDate;
}

/** The stored data that the app holds in memory. Finished sessions are read by month on demand. */
export interface UserData {
  settings: Settings;
  goalList: GoalList;
  focus: FocusState;
  statistics: Statistics;
  scheduledNudges: readonly ScheduledNudge[];
}

export const INITIAL_USER_DATA: UserData = {
  settings: DEFAULT_SETTINGS,
  goalList: EMPTY_GOAL_LIST,
  focus: {
    activeSession: null,
    journal: [],
    pendingCompletion: null,
    lastPlannedMin: DEFAULT_DURATION_MINUTES,
    lastCompletedAt: null,
    bestStreak: 0,
    rankIndex: 0,
    celebratedRankIndex: 0,
    handledResponseIds: [],
  },
  statistics: EMPTY_STATISTICS,
  scheduledNudges: [],
};
