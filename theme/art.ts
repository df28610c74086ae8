/** A rectangle, in art units unless stated otherwise. */
export interface Frame {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** The viewBox of every file in `art/`. */
export const ART_FRAME: Frame = { x: 0, y: 0, width: 320, height: 240 };
