import { createGoals, generateHistory } from '@/dev/scenarios/generateHistory';
import { buildStatistics } from '@/domain/progress/statistics';
import { NEW_YORK } from '@/test/support/builders';
import { configureDeviceTests, createOnboardedDevice } from '@/test/support/testDevice';

configureDeviceTests();

const BYTES_PER_MB = 1024 * 1024;
const goals = createGoals(['Study for exam', 'Tax return', 'Practice guitar']);
const sessions = generateHistory({
  seed: 'capacity',
  today: '2027-02-10',
  timeZone: NEW_YORK,
  dayCount: 3650,
  goals,
  getSessionCount: () => 8,
});

describe('ten years of 8 sessions a day', () => {
  it("use under a quarter of the database and of Android's limit for one key", async () => {
    const { storage } = (await createOnboardedDevice({ goals, sessions })).services;

    const valueSizes = [...storage.values.values()].map((value) => Buffer.byteLength(value));

    expect(sessions).toHaveLength(29_200);
    expect(storage.getUsedBytes()).toBeLessThan(storage.capacityBytes / 4);
    expect(Math.max(...valueSizes)).toBeLessThan((2 * BYTES_PER_MB) / 4);
  });

  it('take a launch and a completion that use only the current month', async () => {
    const device = await createOnboardedDevice({ goals, sessions });

    await device.launch();
    await device.completeTimer(25);

    const monthKeys = device.process.calls
      .map((call) => call.argument)
      .filter((key) => String(key).startsWith('ahem:sessions:'));
    expect(new Set(monthKeys)).toEqual(new Set(['ahem:sessions:2027-02']));
    expect(device.state).toMatchObject({ writeFailure: null, journal: [], progress: { bestStreak: 3651 } });
  });

  it('are enough to rebuild the statistics', async () => {
    const device = await createOnboardedDevice({ goals, sessions });
    await device.services.storage.multiRemove(['ahem:statistics']);

    await device.launch();

    expect(device.state.statistics).toEqual(buildStatistics(sessions));
  });
});
