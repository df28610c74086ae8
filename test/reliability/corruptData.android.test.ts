import { GOAL_COLOR_COUNT } from '@/domain/goals/goals';
import { buildStatistics } from '@/domain/progress/statistics';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { FORMAT_VERSION } from '@/store/persistence/migrations';
import { GOAL_ID } from '@/test/support/builders';
import {
  configureDeviceTests,
  createOnboardedDevice,
  launchOnboardedDevice,
  takeLoggedErrors,
} from '@/test/support/testDevice';

import {
  editData,
  listRecoveryValues,
  MONTH_KEY,
  relaunchWithCorruptValue,
  sessions,
  truncateEnvelope,
} from './corruptValues';

configureDeviceTests();

describe.each(['ahem:goals', 'ahem:focus'])('an unreadable %s', (key) => {
  it('is reported and leads to no write', async () => {
    const { device, storedValues } = await relaunchWithCorruptValue(key, truncateEnvelope);

    await device.actions.loadData();

    expect(device.state.loadStatus).toBe('unreadableData');
    expect(device.getStoredValues()).toEqual(storedValues);
  });

  it('is copied to a recovery key when the user continues with the rest', async () => {
    const { device, corruptValue } = await relaunchWithCorruptValue(key, truncateEnvelope);

    await device.actions.loadReadableData();
    await device.flushTasks();

    expect(listRecoveryValues(device)).toEqual([corruptValue]);
    expect(device.state).toMatchObject({
      loadStatus: 'ready',
      statistics: buildStatistics(sessions),
      progress: { rankIndex: 3, bestStreak: 14, celebratedRankIndex: 3 },
    });
  });

  it('is reported only once', async () => {
    const { device } = await relaunchWithCorruptValue(key, truncateEnvelope);
    await device.actions.loadReadableData();

    await device.relaunchAt('2027-02-10 11:00');

    expect(device.state).toMatchObject({ loadStatus: 'ready', corruptRecordNames: [] });
  });
});

it.each(['', 'null', '[]', '{"data":{}}', '{"formatVersion":0,"data":{}}', '{"formatVersion":1}'])(
  'reports the stored value "%s" as unreadable',
  async (rawValue) => {
    const { device } = await relaunchWithCorruptValue('ahem:goals', () => rawValue);

    expect(device.state.loadStatus).toBe('unreadableData');
  },
);

it.each(['ahem:statistics', 'ahem:nudges'])(
  'rebuilds an unreadable %s, with a notice and a copy',
  async (key) => {
    const { device, corruptValue } = await relaunchWithCorruptValue(key, truncateEnvelope);

    expect(device.state).toMatchObject({
      corruptRecordNames: [key.replace('ahem:', '')],
      statistics: buildStatistics(sessions),
    });
    expect(listRecoveryValues(device)).toEqual([corruptValue]);
    expect(JSON.parse(device.getStoredValues()[key]!).formatVersion).toBe(FORMAT_VERSION);
  },
);

it.each(['ahem:statistics', 'ahem:focus'])(
  'restores the statistics and the rank when %s is missing',
  async (key) => {
    const device = await launchOnboardedDevice({ sessions });
    await device.services.storage.multiRemove([key]);

    await device.launch();

    expect(device.state).toMatchObject({
      statistics: buildStatistics(sessions),
      progress: { rankIndex: 3, bestStreak: 14 },
    });
  },
);

describe('an unreadable month', () => {
  it('is not overwritten while its recovery copy cannot be written', async () => {
    const { device, corruptValue } = await relaunchWithCorruptValue(MONTH_KEY, truncateEnvelope);
    const { storage } = device.services;
    const setItem = storage.setItem.bind(storage);
    jest
      .spyOn(storage, 'setItem')
      .mockImplementation((key, value) =>
        key.startsWith('ahem:recovery:')
          ? Promise.reject(new Error('database or disk is full'))
          : setItem(key, value),
      );

    await device.completeTimer(25);

    expect(device.getStoredValues()[MONTH_KEY]).toBe(corruptValue);
    expect(takeLoggedErrors()).toContain('Writing user data failed');
  });

  it('is copied when the user continues a rebuild of the statistics without it', async () => {
    const { device, corruptValue } = await relaunchWithCorruptValue(MONTH_KEY, truncateEnvelope);
    await device.services.storage.multiRemove(['ahem:statistics']);
    await device.launch();

    await device.actions.loadReadableData();
    await device.flushTasks();

    expect(listRecoveryValues(device)).toEqual([corruptValue]);
  });

  it('keeps its focused dates after a later completion is interrupted', async () => {
    const { device } = await relaunchWithCorruptValue(MONTH_KEY, truncateEnvelope);
    await device.completeTimer(25);
    await device.startTimer(25);
    device.process.writeBudget = 1;
    await device.resumeAt('2027-02-10 11:00');

    await device.launch();

    expect(Object.keys(device.state.statistics.dayStats)).toHaveLength(15);
    expect(device.state.statistics.minutesByGoalId).toEqual({ [GOAL_ID]: 16 * 25 });
  });
});

describe('an unreadable ahem:settings beside goals', () => {
  it('opens onboarded, with the default settings and a notice', async () => {
    const { device } = await relaunchWithCorruptValue('ahem:settings', truncateEnvelope);

    expect(device.state).toMatchObject({
      loadStatus: 'ready',
      settings: { ...DEFAULT_SETTINGS, onboarded: true },
      corruptRecordNames: ['settings'],
      statistics: buildStatistics(sessions),
      progress: { rankIndex: 3, bestStreak: 14, celebratedRankIndex: 3 },
    });
  });

  it('is copied to a recovery key', async () => {
    const { device, corruptValue } = await relaunchWithCorruptValue('ahem:settings', truncateEnvelope);

    expect(listRecoveryValues(device)).toEqual([corruptValue]);
  });

  it('is reported only once', async () => {
    const { device } = await relaunchWithCorruptValue('ahem:settings', truncateEnvelope);

    await device.relaunchAt('2027-02-10 11:00');

    expect(device.state).toMatchObject({ settings: { onboarded: true }, corruptRecordNames: [] });
  });
});

it('keeps a recovery copy of each of two corrupt values of one key', async () => {
  const { device, corruptValue } = await relaunchWithCorruptValue('ahem:goals', (rawValue) =>
    rawValue.slice(0, -1),
  );
  const secondValue = corruptValue.slice(0, -1);
  await device.services.storage.setItem('ahem:goals', secondValue);

  await device.launch();

  expect(listRecoveryValues(device)).toEqual([corruptValue, secondValue]);
});

it('opens with a corrupt ahem:nudges on a full disk', async () => {
  const device = await createOnboardedDevice({ sessions });
  await device.services.storage.setItem('ahem:nudges', '{');
  device.services.storage.capacityBytes = 0;

  await device.launch();

  expect(device.state).toMatchObject({ loadStatus: 'ready', writeFailure: null });
  expect(takeLoggedErrors()).toContain('Writing the line history failed');
});

it('keeps a goal whose colorIndex is invalid, with the first color', async () => {
  const { device } = await relaunchWithCorruptValue(
    'ahem:goals',
    editData((data) => (data.goals[1].colorIndex = GOAL_COLOR_COUNT)),
  );

  expect(device.state.goalList.goals[1]).toMatchObject({ title: 'Tax return', colorIndex: 0 });
});
