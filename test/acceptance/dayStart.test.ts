import { screen } from '@testing-library/react-native';

import { buildStreakSessions } from '@/test/support/builders';

import {
  advanceTime,
  configureAppTests,
  launchOnboardedApp,
  launchWithRunningTimer,
  relaunchApp,
  resumeApp,
} from './renderedApp';
import { getButton, queryButton } from './screenQueries';
import { chooseOption, openTab, pressButton } from './userActions';

configureAppTests();

const STREAK_SESSIONS = buildStreakSessions('2027-02-09', 3);

describe('Day starts at', () => {
  it('is midnight until it is changed, and survives a relaunch', async () => {
    const device = await launchOnboardedApp();
    await openTab('Settings');
    await pressButton('Day starts at, Midnight');

    await chooseOption(/^4:00\sAM$/);
    await relaunchApp(device);
    await openTab('Settings');

    expect(getButton(/^Day starts at, 4:00\sAM$/)).toBeOnTheScreen();
  });

  it('at 04:00 shows a session from 23:40 to 00:05 on Home at 01:00, with the streak kept', async () => {
    const device = await launchWithRunningTimer({
      localTime: '2027-02-10 23:40',
      sessions: STREAK_SESSIONS,
      settings: { dayStartHour: 4 },
    });

    await resumeApp(device, '2027-02-11 01:00');
    await pressButton('Continue');

    expect(screen.getByTestId('today-minutes')).toHaveTextContent('25');
    expect(screen.getByTestId('current-streak')).toHaveTextContent('4');
  });
});

describe('the setup sheet with 25 minutes selected and a streak of 3', () => {
  const STREAK_WARNING = 'This session counts for tomorrow, so your 3-day streak would end.';
  const TOMORROW_WARNING = 'This session ends after today does, so it counts for tomorrow.';
  const SHORTEN_BUTTON = /^Do \d/;

  async function openSheetAt(localTime: string, options = {}) {
    await launchOnboardedApp({ localTime, sessions: STREAK_SESSIONS, ...options });
    await pressButton('Start now');
  }

  it('says at 23:40 that the session counts for tomorrow, and offers 15', async () => {
    await openSheetAt('2027-02-10 23:40');

    expect(screen.getByRole('alert')).toHaveTextContent(STREAK_WARNING);
    expect(getButton('Do 15 min')).toBeOnTheScreen();
  });

  it('selects the offered length, which has no warning', async () => {
    await openSheetAt('2027-02-10 23:40');

    await pressButton('Do 15 min');

    expect(getButton('15 minutes')).toBeSelected();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('offers no length at 23:56', async () => {
    await openSheetAt('2027-02-10 23:56');

    expect(screen.getByRole('alert')).toHaveTextContent(STREAK_WARNING);
    expect(queryButton(SHORTEN_BUTTON)).toBeNull();
  });

  it.each([
    ['includes today', '2027-02-10'],
    ['has already ended', '2027-02-08'],
  ])('does not name a streak that %s', async (_, lastDate) => {
    await openSheetAt('2027-02-10 23:40', { sessions: buildStreakSessions(lastDate, 3) });

    expect(screen.getByRole('alert')).toHaveTextContent(TOMORROW_WARNING);
    expect(queryButton(SHORTEN_BUTTON)).toBeNull();
  });

  it('adds the warning when it is left open until 23:35', async () => {
    await openSheetAt('2027-02-10 23:34:55');
    expect(screen.queryByRole('alert')).toBeNull();

    await advanceTime(5000);

    expect(getButton('Do 20 min')).toBeOnTheScreen();
  });

  it('removes the warning when it is left open across the date change', async () => {
    await openSheetAt('2027-02-10 23:59:55');
    expect(screen.getByRole('alert')).toBeOnTheScreen();

    await advanceTime(5000);

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('has no warning at 23:40 with dayStartHour 4', async () => {
    await openSheetAt('2027-02-10 23:40', { settings: { dayStartHour: 4 } });

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('offers 15 at 03:40 with dayStartHour 4', async () => {
    await openSheetAt('2027-02-11 03:40', { settings: { dayStartHour: 4 } });

    expect(getButton('Do 15 min')).toBeOnTheScreen();
  });
});

describe("the timer's subtitle", () => {
  it('says that a session counts for tomorrow until that date begins', async () => {
    const device = await launchWithRunningTimer({ localTime: '2027-02-10 23:40' });
    expect(screen.getByText('Counts for tomorrow')).toBeVisible();

    await resumeApp(device, '2027-02-11 00:01');

    expect(screen.getByText('Session 1 today')).toBeVisible();
  });

  it('says so once a paused session can no longer end today', async () => {
    const device = await launchWithRunningTimer({ localTime: '2027-02-10 23:00' });
    await pressButton('Pause');

    await resumeApp(device, '2027-02-10 23:40');

    expect(screen.getByText('Counts for tomorrow')).toBeVisible();
  });
});
