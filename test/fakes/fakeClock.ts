import type { Clock } from '@/services/clock/clock';

/** Starts at a chosen instant and then runs with `Date.now`, so Jest's fake timers also drive it. */
export class FakeClock implements Clock {
  private offsetMs = 0;

  constructor(
    now: Date,
    public timeZone: string,
  ) {
    this.setNow(now);
  }

  getNow(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  getTimeZone(): string {
    return this.timeZone;
  }

  setNow(now: Date): void {
    this.offsetMs = now.getTime() - Date.now();
  }
}
