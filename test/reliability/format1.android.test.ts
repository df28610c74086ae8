import { formatCountdown } from '@/domain/sessions/countdown';
import { getRemainingMs } from '@/domain/sessions/session';
import fixture from '@/test/fixtures/storage-format-1.json';
import { configureDeviceTests, TestDevice } from '@/test/support/testDevice';

configureDeviceTests();

const { dayStats, minutesByGoalId } = fixture['ahem:statistics'].data;

async function launchWithFixture(omittedKey?: string) {
  const device = new TestDevice('2027-02-02 10:00');
  for (const [key, value] of Object.entries(fixture)) {
    if (key !== omittedKey) await device.services.storage.setItem(key, JSON.stringify(value));
  }
  await device.launch();
  return device;
}

describe('data of format 1', () => {
  it('opens with no notice and no recovery copy', async () => {
    const device = await launchWithFixture();

    expect(device.state).toMatchObject({
      loadStatus: 'ready',
      corruptRecordNames: [],
      writeFailure: null,
    });
    expect(Object.keys(device.getStoredValues())).toEqual(Object.keys(fixture));
  });

  it('keeps the settings, the goals, the progress and the statistics', async () => {
    const { state } = await launchWithFixture();

    expect(state).toMatchObject({
      settings: fixture['ahem:settings'].data,
      goalList: fixture['ahem:goals'].data,
      focus: { ...fixture['ahem:focus'].data, journal: [] },
      statistics: { dayStats, minutesByGoalId },
    });
  });

  it('keeps every finished session', async () => {
    const device = await launchWithFixture();

    expect(device.listStoredSessions()).toEqual([
      ...fixture['ahem:sessions:2027-01'].data.sessions,
      ...fixture['ahem:sessions:2027-02'].data.sessions,
    ]);
  });

  it('gives the same statistics when they are rebuilt from the sessions', async () => {
    const { state } = await launchWithFixture('ahem:statistics');

    expect(state.statistics).toEqual({ dayStats, minutesByGoalId });
    expect(state.hasRecoveryNotice).toBe(false);
  });

  it('keeps the remaining time of the paused session', async () => {
    const { state } = await launchWithFixture();

    expect(formatCountdown(getRemainingMs(state.timer.activeSession!, state.now))).toBe('30:00');
  });

  it('keeps the history of the sent nudges', async () => {
    const { state } = await launchWithFixture();

    expect(state.scheduledNudges.slice(0, 2)).toEqual(
      fixture['ahem:nudges'].data.scheduledNudges.slice(0, 2),
    );
  });
});
