import { findGoalTitle } from '@/domain/goals/goals';
import { findUncelebratedRankIndex } from '@/domain/progress/progress';
import { buildStatistics } from '@/domain/progress/statistics';
import { INITIAL_USER_DATA } from '@/domain/userData';
import { AppProcess } from '@/test/support/appProcess';
import { buildGoal, buildStreakSessions, GOAL_ID } from '@/test/support/builders';
import { configureDeviceTests, launchOnboardedDevice, TestDevice } from '@/test/support/testDevice';

import { interruptAfterEachWrite } from './interruptAfterEachWrite';

configureDeviceTests();

/** Two focused dates in January, and a session that started on 02-01 at 10:00. */
async function prepareRunningSession() {
  const sessions = buildStreakSessions('2027-01-31', 2);
  const device = await launchOnboardedDevice({ localTime: '2027-02-01 10:00', sessions });
  await device.startTimer(25);
  return device;
}

function finishSession(device: TestDevice) {
  device.setTime('2027-02-01 10:25');
  device.services.lifecycle.setForeground(true);
}

function expectThirdSessionCreditedOnce(device: TestDevice) {
  const { statistics, progress } = device.state;
  expect(device.listStoredSessions()).toHaveLength(3);
  expect(statistics).toEqual(buildStatistics(device.listStoredSessions()));
  expect(statistics.minutesByGoalId).toEqual({ [GOAL_ID]: 75 });
  expect(device.state).toMatchObject({
    timer: { activeSession: null, pendingCompletion: { localDate: '2027-02-01' } },
    journal: [],
    progress: { bestStreak: 3 },
  });
  expect(findUncelebratedRankIndex(progress)).toBe(1);
}

it('credits an interrupted completion once, and keeps its completion screen and Celebration', async () => {
  const writeCount = await interruptAfterEachWrite({
    prepare: prepareRunningSession,
    operate: finishSession,
    verify: expectThirdSessionCreditedOnce,
  });

  expect(writeCount).toBe(4);
});

it.each([1, 2, 3])(
  'credits once when the launch that follows a kill after %i writes is interrupted too',
  async (firstWriteCount) => {
    await interruptAfterEachWrite({
      async prepare() {
        const device = await prepareRunningSession();
        device.process.writeBudget = firstWriteCount;
        finishSession(device);
        await device.flushTasks();
        device.process = new AppProcess(device.services);
        return device;
      },
      operate() {},
      verify: expectThirdSessionCreditedOnce,
    });
  },
);

it('credits each of two sessions once when the second ends before the journal is emptied', async () => {
  await interruptAfterEachWrite({
    async prepare() {
      const device = await prepareRunningSession();
      device.process.writeBudget = 3;
      finishSession(device);
      await device.flushTasks();
      device.process = new AppProcess(device.services);
      // Runs when the load sets the state, which is before the writer empties the journal.
      const unsubscribe = device.process.store.state.subscribe(({ loadStatus }) => {
        if (loadStatus !== 'ready') return;
        unsubscribe();
        device.actions.startTimer(GOAL_ID, 5);
        device.setTime('2027-02-01 10:30');
      });
      return device;
    },
    operate() {},
    verify(device, writeCount) {
      expect(device.state.statistics.minutesByGoalId).toEqual({ [GOAL_ID]: writeCount === 0 ? 75 : 80 });
      expect(device.state.statistics).toEqual(buildStatistics(device.listStoredSessions()));
    },
  });
});

it('stores an interrupted Give up once, or keeps the session running if nothing was written', async () => {
  const writeCount = await interruptAfterEachWrite({
    prepare: prepareRunningSession,
    operate: (device) => device.actions.giveUpTimer(),
    async verify(device, writeCount) {
      const isRunning = writeCount === 0;
      const abandonedSessions = device
        .listStoredSessions()
        .filter((session) => session.status === 'abandoned');
      expect(abandonedSessions).toHaveLength(isRunning ? 0 : 1);
      expect(device.state.timer.activeSession !== null).toBe(isRunning);
      expect(await device.listPendingTimes('completion')).toHaveLength(isRunning ? 1 : 0);
      expect(device.state.statistics.minutesByGoalId).toEqual({ [GOAL_ID]: 50 });
    },
  });

  expect(writeCount).toBeGreaterThanOrEqual(3);
});

it('ends with exactly one goal after an interrupted onboarding, repeated where needed', async () => {
  const writeCount = await interruptAfterEachWrite({
    async prepare() {
      const device = new TestDevice();
      await device.launch();
      return device;
    },
    operate: (device) => device.actions.completeOnboarding('Study for exam', { characterId: 'ceo' }),
    verify(device) {
      if (!device.state.settings.onboarded)
        device.actions.completeOnboarding('Study for exam', { characterId: 'ceo' });
      expect(device.state.goalList.goals).toMatchObject([{ title: 'Study for exam' }]);
      expect(device.state.settings).toMatchObject({ onboarded: true, characterId: 'ceo' });
    },
  });

  expect(writeCount).toBeGreaterThanOrEqual(2);
});

it('deletes a goal in one write, and keeps its sessions', async () => {
  const writeCount = await interruptAfterEachWrite({
    prepare: prepareRunningSession,
    operate: (device) => device.actions.deleteGoal(GOAL_ID),
    verify(device, writeCount) {
      const expectedGoal = writeCount === 0 ? buildGoal() : buildGoal({ title: '', deleted: true });
      expect(device.state.goalList.goals).toEqual([expectedGoal]);
      expect(JSON.stringify(device.getStoredValues()).includes('Study for exam')).toBe(writeCount === 0);
      expect(device.listStoredSessions()).toHaveLength(2);
    },
  });

  expect(writeCount).toBe(1);
});

it('keeps everything or nothing after an interrupted Erase', async () => {
  let initialValues = {};

  const writeCount = await interruptAfterEachWrite({
    prepare: prepareRunningSession,
    operate(device) {
      initialValues = device.getStoredValues();
      return device.actions.eraseAllData();
    },
    async verify(device, writeCount) {
      if (writeCount === 0) return expect(device.getStoredValues()).toEqual(initialValues);
      expect(device.getStoredValues()).toEqual({});
      expect(device.state).toEqual({ ...device.state, ...INITIAL_USER_DATA, loadStatus: 'ready' });
      expect(await device.services.notifier.listPending()).toEqual([]);
      expect(device.services.lockScreenTimer.shownState).toBeNull();
    },
  });

  expect(writeCount).toBe(Object.keys(initialValues).length + 2);
});

it('never stores a session without its new goal after an interrupted Start', async () => {
  const goalTitles = new Set();

  await interruptAfterEachWrite({
    prepare: launchOnboardedDevice,
    operate: ({ actions }) => actions.startTimer(actions.addGoal('Tax return'), 25),
    verify({ state: { timer, goalList } }) {
      if (timer.activeSession !== null)
        goalTitles.add(findGoalTitle(goalList.goals, timer.activeSession.goalId));
    },
  });

  expect(goalTitles).toEqual(new Set(['Tax return']));
});
