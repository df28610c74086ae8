import type { CharacterId, Mood } from '@/domain/characters/characters';
import type { Frame } from '@/theme/art';

import { readArt } from './artSources';
import { buildSvg, drawCircle, drawRectangle, hideElements } from './svg';

/** The square around each character's head. */
const PORTRAIT_FRAMES: Record<CharacterId, Frame> = {
  default: { x: 79, y: 45, width: 160, height: 160 },
  tsundere: { x: 90, y: 46, width: 140, height: 140 },
  sergeant: { x: 88, y: 42, width: 144, height: 144 },
  boss: { x: 94, y: 50, width: 132, height: 132 },
  sister: { x: 86, y: 42, width: 144, height: 144 },
  ceo: { x: 92, y: 44, width: 134, height: 134 },
};

/** Vertical offsets of the square, for the poses whose head is far from its usual position. */
const PORTRAIT_OFFSETS: Partial<Record<`${CharacterId}-${Mood}`, number>> = {
  'default-disappointed': 26,
  'sergeant-alarmed': -9,
  'tsundere-disappointed': 8,
};

/** Builds a round portrait with transparent corners. */
export function buildPortraitSvg(characterId: CharacterId, mood: Mood, backgroundColor = 'none'): string {
  const baseFrame = PORTRAIT_FRAMES[characterId];
  const frame = { ...baseFrame, y: baseFrame.y + (PORTRAIT_OFFSETS[`${characterId}-${mood}`] ?? 0) };
  return buildSvg(
    frame,
    hideElements('hands', 'accent'),
    `<clipPath id="portrait">${drawCircle(frame, 'black')}</clipPath>`,
    `<g clip-path="url(#portrait)">${drawRectangle(frame, backgroundColor)}${readArt(characterId, mood)}</g>`,
  );
}
