import { screen } from '@testing-library/react-native';

import * as countdown from '@/domain/sessions/countdown';
import { GOALS_RECORD } from '@/store/persistence/recordDefinitions';
import { buildStreakSessions } from '@/test/support/builders';
import { createOnboardedDevice, takeLoggedErrors } from '@/test/support/testDevice';

import {
  advanceTime,
  configureAppTests,
  launchApp,
  launchOnboardedApp,
  launchWithRunningTimer,
  takeConsoleErrors,
} from './renderedApp';
import { getButton, getHeading, listAnnouncements, queryButton } from './screenQueries';
import { enterText, pressButton, startTimer } from './userActions';

configureAppTests();

const createDeviceWithStreak = () =>
  createOnboardedDevice({ sessions: buildStreakSessions('2027-02-09', 2) });

async function launchWithStoredGoals(storedValue: string) {
  const device = await createDeviceWithStreak();
  await device.services.storage.setItem(GOALS_RECORD.key, storedValue);
  return launchApp(device);
}

describe('storage', () => {
  it('announces a failed read, and opens the history on Retry', async () => {
    const device = await createDeviceWithStreak();
    device.services.storage.shouldFailRead = () => true;

    await launchApp(device);
    expect(getHeading('Can’t open your data')).toBeVisible();
    expect(listAnnouncements()).toEqual([expect.stringContaining('Your history is untouched.')]);
    device.services.storage.shouldFailRead = () => false;
    await pressButton('Retry');

    expect(screen.getByTestId('current-streak')).toHaveTextContent('2');
    expect(takeLoggedErrors()).toEqual(['Loading user data failed']);
  });

  it('opens the rest of damaged data on request, with a notice until it is dismissed', async () => {
    await launchWithStoredGoals('{"formatVersion":1,"da');
    expect(getHeading('Some data is damaged')).toBeVisible();

    await pressButton('Continue with the rest');
    expect(screen.getByRole('alert', { name: /^Some saved data was damaged/ })).toBeVisible();
    await pressButton('Dismiss');

    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByTestId('current-streak')).toHaveTextContent('2');
  });

  it('asks for an update when the data has a newer format', async () => {
    await launchWithStoredGoals('{"formatVersion":99,"data":{}}');

    expect(getHeading('Ahem needs an update')).toBeVisible();
    expect(queryButton('Continue with the rest')).toBeNull();
    expect(takeLoggedErrors()).toEqual(['Loading user data failed']);
  });

  it('erases from an error screen behind the usual confirmation', async () => {
    await launchWithStoredGoals('{"formatVersion":1,"da');

    await pressButton('Erase all data');
    await enterText('Type ERASE to confirm', 'ERASE');
    await pressButton('Erase');

    expect(getHeading('What are you putting off?')).toBeVisible();
  });

  it('shows a failed write over the running timer until Retry succeeds', async () => {
    const { services } = await launchOnboardedApp();
    services.storage.remainingWriteCount = 0;

    await startTimer(25);
    expect(screen.getByRole('alert', { name: /^Your latest changes aren’t saved yet/ })).toBeVisible();
    services.storage.remainingWriteCount = Infinity;
    await pressButton('Retry');

    expect(screen.queryByRole('alert')).toBeNull();
    expect(getButton('Pause')).toBeVisible();
    expect(takeLoggedErrors()).not.toEqual([]);
  });
});

describe('error boundary', () => {
  it('leads back to the timer, which kept running', async () => {
    await launchWithRunningTimer();
    const formatCountdown = jest.spyOn(countdown, 'formatCountdown').mockImplementation(() => {
      throw new Error('formatCountdown failed');
    });

    await advanceTime(1000);
    formatCountdown.mockRestore();
    expect(getHeading('Well, that’s embarrassing')).toBeVisible();
    await advanceTime(59_000);
    await pressButton('Back to Ahem');

    expect(screen.getByTestId('countdown')).toHaveTextContent('24:00');
    expect(takeConsoleErrors()).toEqual([expect.stringContaining('formatCountdown failed')]);
  });
});
