import type { CharacterLayers } from '../characterLayers';
import { ACCESSORY_COLOR, drawHead, drawShape, drawStroke, INK_COLOR, WHITE_COLOR } from '../shapes';

const HAIR =
  'M21 60C15 40 22 26 36 23c8-12 34-15 56-9-1 5-3 8-6 11 12 5 18 18 13 35-4-4-6-9-7-15-20 5-44 3-62-2-1 7-4 13-9 17z';
const SUNGLASSES = 'M29 59h62v5h-2c0 10-5 14-13 14s-12-5-13-13h-6c-1 8-5 13-13 13s-13-4-13-14h-2z';
const GRIN = 'M47 84q15 3 28-3-2 14-15 14-10 0-13-11z';
const SPARKLE = 'M106 20q1.5 9 10 10-8.5 1-10 10-1.5-9-10-10 8.5-1 10-10z';

export const CEO_LAYERS: CharacterLayers = {
  background: [
    '<rect x="38" y="96" width="44" height="20" rx="8" fill="#465A64"/>', // turtleneck
    drawHead({ color: '#FFCB66', shadowColor: '#EDAE3C', cornerRadius: 32 }),
    drawShape(HAIR, '#7A431C'),
    drawStroke('M42 30q14-10 34-9', { color: '#A8692F', width: 2.4 }), // hair highlight
  ],
  naggingFace: [
    drawShape(SUNGLASSES, INK_COLOR),
    drawStroke('M38 70l6-6M70 70l6-6', { color: '#6E858F', width: 2 }), // lens highlights
    drawShape(GRIN, WHITE_COLOR),
    drawStroke(GRIN, { width: 2.6 }),
  ],
  foreground: [drawShape(SPARKLE, ACCESSORY_COLOR)],
};
