import type { Mood } from './characters';
import type { LineValues } from './lines';
import type { CharacterScript, Moment } from './script';

/** What the character can say about one state of the app, and its pose. */
export interface Remark {
  mood: Mood;
  /** A line with a placeholder that `values` lacks is left out. */
  texts: readonly string[];
  values?: LineValues;
  /** A change asks for another line. */
  occasion?: string | number;
}

const MOOD_BY_MOMENT: Record<Moment, Mood> = {
  goalEntered: 'nagging',
  goalPending: 'nagging',
  commitmentRequest: 'nagging',
  breakOver: 'nagging',
  emptyCard: 'nagging',
  worseWeek: 'nagging',
  streakAtRisk: 'alarmed',
  giveUp: 'alarmed',
  commitmentPending: 'watching',
  muted: 'watching',
  running: 'watching',
  halfway: 'watching',
  lastMinute: 'watching',
  neglectedGoal: 'watching',
  steadyWeek: 'watching',
  todayDone: 'proud',
  completion: 'proud',
  firstCompletion: 'proud',
  comeback: 'proud',
  newBestStreak: 'proud',
  commitmentKept: 'proud',
  break: 'proud',
  progressCard: 'proud',
  betterWeek: 'proud',
  fullWeek: 'proud',
  streakBroken: 'disappointed',
  paused: 'disappointed',
  emptyWeek: 'disappointed',
};

export function buildRemark(script: CharacterScript, moment: Moment, values?: LineValues): Remark {
  return { mood: MOOD_BY_MOMENT[moment], texts: script.moments[moment], values };
}
