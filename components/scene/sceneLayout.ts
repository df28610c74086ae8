import { ART_FRAME, type Frame, type Point } from '@/theme/art';

/** The art's top units that hold nothing essential, and may be cropped. */
const CROPPABLE_HEIGHT = 36;

/** Maps art units to the scene's points. */
export interface Viewport {
  /** Points per art unit. */
  scale: number;
  /** The position of the art's top left corner, in points. */
  origin: Point;
}

export interface Bounds {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Centers the art at the bottom of the scene, as large as fits when only `CROPPABLE_HEIGHT` may be cropped. */
export function getViewport(width: number, height: number, topInset = 0): Viewport {
  const scale = Math.min(
    width / ART_FRAME.width,
    (height - topInset) / (ART_FRAME.height - CROPPABLE_HEIGHT),
  );
  return {
    scale,
    origin: { x: (width - ART_FRAME.width * scale) / 2, y: height - ART_FRAME.height * scale },
  };
}

export function projectPoint({ x, y }: Point, { scale, origin }: Viewport): Point {
  return { x: origin.x + x * scale, y: origin.y + y * scale };
}

export function projectFrame(frame: Frame, viewport: Viewport): Bounds {
  const { x, y } = projectPoint(frame, viewport);
  return { left: x, top: y, width: frame.width * viewport.scale, height: frame.height * viewport.scale };
}
