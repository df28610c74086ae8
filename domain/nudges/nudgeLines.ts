import type { CharacterId } from '../characters/characters';
import { getLineId } from '../characters/lines';
import { type CharacterScript, NUDGE_TONES, type NudgeTone } from '../characters/script';
import { shuffleItems } from '../hash';
import type { Settings } from '../settings';
import type { ScheduledNudge } from '../userData';
import type { NudgeSlot } from './nudgeSlots';

export interface NudgeLine {
  id: string;
  characterId: CharacterId;
  text: string;
  /** `final` lines are only for the last nudge of the plan. */
  tone: NudgeTone | 'final';
}

/** Morning is 04:00–11:59 and evening is 18:00–03:59. */
export function getTone(minuteOfDay: number): NudgeTone {
  const hour = Math.floor(minuteOfDay / 60);
  if (hour >= 18 || hour < 4) return 'evening';
  return hour < 12 ? 'morning' : 'any';
}

export function listNudgeLines(characterId: CharacterId, script: CharacterScript): NudgeLine[] {
  const textsByTone = { ...script.nudges, final: script.finalNudges };
  return [...NUDGE_TONES, 'final' as const].flatMap((tone) =>
    textsByTone[tone].map((text) => ({
      id: getLineId(text),
      characterId,
      text,
      tone,
    })),
  );
}

/** Returns the latest record of each line that was sent by `now`, oldest first. */
export function listSentNudges(scheduledNudges: readonly ScheduledNudge[], now: Date): ScheduledNudge[] {
  const sentNudges = scheduledNudges.filter((nudge) => Date.parse(nudge.fireAt) <= now.getTime());
  const latestByLineId = new Map(sentNudges.map((nudge) => [nudge.lineId, nudge]));
  return sentNudges.filter((nudge) => latestByLineId.get(nudge.lineId) === nudge);
}

/** Returns the lines from least to most recently used. Unused lines with a tone precede unused `any` lines. */
function sortByLastUse(lines: readonly NudgeLine[], sentNudges: readonly ScheduledNudge[]): NudgeLine[] {
  const sentIndexByLineId = new Map(sentNudges.map((nudge, sentIndex) => [nudge.lineId, sentIndex]));
  const getSortKey = (line: NudgeLine): number =>
    sentIndexByLineId.get(line.id) ?? (line.tone === 'any' ? -1 : -2);
  return [...lines].sort((first, second) => getSortKey(first) - getSortKey(second));
}

/** Gives each slot the least recently used line that fits its hour, and the last slot a final line. */
export function assignLines(
  slots: readonly NudgeSlot[],
  sentNudges: readonly ScheduledNudge[],
  { characterId, nudgeSeed }: Settings,
  script: CharacterScript,
): { slot: NudgeSlot; line: NudgeLine }[] {
  const shuffledLines = shuffleItems(listNudgeLines(characterId, script), nudgeSeed, (line) => line.id);
  let lineQueue = sortByLastUse(shuffledLines, sentNudges);
  return slots.map((slot) => {
    const tones = slot === slots.at(-1) ? ['final'] : [getTone(slot.localTime.minuteOfDay), 'any'];
    const line = lineQueue.find((candidate) => tones.includes(candidate.tone));
    if (line === undefined) {
      throw new Error(`The script of characterId ${characterId} has no line with tone ${tones.join(' or ')}`);
    }
    lineQueue = [...lineQueue.filter((candidate) => candidate !== line), line];
    return { slot, line };
  });
}

export function listNudgeTexts(script: CharacterScript, tone: NudgeTone): readonly string[] {
  return tone === 'any' ? script.nudges.any : [...script.nudges.any, ...script.nudges[tone]];
}
