import { SERVICE_TIMEOUT_MS } from '@/services/timeouts';
import { WRITE_RETRY_DELAY_MS } from '@/store/persistence/writer';
import { hangNextCall } from '@/test/support/hangNextCall';
import {
  configureDeviceTests,
  createOnboardedDevice,
  launchOnboardedDevice,
  takeLoggedErrors,
} from '@/test/support/testDevice';

configureDeviceTests();

async function waitForTimeoutError(expectedError: string | RegExp) {
  await jest.advanceTimersByTimeAsync(SERVICE_TIMEOUT_MS);
  expect(takeLoggedErrors()).toEqual([expect.stringMatching(expectedError)]);
}

describe('a setItem call that hangs', () => {
  async function addGoalWithHangingWrite() {
    const device = await launchOnboardedDevice();
    hangNextCall(device, 'storage.setItem');
    device.actions.addGoal('Tax return');
    await waitForTimeoutError('Writing user data');
    return device;
  }

  it('is reported', async () => {
    const device = await addGoalWithHangingWrite();

    expect(device.state.writeFailure).toBe('writeFailed');
  });

  it('is retried', async () => {
    const device = await addGoalWithHangingWrite();

    await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);

    expect(device.getStoredValues()['ahem:goals']).toContain('Tax return');
  });

  it('does not block the write of a later session', async () => {
    const device = await addGoalWithHangingWrite();

    await device.completeTimer(25);

    expect(device.listStoredSessions()).toMatchObject([{ creditedMin: 25 }]);
  });

  it('is overwritten when it took effect and the user has reverted the change', async () => {
    const device = await launchOnboardedDevice();
    const { storage } = device.services;
    jest
      .spyOn(storage, 'setItem')
      .mockImplementationOnce((key, value) => new Promise(() => storage.values.set(key, value)));
    device.actions.updateSettings({ sound: false });
    await waitForTimeoutError('Writing user data');

    device.actions.updateSettings({ sound: true });
    await device.relaunchAt('2027-02-10 11:00');

    expect(device.state.settings.sound).toBe(true);
  });
});

it.each([
  ['notifier.listPending', 'Listing pending notifications'],
  ['notifier.dismissDelivered', 'Dismissing'],
  ['widgetBridge.publish', 'Publishing widgets'],
  ['lockScreenTimer.hide', 'Updating the lock-screen timer'],
] as const)(
  "schedules the alert and cancels today's nudges on Start while %s hangs",
  async (callName, expectedError) => {
    const device = await launchOnboardedDevice();
    hangNextCall(device, callName);
    await device.resumeAt('2027-02-10 10:00');

    await device.startTimer(25);
    await waitForTimeoutError(expectedError);

    expect(await device.listPendingTimes('completion')).toEqual(['2027-02-10 10:25']);
    expect(await device.listPendingTimes('nudge', '2027-02-10')).toEqual([]);
  },
);

it("cancels today's nudges while the alert's schedule call hangs", async () => {
  const device = await launchOnboardedDevice();
  hangNextCall(device, 'notifier.schedule');

  await device.startTimer(25);
  await waitForTimeoutError('Scheduling notification completion');

  expect(await device.listPendingTimes('nudge', '2027-02-10')).toEqual([]);
});

it.each([
  ['storage.getItem', 'readFailed', 'Loading user data'],
  ['notifier.getPermission', 'ready', 'Reading the notification permission'],
  ['notifier.listBlockedKinds', 'ready', 'Reading the notification permission'],
] as const)(
  'ends a launch at which %s hangs with loadStatus %s',
  async (callName, expectedStatus, expectedError) => {
    const device = await createOnboardedDevice();
    hangNextCall(device, callName);

    await device.launch();
    await waitForTimeoutError(expectedError);

    expect(device.state.loadStatus).toBe(expectedStatus);
  },
);

it.each([
  ['notifier.cancelAll', 'Cancelling all notifications'],
  ['cardExporter.deleteTemporaryImages', 'Deleting card images'],
] as const)('finishes Erase while %s hangs', async (callName, expectedError) => {
  const device = await launchOnboardedDevice();
  hangNextCall(device, callName);

  void device.actions.eraseAllData();
  await waitForTimeoutError(expectedError);

  expect(device.state.loadStatus).toBe('ready');
  expect(device.getStoredValues()).toEqual({});
  expect(await device.listPendingTimes('nudge')).toEqual([]);
});
