import type { ImageRequireSource } from 'react-native';

import type { Mood } from '@/domain/characters/characters';

import type { ColorScheme } from './colors';

export interface Point {
  x: number;
  y: number;
}

/** A rectangle, in art units unless stated otherwise. */
export interface Frame extends Point {
  width: number;
  height: number;
}

/** The viewBox of every character's files in `art/`. */
export const ART_FRAME: Frame = { x: 0, y: 0, width: 320, height: 240 };

/** A cropped image and its position in `ART_FRAME`. */
export interface Layer {
  source: ImageRequireSource;
  frame: Frame;
}

export interface RoomArt {
  /** The wainscot and the desk, continued far beyond both sides of `ART_FRAME`. */
  backdrop: Layer;
  /** The window and the shelf. */
  fixtures: Layer;
}

export interface PoseArt {
  figure: Layer;
  /** Covers the eyes of `figure`. Null if they are hidden or already closed. */
  closedEyes: Layer | null;
  accent: Layer | null;
  /** Round, on a transparent background. */
  portrait: ImageRequireSource;
}

/** The props in the room at one rank. */
export interface PropArt {
  /** The props of all lower ranks. */
  earlier: Layer | null;
  newest: Layer;
  /** The bottom center of a marker that labels `newest`. */
  markerAnchor: Point;
}

export interface SceneArt {
  rooms: Record<ColorScheme, RoomArt>;
  poses: Record<Mood, PoseArt>;
  /** By rank index. Rank 0 has no entry. */
  propsByRank: Record<number, PropArt>;
}

export interface BadgeArt {
  reached: ImageRequireSource;
  unreached: Record<ColorScheme, ImageRequireSource>;
}

export const BADGE_HEXAGON_HEIGHT = 100;

/** The viewBox of every badge. The hexagon's top vertex is at the origin, and the crown is above it. */
export const BADGE_FRAME: Frame = { x: -66, y: -16, width: 132, height: 116 };
