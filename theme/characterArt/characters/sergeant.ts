import type { CharacterLayers } from '../characterLayers';
import { drawHalfClosedEyes } from '../eyes';
import {
  ACCESSORY_COLOR,
  drawHead,
  drawShape,
  drawStroke,
  INK_COLOR,
  TONGUE_COLOR,
  WHITE_COLOR,
} from '../shapes';

const HAT_CROWN = 'M32 42l6-24q2-7 10-6l12 3 12-3q8-1 10 6l6 24z';
const HAT_BAND = 'M34.3 32h51.4l2.3 10H32z';
const HAT_STAR = 'M60 18l2.3 4.7 5.2.8-3.8 3.6.9 5.2-4.6-2.5-4.6 2.5.9-5.2-3.8-3.6 5.2-.8z';

export const SERGEANT_LAYERS: CharacterLayers = {
  background: [drawHead({ color: '#A9C46C', shadowColor: '#8CA94F', cornerRadius: 24 })],
  naggingFace: [
    drawHalfClosedEyes({ tiltDegrees: 14, pupilOffsets: [1, -1] }),
    drawStroke('M35 55l19 6M85 55l-19 6', { width: 5 }), // brows
    `<rect x="45" y="79" width="30" height="19" rx="8" fill="${INK_COLOR}"/>`, // mouth
    drawShape('M50 79h20v2a3 3 0 0 1-3 3H53a3 3 0 0 1-3-3z', WHITE_COLOR), // teeth
    drawShape('M51 98a9 7 0 0 1 18 0z', TONGUE_COLOR),
  ],
  foreground: [
    drawShape(HAT_CROWN, '#6B5A36'),
    drawShape(HAT_BAND, '#3F3420'),
    '<rect x="6" y="39" width="108" height="10" rx="5" fill="#82703F"/>', // hat brim
    drawShape(HAT_STAR, ACCESSORY_COLOR),
  ],
};
