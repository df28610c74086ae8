import { configureDeviceTests, launchOnboardedDevice, type TestDevice } from '@/test/support/testDevice';
import { formatCountdown } from '@/domain/sessions/countdown';
import { getRemainingMs } from '@/domain/sessions/session';

configureDeviceTests();

/** Completes 25 minutes from 10:00, and starts the break that ends at 10:30. */
async function launchIntoBreak(options?: Parameters<typeof launchOnboardedDevice>[0]) {
  const device = await launchOnboardedDevice(options);
  await device.completeTimer(25);
  device.actions.startBreak();
  await device.flushTasks();
  return device;
}

function readCountdown({ state }: TestDevice) {
  return formatCountdown(getRemainingMs(state.timer.activeBreak!, state.now));
}

function listDeliveredKinds({ services }: TestDevice) {
  return services.notifier.delivered.map(({ kind }) => kind);
}

async function countStateChanges(device: TestDevice, minuteCount: number) {
  const listener = jest.fn();
  device.process.store.state.subscribe(listener);
  await device.advanceMinutes(minuteCount);
  return listener.mock.calls.length;
}

describe('a running break', () => {
  it('has 3:00 left and one alert on a launch 2 minutes after a kill', async () => {
    const device = await launchIntoBreak();

    await device.relaunchAt('2027-02-10 10:27');

    expect(readCountdown(device)).toBe('03:00');
    expect(await device.listPendingTimes('break')).toEqual(['2027-02-10 10:30']);
  });

  it('shows on the lock screen', async () => {
    const device = await launchIntoBreak();

    expect(device.services.lockScreenTimer.shownState?.interval).toMatchObject({
      status: 'break',
      plannedMin: 5,
    });
  });

  it('is not a session on the widgets', async () => {
    const { services, state } = await launchIntoBreak();

    expect(services.widgetBridge.getSnapshot(state.now)).toMatchObject({
      runningSession: null,
      todayDone: true,
    });
  });

  it('keeps its end on a second startBreak', async () => {
    const device = await launchIntoBreak();
    await device.advanceMinutes(1);

    device.actions.startBreak();

    expect(readCountdown(device)).toBe('04:00');
  });

  it('keeps its remaining time and the instant of its alert in a new time zone', async () => {
    const device = await launchIntoBreak();

    device.services.clock.timeZone = 'Asia/Tokyo';
    await device.resumeAt('2027-02-11 00:27');

    expect(readCountdown(device)).toBe('03:00');
    expect(await device.listPendingTimes('break')).toEqual(['2027-02-11 00:30']);
  });

  it('continues, and moves its alert, when the clock is set back', async () => {
    const device = await launchIntoBreak();
    await device.advanceMinutes(2);

    await device.resumeAt('2027-02-10 08:00');

    expect(readCountdown(device)).toBe('03:00');
    expect(await device.listPendingTimes('break')).toEqual(['2027-02-10 08:03']);
  });

  it('moves its alert when the clock is set back after a kill', async () => {
    const device = await launchIntoBreak();

    await device.relaunchAt('2027-02-09 08:00');

    expect(await device.listPendingTimes('break')).toEqual(['2027-02-09 08:05']);
  });

  it('ticks once a second', async () => {
    expect(await countStateChanges(await launchIntoBreak(), 1)).toBe(60);
  });

  it('leaves no alert and no lock-screen timer when it is ended early', async () => {
    const device = await launchIntoBreak();

    device.actions.endBreak();

    expect(await device.listPendingTimes('break')).toEqual([]);
    expect(device.services.lockScreenTimer.shownState).toBeNull();
  });

  it("is replaced by the next session's alert and lock-screen timer", async () => {
    const device = await launchIntoBreak();

    device.actions.startNextTimer();

    expect(await device.listPendingTimes('break')).toEqual([]);
    expect(await device.listPendingTimes('completion')).toEqual(['2027-02-10 10:50']);
    expect(device.services.lockScreenTimer.shownState?.interval.status).toBe('running');
  });
});

