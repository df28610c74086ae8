import { findUncelebratedRankIndex } from '@/domain/progress/progress';
import { buildStatistics } from '@/domain/progress/statistics';
import { buildGoal, buildStreakSessions, GOAL_ID } from '@/test/support/builders';
import {
  configureDeviceTests,
  launchOnboardedDevice,
  takeLoggedErrors,
  type TestDevice,
} from '@/test/support/testDevice';

configureDeviceTests();

const MONTH_KEY = 'ahem:sessions:2027-02';
const goals = [buildGoal(), buildGoal({ id: 'taxes', title: 'Tax return' })];
const sessions = buildStreakSessions('2027-02-09', 14);

function truncateValue(rawValue: string) {
  return rawValue.slice(0, -20);
}

function editData(edit: (data: any) => unknown) {
  return (rawValue: string) => {
    const json = JSON.parse(rawValue);
    edit(json.data);
    return JSON.stringify(json);
  };
}

async function relaunchWithDamage(key: string, damageValue: (rawValue: string) => string) {
  const device = await launchOnboardedDevice({ goals, sessions, settings: { characterId: 'boss' } });
  await device.kill();
  const corruptRecord = damageValue(device.getStoredValues()[key]!);
  await device.services.storage.setItem(key, corruptRecord);
  const storedValues = device.getStoredValues();
  await device.launch();
  return { device, corruptRecord, storedValues };
}

function listRecoveryValues(device: TestDevice) {
  return Object.entries(device.getStoredValues())
    .filter(([key]) => key.startsWith('ahem:recovery:'))
    .map(([, value]) => value);
}

describe.each(['ahem:settings', 'ahem:goals', 'ahem:focus'])('truncated JSON in %s', (key) => {
  it('is reported and leads to no write', async () => {
    const { device, storedValues } = await relaunchWithDamage(key, truncateValue);

    await device.actions.loadData();

    expect(device.state.loadStatus).toBe('unreadableData');
    expect(device.getStoredValues()).toEqual(storedValues);
  });

  it('is copied to a recovery key when the user continues with the rest', async () => {
    const { device, corruptRecord } = await relaunchWithDamage(key, truncateValue);

    await device.actions.loadReadableData();

    expect(listRecoveryValues(device)).toEqual([corruptRecord]);
    expect(device.state).toMatchObject({
      loadStatus: 'ready',
      statistics: buildStatistics(sessions),
      progress: { rankIndex: 3, bestStreak: 14, celebratedRankIndex: 3 },
    });
  });

  it('is reported only once', async () => {
    const { device } = await relaunchWithDamage(key, truncateValue);
    await device.actions.loadReadableData();

    await device.relaunchAt('2027-02-10 11:00');

    expect(device.state).toMatchObject({ loadStatus: 'ready', corruptRecordNames: [] });
  });
});

it.each(['', 'null', '[]', '{"data":{}}', '{"formatVersion":0,"data":{}}', '{"formatVersion":1}'])(
  'reports the stored value "%s" as unreadable',
  async (rawValue) => {
    const { device } = await relaunchWithDamage('ahem:goals', () => rawValue);

    expect(device.state.loadStatus).toBe('unreadableData');
  },
);

it.each(['ahem:statistics', 'ahem:nudges'])(
  'rebuilds a truncated %s, with a notice and a copy',
  async (key) => {
    const { device, corruptRecord } = await relaunchWithDamage(key, truncateValue);

    expect(device.state).toMatchObject({ hasRecoveryNotice: true, statistics: buildStatistics(sessions) });
    expect(listRecoveryValues(device)).toEqual([corruptRecord]);
    expect(JSON.parse(device.getStoredValues()[key]!).formatVersion).toBe(1);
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

describe('one invalid entry', () => {
  const damageFirstGoal = editData((data) => (data.goals[0].createdAt = 7));

  it('among the goals does not block the others', async () => {
    const { device } = await relaunchWithDamage('ahem:goals', damageFirstGoal);

    expect(device.state).toMatchObject({ hasRecoveryNotice: true, goalList: { goals: [goals[1]] } });
  });

  it('is still in a recovery key after its own key is written again', async () => {
    const { device, corruptRecord } = await relaunchWithDamage('ahem:goals', damageFirstGoal);

    device.actions.addGoal('Practice guitar');
    await device.flushTasks();

    expect(listRecoveryValues(device)).toEqual([corruptRecord]);
  });

  it('among the settings resets only that setting', async () => {
    const { device } = await relaunchWithDamage(
      'ahem:settings',
      editData((data) => (data.frequency = 5)),
    );

    expect(device.state.settings).toMatchObject({ frequency: 4, characterId: 'boss', onboarded: true });
  });

  it.each([
    ['too short', { windowEnd: '09:30' }],
    ['too short once its invalid start is reset', { windowStart: '25:00', windowEnd: '10:00' }],
  ])('in a window that is %s resets only the window', async (_, window) => {
    const { device } = await relaunchWithDamage(
      'ahem:settings',
      editData((data) => Object.assign(data, window)),
    );

    expect(device.state.settings).toMatchObject({
      windowStart: '09:00',
      windowEnd: '22:00',
      characterId: 'boss',
      onboarded: true,
    });
  });

  it('among the day statistics leads to a rebuild', async () => {
    const { device } = await relaunchWithDamage(
      'ahem:statistics',
      editData((data) => (data.dayStats['2027-02-09'].minutes = -1)),
    );

    expect(device.state.statistics).toEqual(buildStatistics(sessions));
  });

  it.each(['rankIndex', 'celebratedRankIndex'])('in %s repeats no Celebration', async (field) => {
    const { device } = await relaunchWithDamage(
      'ahem:focus',
      editData((data) => (data[field] = 99)),
    );

    expect(device.state.progress.rankIndex).toBe(3);
    expect(findUncelebratedRankIndex(device.state.progress)).toBeNull();
  });

  it("among a month's sessions is copied before the month is written again", async () => {
    const { device, corruptRecord } = await relaunchWithDamage(
      MONTH_KEY,
      editData((data) => (data.sessions[0].status = 'unknown')),
    );

    await device.completeTimer(25);

    expect(device.listStoredSessions()).toHaveLength(14);
    expect(listRecoveryValues(device)).toEqual([corruptRecord]);
    expect(device.state.hasRecoveryNotice).toBe(true);
  });
});

describe('a truncated month', () => {
  it('is not overwritten while its recovery copy cannot be written', async () => {
    const { device, corruptRecord } = await relaunchWithDamage(MONTH_KEY, truncateValue);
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

    expect(device.getStoredValues()[MONTH_KEY]).toBe(corruptRecord);
    expect(takeLoggedErrors()).toContain('Writing user data failed');
  });

  it('keeps its focused dates after a later completion is interrupted', async () => {
    const { device } = await relaunchWithDamage(MONTH_KEY, truncateValue);
    await device.completeTimer(25);
    await device.startTimer(25);
    device.process.writeBudget = 1;
    await device.resumeAt('2027-02-10 11:00');

    await device.launch();

    expect(Object.keys(device.state.statistics.dayStats)).toHaveLength(15);
    expect(device.state.statistics.minutesByGoalId).toEqual({ [GOAL_ID]: 16 * 25 });
  });
});
