import { screen } from '@testing-library/react-native';

import { buildStreakSessions } from '@/test/support/builders';

import { configureAppTests } from './renderedApp';
import { getHeading } from './screenQueries';
import { launchAtStats } from './statsActions';
import { openTab, pressButton } from './userActions';

configureAppTests();

describe('Stats', () => {
  it('invites a first session when there is no history', async () => {
    await launchAtStats({});

    expect(getHeading('Nothing to brag about yet')).toBeVisible();
  });

  it('opens the setup sheet from the empty state', async () => {
    await launchAtStats({});

    await pressButton('Start now');

    expect(getHeading('How long?')).toBeOnTheScreen();
  });

  it('shows the totals', async () => {
    await launchAtStats({ sessions: buildStreakSessions('2027-02-09', 4) });

    expect(screen.getByLabelText('4 focused days')).toBeVisible();
    expect(screen.getByLabelText('100 total minutes')).toBeVisible();
  });

  it('marks the current rank', async () => {
    await launchAtStats({ sessions: buildStreakSessions('2027-02-09', 4) });

    expect(screen.getByLabelText('Terminal Procrastinator, Reached')).toBeVisible();
    expect(screen.getByLabelText('Three-Day Quitter, You are here')).toBeVisible();
    expect(screen.getByLabelText(/^Just-Starter, 7 days/)).toBeVisible();
  });

  it.each(['Stats', 'Goals'])("shows a goal's total in hours and minutes in %s", async (tabName) => {
    await launchAtStats({ sessions: buildStreakSessions('2027-02-09', 4) });

    await openTab(tabName);

    expect(screen.getByText(/1 h 40 min/)).toBeVisible();
  });
});
