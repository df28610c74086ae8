import { findUncelebratedRankIndex } from '@/domain/progress/progress';
import { countFocusedDays, getCurrentStreak } from '@/domain/progress/streak';
import { formatCountdown } from '@/domain/sessions/countdown';
import { getRemainingMs } from '@/domain/sessions/session';
import { CHARACTER_SCRIPTS } from '@/locales/characters';
import { buildGoal, buildStreakSessions, GOAL_ID } from '@/test/support/builders';
import { configureDeviceTests, launchOnboardedDevice, type TestDevice } from '@/test/support/testDevice';

configureDeviceTests();

const ONE_SESSION_TODAY = { '2027-02-10': { minutes: 25, sessions: 1 } };

function getCountdown({ state }: TestDevice) {
  return formatCountdown(getRemainingMs(state.timer.activeSession!, state.now));
}

function getStreak({ state }: TestDevice) {
  return getCurrentStreak(state.statistics.dayStats, state.today);
}

describe('after a kill', () => {
  it('credits the date of endAt, with streak 0 and best streak 1 two days later', async () => {
    const device = await launchOnboardedDevice({ localTime: '2027-02-10 20:00' });
    await device.startTimer(25);

    await device.relaunchAt('2027-02-12 09:00');

    expect(device.state.statistics.dayStats).toEqual(ONE_SESSION_TODAY);
    expect([getStreak(device), device.state.progress.bestStreak]).toEqual([0, 1]);
  });

  it('continues a running session with one alert', async () => {
    const device = await launchOnboardedDevice();
    await device.startTimer(25);

    await device.relaunchAt('2027-02-10 10:12');

    expect(getCountdown(device)).toBe('13:00');
    expect(await device.listPendingTimes('completion')).toEqual(['2027-02-10 10:25']);
  });

  it('shows the completion screen until it is dismissed', async () => {
    const device = await launchOnboardedDevice();
    await device.completeTimer(25);

    await device.relaunchAt('2027-02-10 11:00');
    expect(device.state.timer.pendingCompletion).toMatchObject({ creditedMin: 25 });

    device.actions.dismissCompletion();
    await device.relaunchAt('2027-02-10 12:00');
    expect(device.state.timer.pendingCompletion).toBeNull();
  });

  it('shows a Celebration until it is dismissed', async () => {
    const device = await launchOnboardedDevice({ sessions: buildStreakSessions('2027-02-09', 2) });
    await device.completeTimer(25);

    await device.relaunchAt('2027-02-10 11:00');
    expect(findUncelebratedRankIndex(device.state.progress)).toBe(1);

    device.actions.dismissCelebration(1);
    await device.relaunchAt('2027-02-10 12:00');
    expect(findUncelebratedRankIndex(device.state.progress)).toBeNull();
  });

  it('remembers the last duration and goal', async () => {
    const device = await launchOnboardedDevice({ goals: [buildGoal(), buildGoal({ id: 'taxes' })] });
    device.actions.startTimer('taxes', 45);
    device.actions.giveUpTimer();

    await device.relaunchAt('2027-02-10 11:00');

    expect([device.state.goalList.selectedGoalId, device.state.timer.lastPlannedMinutes]).toEqual([
      'taxes',
      45,
    ]);
  });

  it('keeps the date of a credited session in a new time zone', async () => {
    const device = await launchOnboardedDevice({ localTime: '2027-02-10 20:00' });
    await device.completeTimer(25);

    device.services.clock.timeZone = 'Asia/Tokyo';
    await device.launch();

    expect(device.state.statistics.dayStats).toEqual(ONE_SESSION_TODAY);
  });
});

