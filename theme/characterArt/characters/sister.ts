import type { CharacterLayers } from '../characterLayers';
import { drawHalfClosedEyes } from '../eyes';
import { SKEPTICAL_BROWS } from '../faces';
import { ACCESSORY_COLOR, drawHead, drawShape, drawStroke, WHITE_COLOR } from '../shapes';

const HAIR =
  'M19 76C12 42 32 27 60 27s48 15 41 49c-5-8-6-20-9-26-13-1-25-5-32-13-7 8-19 12-32 13-3 6-4 18-9 26z';
const EARRINGS = [
  `<g fill="none" stroke="${ACCESSORY_COLOR}" stroke-width="3.5">`,
  '<circle cx="19" cy="87" r="9"/>',
  '<circle cx="101" cy="87" r="9"/>',
  '</g>',
].join('');

export const SISTER_LAYERS: CharacterLayers = {
  background: [
    '<circle cx="62" cy="19" r="15" fill="#5B3699"/>', // bun
    EARRINGS,
    drawHead({ color: '#CDB2F5', shadowColor: '#B392E8', cornerRadius: 35 }),
    drawShape(HAIR, '#7048B8'),
    `<rect x="50" y="24" width="24" height="7" rx="3.5" fill="${ACCESSORY_COLOR}"/>`, // hair tie
  ],
  naggingFace: [
    drawHalfClosedEyes(),
    SKEPTICAL_BROWS,
    drawStroke('M35.5 65l-4-3M84.5 65l4-3', { width: 2.6 }), // eyelashes
    drawStroke('M52 87h9'), // mouth
    '<circle cx="68" cy="89" r="10.5" fill="#FF8FB8"/>', // bubble gum
    drawStroke('M68 83q5 1 6 5', { color: WHITE_COLOR, width: 2 }), // bubble highlight
  ],
  foreground: [],
};
