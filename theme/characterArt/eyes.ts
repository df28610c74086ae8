import { drawShape, drawStroke, INK_COLOR, WHITE_COLOR } from './shapes';

const LEFT_EYE_X = 45;
const RIGHT_EYE_X = 75;

function drawOpenEye(centerX: number): string {
  return [
    `<ellipse cx="${centerX}" cy="68" rx="8.5" ry="9.5" fill="${WHITE_COLOR}"/>`,
    `<circle cx="${centerX}" cy="69.5" r="4.8" fill="${INK_COLOR}"/>`,
    `<circle cx="${centerX + 1.7}" cy="67.5" r="1.5" fill="${WHITE_COLOR}"/>`,
  ].join('');
}

function drawSmilingEye(centerX: number): string {
  return drawStroke(`M${centerX - 8} 70q8-11 16 0`, { width: 3.8 });
}

function drawHalfClosedEye(centerX: number, rotationDegrees: number, pupilOffset: number): string {
  return [
    `<g transform="rotate(${rotationDegrees} ${centerX} 66)">`,
    drawShape(`M${centerX - 9} 65h18v2a9 9 0 0 1-18 0z`, WHITE_COLOR),
    drawShape(`M${centerX + pupilOffset - 4.6} 65h9.2v2.2a4.6 4.6 0 0 1-9.2 0z`, INK_COLOR),
    drawStroke(`M${centerX - 9.5} 65h19`, { width: 3 }),
    '</g>',
  ].join('');
}

export const OPEN_EYES = drawOpenEye(LEFT_EYE_X) + drawOpenEye(RIGHT_EYE_X);

export const SMILING_EYES = drawSmilingEye(LEFT_EYE_X) + drawSmilingEye(RIGHT_EYE_X);

interface HalfClosedEyesOptions {
  /** A positive angle lowers the inner corners; a negative angle lowers the outer corners. */
  tiltDegrees?: number;
  /** Horizontal offsets of the left and right pupil, in viewBox units. */
  pupilOffsets?: readonly [number, number];
}

export function drawHalfClosedEyes({
  tiltDegrees = 0,
  pupilOffsets: [leftOffset, rightOffset] = [0, 0],
}: HalfClosedEyesOptions = {}): string {
  return (
    drawHalfClosedEye(LEFT_EYE_X, tiltDegrees, leftOffset) +
    drawHalfClosedEye(RIGHT_EYE_X, -tiltDegrees, rightOffset)
  );
}
