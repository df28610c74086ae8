import { MS_PER_MINUTE } from '@/domain/time/localDate';
import { addMinutes, formatLocalTime } from '@/test/support/builders';
import type { TestDevice } from '@/test/support/testDevice';

/** What the app must hold, tracked without the session rules in domain/. */
export interface Model {
  /** `endMs` and `endDate` are set while the session runs, and `remainingMs` while it is paused. */
  session: { plannedMin: number; endMs?: number; endDate?: string; remainingMs?: number } | null;
  /** The length of the session whose completion screen is shown. */
  completedMinutes: number | null;
  breakEndMs: number | null;
  breakCount: number;
  rememberedMinutes: number;
  credits: { localDate: string; creditedMin: number }[];
  dayStartHour: number;
  abandonedCount: number;
  celebratedRankIndexes: number[];
}

export function getNowMs(device: TestDevice): number {
  return device.services.clock.getNow().getTime();
}

/** Returns the date that `epochMs` counts for, from its wall clock reading alone. */
function computeDate(model: Model, device: TestDevice, epochMs: number): string {
  const wallClock = formatLocalTime(new Date(epochMs), device.services.clock.timeZone);
  return addMinutes(`${wallClock.replace(' ', 'T')}Z`, -60 * model.dayStartHour)
    .toISOString()
    .slice(0, 10);
}

/** Applies what the app must do whenever it reads the clock in the foreground. */
export function observeClock(model: Model, device: TestDevice): void {
  const { session, breakEndMs } = model;
  if (breakEndMs !== null && getNowMs(device) > breakEndMs + 30 * MS_PER_MINUTE) model.breakEndMs = null;
  if (session?.endMs === undefined) return;
  if (session.endMs > getNowMs(device)) {
    session.endDate = computeDate(model, device, session.endMs);
  } else {
    model.credits.push({ localDate: session.endDate!, creditedMin: session.plannedMin });
    model.completedMinutes = session.plannedMin;
    model.session = null;
  }
}

/** A clock that is set back takes the end of a running session or a break with it. */
export function moveClock(model: Model, device: TestDevice, minuteCount: number): void {
  device.setTime(addMinutes(device.services.clock.getNow(), minuteCount));
  if (minuteCount < 0 && model.session?.endMs !== undefined)
    model.session.endMs += minuteCount * MS_PER_MINUTE;
  if (minuteCount < 0 && model.breakEndMs !== null) model.breakEndMs += minuteCount * MS_PER_MINUTE;
  observeClock(model, device);
}

/** Leaves the app, and returns to it `minuteCount` minutes later in `timeZone`. */
export function resumeAfter(
  model: Model,
  device: TestDevice,
  minuteCount: number,
  timeZone = device.services.clock.timeZone,
): void {
  device.services.lifecycle.setForeground(false);
  device.services.clock.timeZone = timeZone;
  moveClock(model, device, minuteCount);
  device.services.lifecycle.setForeground(true);
}

/** Applies a request to start, which does nothing during a session. */
export function observeStart(model: Model, device: TestDevice, plannedMin: number): void {
  model.session ??= { plannedMin, endMs: getNowMs(device) + plannedMin * MS_PER_MINUTE };
  model.completedMinutes = null;
  model.breakEndMs = null;
  observeClock(model, device);
}
