import type { CharacterLayers } from '../characterLayers';
import { drawHalfClosedEyes } from '../eyes';
import { ACCESSORY_COLOR, drawHead, drawShape, drawStroke } from '../shapes';

const HAIR_COLOR = '#F25C8F';
const DARK_PINK_COLOR = '#E0457B';
const LEFT_PIGTAIL = 'M27 36C6 34 0 62 5 98c3-6 7-8 10-8 0 5 2 9 5 12 0-22 10-40 7-66z';
const RIGHT_PIGTAIL = 'M93 36c21-2 27 26 22 62-3-6-7-8-10-8 0 5-2 9-5 12 0-22-10-40-7-66z';
const HAIR =
  'M20 66C16 36 36 24 60 24s44 12 40 42c-5-5-8-12-9-19-5 3-12 3-17-4-4 6-10 8-15 8 1-3 1-5 0-8-7 6-18 8-29 4-2 8-5 14-10 19z';
const BLUSH = 'M32 84l2.5-5M38 84l2.5-5M80 84l2.5-5M86 84l2.5-5';

export const TSUNDERE_LAYERS: CharacterLayers = {
  background: [
    drawShape(LEFT_PIGTAIL, DARK_PINK_COLOR),
    drawShape(RIGHT_PIGTAIL, DARK_PINK_COLOR),
    drawHead({ color: '#FFC2D1', shadowColor: '#F5A3B9', cornerRadius: 35 }),
    drawShape(HAIR, HAIR_COLOR),
    drawStroke('M60 25q0-13 12-13', { color: HAIR_COLOR, width: 4 }), // strand
    `<circle cx="24" cy="36" r="6.5" fill="${ACCESSORY_COLOR}"/>`, // left hair tie
    `<circle cx="96" cy="36" r="6.5" fill="${ACCESSORY_COLOR}"/>`, // right hair tie
  ],
  naggingFace: [
    drawHalfClosedEyes({ tiltDegrees: 10, pupilOffsets: [-4, -4] }),
    drawStroke('M38 56l14 4M82 56l-14 4'), // brows
    drawStroke('M54 89l6-5 6 5'), // mouth
  ],
  foreground: [drawStroke(BLUSH, { color: DARK_PINK_COLOR, width: 2.2 })],
};
