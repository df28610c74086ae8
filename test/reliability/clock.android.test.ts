import { getCurrentStreak } from '@/domain/progress/streak';
import { formatCountdown } from '@/domain/sessions/countdown';
import { getRemainingMs } from '@/domain/sessions/session';
import { buildStreakSessions, NEW_YORK } from '@/test/support/builders';
import { configureDeviceTests, launchOnboardedDevice, type TestDevice } from '@/test/support/testDevice';

configureDeviceTests();

/** Opens the app from the background, after a kill if `event` is a relaunch. */
async function openApp(device: TestDevice, event: string, localTime: string) {
  if (event === 'a relaunch') await device.kill();
  device.setTime(localTime);
  await device.setForeground(true);
  if (event === 'a relaunch') await device.launch();
}

describe('a flight', () => {
  it.each(['a resume', 'a relaunch'])('credits the date in Los Angeles on %s in New York', async (event) => {
    const device = await launchOnboardedDevice({
      localTime: '2027-02-10 21:00',
      timeZone: 'America/Los_Angeles',
      sessions: buildStreakSessions('2027-02-09', 30),
    });
    await device.startTimer(25);
    await device.setForeground(false);
    device.services.clock.timeZone = NEW_YORK;

    await openApp(device, event, '2027-02-11 08:00');

    expect(device.state.timer.pendingCompletion?.localDate).toBe('2027-02-10');
    expect(getCurrentStreak(device.state.statistics.dayStats, device.state.today)).toBe(31);
  });

  it('breaks the streak when it skips a date', async () => {
    const device = await launchOnboardedDevice({
      localTime: '2027-02-10 22:00',
      timeZone: 'America/Los_Angeles',
      sessions: buildStreakSessions('2027-02-10', 30),
    });
    device.services.clock.timeZone = 'Australia/Sydney';

    await device.resumeAt('2027-02-12 08:00');

    expect(getCurrentStreak(device.state.statistics.dayStats, device.state.today)).toBe(0);
  });
});

describe.each([
  { offset: 'an hour', localTime: '2027-02-10 09:20', alertTime: '2027-02-10 09:25', nextDate: '2027-02-11' },
  {
    offset: 'ten years',
    localTime: '2017-02-10 10:20',
    alertTime: '2017-02-10 10:25',
    nextDate: '2017-02-11',
  },
])('a clock set back $offset with 5 of 25 minutes left', ({ localTime, alertTime, nextDate }) => {
  describe.each(['a tick', 'a resume', 'a relaunch'])('and noticed on %s', (event) => {
    async function setClockBack() {
      const device = await launchOnboardedDevice();
      await device.startTimer(25);
      await device.resumeAt('2027-02-10 10:19');
      await device.advanceMinutes(1);
      if (event === 'a tick') {
        device.setTime(localTime);
        await jest.advanceTimersByTimeAsync(1000);
      } else {
        await device.setForeground(false);
        await openApp(device, event, localTime);
      }
      return device;
    }

    it('continues from 05:00', async () => {
      const { state } = await setClockBack();

      expect(formatCountdown(getRemainingMs(state.timer.activeSession!, state.now))).toBe('05:00');
    });

    it('moves the alert', async () => {
      const device = await setClockBack();

      expect(await device.listPendingTimes('completion')).toEqual([alertTime]);
    });

    it('plans the nudges of the next date', async () => {
      const device = await setClockBack();

      expect(await device.listPendingTimes('nudge', nextDate)).toHaveLength(4);
    });
  });
});
