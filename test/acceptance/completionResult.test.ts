import { screen } from '@testing-library/react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import type { FinishedSession } from '@/domain/sessions/session';
import { buildStreakSessions, parseLocalTime } from '@/test/support/builders';
import { launchOnboardedDevice } from '@/test/support/testDevice';

import { advanceTime, configureAppTests, launchApp, launchWithRunningTimer, resumeApp } from './renderedApp';
import { getCharacterLine, listMomentLines } from './screenQueries';

configureAppTests();

const STREAK_SESSIONS = buildStreakSessions('2027-02-09', 3);

/** Shows the completion of 10:00 to 10:25 on 02-10, before the card counts up. */
async function showCompletion(sessions: FinishedSession[], localTime = '2027-02-10 10:30') {
  await resumeApp(await launchWithRunningTimer({ sessions }), localTime);
}

const waitForCountUp = () => advanceTime(1000);
const getCreditedCell = () => screen.getByTestId('week-cell-2027-02-10');

describe("a date's first session", () => {
  it("fills the date's cell", async () => {
    await showCompletion(STREAK_SESSIONS);
    expect(getCreditedCell()).toBeEmptyElement();

    await waitForCountUp();

    expect(getCreditedCell()).not.toBeEmptyElement();
  });

  it.each([
    { dateCount: 0, earlierText: 'No current streak', expectedText: '1-day streak' },
    { dateCount: 3, earlierText: '3-day streak', expectedText: '4-day streak' },
  ])('counts up from "$earlierText" to "$expectedText"', async ({ dateCount, earlierText, expectedText }) => {
    await showCompletion(buildStreakSessions('2027-02-09', dateCount));
    expect(screen.getByText(earlierText)).toBeVisible();

    await waitForCountUp();

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('advances the rank bar', async () => {
    await showCompletion(STREAK_SESSIONS);
    expect(screen.UNSAFE_getAllByType(ProgressBar).at(-1)!.props.fraction).toBe(3 / 7);

    await waitForCountUp();

    expect(screen.UNSAFE_getAllByType(ProgressBar).at(-1)!.props.fraction).toBe(4 / 7);
  });
});

it("shows the figures of a date's second session at once", async () => {
  await showCompletion(buildStreakSessions('2027-02-10', 4));

  expect(getCreditedCell()).not.toBeEmptyElement();
  expect(screen.getByText('4-day streak')).toBeVisible();
  expect(screen.getByText('4 / 7 days')).toBeVisible();
  expect(screen.getByText('Study for exam · 50 min today')).toBeVisible();
});

describe('a new best streak', () => {
  it.each(['2027-02-10 10:30', '2027-02-11 09:00'])('has its tag and its line at %s', async (localTime) => {
    await showCompletion(STREAK_SESSIONS, localTime);

    await waitForCountUp();

    expect(screen.getByText('New best')).toBeOnTheScreen();
    expect(listMomentLines('newBestStreak', { streak: '4' })).toContain(getCharacterLine());
  });

  it.each([
    { name: 'a tie', sessions: [...buildStreakSessions('2027-01-20', 4), ...STREAK_SESSIONS] },
    { name: "the date's second session", sessions: buildStreakSessions('2027-02-10', 4) },
    { name: 'a streak that has ended since', sessions: STREAK_SESSIONS, localTime: '2027-02-13 09:00' },
    {
      name: 'a run that continues past today',
      sessions: [...STREAK_SESSIONS, ...buildStreakSessions('2027-02-11', 1)],
    },
  ])('is not claimed for $name', async ({ sessions, localTime }) => {
    await showCompletion(sessions, localTime);

    await waitForCountUp();

    expect(screen.queryByText('New best')).toBeNull();
    expect(listMomentLines('completion')).toContain(getCharacterLine());
  });

  it('is not claimed for the first session', async () => {
    await showCompletion([]);

    await waitForCountUp();

    expect(screen.queryByText('New best')).toBeNull();
  });
});

describe("the character's line", () => {
  it.each([
    { moment: 'firstCompletion', history: 'no session', sessions: [] },
    { moment: 'completion', history: '1 unfocused date', sessions: buildStreakSessions('2027-02-08', 3) },
    { moment: 'comeback', history: '2 unfocused dates', sessions: buildStreakSessions('2027-02-07', 3) },
  ] as const)('is for $moment after $history', async ({ moment, sessions }) => {
    await showCompletion([...sessions]);

    expect(listMomentLines(moment)).toContain(getCharacterLine());
  });

  it.each([
    { moment: 'commitmentKept', startTime: '20:15' },
    { moment: 'completion', startTime: '20:16' },
  ] as const)(
    'is for $moment after a start at $startTime, with a commitment for 20:00',
    async ({ moment, startTime }) => {
      const device = await launchOnboardedDevice({ sessions: buildStreakSessions('2027-02-08', 3) });
      device.actions.makeCommitment(parseLocalTime('2027-02-10 20:00'));
      await device.resumeAt(`2027-02-10 ${startTime}`);
      await device.completeTimer(25);
      await device.kill();

      await launchApp(device);

      expect(listMomentLines(moment)).toContain(getCharacterLine());
    },
  );
});
