import type { NotificationPermission } from '@/services/notifier/notifier';
import {
  configureDeviceTests,
  createOnboardedDevice,
  launchOnboardedDevice,
  takeLoggedErrors,
} from '@/test/support/testDevice';

configureDeviceTests();

async function launchWithPermission(permission: NotificationPermission) {
  const device = await createOnboardedDevice();
  device.services.notifier.permission = permission;
  await device.launch();
  return device;
}

it('credits a session without permission and makes no schedule call', async () => {
  const device = await launchWithPermission('denied');

  await device.completeTimer(25);

  expect(device.listStoredSessions()).toMatchObject([{ creditedMin: 25 }]);
  expect(device.services.notifier.scheduleCallCount).toBe(0);
});

it('schedules the alert and the nudges on a resume after permission was granted', async () => {
  const device = await launchWithPermission('denied');
  await device.startTimer(25);
  device.services.notifier.permission = 'granted';

  await device.resumeAt('2027-02-10 10:01');

  expect(await device.listPendingTimes('completion')).toEqual(['2027-02-10 10:25']);
  expect(await device.listPendingTimes('nudge')).toHaveLength(24);
});

it('notices on a resume that permission was revoked', async () => {
  const device = await launchWithPermission('granted');
  device.services.notifier.permission = 'denied';

  await device.resumeAt('2027-02-10 10:01');

  expect(device.state.permission).toBe('denied');
  expect(await device.listPendingTimes('nudge')).toEqual([]);
});

describe('when permission cannot be read at launch', () => {
  async function relaunchWithFailedRead() {
    const device = await launchOnboardedDevice();
    jest.spyOn(device.services.notifier, 'getPermission').mockRejectedValueOnce(new Error('unavailable'));
    await device.launch();
    expect(takeLoggedErrors()).toEqual(['Reading the notification permission failed']);
    return device;
  }

  it('keeps the pending nudges', async () => {
    const device = await relaunchWithFailedRead();

    expect(await device.listPendingTimes('nudge')).toHaveLength(28);
  });

  it("still schedules the alert and cancels today's nudges on Start", async () => {
    const device = await relaunchWithFailedRead();

    await device.startTimer(25);

    expect(await device.listPendingTimes('completion')).toEqual(['2027-02-10 10:25']);
    expect(await device.listPendingTimes('nudge', '2027-02-10')).toEqual([]);
  });
});

describe('enableNotifications', () => {
  it('shows the prompt while the app can still ask', async () => {
    const device = await launchWithPermission('undetermined');

    await device.actions.enableNotifications();

    expect(await device.listPendingTimes('nudge')).toHaveLength(28);
  });

  it('opens the system settings after a denial', async () => {
    const device = await launchWithPermission('denied');

    await device.actions.enableNotifications();

    expect(device.services.notifier.settingsOpenCount).toBe(1);
  });
});

describe('sendTestNudge', () => {
  it("delivers a nudge with the character's name", async () => {
    const device = await launchOnboardedDevice({ settings: { characterId: 'sergeant' } });

    expect(await device.actions.sendTestNudge()).toBe('sent');

    expect(device.services.notifier.delivered).toMatchObject([{ kind: 'nudge', title: 'Drill Sergeant' }]);
  });

  it('reports a denied permission', async () => {
    const device = await launchWithPermission('denied');

    expect(await device.actions.sendTestNudge()).toBe('denied');
  });

  it('reports a failed call', async () => {
    const device = await launchOnboardedDevice();
    jest.spyOn(device.services.notifier, 'present').mockRejectedValue(new Error('unavailable'));

    expect(await device.actions.sendTestNudge()).toBe('failed');
    expect(takeLoggedErrors()).toEqual(['Presenting the test nudge failed']);
  });
});
