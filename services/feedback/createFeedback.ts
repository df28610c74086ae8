import { logError } from '../logError';
import type { Feedback, HapticEvent } from './feedback';

const PULSE_GAP_MS = 180;

export type HapticPlayers = Record<HapticEvent, () => Promise<void>>;

/** Separates two pulses, which would otherwise merge. */
export function waitBetweenPulses(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, PULSE_GAP_MS));
}

export function createFeedback(haptics: HapticPlayers, playSound: () => Promise<void>): Feedback {
  return {
    playHaptic(event) {
      haptics[event]().catch((error: unknown) => logError(`Playing the ${event} haptic`, error));
    },
    playCompletionSound() {
      playSound().catch((error: unknown) => logError('Playing the completion sound', error));
    },
  };
}
