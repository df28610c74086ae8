import type { NotificationRequest } from '@/services/notifier/notifier';
import { formatLocalTime, GOAL_ID } from '@/test/support/builders';
import {
  configureDeviceTests,
  createOnboardedDevice,
  launchOnboardedDevice,
  takeLoggedErrors,
  type TestDevice,
} from '@/test/support/testDevice';

configureDeviceTests();

/** Returns the schedule, cancel and publish calls from `startIndex` on, with consecutive repeats removed. */
function listStepKinds(device: TestDevice, startIndex: number) {
  const stepKinds = device.process.calls.slice(startIndex).flatMap(({ name, argument }) => {
    if (name === 'widgetBridge.publish') return ['publish'];
    if (name === 'notifier.schedule') return [`schedule ${(argument as NotificationRequest).kind}`];
    if (name !== 'notifier.cancel') return [];
    const isToday = formatLocalTime((argument as string).replace('nudge-', '')).startsWith(
      device.state.today,
    );
    return [isToday ? 'cancel today' : 'cancel later'];
  });
  return stepKinds.filter((stepKind, index) => stepKind !== stepKinds[index - 1]);
}

it("applies the alert, today's cancellations, the widgets and the rest in that order", async () => {
  const device = await launchOnboardedDevice();
  const startIndex = device.process.calls.length;

  device.actions.updateSettings({ frequency: 2 });
  await device.startTimer(25);

  expect(listStepKinds(device, startIndex)).toEqual([
    'schedule completion',
    'cancel today',
    'publish',
    ...Array(12).fill(['schedule nudge', 'cancel later']).flat(),
  ]);
});

it('schedules a new alert before the remaining nudges of a run in progress', async () => {
  const device = await createOnboardedDevice();
  const { notifier } = device.services;
  const schedule = notifier.schedule.bind(notifier);
  const scheduleSpy = jest.spyOn(notifier, 'schedule').mockImplementationOnce((request) => {
    device.actions.startTimer(GOAL_ID, 25);
    return schedule(request);
  });

  await device.launch();

  expect(scheduleSpy.mock.calls[1]![0].kind).toBe('completion');
});

describe('while it replaces a full plan', () => {
  /** Returns the number of pending requests after each schedule call and cancel call. */
  async function replaceFullPlan() {
    const device = await launchOnboardedDevice({ localTime: '2027-02-10 08:00', settings: { frequency: 8 } });
    const { notifier } = device.services;
    const initialRequests = await notifier.listPending();
    // A phone lists its requests in no particular order.
    jest.spyOn(notifier, 'listPending').mockResolvedValueOnce([...initialRequests].reverse());
    const startIndex = device.process.calls.length;

    device.actions.updateSettings({ windowStart: '12:00', windowEnd: '15:00' });
    await device.startTimer(25);

    const calls = device.process.calls.slice(startIndex);
    const pendingIds = new Set(initialRequests.map(({ id }) => id));
    const pendingCounts = calls.map(({ name, argument }) => {
      if (name === 'notifier.schedule') pendingIds.add((argument as NotificationRequest).id);
      if (name === 'notifier.cancel') pendingIds.delete(argument as string);
      return pendingIds.size;
    });
    expect(calls.filter(({ name }) => name === 'notifier.schedule').length).toBeGreaterThan(40);
    return { calls, pendingCounts };
  }

  it('never holds more than 64 requests', async () => {
    const { pendingCounts } = await replaceFullPlan();

    expect(Math.max(...pendingCounts)).toBeLessThanOrEqual(64);
  });

  it('never holds fewer requests than the new plan', async () => {
    const { pendingCounts } = await replaceFullPlan();

    expect(Math.min(...pendingCounts)).toBe(pendingCounts.at(-1));
  });

  it.each(['notifier.schedule', 'notifier.cancel'])(
    'calls %s for the earliest nudge first',
    async (callName) => {
      const { calls } = await replaceFullPlan();

      const nudgeIds = calls
        .filter(({ name }) => name === callName)
        .map(({ argument }) => (argument as NotificationRequest).id ?? argument)
        .filter((id) => id.startsWith('nudge-'));
      expect(nudgeIds).toEqual([...nudgeIds].sort());
    },
  );
});

it('is not triggered again by storing its own records', async () => {
  const device = await launchOnboardedDevice();

  expect(device.services.widgetBridge.publishCount).toBe(1);
});

