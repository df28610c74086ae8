import { getCurrentStreak } from '@/domain/progress/streak';
import { buildStreakSessions, parseLocalTime } from '@/test/support/builders';
import { configureDeviceTests, launchOnboardedDevice, type TestDevice } from '@/test/support/testDevice';

configureDeviceTests();

function readStreak({ state }: TestDevice) {
  return getCurrentStreak(state.statistics.dayStats, state.today);
}

function readWidget({ services }: TestDevice, localTime: string) {
  return services.widgetBridge.getSnapshot(parseLocalTime(localTime));
}

describe('with dayStartHour 4', () => {
  const launchAt = (localTime: string) => launchOnboardedDevice({ localTime, settings: { dayStartHour: 4 } });

  it('credits a session from 23:40 to 00:05 to the date of its start', async () => {
    const device = await launchAt('2027-02-10 23:40');

    await device.completeTimer(25);

    expect(device.listStoredSessions()).toMatchObject([{ localDate: '2027-02-10' }]);
  });

  it('dates a session that is given up at 01:00 to the previous calendar date', async () => {
    const device = await launchAt('2027-02-11 01:00');
    await device.startTimer(25);

    device.actions.giveUpTimer();
    await device.flushTasks();

    expect(device.listStoredSessions()).toMatchObject([{ localDate: '2027-02-10' }]);
  });

  it('rolls the widgets over at 04:00', async () => {
    const device = await launchAt('2027-02-10 23:40');

    await device.startTimer(25);

    expect(readWidget(device, '2027-02-11 03:59:59')?.todayDone).toBe(true);
    expect(readWidget(device, '2027-02-11 04:00')?.todayDone).toBe(false);
  });

  it('starts the next date at 04:00 in the foreground', async () => {
    const device = await launchAt('2027-02-11 03:59');
    expect(device.state.today).toBe('2027-02-10');

    await device.advanceMinutes(1);

    expect(device.state.today).toBe('2027-02-11');
  });
});

describe('a change to dayStartHour 4 at 01:00, after a session at 00:30 that followed an unfocused date', () => {
  async function changeDayStart() {
    const sessions = buildStreakSessions('2027-02-09', 3);
    const device = await launchOnboardedDevice({ localTime: '2027-02-11 00:30', sessions });
    await device.completeTimer(25);
    device.actions.dismissCompletion();
    await device.resumeAt('2027-02-11 01:00');
    device.actions.updateSettings({ dayStartHour: 4 });
    await device.flushTasks();
    return device;
  }

  it("keeps the session's stored date", async () => {
    const device = await changeDayStart();

    await device.launch();

    expect(device.listStoredSessions().at(-1)?.localDate).toBe('2027-02-11');
  });

  it('makes the unfocused date today again, on the widgets too', async () => {
    const device = await changeDayStart();

    expect(device.state.today).toBe('2027-02-10');
    expect(readWidget(device, '2027-02-11 01:00')).toMatchObject({ todayDone: false, currentStreak: 3 });
  });

  it("sends no nudge on the session's date", async () => {
    const device = await changeDayStart();

    expect(await device.listPendingTimes('nudge', '2027-02-11')).toEqual([]);
  });

  it('joins both dates to the streak after another session before 04:00', async () => {
    const device = await changeDayStart();

    await device.completeTimer(25);
    await device.resumeAt('2027-02-11 04:00');

    expect(readStreak(device)).toBe(5);
  });
});

it('keeps the best streak when an earlier day start ends the current one', async () => {
  const device = await launchOnboardedDevice({
    localTime: '2027-02-11 01:00',
    sessions: buildStreakSessions('2027-02-09', 3),
    settings: { dayStartHour: 4 },
  });

  device.actions.updateSettings({ dayStartHour: 0 });

  expect(readStreak(device)).toBe(0);
  expect(device.state.progress.bestStreak).toBe(3);
});
