import { type Scenario, storeScenario } from '@/dev/scenarios/storeScenario';
import type { NotificationKind } from '@/domain/nudges/notificationPlan';
import type { FinishedSession } from '@/domain/sessions/session';
import { MS_PER_MINUTE } from '@/domain/time/localDate';
import type { NotificationRequest } from '@/services/notifier/notifier';
import { SESSIONS_KEY_PREFIX } from '@/store/persistence/recordDefinitions';
import { createFakeServices, type FakeServices } from '@/test/fakes/createFakeServices';

import { AppProcess, clearTimers } from './appProcess';
import { buildGoal, formatLocalTime, GOAL_ID, NEW_YORK, parseLocalTime } from './builders';

/**
 * One simulated phone on which the store is launched, killed and launched again. Times are wall clock
 * readings in its current zone. Call `configureDeviceTests` in each test file that uses it.
 */
export class TestDevice {
  readonly services: FakeServices;
  process!: AppProcess;

  constructor(localTime = '2027-02-10 10:00', timeZone = NEW_YORK) {
    this.services = createFakeServices(parseLocalTime(localTime, timeZone), timeZone);
    this.services.notifier.permission = 'granted';
  }

  get state() {
    return this.process.store.state.getState();
  }

  get actions() {
    return this.process.store.actions;
  }

  /** Resolves when every pending write and service call has finished. No time passes. */
  async flushTasks(): Promise<void> {
    await jest.advanceTimersByTimeAsync(0);
  }

  /** Kills the running process, if any, and starts a new one. */
  async launch(): Promise<void> {
    this.process?.kill();
    // The last calls of a killed process never return, and their timeouts must not continue it.
    await this.flushTasks();
    clearTimers();
    this.process = new AppProcess(this.services);
    await this.flushTasks();
  }

  async kill(): Promise<void> {
    await this.flushTasks();
    this.process.kill();
  }

  async setForeground(isForeground: boolean): Promise<void> {
    this.services.lifecycle.setForeground(isForeground);
    await this.flushTasks();
  }

  /** Sets the clock without a tick, and returns the notifications that were delivered up to then. */
  setTime(time: string | Date): NotificationRequest[] {
    const { clock, notifier } = this.services;
    clock.setNow(typeof time === 'string' ? parseLocalTime(time, clock.timeZone) : time);
    return notifier.advanceTo(clock.getNow());
  }

  /** Leaves the app now, and returns to it at `time`. */
  async resumeAt(time: string | Date): Promise<void> {
    await this.setForeground(false);
    this.setTime(time);
    await this.setForeground(true);
  }

  async relaunchAt(time: string): Promise<void> {
    await this.kill();
    this.setTime(time);
    await this.launch();
  }

  /** Lets time pass with the app's timers running. */
  async advanceMinutes(minuteCount: number): Promise<void> {
    await jest.advanceTimersByTimeAsync(minuteCount * MS_PER_MINUTE);
  }

  async startTimer(plannedMin: number): Promise<void> {
    this.actions.startTimer(GOAL_ID, plannedMin);
    await this.flushTasks();
  }

  /** Starts a session and returns to the app at its end. */
  async completeTimer(plannedMin: number): Promise<void> {
    await this.startTimer(plannedMin);
    await this.resumeAt(new Date(this.state.timer.activeSession!.endAt));
  }

  async listPendingTimes(kind: NotificationKind, date = ''): Promise<string[]> {
    await this.flushTasks();
    return (await this.services.notifier.listPending())
      .filter((request) => request.kind === kind)
      .map((request) => formatLocalTime(request.fireAt, this.services.clock.timeZone))
      .filter((localTime) => localTime.startsWith(date));
  }

  /** Returns the sessions of all month records, duplicates included. */
  listStoredSessions(): FinishedSession[] {
    return [...this.services.storage.values]
      .filter(([key]) => key.startsWith(SESSIONS_KEY_PREFIX))
      .flatMap(([, value]) => JSON.parse(value).data.sessions);
  }

  getStoredValues(): Record<string, string> {
    return Object.fromEntries(this.services.storage.values);
  }
}

interface DeviceOptions extends Partial<Scenario> {
  localTime?: string;
  timeZone?: string;
}

/** Returns a device that holds the data of an onboarded user with one goal. The app is not running. */
export async function createOnboardedDevice(options: DeviceOptions = {}): Promise<TestDevice> {
  const { localTime, timeZone, goals = [buildGoal()], sessions = [], settings } = options;
  const device = new TestDevice(localTime, timeZone);
  await storeScenario(device.services.storage, { goals, sessions, settings });
  return device;
}

export async function launchOnboardedDevice(options: DeviceOptions = {}): Promise<TestDevice> {
  const device = await createOnboardedDevice(options);
  await device.launch();
  return device;
}

/** Returns the first argument of each `logError` call since the previous call of this function. */
export function takeLoggedErrors(): string[] {
  const warn = jest.mocked(console.warn);
  const messages = warn.mock.calls.map(([message]) => message);
  warn.mockClear();
  return messages;
}

/** Installs fake timers, and fails each test that leaves a logged error untaken. */
export function configureDeviceTests(): void {
  beforeEach(() => {
    jest.useFakeTimers();
    jest.spyOn(console, 'warn').mockImplementation(() => {});
  });
  afterEach(() => {
    const untakenErrors = takeLoggedErrors();
    jest.clearAllTimers();
    jest.useRealTimers();
    expect(untakenErrors).toEqual([]);
  });
}
