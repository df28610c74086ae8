import { INITIAL_USER_DATA } from '@/domain/userData';
import { buildStreakSessions, parseLocalTime } from '@/test/support/builders';
import {
  configureDeviceTests,
  createOnboardedDevice,
  launchOnboardedDevice,
  takeLoggedErrors,
} from '@/test/support/testDevice';

configureDeviceTests();

const sessions = buildStreakSessions('2027-02-09', 14);

it('removes every record and returns to onboarding', async () => {
  const device = await launchOnboardedDevice({ sessions });
  await device.startTimer(25);

  expect(await device.actions.eraseAllData()).toBe('erased');
  await device.flushTasks();

  expect(device.getStoredValues()).toEqual({});
  expect(device.state).toEqual({ ...device.state, ...INITIAL_USER_DATA, loadStatus: 'ready' });
});

it('clears notifications, widgets, the lock-screen timer and card images', async () => {
  const device = await launchOnboardedDevice({ sessions });
  const { notifier, widgetBridge, lockScreenTimer, cardExporter, clock } = device.services;
  await device.startTimer(25);
  await device.actions.sendTestNudge();
  cardExporter.temporaryUris.push('file:///cache/card.png');

  await device.actions.eraseAllData();
  await device.flushTasks();

  expect([...(await notifier.listPending()), ...notifier.delivered, ...cardExporter.temporaryUris]).toEqual(
    [],
  );
  expect(lockScreenTimer.shownState).toBeNull();
  expect(widgetBridge.getSnapshot(clock.getNow())).toMatchObject({ currentStreak: 0, onboarded: false });
});

it('leaves nothing from a write and a synchronization that are in progress', async () => {
  const device = await launchOnboardedDevice({ sessions });
  await device.startTimer(25);
  device.actions.giveUpTimer();

  await device.actions.eraseAllData();
  await device.flushTasks();

  expect(device.getStoredValues()).toEqual({});
  expect(await device.services.notifier.listPending()).toEqual([]);
});

it('erases the data when a slow load is in progress', async () => {
  const device = await createOnboardedDevice({ sessions });
  jest
    .spyOn(device.services.notifier, 'getPermission')
    .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 1000, 'granted')));
  await device.launch();

  void device.actions.eraseAllData();
  await device.advanceMinutes(1);

  expect(device.getStoredValues()).toEqual({});
  expect(device.state.settings.onboarded).toBe(false);
});

it('stores the data of a new onboarding afterwards', async () => {
  const device = await launchOnboardedDevice({ sessions });
  await device.actions.eraseAllData();

  device.actions.completeOnboarding('Tax return', {});
  await device.relaunchAt('2027-02-10 11:00');

  expect(device.state).toMatchObject({
    settings: { onboarded: true },
    goalList: { goals: [{ title: 'Tax return' }] },
  });
});

it('erases nothing and reports it when its first write fails', async () => {
  const device = await launchOnboardedDevice({ sessions });
  const storedValues = device.getStoredValues();
  device.services.storage.capacityBytes = 0;

  expect(await device.actions.eraseAllData()).toBe('failed');

  expect(device.getStoredValues()).toEqual(storedValues);
  expect(device.state).toMatchObject({ loadStatus: 'ready', settings: { onboarded: true } });
  expect(takeLoggedErrors()).toEqual(['Writing the erase marker failed']);
});

describe('when a removal fails', () => {
  async function eraseWithFailedRemoval() {
    const device = await launchOnboardedDevice({ sessions });
    device.services.storage.remainingWriteCount = 3;
    await device.actions.eraseAllData();
    expect(takeLoggedErrors()).toEqual(['Loading user data failed']);
    return device;
  }

  it('sends no more nudges', async () => {
    const device = await eraseWithFailedRemoval();

    expect(await device.listPendingTimes('nudge')).toEqual([]);
  });

  it('reports that the erase is unfinished', async () => {
    const device = await eraseWithFailedRemoval();

    expect(device.state.loadStatus).toBe('eraseUnfinished');
  });

  it('finishes on Retry', async () => {
    const device = await eraseWithFailedRemoval();

    device.services.storage.remainingWriteCount = Infinity;
    await device.actions.loadData();

    expect(device.getStoredValues()).toEqual({});
  });
});

it('leaves no promise, mute, break or notification', async () => {
  const device = await launchOnboardedDevice({ localTime: '2027-02-10 23:33' });
  await device.completeTimer(25);
  device.actions.startBreak();
  await device.resumeAt('2027-02-11 00:01');
  device.actions.muteNudges(3);
  device.actions.makeCommitment(parseLocalTime('2027-02-11 20:00'));
  expect(await device.listPendingTimes('break')).toEqual(['2027-02-11 00:03']);
  expect(await device.listPendingTimes('nudge', '2027-02-11')).toEqual(['2027-02-11 20:00']);

  await device.actions.eraseAllData();
  await device.flushTasks();

  expect(device.state).toEqual({ ...device.state, ...INITIAL_USER_DATA });
  expect(device.getStoredValues()).toEqual({});
  expect(await device.services.notifier.listPending()).toEqual([]);
});
