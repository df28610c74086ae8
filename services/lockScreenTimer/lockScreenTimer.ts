import type { CharacterId } from '@/domain/characters/characters';
import type { Interval } from '@/domain/sessions/session';

export interface LockScreenTimerState {
  interval: Interval;
  characterId: CharacterId;
  now: Date;
  timeZone: string;
}

/** Shows the active interval on the lock screen. Both methods are idempotent, also across launches. */
export interface LockScreenTimer {
  show(state: LockScreenTimerState): Promise<void>;
  hide(): Promise<void>;
}