describe('a finished break', () => {
  it('is in no statistic and no stored session', async () => {
    const device = await launchIntoBreak();

    await device.relaunchAt('2027-02-10 10:31');

    expect(device.state.statistics.dayStats).toEqual({ '2027-02-10': { minutes: 25, sessions: 1 } });
    expect(device.listStoredSessions()).toHaveLength(1);
  });

  it('ticks once a minute', async () => {
    const device = await launchIntoBreak();
    await device.advanceMinutes(5);

    expect(await countStateChanges(device, 3)).toBe(3);
  });

  it('keeps its delivered alert, and schedules no second one', async () => {
    const device = await launchIntoBreak();

    await device.relaunchAt('2027-02-10 10:31');

    expect(listDeliveredKinds(device)).toEqual(['break']);
    expect(await device.listPendingTimes('break')).toEqual([]);
  });

  it('stays finished when the clock is set back', async () => {
    const device = await launchIntoBreak();
    await device.resumeAt('2027-02-10 10:31');

    await device.resumeAt('2027-02-10 10:26');

    expect(readCountdown(device)).toBe('00:00');
    expect(await device.listPendingTimes('break')).toEqual([]);
  });

  it.each(['endBreak', 'startNextTimer'] as const)('removes its delivered alert on %s', async (action) => {
    const device = await launchIntoBreak();
    await device.resumeAt('2027-02-10 10:31');

    device.actions[action]();
    await device.flushTasks();

    expect(listDeliveredKinds(device)).toEqual([]);
  });

  it('remains 30 minutes after its end', async () => {
    const device = await launchIntoBreak();

    await device.relaunchAt('2027-02-10 11:00');

    expect(readCountdown(device)).toBe('00:00');
  });

  it.each(['resumeAt', 'relaunchAt'] as const)(
    'is gone on %s more than 30 minutes after its end',
    async (method) => {
      const device = await launchIntoBreak();

      await device[method]('2027-02-10 11:00:01');

      expect(device.state.timer.activeBreak).toBeNull();
      expect(device.services.lockScreenTimer.shownState).toBeNull();
    },
  );
});

describe('a nudge during a break that crosses into an unfocused date', () => {
  async function respondToNudge(action: 'open' | 'quickStart' | 'postpone') {
    const device = await launchIntoBreak({
      localTime: '2027-02-10 23:33',
      settings: { windowStart: '00:00', windowEnd: '02:00', frequency: 8 },
    });
    await device.resumeAt('2027-02-11 00:15');
    const { notifier } = device.services;
    notifier.respond(
      notifier.delivered.find(({ kind }) => kind === 'nudge')!,
      action,
    );
    await device.flushTasks();
    return device;
  }

  it('replaces the break with 5 minutes on its start action', async () => {
    const { state } = await respondToNudge('quickStart');

    expect(state.timer).toMatchObject({ activeBreak: null, activeSession: { plannedMin: 5 } });
  });

  it.each([
    ['open', 'setup'],
    ['postpone', 'commitment'],
  ] as const)('on %s opens the %s sheet above the break', async (action, openSheet) => {
    const { state } = await respondToNudge(action);

    expect(state).toMatchObject({ openSheet, timer: { activeBreak: { status: 'break' } } });
  });
});

describe('a delivered completion alert', () => {
  it.each(['startBreak', 'startNextTimer'] as const)('is removed on %s', async (action) => {
    const device = await launchOnboardedDevice();
    await device.completeTimer(25);
    expect(listDeliveredKinds(device)).toEqual(['completion']);

    device.actions[action]();
    await device.flushTasks();

    expect(listDeliveredKinds(device)).toEqual([]);
  });

  it('survives a synchronization in the background', async () => {
    const device = await launchOnboardedDevice();
    await device.startTimer(25);
    await device.setForeground(false);
    device.setTime('2027-02-10 10:26');

    await device.actions.retrySynchronization();

    expect(listDeliveredKinds(device)).toEqual(['completion']);
  });
});
