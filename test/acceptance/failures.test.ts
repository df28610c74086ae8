import { screen } from '@testing-library/react-native';

import { TOAST_DURATION_MS } from '@/components/ui/Toast';
import * as countdown from '@/domain/sessions/countdown';
import { GOALS_RECORD, SETTINGS_RECORD } from '@/store/persistence/recordDefinitions';
import { buildStreakSessions } from '@/test/support/builders';
import { createOnboardedDevice, takeLoggedErrors } from '@/test/support/testDevice';

import {
  advanceTime,
  configureAppTests,
  launchApp,
  launchOnboardedApp,
  launchWithRunningTimer,
  relaunchApp,
  resumeApp,
  takeConsoleErrors,
} from './renderedApp';
import { getButton, getHeading, listAnnouncements, queryButton } from './screenQueries';
import { eraseAllData, pressButton, startTimer } from './userActions';

configureAppTests();

const UNREADABLE_VALUE = '{"formatVersion":1,"da';
const NEWER_VALUE = '{"formatVersion":99,"data":{}}';
const RETRY_FAILED = /^That didn’t work either/;

const createDeviceWithStreak = () =>
  createOnboardedDevice({ sessions: buildStreakSessions('2027-02-09', 2) });

async function launchWithStoredGoals(storedValue: string) {
  const device = await createDeviceWithStreak();
  await device.services.storage.setItem(GOALS_RECORD.key, storedValue);
  return launchApp(device);
}

describe('storage', () => {
  async function launchWithFailedReads() {
    const device = await createDeviceWithStreak();
    device.services.storage.shouldFailRead = () => true;
    await launchApp(device);
    expect(takeLoggedErrors()).toEqual(['Loading user data failed']);
    return device;
  }

  it('shows and announces a failed read', async () => {
    await launchWithFailedReads();

    expect(getHeading('Can’t open your data')).toBeVisible();
    expect(listAnnouncements()).toEqual([expect.stringContaining('Your phone’s storage didn’t respond.')]);
  });

  it('opens the history on Retry after a failed read', async () => {
    const device = await launchWithFailedReads();
    device.services.storage.shouldFailRead = () => false;

    await pressButton('Retry');

    expect(screen.getByTestId('current-streak')).toHaveTextContent('2');
  });

  it('says so when Retry fails to read again', async () => {
    await launchWithFailedReads();

    await pressButton('Retry');

    expect(screen.getByRole('alert', { name: RETRY_FAILED })).toBeOnTheScreen();
    expect(takeLoggedErrors()).toEqual(['Loading user data failed']);
  });

  describe('after Erase while reads fail', () => {
    async function eraseWithFailedReads() {
      const device = await launchWithFailedReads();
      await eraseAllData();
      expect(takeLoggedErrors()).toEqual(['Loading user data failed']);
      return device;
    }

    it('says that the erase will finish', async () => {
      await eraseWithFailedReads();

      expect(screen.getByText(/Ahem will finish erasing your data/)).toBeVisible();
    });

    it('finishes the erase on a restart', async () => {
      const device = await eraseWithFailedReads();
      device.services.storage.shouldFailRead = () => false;

      await relaunchApp(device);

      expect(device.getStoredValues()).toEqual({});
    });
  });

  it('shows the error screen for unreadable goals', async () => {
    await launchWithStoredGoals(UNREADABLE_VALUE);

    expect(getHeading('Some data is damaged')).toBeVisible();
  });

  it('opens the rest of corrupt data on request, and names the affected data', async () => {
    await launchWithStoredGoals(UNREADABLE_VALUE);

    await pressButton('Continue with the rest');

    expect(screen.getByRole('alert', { name: /^Your goal list was damaged/ })).toBeVisible();
    expect(screen.getByTestId('current-streak')).toHaveTextContent('2');
  });

  it('removes the recovery notice on Dismiss', async () => {
    await launchWithStoredGoals(UNREADABLE_VALUE);
    await pressButton('Continue with the rest');

    await pressButton('Dismiss');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('opens Home with a notice when the settings are unreadable', async () => {
    const device = await createDeviceWithStreak();
    await device.services.storage.setItem(SETTINGS_RECORD.key, UNREADABLE_VALUE);

    await launchApp(device);

    expect(getButton('Start now')).toBeVisible();
    expect(screen.getByRole('alert', { name: /^Your settings were damaged/ })).toBeVisible();
  });

  it('asks for an update when the data has a newer format', async () => {
    await launchWithStoredGoals(NEWER_VALUE);

    expect(getHeading('Ahem needs an update')).toBeVisible();
    expect(queryButton('Continue with the rest')).toBeNull();
    expect(takeLoggedErrors()).toEqual(['Loading user data failed']);
  });

  it('erases from an error screen behind the usual confirmation', async () => {
    await launchWithStoredGoals(UNREADABLE_VALUE);

    await eraseAllData();

    expect(getHeading('What are you putting off?')).toBeVisible();
  });
});

describe('a failed write', () => {
  async function startWithFailedWrites() {
    const device = await launchOnboardedApp();
    device.services.storage.remainingWriteCount = 0;
    await startTimer(25);
    return device;
  }

  // Closing the app attempts the write once more.
  afterEach(async () => {
    screen.unmount();
    await advanceTime(0);
    expect(takeLoggedErrors()).toContain('Writing user data failed');
  });

  it('shows a notice that closing the app loses the changes', async () => {
    await startWithFailedWrites();

    expect(screen.getByRole('alert', { name: /aren’t saved, and closing Ahem loses them/ })).toBeVisible();
  });

  it('asks for an update when the current month has a newer format', async () => {
    const device = await launchWithRunningTimer();
    await device.services.storage.setItem('ahem:sessions:2027-02', NEWER_VALUE);

    await resumeApp(device, '2027-02-10 10:30');

    expect(screen.getByRole('alert', { name: /^Ahem needs an update/ })).toBeVisible();
  });

  it('leaves the running timer without a notice once Retry succeeds', async () => {
    const { services } = await startWithFailedWrites();
    services.storage.remainingWriteCount = Infinity;

    await pressButton('Retry');

    expect(screen.queryByRole('alert')).toBeNull();
    expect(getButton('Pause')).toBeVisible();
  });

  it('says so when Retry fails again', async () => {
    await startWithFailedWrites();

    await pressButton('Retry');

    expect(screen.getByRole('alert', { name: RETRY_FAILED })).toBeOnTheScreen();
  });

  it('removes the result of a failed Retry after the toast duration', async () => {
    await startWithFailedWrites();
    await pressButton('Retry');

    await advanceTime(TOAST_DURATION_MS);

    expect(screen.queryByRole('alert', { name: RETRY_FAILED })).toBeNull();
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
