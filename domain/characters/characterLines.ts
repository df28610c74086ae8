import { computeHash, shuffleItems } from '../hash';
import { type DayStats, findFirstFocusedDate } from '../progress/statistics';
import { addDays, type LocalDate } from '../time/localDate';
import type { CharacterScript, Moment, Mood, NudgeTone } from './characters';

const GOAL_PLACEHOLDER = '{{goal}}';

export const MOOD_BY_MOMENT: Record<Moment, Mood> = {
  goalPending: 'nagging',
  running: 'watching',
  paused: 'disappointed',
  giveUp: 'disappointed',
  streakBroken: 'disappointed',
  completion: 'proud',
  todayDone: 'proud',
  newRank: 'proud',
};

export function getHomeMoment(dayStats: DayStats, today: LocalDate): Moment {
  if (today in dayStats) return 'todayDone';
  if (addDays(today, -1) in dayStats) return 'goalPending';
  const firstFocusedDate = findFirstFocusedDate(dayStats);
  return firstFocusedDate !== null && firstFocusedDate < today ? 'streakBroken' : 'goalPending';
}

export function listNudgeTexts(script: CharacterScript, tone: NudgeTone): readonly string[] {
  return tone === 'any' ? script.nudges.any : [...script.nudges.any, ...script.nudges[tone]];
}

/** Returns the lines for `moment`. While today is not focused, these include the nudges that fit the hour. */
export function listMomentTexts(script: CharacterScript, moment: Moment, tone: NudgeTone): readonly string[] {
  const texts = script.moments[moment];
  return moment === 'goalPending' ? [...texts, ...listNudgeTexts(script, tone)] : texts;
}

interface LineSelection {
  seed: string;
  /** Consecutive values go through every line before one repeats. */
  lineIndex: number;
  /** Null leaves out the lines that name the goal. */
  goalTitle: string | null;
}

export function selectLine(texts: readonly string[], { seed, lineIndex, goalTitle }: LineSelection): string {
  const usableTexts = texts.filter((text) => goalTitle !== null || !text.includes(GOAL_PLACEHOLDER));
  const text = shuffleItems(usableTexts, seed, String)[lineIndex % usableTexts.length];
  if (text === undefined) {
    throw new RangeError(
      `texts must contain a line without ${GOAL_PLACEHOLDER}; received ${texts.length} lines`,
    );
  }
  // String.replace would interpret `$&` in the title.
  return text.split(GOAL_PLACEHOLDER).join(goalTitle ?? '');
}

/** Depends only on `text`, so reordering or deleting other lines changes no id. */
export function getLineId(text: string): string {
  return computeHash(text).toString(36);
}
