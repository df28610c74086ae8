import type { CharacterId, Mood } from '@/domain/characters/characters';

import type { CharacterLayers } from './characterLayers';
import { BOSS_LAYERS } from './characters/boss';
import { CEO_LAYERS } from './characters/ceo';
import { DEFAULT_LAYERS } from './characters/default';
import { SERGEANT_LAYERS } from './characters/sergeant';
import { SISTER_LAYERS } from './characters/sister';
import { TSUNDERE_LAYERS } from './characters/tsundere';
import { SHARED_FACES } from './faces';

const LAYERS_BY_CHARACTER: Record<CharacterId, CharacterLayers> = {
  default: DEFAULT_LAYERS,
  tsundere: TSUNDERE_LAYERS,
  sergeant: SERGEANT_LAYERS,
  boss: BOSS_LAYERS,
  sister: SISTER_LAYERS,
  ceo: CEO_LAYERS,
};

/** Returns a square SVG document with a transparent background. The caller sets its size. */
export function buildCharacterSvg(characterId: CharacterId, mood: Mood): string {
  const { background, naggingFace, foreground } = LAYERS_BY_CHARACTER[characterId];
  const face = mood === 'nagging' ? naggingFace : SHARED_FACES[mood];
  const content = [...background, ...face, ...foreground].join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 120 120">${content}</svg>`;
}
