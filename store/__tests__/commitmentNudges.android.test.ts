import { addDays, listDates } from '@/domain/time/localDate';
import { addMinutes, buildStreakSessions, parseLocalTime } from '@/test/support/builders';
import { launchWithCommitment } from '@/test/support/launchWithCommitment';
import { listPendingNudges } from '@/test/support/pendingNudges';
import { configureDeviceTests, launchOnboardedDevice } from '@/test/support/testDevice';

configureDeviceTests();

const sessions = buildStreakSessions('2027-02-09', 9);

describe('nudges', () => {
  it('start at the promised time and name it, after a kill', async () => {
    const device = await launchWithCommitment();

    await device.kill();

    expect((await listPendingNudges(device))[0]).toMatchObject({
      localTime: '2027-02-10 20:00',
      listName: 'commitmentDue',
      values: { time: expect.stringMatching(/^8:00\sPM$/) },
    });
  });

  it('include a promised time outside the window', async () => {
    const device = await launchWithCommitment('23:30');

    expect(await device.listPendingTimes('nudge', '2027-02-10')).toEqual(['2027-02-10 23:30']);
  });

  it.each([
    { leadMinutes: 15, firstLaterIndex: 2 },
    { leadMinutes: 16, firstLaterIndex: 1 },
  ])(
    'continue at index $firstLaterIndex after a promise $leadMinutes minutes before index 1',
    async ({ leadMinutes, firstLaterIndex }) => {
      const device = await launchOnboardedDevice();
      const listInstants = async () => (await listPendingNudges(device)).map(({ fireAt }) => fireAt);
      const plannedInstants = await listInstants();
      const dueAt = addMinutes(plannedInstants[1], -leadMinutes);

      device.actions.makeCommitment(dueAt);

      expect(await listInstants()).toEqual([dueAt.toISOString(), ...plannedInstants.slice(firstLaterIndex)]);
    },
  );

  it("state both the time and the streak when the promise is the date's last nudge", async () => {
    const device = await launchWithCommitment('21:00', { sessions });

    expect(await listPendingNudges(device, '2027-02-10')).toMatchObject([
      { values: { time: expect.stringMatching(/^9:00/), streak: '9' } },
    ]);
  });

  it('mention a broken promise only in the last nudge of its date', async () => {
    const device = await launchWithCommitment('15:00');

    const nudges = (await listPendingNudges(device)).filter(
      ({ listName }) => listName === 'commitmentBroken',
    );

    expect(nudges).toMatchObject([
      {
        localTime: expect.stringMatching(/^2027-02-10 20:/),
        values: { time: expect.stringMatching(/^3:00/) },
      },
    ]);
  });

  it('return as planned when the promise is withdrawn', async () => {
    const device = await launchWithCommitment();

    device.actions.withdrawCommitment();

    expect(await device.listPendingTimes('nudge', '2027-02-10')).toHaveLength(4);
  });

  it('stop for today after a session before the promised time', async () => {
    const device = await launchWithCommitment();
    await device.resumeAt('2027-02-10 14:35');

    await device.completeTimer(25);

    expect(await device.listPendingTimes('nudge', '2027-02-10')).toEqual([]);
  });

  it('still wait for the promised time after an earlier session is given up', async () => {
    const device = await launchWithCommitment();
    await device.startTimer(25);

    device.actions.giveUpTimer();

    expect((await device.listPendingTimes('nudge'))[0]).toBe('2027-02-10 20:00');
  });

  it('repeat no line for a user on a streak who promises 21:00 on 15 days in a row', async () => {
    const device = await launchOnboardedDevice({ sessions });
    const texts = new Set<string>();

    for (const date of listDates('2027-02-10', 15)) {
      device.actions.makeCommitment(parseLocalTime(`${date} 21:00`));
      texts.add((await listPendingNudges(device))[0].text);
      await device.resumeAt(`${date} 21:01`);
      await device.completeTimer(25);
      await device.resumeAt(`${addDays(date, 1)} 11:00`);
    }

    expect(texts.size).toBe(15);
  });
});