describe('a running session', () => {
  it('has the right time in the state before the resume event returns', async () => {
    const device = await launchOnboardedDevice();
    await device.startTimer(60);
    await device.setForeground(false);
    device.setTime('2027-02-10 10:10');

    device.services.lifecycle.setForeground(true);

    expect(getCountdown(device)).toBe('50:00');
  });

  it('completes when the clock jumps over its end between two ticks', async () => {
    const device = await launchOnboardedDevice();
    await device.startTimer(25);
    await device.resumeAt('2027-02-10 10:24:59');

    device.setTime('2027-02-10 10:25:02');
    await jest.advanceTimersByTimeAsync(1000);

    expect(device.state.timer.pendingCompletion).toMatchObject({ status: 'completed' });
  });

  it('is credited once after a double tap on Start, when a tick and a resume both see its end', async () => {
    const device = await launchOnboardedDevice();
    device.actions.startTimer(GOAL_ID, 25);
    await device.startTimer(25);

    device.setTime('2027-02-10 10:25');
    jest.advanceTimersByTime(1000);
    await device.setForeground(true);

    expect(device.listStoredSessions()).toHaveLength(1);
    expect(device.state.statistics.dayStats).toEqual(ONE_SESSION_TODAY);
  });

  it('is saved as abandoned, with no credit, on Give up', async () => {
    const device = await launchOnboardedDevice();
    await device.startTimer(25);

    device.actions.giveUpTimer();
    await device.flushTasks();

    expect(device.listStoredSessions()).toMatchObject([{ status: 'abandoned', creditedMin: 0 }]);
    expect(device.state.statistics.dayStats).toEqual({});
  });

  it.each(['giveUpTimer', 'pauseTimer'] as const)('is credited when %s comes after endAt', async (action) => {
    const device = await launchOnboardedDevice();
    await device.startTimer(25);
    device.setTime('2027-02-10 10:26');

    device.actions[action]();

    expect(device.state.statistics.dayStats).toEqual(ONE_SESSION_TODAY);
  });
});

it('keeps 15:00 during a pause of 7 days, and credits 25 on the date that it ends', async () => {
  const device = await launchOnboardedDevice();
  await device.startTimer(25);
  await device.resumeAt('2027-02-10 10:10');
  device.actions.pauseTimer();

  await device.relaunchAt('2027-02-17 10:10');
  expect(getCountdown(device)).toBe('15:00');

  device.actions.resumeTimer();
  await device.resumeAt('2027-02-17 10:25');
  expect(device.state.statistics.dayStats).toEqual({ '2027-02-17': { minutes: 25, sessions: 1 } });
});

it('raises the focused days and the streak once for two sessions on one date', async () => {
  const device = await launchOnboardedDevice({ sessions: buildStreakSessions('2027-02-09', 1) });

  await device.completeTimer(25);
  await device.completeTimer(15);

  expect([countFocusedDays(device.state.statistics.dayStats), getStreak(device)]).toEqual([2, 2]);
});

it('destroys nothing when the app is opened with a wrong clock', async () => {
  const device = await launchOnboardedDevice({ sessions: buildStreakSessions('2027-02-09', 7) });

  await device.relaunchAt('2035-01-01 10:00');
  await device.relaunchAt('2001-01-01 10:00');
  await device.relaunchAt('2027-02-10 10:00');

  expect(getStreak(device)).toBe(7);
  expect(device.state.progress).toMatchObject({ rankIndex: 2, bestStreak: 7 });
});

it('shows no Celebration again after a late dismissal of a lower rank', async () => {
  const device = await launchOnboardedDevice({ sessions: buildStreakSessions('2027-02-09', 7) });

  device.actions.dismissCelebration(1);

  expect(findUncelebratedRankIndex(device.state.progress)).toBeNull();
});

it("lists a month's finished sessions in order, also one that is not stored yet", async () => {
  const device = await launchOnboardedDevice({ sessions: buildStreakSessions('2027-02-10', 2) });
  await device.startTimer(60);
  device.actions.giveUpTimer();
  await device.startTimer(15);
  device.setTime('2027-02-10 10:15');
  device.services.lifecycle.setForeground(true);

  const sessions = await device.actions.listMonthSessions('2027-02');

  expect(sessions.map((session) => session.creditedMin)).toEqual([25, 25, 0, 15]);
});

it.each([
  ['at its end', true, '10:25', 1],
  ['at its end with sound off', false, '10:25', 0],
  ['a minute after its alert', true, '10:26', 0],
])('for a session noticed %s (sound %s, %s) plays %i sounds', async (_, sound, time, expectedCount) => {
  const device = await launchOnboardedDevice({ settings: { sound } });
  await device.startTimer(25);

  await device.resumeAt(`2027-02-10 ${time}`);

  expect(device.services.feedback.soundCount).toBe(expectedCount);
});

it('uses every completion alert before one repeats', async () => {
  const device = await launchOnboardedDevice();
  const { completionAlerts } = CHARACTER_SCRIPTS.default;
  const bodies = [];

  while (bodies.length < completionAlerts.length) {
    await device.completeTimer(5);
    bodies.push(device.services.notifier.delivered.findLast(({ kind }) => kind === 'completion')?.body);
  }

  expect(new Set(bodies)).toEqual(new Set(completionAlerts));
});
