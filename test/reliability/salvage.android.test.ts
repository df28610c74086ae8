import { findUncelebratedRankIndex } from '@/domain/progress/progress';
import { buildStatistics } from '@/domain/progress/statistics';
import { configureDeviceTests, launchOnboardedDevice } from '@/test/support/testDevice';

import {
  editData,
  goals,
  listRecoveryValues,
  MONTH_KEY,
  relaunchWithCorruptValue,
  sessions,
} from './corruptValues';

configureDeviceTests();

describe('one invalid entry', () => {
  const corruptFirstGoal = editData((data) => (data.goals[0].id = 7));

  it('among the goals does not block the others', async () => {
    const { device } = await relaunchWithCorruptValue('ahem:goals', corruptFirstGoal);

    expect(device.state).toMatchObject({ corruptRecordNames: ['goals'], goalList: { goals: [goals[1]] } });
  });

  it('is still in a recovery key after its own key is written again', async () => {
    const { device, corruptValue } = await relaunchWithCorruptValue('ahem:goals', corruptFirstGoal);

    device.actions.addGoal('Practice guitar');
    await device.flushTasks();

    expect(listRecoveryValues(device)).toEqual([corruptValue]);
  });

  it('among the settings resets only that setting', async () => {
    const { device } = await relaunchWithCorruptValue(
      'ahem:settings',
      editData((data) => (data.frequency = 5)),
    );

    expect(device.state.settings).toMatchObject({ frequency: 4, characterId: 'boss', onboarded: true });
  });

  it.each([
    ['too short', { windowEnd: '09:30' }],
    ['too short once its invalid start is reset', { windowStart: '25:00', windowEnd: '10:00' }],
  ])('in a window that is %s resets only the window', async (_, window) => {
    const { device } = await relaunchWithCorruptValue(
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
    const { device } = await relaunchWithCorruptValue(
      'ahem:statistics',
      editData((data) => (data.dayStats['2027-02-09'].minutes = -1)),
    );

    expect(device.state.statistics).toEqual(buildStatistics(sessions));
  });

  it.each(['rankIndex', 'celebratedRankIndex'])('in %s repeats no Celebration', async (field) => {
    const { device } = await relaunchWithCorruptValue(
      'ahem:focus',
      editData((data) => (data.progress[field] = 99)),
    );

    expect(device.state.progress.rankIndex).toBe(3);
    expect(findUncelebratedRankIndex(device.state.progress)).toBeNull();
  });

  it("among a month's sessions is copied before the month is written again", async () => {
    const { device, corruptValue } = await relaunchWithCorruptValue(
      MONTH_KEY,
      editData((data) => (data.sessions[0].status = 'unknown')),
    );

    await device.completeTimer(25);

    expect(device.listStoredSessions()).toHaveLength(14);
    expect(listRecoveryValues(device)).toEqual([corruptValue]);
    expect(device.state.corruptRecordNames).toEqual(['sessions']);
  });
});

describe.each([
  ['ahem:goals', 'goals'],
  ['ahem:focus', 'focus'],
  [MONTH_KEY, 'sessions'],
])('%s without its last character', (key, recordName) => {
  /** The session runs when the value is truncated, and has ended by the next launch. */
  async function relaunchWithTruncatedValue() {
    const device = await launchOnboardedDevice({ goals, sessions });
    await device.startTimer(25);
    await device.kill();
    const corruptValue = device.getStoredValues()[key]!.slice(0, -1);
    await device.services.storage.setItem(key, corruptValue);
    await device.relaunchAt('2027-02-10 11:00');
    return { device, corruptValue };
  }

  it('loses no goal and no session', async () => {
    const { device } = await relaunchWithTruncatedValue();

    expect(device.state.goalList.goals).toEqual(goals);
    expect(device.listStoredSessions()).toMatchObject([...sessions, { localDate: '2027-02-10' }]);
  });

  it('is named in the notice', async () => {
    const { device } = await relaunchWithTruncatedValue();

    expect(device.state.corruptRecordNames).toEqual([recordName]);
  });

  it('is copied to a recovery key', async () => {
    const { device, corruptValue } = await relaunchWithTruncatedValue();

    expect(listRecoveryValues(device)).toEqual([corruptValue]);
  });
});

it('keeps a goal whose createdAt is invalid', async () => {
  const { device } = await relaunchWithCorruptValue(
    'ahem:goals',
    editData((data) => (data.goals[0].createdAt = 7)),
  );

  expect(device.state.goalList.goals).toEqual([{ ...goals[0], createdAt: null }, goals[1]]);
});

it('drops an unknown field, and reports no corruption', async () => {
  const { device } = await relaunchWithCorruptValue(
    'ahem:goals',
    editData((data) => (data.goals[0].note = 'unknown')),
  );

  expect([device.state.corruptRecordNames, device.state.goalList.goals]).toEqual([[], goals]);
});
