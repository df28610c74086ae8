import { launchWithCommitment } from '@/test/support/launchWithCommitment';
import { addMinutes, buildStreakSessions, parseLocalTime } from '@/test/support/builders';
import { listPendingNudges } from '@/test/support/pendingNudges';
import { configureDeviceTests, launchOnboardedDevice, type TestDevice } from '@/test/support/testDevice';

configureDeviceTests();

const listOutcomes = (device: TestDevice) =>
  device.state.commitments.outcomes.map(({ isKept }) => (isKept ? 'kept' : 'broken'));

describe('a promise for 20:00', () => {
  it.each([
    ['kept', '14:35'],
    ['kept', '20:15'],
    ['broken', '20:16'],
  ])('is %s by a session that starts at %s and ends after a kill', async (expectedOutcome, startTime) => {
    const device = await launchWithCommitment();
    await device.relaunchAt(`2027-02-10 ${startTime}`);
    await device.startTimer(25);

    await device.relaunchAt('2027-02-12 09:00');

    expect(listOutcomes(device)).toEqual([expectedOutcome]);
  });

  it('is broken on its own date when the app is next opened days later', async () => {
    const device = await launchWithCommitment();

    await device.relaunchAt('2027-02-14 09:00');

    expect(device.state.commitments).toEqual({
      pending: null,
      outcomes: [{ dueAt: '2027-02-11T01:00:00.000Z', date: '2027-02-10', isKept: false }],
    });
  });

  it('is broken when a session that started in time is given up', async () => {
    const device = await launchWithCommitment();
    await device.resumeAt('2027-02-10 20:00');
    await device.startTimer(25);
    await device.resumeAt('2027-02-10 20:20');

    device.actions.giveUpTimer();

    expect(listOutcomes(device)).toEqual(['broken']);
  });

  it('is kept when a session that started in time is paused and completed later', async () => {
    const device = await launchWithCommitment();
    await device.resumeAt('2027-02-10 20:00');
    await device.startTimer(25);
    device.actions.pauseTimer();
    await device.relaunchAt('2027-02-10 21:00');

    device.actions.resumeTimer();
    await device.resumeAt('2027-02-10 22:00');

    expect(listOutcomes(device)).toEqual(['kept']);
  });

  it.each([
    ['kept', '20:15'],
    ['broken', '20:16'],
  ])('that is made during a pause is %s by Resume at %s', async (expectedOutcome, resumeTime) => {
    const device = await launchOnboardedDevice();
    await device.startTimer(25);
    device.actions.pauseTimer();
    device.actions.makeCommitment(parseLocalTime('2027-02-10 20:00'));
    await device.relaunchAt(`2027-02-10 ${resumeTime}`);

    device.actions.resumeTimer();
    await device.resumeAt('2027-02-10 21:00');

    expect(listOutcomes(device)).toEqual([expectedOutcome]);
  });

  it('cannot be withdrawn once it is due', async () => {
    const device = await launchWithCommitment();
    device.setTime('2027-02-10 20:00');

    device.actions.withdrawCommitment();

    expect(device.state.commitments.pending).not.toBeNull();
  });

  it.each([
    [[], '19:59'],
    [['broken'], '20:00'],
  ])('leaves the outcomes %j when it is changed at %s', async (expectedOutcomes, time) => {
    const device = await launchWithCommitment();
    device.setTime(`2027-02-10 ${time}`);

    device.actions.makeCommitment(parseLocalTime('2027-02-10 21:00'));

    expect(listOutcomes(device)).toEqual(expectedOutcomes);
  });

  it('keeps its instant after a flight, and names the new local time', async () => {
    const device = await launchWithCommitment();

    device.services.clock.timeZone = 'America/Los_Angeles';
    await device.resumeAt('2027-02-10 14:00');

    expect((await listPendingNudges(device))[0]).toMatchObject({
      localTime: '2027-02-10 17:00',
      values: { time: expect.stringMatching(/^5:00\sPM$/) },
    });
  });

  it('is withdrawn when a flight moves it into the next date', async () => {
    const device = await launchWithCommitment();

    device.services.clock.timeZone = 'Europe/London';
    await device.resumeAt('2027-02-10 19:00');

    expect(device.state.commitments).toEqual({ pending: null, outcomes: [] });
  });

  it.each(['2027-02-09 19:30', '2017-02-10 10:00'])(
    'is withdrawn when the clock is set back to %s',
    async (time) => {
      const device = await launchWithCommitment();

      await device.relaunchAt(time);

      expect(device.state.commitments).toEqual({ pending: null, outcomes: [] });
    },
  );

  it('is not made on a focused day', async () => {
    const device = await launchWithCommitment('20:00', { sessions: buildStreakSessions('2027-02-10', 1) });

    expect(device.state.commitments.pending).toBeNull();
  });
});

it('withdraws a promise for 01:00 when the day start moves from 04:00 to midnight', async () => {
  const device = await launchOnboardedDevice({ settings: { dayStartHour: 4 } });
  device.actions.makeCommitment(parseLocalTime('2027-02-11 01:00'));

  device.actions.updateSettings({ dayStartHour: 0 });

  expect(device.state.commitments).toEqual({ pending: null, outcomes: [] });
});

it('stores the last 100 outcomes', async () => {
  const device = await launchOnboardedDevice();
  const dueTimes = Array.from({ length: 101 }, (_, index) => addMinutes(device.state.now, index + 1));
  for (const dueAt of dueTimes) {
    device.actions.makeCommitment(dueAt);
    device.setTime(dueAt);
  }

  await device.relaunchAt('2027-02-10 15:00');

  expect(device.state.commitments.outcomes.map(({ dueAt }) => new Date(dueAt))).toEqual(dueTimes.slice(1));
});

it("closes the promise sheet on a nudge's Resume", async () => {
  const device = await launchOnboardedDevice();
  await device.startTimer(25);
  device.actions.pauseTimer();
  await device.flushTasks();
  const [firstNudge, secondNudge] = device.setTime('2027-02-10 15:00');
  device.services.notifier.respond(firstNudge, 'postpone');
  expect(device.state.openSheet).toBe('commitment');

  device.services.notifier.respond(secondNudge, 'quickStart');

  expect(device.state.openSheet).toBeNull();
});
