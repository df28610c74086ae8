import type { CharacterId } from '@/domain/characters/characters';
import type { ActiveSession } from '@/domain/sessions/session';

export interface LockScreenTimerState {
  session: ActiveSession;
  characterId: CharacterId;
  now: Date;
  timeZone: string;
}

/** Shows the active session on the lock screen. Both methods are idempotent, also across launches. */
export interface LockScreenTimer {
  show(state: LockScreenTimerState): Promise<void>;
  hide(): Promise<void>;
}
