import type { LineValues } from '@/domain/characters/lines';
import type { CharacterScript, Moment, NudgeTone, Situation } from '@/domain/characters/script';

type Placeholder = keyof LineValues;

export interface ListRule {
  minCount: number;
  /** Placeholders that every line of the list contains. */
  required?: Placeholder[];
  /** Placeholders that a line of the list may contain. */
  optional?: Placeholder[];
}

export const TONE_RULES: Record<NudgeTone, ListRule> = {
  any: { minCount: 40 },
  morning: { minCount: 14 },
  evening: { minCount: 14 },
};

export const SITUATION_RULES: Record<Situation, ListRule> = {
  commitmentDue: { minCount: 21, required: ['time'] },
  commitmentDueForStreak: { minCount: 15, required: ['time', 'streak'] },
  streakEnding: { minCount: 15, required: ['streak'] },
  paused: { minCount: 4 },
  commitmentBroken: { minCount: 4, required: ['time'] },
  gaveUp: { minCount: 4 },
  focusedYesterday: { minCount: 8 },
  rankNear: { minCount: 4, required: ['rank'] },
  bestStreakNear: { minCount: 4, required: ['streak'] },
  liveStreak: { minCount: 15, required: ['streak'] },
  daysAway: { minCount: 20, required: ['days'] },
  neverFocused: { minCount: 8 },
};

export const MOMENT_RULES: Record<Moment, ListRule> = {
  goalEntered: { minCount: 3, required: ['goal'] },
  goalPending: { minCount: 4, required: ['goal'] },
  streakAtRisk: { minCount: 4, required: ['streak'] },
  streakBroken: { minCount: 4 },
  todayDone: { minCount: 14 },
  commitmentRequest: { minCount: 4 },
  commitmentPending: { minCount: 4, required: ['time'] },
  muted: { minCount: 4 },
  running: { minCount: 14, optional: ['goal'] },
  halfway: { minCount: 4 },
  lastMinute: { minCount: 4 },
  paused: { minCount: 4, optional: ['goal'] },
  giveUp: { minCount: 4 },
  completion: { minCount: 24, optional: ['goal'] },
  firstCompletion: { minCount: 3 },
  comeback: { minCount: 3 },
  newBestStreak: { minCount: 3, required: ['streak'] },
  commitmentKept: { minCount: 3 },
  break: { minCount: 4 },
  breakOver: { minCount: 4 },
  neglectedGoal: { minCount: 4, required: ['goal'], optional: ['days'] },
  emptyCard: { minCount: 3 },
  progressCard: { minCount: 4, required: ['focusedDays'] },
  emptyWeek: { minCount: 3 },
  worseWeek: { minCount: 3 },
  steadyWeek: { minCount: 3 },
  betterWeek: { minCount: 3 },
  fullWeek: { minCount: 3 },
};

export const TOP_LEVEL_RULES: Record<
  Exclude<keyof CharacterScript, 'nudges' | 'situations' | 'moments'>,
  ListRule
> = {
  finalNudges: { minCount: 3 },
  completionAlerts: { minCount: 8 },
  breakAlerts: { minCount: 4 },
  sample: { minCount: 1 },
  newRanks: { minCount: 6 },
};
