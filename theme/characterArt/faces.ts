import type { Mood } from '@/domain/characters/characters';

import { drawHalfClosedEyes, OPEN_EYES, SMILING_EYES } from './eyes';
import { drawShape, drawStroke, INK_COLOR, TONGUE_COLOR } from './shapes';

/** One level brow and one raised brow. */
export const SKEPTICAL_BROWS = drawStroke('M37 57.5l16 1M67 55q8-7 16-2');

/** Each character has its own nagging face and shares these. */
export const SHARED_FACES: Record<Exclude<Mood, 'nagging'>, readonly string[]> = {
  alarmed: [OPEN_EYES],
  watching: [
    OPEN_EYES,
    drawStroke('M38 54l14 2.5M82 54l-14 2.5'), // brows
    drawStroke('M55 87h10'), // mouth
  ],
  proud: [
    SMILING_EYES,
    drawShape('M48 80h24a12 12 0 0 1-24 0z', INK_COLOR), // mouth
    drawShape('M53 89.7a9 7 0 0 1 14 0a12 12 0 0 1-14 0z', TONGUE_COLOR),
  ],
  disappointed: [
    drawHalfClosedEyes({ tiltDegrees: -10 }),
    drawStroke('M37 58l14-4M83 58l-14-4'), // brows
    drawStroke('M51 90q9-8 18 0'), // mouth
  ],
};
