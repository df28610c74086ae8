import { getLineId } from '@/domain/characters/lines';
import { buildStatistics } from '@/domain/progress/statistics';
import { formatCountdown } from '@/domain/sessions/countdown';
import { getRemainingMs } from '@/domain/sessions/session';
import { migrateFields } from '@/store/persistence/migrations';
import { SESSIONS_KEY_PREFIX } from '@/store/persistence/recordDefinitions';
import fixture from '@/test/fixtures/storage-format-1.json';
import { AppProcess } from '@/test/support/appProcess';
import { configureDeviceTests, TestDevice } from '@/test/support/testDevice';

import { interruptAfterEachWrite } from './interruptAfterEachWrite';

configureDeviceTests();

// These tests compare with `toMatchObject`, because later formats add fields.
const { dayStats, minutesByGoalId } = fixture['ahem:statistics'].data;
const focusData = fixture['ahem:focus'].data;
const pausedSession = focusData.activeSession;
/** Ends on 02-02 at 09:47. */
const runningSession = { ...pausedSession, status: 'running', pausedAt: null };
const finishedSessions = [
  ...fixture['ahem:sessions:2027-01'].data.sessions,
  ...fixture['ahem:sessions:2027-02'].data.sessions,
];
const NO_NOTICE = { loadStatus: 'ready', corruptRecordNames: [], writeFailure: null };

async function createFixtureDevice(activeSession: object | null, localTime = '2027-02-02 10:00') {
  const device = new TestDevice(localTime);
  const records = { ...fixture, 'ahem:focus': { formatVersion: 1, data: { ...focusData, activeSession } } };
  for (const [key, value] of Object.entries(records)) {
    await device.services.storage.setItem(key, JSON.stringify(value));
  }
  return device;
}

async function launchWithFixture(activeSession: object | null = pausedSession, localTime?: string) {
  const device = await createFixtureDevice(activeSession, localTime);
  await device.launch();
  return device;
}

describe.each([
  ['a paused session', pausedSession],
  ['a running session', runningSession],
  ['only an undismissed completion', null],
])('data of format 1 with %s', (_, activeSession) => {
  const LAUNCH_TIME = '2027-02-02 09:30';

  function expectAllFixtureData(device: TestDevice) {
    expect(device.state).toMatchObject({
      ...NO_NOTICE,
      settings: fixture['ahem:settings'].data,
      goalList: fixture['ahem:goals'].data,
      timer: { activeSession, pendingCompletion: focusData.pendingCompletion, lastPlannedMinutes: 45 },
      journal: [],
      progress: {
        bestStreak: 2,
        rankIndex: 1,
        celebratedRankIndex: 0,
        lastCompletedAt: focusData.lastCompletedAt,
      },
      handledResponseIds: focusData.handledResponseIds,
      statistics: { dayStats, minutesByGoalId },
    });
    expect(device.listStoredSessions()).toMatchObject(finishedSessions);
  }

  it('opens whole, with no notice', async () => {
    expectAllFixtureData(await launchWithFixture(activeSession, LAUNCH_TIME));
  });

  it('gets no recovery copy', async () => {
    const device = await launchWithFixture(activeSession, LAUNCH_TIME);

    expect(Object.keys(device.getStoredValues()).filter((key) => key.startsWith('ahem:recovery:'))).toEqual(
      [],
    );
  });

  it('loses nothing to a kill at any write of the first launch', async () => {
    const writeCount = await interruptAfterEachWrite({
      async prepare() {
        const device = await createFixtureDevice(activeSession, LAUNCH_TIME);
        device.process = new AppProcess(device.services);
        return device;
      },
      operate() {},
      verify: expectAllFixtureData,
    });

    expect(writeCount).toBeGreaterThanOrEqual(3);
  });
});

