import { INITIAL_SECOND_WINDOW } from '@/domain/nudges/nudgeWindow';
import { listDates } from '@/domain/time/localDate';
import { buildStreakSessions, parseLocalTime } from '@/test/support/builders';
import { listPendingNudges } from '@/test/support/pendingNudges';
import { configureDeviceTests, launchOnboardedDevice, type TestDevice } from '@/test/support/testDevice';

configureDeviceTests();

async function listNudgeDates(device: TestDevice) {
  return [...new Set((await device.listPendingTimes('nudge')).map((time) => time.slice(0, 10)))];
}

describe('a mute at 15:00 on 02-10', () => {
  async function launchMuted(dayCount: 1 | 3 | 7 = 3) {
    const device = await launchOnboardedDevice({
      localTime: '2027-02-10 15:00',
      sessions: buildStreakSessions('2027-02-09', 9),
    });
    device.actions.muteNudges(dayCount);
    return device;
  }

  it.each([
    [1, '2027-02-11'],
    [3, '2027-02-13'],
    [7, '2027-02-17'],
  ] as const)('of %i days leaves 7 dates of nudges from %s after a kill', async (dayCount, firstDate) => {
    const device = await launchMuted(dayCount);

    await device.kill();

    expect(await listNudgeDates(device)).toEqual(listDates(firstDate, 7));
  });

  it('continues after a relaunch', async () => {
    const device = await launchMuted();

    await device.relaunchAt('2027-02-12 08:00');

    expect(await listNudgeDates(device)).toEqual(listDates('2027-02-13', 7));
  });

  it('is followed by a nudge that knows that the streak has ended', async () => {
    const [nudge] = await listPendingNudges(await launchMuted());

    expect(nudge).toMatchObject({ listName: 'daysAway', values: { days: '4' } });
  });

  it("leaves the timer's alert", async () => {
    const device = await launchMuted();

    await device.startTimer(25);

    expect(await device.listPendingTimes('completion')).toEqual(['2027-02-10 15:25']);
  });

  it('lets through only the nudge of a later promise', async () => {
    const device = await launchMuted();

    device.actions.makeCommitment(parseLocalTime('2027-02-10 16:00'));

    expect(await device.listPendingTimes('nudge', '2027-02-10')).toEqual(['2027-02-10 16:00']);
  });

  it('ends when the clock is set back ten years', async () => {
    const device = await launchMuted();

    await device.resumeAt('2017-02-10 08:00');

    expect(await listNudgeDates(device)).toEqual(listDates('2017-02-10', 7));
  });
});

it('withdraws a promise that is not due on a mute', async () => {
  const device = await launchOnboardedDevice();
  device.actions.makeCommitment(parseLocalTime('2027-02-10 20:00'));

  device.actions.muteNudges(1);

  expect(device.state.commitments).toEqual({ pending: null, outcomes: [] });
});

describe('a second window', () => {
  it('gives 4 nudges a day, in 12:00–18:00 on the weekend and otherwise in 19:00–22:00', async () => {
    const device = await launchOnboardedDevice({
      settings: { windowStart: '19:00', windowEnd: '22:00', secondWindow: INITIAL_SECOND_WINDOW },
    });

    for (const date of listDates('2027-02-10', 7)) {
      const hourPattern = ['2027-02-13', '2027-02-14'].includes(date) ? / 1[2-7]:/ : / (19|20|21):/;
      expect(await device.listPendingTimes('nudge', date)).toEqual(
        Array(4).fill(expect.stringMatching(hourPattern)),
      );
    }
  });

  it('belongs to the weekday on which it starts', async () => {
    const secondWindow = { weekdays: [6], windowStart: '22:00', windowEnd: '02:00' };
    const device = await launchOnboardedDevice({ settings: { secondWindow } });

    const nightTimes = (await device.listPendingTimes('nudge')).filter((time) =>
      / (22|23|00|01):/.test(time),
    );

    expect(nightTimes.map((time) => time.slice(5, 13))).toEqual([
      '02-13 22',
      '02-13 23',
      '02-14 00',
      '02-14 01',
    ]);
  });

  it('is rejected when it is under 2 hours', async () => {
    const device = await launchOnboardedDevice();
    const secondWindow = { ...INITIAL_SECOND_WINDOW, windowEnd: '13:00' };

    expect(() => device.actions.updateSettings({ secondWindow })).toThrow('received 12:00–13:00');
  });
});
