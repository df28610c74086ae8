export type NudgeTone = 'morning' | 'any' | 'evening';

/** A fact about the user that a nudge can state. */
export type Situation =
  | 'commitmentDue'
  | 'commitmentDueForStreak'
  | 'streakEnding'
  | 'paused'
  | 'commitmentBroken'
  | 'gaveUp'
  | 'rankNear'
  | 'bestStreakNear'
  | 'liveStreak'
  | 'focusedYesterday'
  | 'daysAway'
  | 'neverFocused';

/** A state of the app on which the character comments. */
export type Moment =
  | 'goalEntered'
  | 'goalPending'
  | 'streakAtRisk'
  | 'streakBroken'
  | 'todayDone'
  | 'commitmentRequest'
  | 'commitmentPending'
  | 'muted'
  | 'running'
  | 'halfway'
  | 'lastMinute'
  | 'paused'
  | 'giveUp'
  | 'completion'
  | 'firstCompletion'
  | 'comeback'
  | 'newBestStreak'
  | 'commitmentKept'
  | 'break'
  | 'breakOver'
  | 'neglectedGoal'
  | 'emptyCard'
  | 'progressCard'
  | 'emptyWeek'
  | 'worseWeek'
  | 'steadyWeek'
  | 'betterWeek'
  | 'fullWeek';

/** The lines of notifications. They show on the lock screen, so none contains `{{goal}}`. */
export interface NotificationLines {
  nudges: Record<NudgeTone, readonly string[]>;
  situations: Record<Situation, readonly string[]>;
  /** For the last nudge of the plan. */
  finalNudges: readonly string[];
  completionAlerts: readonly string[];
  breakAlerts: readonly string[];
}

/** The lines that show only inside the app. */
export interface AppLines {
  /** Introduces the character in the picker. */
  sample: string;
  moments: Record<Moment, readonly string[]>;
  /** Presents the prop of each rank from 1 to 6. */
  newRanks: readonly [string, string, string, string, string, string];
}

/** Everything that one character says. docs/lines.md has the rules. */
export type CharacterScript = NotificationLines & AppLines;