describe('a resume with nothing changed', () => {
  it('makes no schedule call or cancel call', async () => {
    const device = await launchOnboardedDevice();
    await device.startTimer(25);
    const startIndex = device.process.calls.length;

    await device.resumeAt('2027-02-10 10:05');

    expect(listStepKinds(device, startIndex)).toEqual(['publish']);
  });

  it('writes nothing without a session', async () => {
    const device = await launchOnboardedDevice();
    const { writeCount } = device.services.storage;

    await device.resumeAt('2027-02-10 10:05');

    expect(device.services.storage.writeCount).toBe(writeCount);
  });

  it('writes only the focus record during a session, on leaving and on returning', async () => {
    const device = await launchOnboardedDevice();
    await device.startTimer(25);
    const setItem = jest.spyOn(device.services.storage, 'setItem');

    await device.resumeAt('2027-02-10 10:05');

    expect(setItem.mock.calls.map(([key]) => key)).toEqual(['ahem:focus', 'ahem:focus']);
  });
});

it('schedules every notification again on a cold start', async () => {
  const device = await launchOnboardedDevice();
  await device.startTimer(25);
  const requests = await device.services.notifier.listPending();

  await device.launch();

  const scheduleCalls = device.process.calls.filter((call) => call.name === 'notifier.schedule');
  expect(scheduleCalls.map((call) => call.argument)).toEqual(requests);
});

describe('when a schedule call fails', () => {
  async function launchWithOneFailure() {
    const device = await createOnboardedDevice();
    const { notifier } = device.services;
    notifier.shouldFail = () => notifier.scheduleCallCount === 3;
    await device.launch();
    return { device, loggedErrors: takeLoggedErrors() };
  }

  it('logs the failure and schedules the other notifications', async () => {
    const { device, loggedErrors } = await launchWithOneFailure();

    expect(loggedErrors).toEqual([expect.stringMatching(/^Scheduling notification nudge-.* failed$/)]);
    expect(await device.listPendingTimes('nudge')).toHaveLength(27);
  });

  it('schedules only the missing one on the next resume', async () => {
    const { device } = await launchWithOneFailure();

    await device.resumeAt('2027-02-10 10:01');

    expect(await device.listPendingTimes('nudge')).toHaveLength(28);
    expect(device.services.notifier.scheduleCallCount).toBe(29);
  });

  it('still credits the session', async () => {
    const device = await launchOnboardedDevice();
    device.services.notifier.shouldFail = (request) => request.kind === 'completion';

    await device.completeTimer(25);

    expect(device.listStoredSessions()).toMatchObject([{ creditedMin: 25 }]);
    expect(takeLoggedErrors()).toContainEqual(expect.stringMatching(/^Scheduling notification completion-/));
  });
});

describe('when the pending requests cannot be listed', () => {
  it("still schedules the alert and cancels today's nudges on Start", async () => {
    const device = await launchOnboardedDevice();
    jest.spyOn(device.services.notifier, 'listPending').mockRejectedValueOnce(new Error('unavailable'));

    await device.startTimer(25);

    expect(takeLoggedErrors()).toEqual(['Listing pending notifications failed']);
    expect(await device.listPendingTimes('completion')).toEqual(['2027-02-10 10:25']);
    expect(await device.listPendingTimes('nudge', '2027-02-10')).toEqual([]);
  });

  it('still cancels the alert on Pause', async () => {
    const device = await launchOnboardedDevice();
    await device.startTimer(25);
    jest.spyOn(device.services.notifier, 'listPending').mockRejectedValueOnce(new Error('unavailable'));

    device.actions.pauseTimer();

    expect(await device.listPendingTimes('completion')).toEqual([]);
    expect(takeLoggedErrors()).toEqual(['Listing pending notifications failed']);
  });
});

it('keeps the old widget snapshot after a failed publish, and publishes on the next resume', async () => {
  const device = await launchOnboardedDevice();
  const { widgetBridge, clock } = device.services;
  widgetBridge.shouldFail = true;
  await device.completeTimer(25);
  expect(takeLoggedErrors()).toContain('Publishing widgets failed');
  expect(widgetBridge.getSnapshot(clock.getNow())?.todayDone).toBe(false);

  widgetBridge.shouldFail = false;
  await device.resumeAt('2027-02-10 10:30');

  expect(widgetBridge.getSnapshot(clock.getNow())?.todayDone).toBe(true);
});

it('shows the lock-screen timer only while a session is active', async () => {
  const device = await launchOnboardedDevice();

  await device.startTimer(25);
  expect(device.services.lockScreenTimer.shownState?.interval.status).toBe('running');

  await device.resumeAt('2027-02-10 10:25');
  expect(device.services.lockScreenTimer.shownState).toBeNull();
});
