import { getCalendars } from 'expo-localization';

import { getMinutesOnDate } from '@/domain/progress/statistics';
import { getCurrentStreak } from '@/domain/progress/streak';
import { createAppStore } from '@/store/createAppStore';
import { buildStreakSessions, GOAL_ID } from '@/test/support/builders';
import {
  configureDeviceTests,
  createOnboardedDevice,
  launchOnboardedDevice,
  takeLoggedErrors,
} from '@/test/support/testDevice';

configureDeviceTests();

describe('in the foreground', () => {
  it('ticks once a second while a session runs', async () => {
    const device = await launchOnboardedDevice();
    await device.startTimer(25);
    const listener = jest.fn();
    device.process.store.state.subscribe(listener);

    await device.advanceMinutes(1);

    expect(listener).toHaveBeenCalledTimes(60);
  });

  it('writes nothing and calls no service on a tick', async () => {
    const device = await launchOnboardedDevice();
    await device.startTimer(25);
    const callCount = device.process.calls.length;

    await device.advanceMinutes(2);

    expect(device.process.calls.slice(callCount)).toEqual([]);
  });

  it('starts the next date at 00:00 with 0 minutes and the same streak', async () => {
    const sessions = buildStreakSessions('2027-02-10', 3);
    const device = await launchOnboardedDevice({ localTime: '2027-02-10 23:59', sessions });

    await device.advanceMinutes(1);

    const { today, statistics } = device.state;
    expect(today).toBe('2027-02-11');
    expect(getMinutesOnDate(statistics.dayStats, today)).toBe(0);
    expect(getCurrentStreak(statistics.dayStats, today)).toBe(3);
  });

  it('extends the nudge plan at 00:00', async () => {
    const device = await launchOnboardedDevice({ localTime: '2027-02-10 23:59' });

    await device.advanceMinutes(1);

    expect(await device.listPendingTimes('nudge', '2027-02-17')).toHaveLength(4);
  });
});

it('reads the regional settings again on a resume', async () => {
  const device = await launchOnboardedDevice();
  const [calendar] = getCalendars();
  jest.mocked(getCalendars).mockReturnValueOnce([{ ...calendar, uses24hourClock: true }]);

  await device.resumeAt('2027-02-10 10:01');

  expect(device.state.formatters.formatTimeOfDay('22:00')).toBe('22:00');
});

describe('in the background', () => {
  it('has no pending timer', async () => {
    const device = await launchOnboardedDevice();
    await device.startTimer(25);

    await device.setForeground(false);

    expect(jest.getTimerCount()).toBe(0);
  });

  it('has no pending timer while writes fail', async () => {
    const device = await launchOnboardedDevice();
    device.services.storage.capacityBytes = 0;
    await device.startTimer(25);

    await device.setForeground(false);

    expect(jest.getTimerCount()).toBe(0);
    expect(takeLoggedErrors()).toContain('Writing user data failed');
  });

  it('leaves an ended session running and its alert pending', async () => {
    const device = await launchOnboardedDevice();
    await device.startTimer(25);
    await device.setForeground(false);

    await device.advanceMinutes(30);

    expect(device.state.timer.activeSession?.status).toBe('running');
    expect(await device.listPendingTimes('completion')).toEqual(['2027-02-10 10:25']);
  });

  it('completes nothing on a launch until the app comes to the foreground', async () => {
    const device = await launchOnboardedDevice();
    await device.startTimer(25);
    await device.setForeground(false);

    await device.relaunchAt('2027-02-10 10:30');
    expect(device.state.timer.activeSession?.status).toBe('running');

    await device.setForeground(true);
    expect(device.state.timer.pendingCompletion?.status).toBe('completed');
  });
});

describe('on disconnect', () => {
  async function connectStore() {
    const device = await createOnboardedDevice();
    const store = createAppStore(device.services);
    const disconnect = store.connect();
    await device.flushTasks();
    return { device, store, disconnect };
  }

  it('stores the last change', async () => {
    const { device, store, disconnect } = await connectStore();

    store.actions.startTimer(GOAL_ID, 25);
    disconnect();
    await device.flushTasks();

    await device.launch();
    expect(device.state.timer.activeSession).toMatchObject({ plannedMin: 25 });
  });

  it('keeps the last change when the store connects again at once', async () => {
    const { device, store, disconnect } = await connectStore();

    store.actions.startTimer(GOAL_ID, 25);
    disconnect();
    store.connect();
    await device.flushTasks();

    expect(store.state.getState().timer.activeSession).toMatchObject({ plannedMin: 25 });
  });

  it('ignores notification responses when its load finishes afterwards', async () => {
    const device = await createOnboardedDevice();
    const store = createAppStore(device.services);
    store.connect()();
    await device.flushTasks();
    const [nudge] = device.setTime('2027-02-10 15:00');

    device.services.notifier.respond(nudge!, 'quickStart');

    expect(store.state.getState().timer.activeSession).toBeNull();
  });

  it('leaves no timer, also while writes fail', async () => {
    const { device, store, disconnect } = await connectStore();
    device.services.storage.capacityBytes = 0;
    store.actions.startTimer(GOAL_ID, 25);
    await device.flushTasks();

    disconnect();
    await device.flushTasks();

    expect(jest.getTimerCount()).toBe(0);
    expect(takeLoggedErrors()).toContain('Writing user data failed');
  });
});
