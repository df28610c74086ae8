import type { CharacterId } from './characters/characters';
import { MINUTES_PER_DAY } from './time/localDate';

export const FREQUENCIES = [2, 4, 8] as const;
export type Frequency = (typeof FREQUENCIES)[number];

/** A wall clock time, `HH:mm`. */
export type TimeOfDay = string;

export const TIME_OF_DAY_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
export const MIN_WINDOW_MINUTES = 120;

/** `windowEnd` may be earlier than `windowStart`; the window then crosses midnight. */
export interface NudgeWindow {
  windowStart: TimeOfDay;
  windowEnd: TimeOfDay;
}

export interface Settings extends NudgeWindow {
  characterId: CharacterId;
  frequency: Frequency;
  sound: boolean;
  onboarded: boolean;
  /** Set once at onboarding. Makes jitter and line order stable for one install. */
  nudgeSeed: string;
}

export const DEFAULT_SETTINGS: Settings = {
  characterId: 'default',
  frequency: 4,
  windowStart: '09:00',
  windowEnd: '22:00',
  sound: true,
  onboarded: false,
  nudgeSeed: '',
};

export function parseTimeOfDay(time: TimeOfDay): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function getWindowLengthMinutes({ windowStart, windowEnd }: NudgeWindow): number {
  return (parseTimeOfDay(windowEnd) - parseTimeOfDay(windowStart) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

export function crossesMidnight({ windowStart, windowEnd }: NudgeWindow): boolean {
  return windowEnd < windowStart;
}

export type WindowError = 'sameTime' | 'tooShort';

export function findWindowError(window: NudgeWindow): WindowError | null {
  const lengthMinutes = getWindowLengthMinutes(window);
  if (lengthMinutes === 0) return 'sameTime';
  return lengthMinutes < MIN_WINDOW_MINUTES ? 'tooShort' : null;
}
