import type { LockScreenTimer, LockScreenTimerState } from '@/services/lockScreenTimer/lockScreenTimer';

export class FakeLockScreenTimer implements LockScreenTimer {
  shownState: LockScreenTimerState | null = null;
  shouldFail = false;

  async show(state: LockScreenTimerState): Promise<void> {
    if (this.shouldFail) throw new Error('show failed: shouldFail is true');
    this.shownState = state;
  }

  async hide(): Promise<void> {
    this.shownState = null;
  }
}
