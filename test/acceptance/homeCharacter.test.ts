import { screen } from '@testing-library/react-native';

import { Icon } from '@/components/ui/Icon';
import { createGoals } from '@/dev/scenarios/generateHistory';
import { buildStreakSessions } from '@/test/support/builders';

import { advanceTime, configureAppTests, launchOnboardedApp, relaunchApp } from './renderedApp';
import { getButton, getCharacterLine, getSceneMood, listMomentLines } from './screenQueries';
import { chooseOption, completeSession, pressButton } from './userActions';

configureAppTests();

const sessions = buildStreakSessions('2027-02-09', 4);

/** Returns the current line and those that the next taps give. */
async function collectLines(lineCount: number) {
  const lines = [getCharacterLine()];
  while (lines.length < lineCount) {
    await pressButton(/^Default:/);
    lines.push(getCharacterLine());
  }
  return lines;
}

it.each([
  ['nagging', 'a new user', { localTime: '2027-02-10 22:00' }],
  ['nagging', 'a live streak at 19:59', { sessions, localTime: '2027-02-10 19:59' }],
  ['alarmed', 'a live streak at 20:00', { sessions, localTime: '2027-02-10 20:00' }],
  [
    'nagging',
    'a live streak 5 hours before a day start of 04:00',
    { sessions, localTime: '2027-02-10 23:00', settings: { dayStartHour: 4 } },
  ],
  [
    'alarmed',
    'a live streak 3 hours before a day start of 04:00',
    { sessions, localTime: '2027-02-11 01:00', settings: { dayStartHour: 4 } },
  ],
  ['proud', 'a focused evening', { sessions, localTime: '2027-02-09 22:00' }],
  ['disappointed', 'a broken streak', { sessions, localTime: '2027-02-11 22:00' }],
  ['watching', 'a mute', { settings: { muteEndDate: '2027-02-11' } }],
] as const)('shows the %s mood for %s', async (expectedMood, _, options) => {
  await launchOnboardedApp(options);

  expect(getSceneMood()).toBe(expectedMood);
});

describe('a streak at risk', () => {
  it('is stated by the character', async () => {
    await launchOnboardedApp({ sessions, localTime: '2027-02-10 21:15' });

    expect(listMomentLines('streakAtRisk', { streak: '4' })).toContain(getCharacterLine());
  });

  it('counts the time left down', async () => {
    await launchOnboardedApp({ sessions, localTime: '2027-02-10 21:15' });

    await advanceTime(60_000);

    expect(screen.getByLabelText('4 day streak, 2 h 44 min left')).toBeVisible();
  });

  it('is broken at midnight while Home stays open', async () => {
    await launchOnboardedApp({ sessions, localTime: '2027-02-10 23:59' });

    await advanceTime(60_000);

    expect(screen.getByLabelText('0 day streak')).toBeVisible();
    expect(listMomentLines('streakBroken')).toContain(getCharacterLine());
  });
});

it.each([
  ['mutedText', '2027-02-09'],
  ['accent', '2027-02-10'],
])('colors the flame %s after focus on %s', async (expectedColor, lastFocusedDate) => {
  await launchOnboardedApp({ sessions: buildStreakSessions(lastFocusedDate, 4) });

  expect(screen.getByLabelText('4 day streak').findByType(Icon).props.color).toBe(expectedColor);
});

it('goes through all the lines of a moment before one repeats, across a launch', async () => {
  const expectedLines = listMomentLines('streakBroken');
  const device = await launchOnboardedApp({ sessions, localTime: '2027-02-12 10:00' });
  const earlierLines = await collectLines(2);

  await relaunchApp(device);
  const laterLines = await collectLines(expectedLines.length - 2);

  expect([...earlierLines, ...laterLines].sort()).toEqual(expectedLines.sort());
});

it('makes no claim about a goal that is selected after a session on another', async () => {
  const device = await launchOnboardedApp({ goals: createGoals(['Study for exam', 'Tax return']) });
  await completeSession(device);
  await pressButton('Continue');

  await pressButton('Active goal: Study for exam');
  await chooseOption(/^Tax return/);

  expect((await collectLines(listMomentLines('todayDone').length)).join()).not.toContain('Tax return');
});

it('gives a screen reader the line and hides the scenery', async () => {
  await launchOnboardedApp();

  expect(getButton(`Default: ${getCharacterLine()}`)).toBeVisible();
  expect(screen.getByTestId('character-scene', { hidden: true })).toBeOnTheScreen();
  expect(screen.queryByTestId('character-scene')).toBeNull();
});
