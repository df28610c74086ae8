import { screen } from '@testing-library/react-native';

import { createGoals } from '@/dev/scenarios/generateHistory';
import { buildStreakSessions } from '@/test/support/builders';

import {
  advanceTime,
  configureAppTests,
  launchOnboardedApp,
  launchWithRunningTimer,
  resumeApp,
} from './renderedApp';
import { getButton, getHeading, queryButton } from './screenQueries';
import { chooseOption, pressButton } from './userActions';

configureAppTests();

describe('Just 5 min', () => {
  it('starts at once on the active goal', async () => {
    await launchOnboardedApp();

    await pressButton('Just 5 min');

    expect(getHeading('Study for exam')).toBeVisible();
    expect(screen.getByTestId('countdown')).toHaveTextContent('05:00');
  });

  it('opens the setup sheet when there is no goal', async () => {
    await launchOnboardedApp({ goals: [] });

    await pressButton('Just 5 min');

    expect(getHeading('How long?')).toBeOnTheScreen();
  });

  it('leaves a remembered length of 45, so completion offers Another 45', async () => {
    const device = await launchWithRunningTimer({}, 45);
    await resumeApp(device, '2027-02-10 11:00');
    await pressButton('Continue');

    await pressButton('Just 5 min');
    await resumeApp(device, '2027-02-10 11:06');

    expect(getButton('Another 45 minutes')).toHaveTextContent('Another 45');
  });
});

describe('completion', () => {
  const CONTINUATION_BUTTON = /^Another|break$/;

  it('starts the next session on the same goal with one tap', async () => {
    const device = await launchOnboardedApp({ goals: createGoals(['Study for exam', 'Tax return']) });
    await pressButton('Start now');
    await chooseOption('Tax return');
    await pressButton('Start');
    await resumeApp(device, '2027-02-10 10:30');

    await pressButton('Another 25 minutes');

    expect(getHeading('Tax return')).toBeVisible();
    expect(screen.getByText('Session 2 today')).toBeVisible();
    expect(screen.getByTestId('countdown')).toHaveTextContent('25:00');
  });

  it("offers a break for the session's length", async () => {
    await resumeApp(await launchWithRunningTimer({}, 60), '2027-02-10 11:00');

    expect(getButton('10 min break')).toBeVisible();
  });

  it('has only Continue at a new rank', async () => {
    const device = await launchWithRunningTimer({ sessions: buildStreakSessions('2027-02-09', 2) });

    await resumeApp(device, '2027-02-10 10:25');

    expect(getButton('Continue')).toBeVisible();
    expect(queryButton(CONTINUATION_BUTTON)).toBeNull();
  });

  it('has only Continue once it has been open past 30 minutes after the end', async () => {
    await resumeApp(await launchWithRunningTimer(), '2027-02-10 10:54:59');
    expect(screen.getAllByRole('button', { name: CONTINUATION_BUTTON })).toHaveLength(2);

    await advanceTime(61_000);

    expect(getButton('Continue')).toBeVisible();
    expect(queryButton(CONTINUATION_BUTTON)).toBeNull();
  });
});
