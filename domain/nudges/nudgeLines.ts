import type { Mood } from '../characters/characters';
import { findLeastRecentLine, getLineId, sortLinesByLastUse } from '../characters/lines';
import type { CharacterScript, NudgeTone, Situation } from '../characters/script';
import { computeHash } from '../hash';
import { MS_PER_DAY } from '../time/localDate';
import type { ScheduledNudge, UserData } from '../userData';
import type { NudgeSlot } from './nudgeSlots';
import { findSituation, type SituationFacts } from './situations';

/** A line is recent while it is among this many latest nudges, or younger than `MIN_REPEAT_INTERVAL_MS`. */
const MIN_REPEAT_NUDGE_COUNT = 20;
const MIN_REPEAT_INTERVAL_MS = 14 * MS_PER_DAY;

/** A general line is one of this many least recent ones, so that a list does not replay in the same order. */
const GENERAL_CANDIDATE_COUNT = 5;

/** These situations take one of their own lines even if all of them are recent. */
const URGENT_SITUATIONS: readonly Situation[] = ['commitmentDue', 'commitmentDueForStreak', 'streakEnding'];

export interface NudgeLine {
  /** Its placeholders are not filled yet. */
  text: string;
  mood: Mood;
  /** Null for a general line. */
  facts: SituationFacts | null;
}

type LineUse = Pick<ScheduledNudge, 'lineId' | 'fireAt'>;

/** Morning is 04:00–11:59 and evening is 18:00–03:59. */
export function getTone(minuteOfDay: number): NudgeTone {
  const hour = Math.floor(minuteOfDay / 60);
  if (hour >= 18 || hour < 4) return 'evening';
  return hour < 12 ? 'morning' : 'any';
}

export function listNudgeTexts(script: CharacterScript, tone: NudgeTone): readonly string[] {
  return tone === 'any' ? script.nudges.any : [...script.nudges.any, ...script.nudges[tone]];
}

/** Returns the latest record of each line that was sent by `now`, oldest first. */
export function listSentNudges(scheduledNudges: readonly ScheduledNudge[], now: Date): ScheduledNudge[] {
  const sentNudges = scheduledNudges.filter((nudge) => Date.parse(nudge.fireAt) <= now.getTime());
  const latestByLineId = new Map(sentNudges.map((nudge) => [nudge.lineId, nudge]));
  return sentNudges.filter((nudge) => latestByLineId.get(nudge.lineId) === nudge);
}

function isRecentLine(text: string, uses: readonly LineUse[], fireAt: Date): boolean {
  const lineId = getLineId(text);
  return uses.some(
    (use, useIndex) =>
      use.lineId === lineId &&
      (useIndex >= uses.length - MIN_REPEAT_NUDGE_COUNT ||
        fireAt.getTime() - Date.parse(use.fireAt) <= MIN_REPEAT_INTERVAL_MS),
  );
}

/** Returns each slot's line. `userData` already counts a running session as completed. */
export function assignLines(
  slots: readonly NudgeSlot[],
  sentNudges: readonly ScheduledNudge[],
  userData: UserData,
  script: CharacterScript,
): { slot: NudgeSlot; line: NudgeLine }[] {
  const uses: LineUse[] = [...sentNudges];
  const { nudgeSeed } = userData.settings;
  const listUsedLineIds = (): string[] => uses.map((use) => use.lineId);
  const pickText = (texts: readonly string[]): string =>
    findLeastRecentLine(texts, listUsedLineIds(), nudgeSeed);

  /** Returns undefined if all of `texts` are recent. */
  function findGeneralText(texts: readonly string[], fireAt: Date): string | undefined {
    const candidateTexts = sortLinesByLastUse(texts, listUsedLineIds(), nudgeSeed)
      .slice(0, GENERAL_CANDIDATE_COUNT)
      .filter((text) => !isRecentLine(text, uses, fireAt));
    return candidateTexts[computeHash(nudgeSeed, fireAt.getTime()) % candidateTexts.length];
  }

  function chooseGeneralText({ localTime, fireAt }: NudgeSlot): string {
    const tone = getTone(localTime.minuteOfDay);
    const fittingTexts = listNudgeTexts(script, tone);
    // The hour's own lines come first, which saves the `any` lines for the afternoon.
    return (
      findGeneralText(script.nudges[tone], fireAt) ??
      findGeneralText(fittingTexts, fireAt) ??
      pickText(fittingTexts)
    );
  }

  function chooseLine(slot: NudgeSlot, slotIndex: number): NudgeLine {
    const isFirstOfDate = slot.date !== (slots[slotIndex - 1] ?? sentNudges.at(-1))?.date;
    const isLastOfDate = slot.date !== slots[slotIndex + 1]?.date;
    const facts =
      isFirstOfDate || isLastOfDate || slot.window === null
        ? findSituation(userData, slot, isLastOfDate)
        : null;

    if (facts !== null && URGENT_SITUATIONS.includes(facts.situation)) {
      return { text: pickText(script.situations[facts.situation]), mood: 'alarmed', facts };
    }
    if (slot === slots.at(-1)) return { text: pickText(script.finalNudges), mood: 'nagging', facts: null };
    if (facts !== null) {
      const text = pickText(script.situations[facts.situation]);
      const mood = facts.situation === 'daysAway' ? 'disappointed' : 'nagging';
      if (!isRecentLine(text, uses, slot.fireAt)) return { text, mood, facts };
    }
    return { text: chooseGeneralText(slot), mood: 'nagging', facts: null };
  }

  return slots.map((slot, slotIndex) => {
    const line = chooseLine(slot, slotIndex);
    uses.push({ lineId: getLineId(line.text), fireAt: slot.fireAt.toISOString() });
    return { slot, line };
  });
}
