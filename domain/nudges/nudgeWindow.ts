import { MINUTES_PER_DAY, type Weekday } from '../time/localDate';
import { parseTimeOfDay, type TimeOfDay } from '../time/timeOfDay';

export const MIN_WINDOW_MINUTES = 120;

/** `windowEnd` may be earlier than `windowStart`; the window then crosses midnight. */
export interface NudgeWindow {
  windowStart: TimeOfDay;
  windowEnd: TimeOfDay;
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

/** Replaces the main window on `weekdays`. A window belongs to the weekday on which it starts. */
export interface SecondWindow extends NudgeWindow {
  weekdays: readonly Weekday[];
}

export const INITIAL_SECOND_WINDOW: SecondWindow = {
  weekdays: [6, 0],
  windowStart: '12:00',
  windowEnd: '18:00',
};
