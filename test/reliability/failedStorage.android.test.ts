import { buildStatistics } from '@/domain/progress/statistics';
import { WRITE_RETRY_DELAY_MS } from '@/store/persistence/writer';
import { buildStreakSessions, GOAL_ID } from '@/test/support/builders';
import { configureDeviceTests, launchOnboardedDevice, takeLoggedErrors } from '@/test/support/testDevice';

configureDeviceTests();

const LAUNCH_KEYS = ['ahem:settings', 'ahem:goals', 'ahem:focus', 'ahem:statistics', 'ahem:nudges'];
const MONTH_KEY = 'ahem:sessions:2027-02';
const NEWER_VALUE = JSON.stringify({ formatVersion: 3, data: ['a new shape'] });
const sessions = buildStreakSessions('2027-02-09', 3);

describe('a failed read at launch', () => {
  async function relaunchWithFailedRead(failingKey: string) {
    const device = await launchOnboardedDevice({ sessions });
    const storedValues = device.getStoredValues();
    device.services.storage.shouldFailRead = (key) => key === failingKey;
    await device.launch();
    expect(takeLoggedErrors()).toEqual(['Loading user data failed']);
    return { device, storedValues };
  }

  it.each([...LAUNCH_KEYS, 'ahem:erasing'])('of %s is reported and leads to no write', async (key) => {
    const { device, storedValues } = await relaunchWithFailedRead(key);

    device.actions.completeOnboarding('Another goal', {});
    await device.resumeAt('2027-02-10 10:05');

    expect(device.state.loadStatus).toBe('readFailed');
    expect(device.getStoredValues()).toEqual(storedValues);
  });

  it('leaves the pending nudges and the widgets unchanged', async () => {
    const { device } = await relaunchWithFailedRead('ahem:settings');

    expect(await device.listPendingTimes('nudge')).toHaveLength(28);
    expect(device.services.widgetBridge.publishCount).toBe(1);
  });

  it('ends with all data after Retry', async () => {
    const { device } = await relaunchWithFailedRead('ahem:statistics');
    device.services.storage.shouldFailRead = () => false;

    await device.actions.loadData();

    expect(device.state).toMatchObject({ loadStatus: 'ready', statistics: buildStatistics(sessions) });
  });

  it("ends with Erase when a value is above Android's limit for one key", async () => {
    const device = await launchOnboardedDevice({ sessions });
    await device.services.storage.setItem('ahem:goals', 'x'.repeat(3 * 1024 * 1024));
    await device.launch();
    expect(takeLoggedErrors()).toEqual(['Loading user data failed']);

    await device.actions.eraseAllData();

    expect(device.state.loadStatus).toBe('ready');
    expect(device.getStoredValues()).toEqual({});
  });
});

describe("a failed read of a month's sessions", () => {
  async function completeWithFailedRead() {
    const device = await launchOnboardedDevice({ sessions });
    device.services.storage.shouldFailRead = (key) => key === MONTH_KEY;
    await device.completeTimer(25);
    expect(takeLoggedErrors()).toContain('Writing user data failed');
    return device;
  }

  it('is reported and leads to no write over that month', async () => {
    const device = await completeWithFailedRead();

    expect(device.state.writeFailure).toBe('writeFailed');
    expect(device.listStoredSessions()).toEqual(sessions);
  });

  it('does not block the next launch, which credits the new session', async () => {
    const device = await completeWithFailedRead();

    await device.launch();

    expect(device.state).toMatchObject({
      loadStatus: 'ready',
      statistics: { minutesByGoalId: { [GOAL_ID]: 100 } },
    });
    expect(takeLoggedErrors()).toContain('Writing user data failed');
  });

  it('loses nothing once the month can be read again', async () => {
    const device = await completeWithFailedRead();
    device.services.storage.shouldFailRead = () => false;

    await device.launch();

    expect(device.listStoredSessions()).toHaveLength(4);
    expect(device.state.statistics).toEqual(buildStatistics(device.listStoredSessions()));
  });

  it("rejects the list of a date's sessions", async () => {
    const device = await completeWithFailedRead();

    await expect(device.actions.listMonthSessions('2027-02')).rejects.toThrow(MONTH_KEY);
  });
});

describe('a full disk', () => {
  async function completeOnFullDisk() {
    const device = await launchOnboardedDevice({ sessions });
    await device.startTimer(25);
    const { storage } = device.services;
    storage.capacityBytes = storage.getUsedBytes();
    await device.resumeAt('2027-02-10 10:25');
    expect(takeLoggedErrors()).toContain('Writing user data failed');
    return device;
  }

  it('is reported while the retries fail, and the credit stays visible', async () => {
    const device = await completeOnFullDisk();

    await jest.advanceTimersByTimeAsync(2 * WRITE_RETRY_DELAY_MS);

    expect(takeLoggedErrors()).toHaveLength(2);
    expect(device.state).toMatchObject({
      writeFailure: 'writeFailed',
      statistics: { minutesByGoalId: { [GOAL_ID]: 100 } },
    });
  });

  it.each(['the retry delay', 'Retry', 'leaving the app'])(
    'stores the session after %s once there is space',
    async (event) => {
      const device = await completeOnFullDisk();
      device.services.storage.capacityBytes = Infinity;

      if (event === 'the retry delay') await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);
      if (event === 'Retry') await device.actions.retryWrites();
      if (event === 'leaving the app') await device.setForeground(false);

      expect(device.state.writeFailure).toBeNull();
      expect(device.listStoredSessions()).toHaveLength(4);
    },
  );

  it('loses no stored session and credits the last one once after a kill', async () => {
    const device = await completeOnFullDisk();
    await device.kill();
    device.services.storage.capacityBytes = Infinity;

    await device.launch();

    expect(device.listStoredSessions()).toHaveLength(4);
    expect(device.state.statistics).toEqual(buildStatistics(device.listStoredSessions()));
  });
});

describe('a newer format', () => {
  it.each(LAUNCH_KEYS)('in %s is reported and never overwritten', async (key) => {
    const device = await launchOnboardedDevice({ sessions });
    await device.services.storage.setItem(key, NEWER_VALUE);
    const storedValues = device.getStoredValues();

    await device.launch();
    await device.actions.loadReadableData();
    await device.resumeAt('2027-02-11 10:00');

    expect(device.state.loadStatus).toBe('newerFormat');
    expect(device.getStoredValues()).toEqual(storedValues);
    expect(takeLoggedErrors()).toEqual(['Loading user data failed', 'Loading user data failed']);
  });

  it("in a month's record is never overwritten", async () => {
    const device = await launchOnboardedDevice({ sessions });
    await device.services.storage.setItem(MONTH_KEY, NEWER_VALUE);

    await device.completeTimer(25);

    expect(device.state.writeFailure).toBe('newerFormat');
    expect(device.getStoredValues()[MONTH_KEY]).toBe(NEWER_VALUE);
    expect(takeLoggedErrors()).toContain('Writing user data failed');
  });
});
