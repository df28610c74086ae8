import { CHARACTER_IDS, MOODS } from '@/domain/characters/characters';

/** The Jest preset gives every asset the same id. Here each portrait has its own URI, so tests can tell them apart. */
export const PORTRAIT_IMAGES = Object.fromEntries(
  CHARACTER_IDS.map((characterId) => [
    characterId,
    Object.fromEntries(MOODS.map((mood) => [mood, `file:///mock/bundle/${characterId}-${mood}.png`])),
  ]),
);
