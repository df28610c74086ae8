export const CHARACTER_IDS = ['default', 'tsundere', 'sergeant', 'boss', 'sister', 'ceo'] as const;
export type CharacterId = (typeof CHARACTER_IDS)[number];

export const MOODS = ['nagging', 'alarmed', 'watching', 'proud', 'disappointed'] as const;
export type Mood = (typeof MOODS)[number];

export const NUDGE_TONES = ['morning', 'any', 'evening'] as const;
export type NudgeTone = (typeof NUDGE_TONES)[number];

/** An app state on which the character comments. */
export type Moment =
  'goalPending' | 'running' | 'paused' | 'giveUp' | 'completion' | 'todayDone' | 'streakBroken' | 'newRank';

/** Everything that one character says. */
export interface CharacterScript {
  /** Introduces the character in the picker. */
  sample: string;
  /** A line's id contains its index, so add new lines at the end. */
  nudges: Record<NudgeTone, readonly string[]>;
  /** For the last nudge of the plan. */
  finalNudges: readonly string[];
  completionAlerts: readonly string[];
  /** Shown only inside the app, so these alone may contain `{{goal}}`. */
  moments: Record<Moment, readonly string[]>;
}
