export type HapticEvent = 'selection' | 'start' | 'completion' | 'celebration';

/** Neither method throws: a failure is logged, because no feature depends on it. */
export interface Feedback {
  playHaptic(event: HapticEvent): void;
  playCompletionSound(): void;
}
