import { buildStreakSessions } from '@/test/support/builders';
import { listPendingNudges } from '@/test/support/pendingNudges';
import { configureDeviceTests, launchOnboardedDevice } from '@/test/support/testDevice';

configureDeviceTests();

/** Each streak is its last date and its length. */
function launchWithStreaks(...streaks: [string, number][]) {
  const sessions = streaks.flatMap(([endDate, dateCount]) => buildStreakSessions(endDate, dateCount));
  return launchOnboardedDevice({ localTime: '2027-02-10 07:00', sessions });
}

describe('with a streak of 9 through yesterday', () => {
  it("states 9 in today's last nudge", async () => {
    const device = await launchWithStreaks(['2027-02-09', 9]);

    const nudges = await listPendingNudges(device, '2027-02-10');

    expect(nudges.at(-1)).toMatchObject({
      listName: 'streakEnding',
      values: { streak: '9' },
      mood: 'alarmed',
    });
  });

  it('states no streak on a later date', async () => {
    const device = await launchWithStreaks(['2027-02-09', 9]);

    const streakNudges = (await listPendingNudges(device)).filter(({ values }) => values.streak);

    expect(streakNudges.map(({ localDate }) => localDate)).toEqual(['2027-02-10', '2027-02-10']);
  });

  it("states 10 in tomorrow's last nudge after Start and a kill", async () => {
    const device = await launchWithStreaks(['2027-02-09', 9]);

    await device.startTimer(25);
    await device.kill();

    expect((await listPendingNudges(device, '2027-02-11')).at(-1)?.values).toEqual({ streak: '10' });
  });

  it.each([
    ['pauseTimer', 'paused'],
    ['giveUpTimer', 'gaveUp'],
  ] as const)('after %s and a relaunch, states %s first and the streak last', async (action, situation) => {
    const device = await launchWithStreaks(['2027-02-09', 9]);
    await device.startTimer(25);

    device.actions[action]();
    await device.relaunchAt('2027-02-10 08:00');

    const nudges = await listPendingNudges(device, '2027-02-10');
    expect(nudges.map(({ listName }) => listName)).toEqual([situation, 'any', 'any', 'streakEnding']);
  });
});

it.each<{ listName: string; streaks: [string, number][]; values: object }>([
  { listName: 'neverFocused', streaks: [], values: {} },
  { listName: 'daysAway', streaks: [['2027-02-08', 1]], values: { days: '2' } },
  { listName: 'rankNear', streaks: [['2027-02-09', 6]], values: { rank: 'Just-Starter' } },
  { listName: 'bestStreakNear', streaks: [['2027-02-09', 4]], values: { streak: '4' } },
  {
    listName: 'liveStreak',
    streaks: [
      ['2027-01-20', 5],
      ['2027-02-09', 2],
    ],
    values: { streak: '2' },
  },
])(
  'states $listName in the first nudge after the streaks $streaks',
  async ({ listName, streaks, values }) => {
    const [nudge] = await listPendingNudges(await launchWithStreaks(...streaks));

    expect(nudge).toMatchObject({ listName, values });
  },
);

it('counts 11 days away on 02-12 after focus on 02-01', async () => {
  const device = await launchWithStreaks(['2027-02-01', 1]);

  const nudges = await listPendingNudges(device, '2027-02-12');

  expect(nudges.map(({ values }) => values)).toEqual([{ days: '11' }, {}, {}, { days: '11' }]);
});

it('does not say that a user with 8 focused days never started', async () => {
  const nudges = await listPendingNudges(await launchWithStreaks(['2027-01-20', 8]));

  expect(
    new Set(nudges.filter(({ isSituational }) => isSituational).map(({ listName }) => listName)),
  ).toEqual(new Set(['daysAway']));
});

it("does not mention today's abandoned session tomorrow", async () => {
  const device = await launchWithStreaks();
  await device.startTimer(25);

  device.actions.giveUpTimer();

  expect((await listPendingNudges(device, '2027-02-11'))[0].listName).toBe('neverFocused');
});

it("keeps the second nudge general at a launch after the date's first", async () => {
  const device = await launchWithStreaks();

  await device.relaunchAt('2027-02-10 12:00');

  expect((await listPendingNudges(device))[0].listName).toBe('any');
});

it("titles the Default character's nudges and alert Ahem", async () => {
  const device = await launchWithStreaks();

  await device.startTimer(25);

  const titles = (await device.services.notifier.listPending()).map(({ kind, title }) => `${kind} ${title}`);
  expect(new Set(titles)).toEqual(new Set(['nudge Ahem', 'completion Ahem']));
});