describe('data of format 1', () => {
  it('gives the same statistics when they are rebuilt from the sessions', async () => {
    const device = await createFixtureDevice(pausedSession);
    await device.services.storage.multiRemove(['ahem:statistics']);

    await device.launch();

    expect(device.state).toMatchObject({ ...NO_NOTICE, statistics: { dayStats, minutesByGoalId } });
    expect(Object.keys(device.state.statistics.dayStats)).toEqual(Object.keys(dayStats));
  });

  it('keeps the remaining time of the paused session', async () => {
    const { state } = await launchWithFixture();

    expect(formatCountdown(getRemainingMs(state.timer.activeSession!, state.now))).toBe('30:00');
  });

  it('keeps the alert of a running session', async () => {
    const device = await launchWithFixture(runningSession, '2027-02-02 09:30');

    expect(await device.listPendingTimes('completion')).toEqual(['2027-02-02 09:47']);
  });

  it('keeps the history of the sent nudges, with the id of each text', async () => {
    const [firstNudge, secondNudge] = fixture['ahem:nudges'].data.scheduledNudges;

    const { state } = await launchWithFixture();

    expect(state.scheduledNudges.slice(0, 2)).toMatchObject([
      {
        ...firstNudge,
        lineId: getLineId('Start, or the family chat gets the photo. You know the one. The recital.'),
      },
      { ...secondNudge, lineId: getLineId('You don’t need a new notebook. I’ve seen the graveyard.') },
    ]);
  });

  it('credits a session that ended before the upgrade once, after a kill at any write of the first actions', async () => {
    const writeCount = await interruptAfterEachWrite({
      async prepare() {
        const device = await createFixtureDevice(runningSession);
        device.process = new AppProcess(device.services);
        return device;
      },
      async operate({ actions }) {
        await actions.loadData();
        await actions.retryWrites();
        actions.dismissCompletion();
        actions.updateSettings({ dayStartHour: 4 });
        actions.startTimer(fixture['ahem:goals'].data.goals[0]!.id, 25);
      },
      verify(device) {
        const sessions = device.listStoredSessions();
        expect(sessions).toMatchObject([
          ...finishedSessions,
          { id: runningSession.id, creditedMin: 45, localDate: '2027-02-02' },
        ]);
        expect(device.state).toMatchObject({
          ...NO_NOTICE,
          settings: fixture['ahem:settings'].data,
          goalList: { goals: fixture['ahem:goals'].data.goals },
          progress: { bestStreak: 3, rankIndex: 1, celebratedRankIndex: 0 },
          statistics: { dayStats: { ...dayStats, '2027-02-02': { minutes: 45, sessions: 1 } } },
        });
      },
    });

    expect(writeCount).toBeGreaterThanOrEqual(8);
  });
});

it('gives the undeleted goals of format 1 the colors in turn', () => {
  const goals = Array.from({ length: 10 }, (_, index) => ({ deleted: index === 1 }));

  const migratedGoals = migrateFields('goals', { goals }, 1).goals.filter((goal) => !goal.deleted);

  expect(migratedGoals.map((goal) => goal.colorIndex)).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 0]);
});

describe('the backfill of the last dates', () => {
  const listMonthReads = (device: TestDevice) =>
    device.process.calls.filter(
      ({ name, argument }) => name === 'storage.getItem' && String(argument).startsWith(SESSIONS_KEY_PREFIX),
    );

  it('finds the dates that the sessions have', async () => {
    const device = await launchWithFixture();

    await device.actions.backfillLastDates();

    expect(device.state.statistics.lastDateByGoalId).toEqual(
      buildStatistics(finishedSessions).lastDateByGoalId,
    );
  });

  it('is no part of a launch', async () => {
    // The first launch moves the journal into its month.
    const device = await launchWithFixture();

    await device.launch();

    expect(listMonthReads(device)).toEqual([]);
  });

  it('reads no older month than the undeleted goals need', async () => {
    const device = await launchWithFixture();
    await device.launch();
    const [examGoal, , spanishGoal] = device.state.goalList.goals;
    [examGoal, spanishGoal].forEach((goal) => device.actions.deleteGoal(goal.id));

    await device.actions.backfillLastDates();

    expect(listMonthReads(device)).toMatchObject([{ argument: 'ahem:sessions:2027-02' }]);
  });

  it('is not repeated after a relaunch', async () => {
    const device = await launchWithFixture();
    await device.actions.backfillLastDates();
    await device.relaunchAt('2027-02-02 11:00');

    await device.actions.backfillLastDates();

    expect(listMonthReads(device)).toEqual([]);
  });
});
