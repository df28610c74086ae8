import type { CharacterLayers } from '../characterLayers';
import { drawHalfClosedEyes } from '../eyes';
import { drawHead, drawShape, drawStroke, WHITE_COLOR } from '../shapes';

const NAVY_COLOR = '#3B5488';
const HAIR =
  'M20 62C15 34 32 20 60 20c26 0 45 12 40 42-4-4-6-11-7-18-18 3-40-1-52-8-4 5-9 7-13 9-1 7-4 13-8 17z';
const GLASSES = [
  `<g fill="none" stroke="${NAVY_COLOR}" stroke-width="2.8">`,
  '<rect x="32" y="59" width="25" height="19" rx="4"/>',
  '<rect x="63" y="59" width="25" height="19" rx="4"/>',
  '<path d="M57 66h6"/>',
  '</g>',
].join('');

export const BOSS_LAYERS: CharacterLayers = {
  background: [
    drawHead({ color: '#B4CDEE', shadowColor: '#93B2DE', cornerRadius: 29 }),
    drawShape(HAIR, NAVY_COLOR),
    drawStroke('M50 28q18-2 33 6', { color: '#7D97C9', width: 2.4 }), // hair highlight
  ],
  naggingFace: [
    drawHalfClosedEyes(),
    drawStroke('M37 53.5h15M68 53.5h15'), // brows
    drawStroke('M52 88h16'), // mouth
  ],
  foreground: [
    GLASSES,
    drawShape('M42 101l16 3-7 10zM78 101l-16 3 7 10z', WHITE_COLOR), // collar
    drawShape('M55 102h10l-2 6 4 8-7 4-7-4 4-8z', NAVY_COLOR), // tie
  ],
};
