export const CHARACTER_IDS = ['default', 'tsundere', 'sergeant', 'boss', 'sister', 'ceo'] as const;
export type CharacterId = (typeof CHARACTER_IDS)[number];

export const MOODS = ['nagging', 'alarmed', 'watching', 'proud', 'disappointed'] as const;
export type Mood = (typeof MOODS)[number];
