import { act, render, screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { AccessibilityInfo, Dimensions } from 'react-native';

import { App } from '@/app/App';
import { TypedTimePicker } from '@/dev/fakes/TypedTimePicker';
import type { Services } from '@/services/services';
import { buildStreakSessions } from '@/test/support/builders';
import {
  configureDeviceTests,
  createOnboardedDevice,
  launchOnboardedDevice,
  TestDevice,
} from '@/test/support/testDevice';

type DeviceOptions = Parameters<typeof createOnboardedDevice>[0];

const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const [DEFAULT_CALENDAR] = getCalendars();
const FRAME_MS = 20;
const SHEET_ANIMATION_MS = 380;

const measuredViews = new WeakSet<object>();

/**
 * Jest computes no layout, and a sheet opens only after it is measured. Reports the window's size to each new
 * view that asks. Lists are left unmeasured, so they mount only their first items.
 * Animated styles keep their initial value, so assert on a sheet's content with `toBeOnTheScreen`.
 */
function measureViews(): void {
  const layoutEvent = { nativeEvent: { layout: { x: 0, y: 0, ...WINDOW } }, persist() {} };
  const views = screen.UNSAFE_root.findAll(
    (view) => typeof view.type === 'string' && !view.props.getItem && !measuredViews.has(view),
  );
  act(() => {
    for (const view of views) {
      measuredViews.add(view);
      view.props.onLayout?.(layoutEvent);
      view.props.onContentSizeChange?.(WINDOW.width, WINDOW.height);
    }
  });
}

/** Lets time pass with the app's timers running. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets pending writes, service calls and one sheet animation finish. Takes less than one countdown tick. */
export async function settleApp(): Promise<void> {
  await advanceTime(0);
  await advanceTime(FRAME_MS);
  measureViews();
  await advanceTime(SHEET_ANIMATION_MS);
  await advanceTime(FRAME_MS);
}

/** Renders the app on `device`. Without one, it is a first launch. */
export async function launchApp(
  device = new TestDevice(),
  services: Partial<Services> = {},
): Promise<TestDevice> {
  render(<App services={{ ...device.services, TimePicker: TypedTimePicker, ...services }} />);
  await settleApp();
  return device;
}

/** By default it is Wednesday 2027-02-10 10:00 in New York, and the one goal is "Study for exam". */
export async function launchOnboardedApp(
  options?: DeviceOptions,
  services?: Partial<Services>,
): Promise<TestDevice> {
  return launchApp(await createOnboardedDevice(options), services);
}

/** The session starts exactly at the device's initial time. */
export async function launchWithRunningTimer(options?: DeviceOptions, plannedMin = 25): Promise<TestDevice> {
  const device = await launchOnboardedDevice(options);
  await device.startTimer(plannedMin);
  await device.kill();
  return launchApp(device);
}

/** Opens on the Celebration of Three-Day Quitter. */
export async function launchIntoCelebration(): Promise<TestDevice> {
  const device = await launchOnboardedDevice({ sessions: buildStreakSessions('2027-02-09', 2) });
  await device.completeTimer(25);
  device.actions.dismissCompletion();
  await device.kill();
  return launchApp(device);
}

/** Kills the app, and launches it again at `localTime` or at once. */
export async function relaunchApp(device: TestDevice, localTime?: string): Promise<void> {
  screen.unmount();
  if (localTime !== undefined) device.setTime(localTime);
  await launchApp(device);
}

export async function setForeground(device: TestDevice, isForeground: boolean): Promise<void> {
  act(() => device.services.lifecycle.setForeground(isForeground));
  await settleApp();
}

/** Leaves the app now, and returns to it at `time`. */
export async function resumeApp(device: TestDevice, time: string | Date): Promise<void> {
  await setForeground(device, false);
  device.setTime(time);
  await setForeground(device, true);
}

/** Changes the device's calendar settings for the current test. */
export function setCalendar(changes: { firstWeekday?: number; uses24hourClock?: boolean }): void {
  jest.mocked(getCalendars).mockReturnValue([{ ...DEFAULT_CALENDAR, ...changes }]);
}

/** Returns the text of each `console.error` call since the previous call of this function. */
export function takeConsoleErrors(): string[] {
  const error = jest.mocked(console.error);
  const messages = error.mock.calls.map((parameters) => parameters.join(' '));
  error.mockClear();
  return messages;
}

/** Call in each test file. Installs fake timers, and fails each test that leaves console output untaken. */
export function configureAppTests(): void {
  configureDeviceTests();
  beforeEach(() => {
    jest.clearAllMocks();
    jest.spyOn(console, 'error').mockImplementation(() => {});
    Dimensions.set({ window: WINDOW, screen: WINDOW });
    setCalendar({});
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(false);
  });
  afterEach(() => expect(takeConsoleErrors()).toEqual([]));
}
