import type { CharacterLayers } from '../characterLayers';
import { drawHalfClosedEyes } from '../eyes';
import { SKEPTICAL_BROWS } from '../faces';
import { ACCESSORY_COLOR, drawHead, drawStroke } from '../shapes';

const BUTTON_COLOR = '#0F7B85';

export const DEFAULT_LAYERS: CharacterLayers = {
  background: [
    `<rect x="54" y="20" width="12" height="16" fill="${BUTTON_COLOR}"/>`, // stem
    `<rect x="45" y="12" width="30" height="12" rx="6" fill="${ACCESSORY_COLOR}"/>`, // crown
    `<rect x="81" y="34" width="16" height="14" rx="5" fill="${BUTTON_COLOR}" transform="rotate(45 89 41)"/>`, // side button
    drawHead({ color: '#3CC0C8', shadowColor: '#22A0AB', cornerRadius: 38 }),
  ],
  naggingFace: [
    drawHalfClosedEyes({ pupilOffsets: [3, 3] }),
    SKEPTICAL_BROWS,
    drawStroke('M52 87q11 4 19-4'), // mouth
  ],
  foreground: [],
};
