import { screen } from '@testing-library/react-native';

import { CharacterScene } from '@/components/scene/CharacterScene';
import { CHARACTER_SCRIPTS } from '@/locales/characters';
import { buildStreakSessions } from '@/test/support/builders';

import {
  advanceTime,
  configureAppTests,
  launchIntoCelebration,
  launchOnboardedApp,
  launchWithRunningTimer,
  relaunchApp,
  resumeApp,
} from './renderedApp';
import { getButton, getCharacterLine, getHeading, getTab, listAnnouncements } from './screenQueries';
import { completeSession, openTab, pressButton } from './userActions';

configureAppTests();

describe('completion screen', () => {
  it('is announced', async () => {
    const device = await launchWithRunningTimer();

    await resumeApp(device, '2027-02-10 10:30');

    expect(listAnnouncements()).toEqual(['Session complete. 25 minutes credited.']);
  });

  it.each([
    { sound: true, soundCount: 1 },
    { sound: false, soundCount: 0 },
  ])('plays a haptic and $soundCount sounds when sound is $sound', async ({ sound, soundCount }) => {
    const device = await launchWithRunningTimer({ settings: { sound } });
    await resumeApp(device, '2027-02-10 10:24:59');

    await advanceTime(1000);

    expect(device.services.feedback).toMatchObject({ hapticEvents: ['start', 'completion'], soundCount });
  });

  it('names the date of a session that ended on an earlier day', async () => {
    const device = await launchWithRunningTimer({ localTime: '2027-02-10 20:00' });

    await relaunchApp(device, '2027-02-12 09:00');

    expect(screen.getByText('Study for exam · Credited to Wed, Feb 10')).toBeVisible();
    expect(screen.getByText('No current streak')).toBeVisible();
  });

  it('survives a relaunch until it is dismissed', async () => {
    const device = await launchWithRunningTimer();
    await resumeApp(device, '2027-02-10 10:30');

    await relaunchApp(device);
    await pressButton('Continue');
    await relaunchApp(device);

    expect(getButton('Start now')).toBeVisible();
  });
});

describe('Celebration', () => {
  it('is announced, with a haptic', async () => {
    const device = await launchIntoCelebration();

    expect(listAnnouncements().at(-1)).toBe('New rank: Three-Day Quitter');
    expect(device.services.feedback.hapticEvents.at(-1)).toBe('celebration');
  });

  it('survives a relaunch until it is closed', async () => {
    const device = await launchIntoCelebration();

    await relaunchApp(device);
    expect(getHeading('Three-Day Quitter')).toBeVisible();
    await pressButton('Close');
    await relaunchApp(device);

    expect(getButton('Start now')).toBeVisible();
  });

  it('is shown again after its share card is closed', async () => {
    await launchIntoCelebration();

    await pressButton('Share card');
    expect(getHeading('Your card')).toBeVisible();
    await pressButton('Close');

    expect(getHeading('Three-Day Quitter')).toBeVisible();
  });
});

describe.each([
  { rankIndex: 1, earlierDayCount: 2 },
  { rankIndex: 6, earlierDayCount: 99 },
])('the prop of rank $rankIndex', ({ rankIndex, earlierDayCount }) => {
  const getSceneProps = () => screen.UNSAFE_getAllByType(CharacterScene).at(-1)!.props;

  beforeEach(async () => {
    const sessions = buildStreakSessions('2027-02-09', earlierDayCount);
    await resumeApp(await launchWithRunningTimer({ sessions }), '2027-02-10 10:30');
  });

  it('is not yet in the room on the completion screen', () => {
    expect(getSceneProps().rankIndex).toBe(rankIndex - 1);
  });

  it("is revealed by the Celebration, with the rank's line", async () => {
    await pressButton('Continue');

    expect(getSceneProps()).toMatchObject({ rankIndex, isNewestPropRevealed: true });
    expect(getCharacterLine()).toBe(CHARACTER_SCRIPTS.default.newRanks[rankIndex - 1]);
  });

  it('stays in the room on Home', async () => {
    await pressButton('Continue');

    await pressButton('Close');

    expect(getSceneProps().rankIndex).toBe(rankIndex);
  });
});

it('returns to Home after a session that started on another tab', async () => {
  const device = await launchOnboardedApp();
  await openTab('Stats');
  await completeSession(device);

  await pressButton('Continue');

  expect(getTab('Home')).toBeSelected();
});
