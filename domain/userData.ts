import { EMPTY_GOAL_LIST, type GoalList } from './goals/goals';
import { type Commitments, NO_COMMITMENTS } from './nudges/commitments';
import { INITIAL_PROGRESS, type Progress } from './progress/progress';
import { EMPTY_STATISTICS, type Statistics } from './progress/statistics';
import type { FinishedSession } from './sessions/session';
import { IDLE_TIMER, type TimerState } from './sessions/timer';
import { DEFAULT_SETTINGS, type Settings } from './settings';
import type { LocalDate } from './time/localDate';

export interface ScheduledNudge {
  notificationId: string;
  fireAt: string;
  lineId: string;
  date: LocalDate;
}

/** The parts that starting or ending a session changes. They share one record, so each change is one write. */
export interface FocusData {
  timer: TimerState;
  /** Finished sessions that are not yet in their month's record. */
  journal: readonly FinishedSession[];
  progress: Progress;
  commitments: Commitments;
  /** Oldest first. After process death, Android can deliver an earlier notification response again. */
  handledResponseIds: readonly string[];
}

/** The stored data that the app holds in memory. Finished sessions are read by month on demand. */
export interface UserData extends FocusData {
  settings: Settings;
  goalList: GoalList;
  statistics: Statistics;
  scheduledNudges: readonly ScheduledNudge[];
  /** The lines that the app has shown, oldest first. */
  shownLineIds: readonly string[];
}

export const INITIAL_USER_DATA: UserData = {
  settings: DEFAULT_SETTINGS,
  goalList: EMPTY_GOAL_LIST,
  timer: IDLE_TIMER,
  journal: [],
  progress: INITIAL_PROGRESS,
  commitments: NO_COMMITMENTS,
  handledResponseIds: [],
  statistics: EMPTY_STATISTICS,
  scheduledNudges: [],
  shownLineIds: [],
};

export function selectFocusData({
  timer,
  journal,
  progress,
  commitments,
  handledResponseIds,
}: UserData): FocusData {
  return { timer, journal, progress, commitments, handledResponseIds };
}
