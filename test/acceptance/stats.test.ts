import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildStreakSessions } from '@/test/support/builders';
import { takeLoggedErrors } from '@/test/support/testDevice';

import { configureAppTests, settleApp } from './renderedApp';
import { getButton, getHeading, listAnnouncements } from './screenQueries';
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
    expect(screen.getByLabelText('Just-Starter, 7 days')).toBeVisible();
  });

  it.each(['Stats', 'Goals'])("shows a goal's total in hours and minutes in %s", async (tabName) => {
    await launchAtStats({ sessions: buildStreakSessions('2027-02-09', 4) });

    await openTab(tabName);

    expect(screen.getByText(/1 h 40 min/)).toBeVisible();
  });
});

describe('Share', () => {
  async function launchAtShare() {
    const device = await launchAtStats();
    await pressButton('Share card');
    return device.services.cardExporter;
  }

  it('captures a card with the Ahem mark and no goal title', async () => {
    await launchAtShare();

    for (const card of screen.getAllByTestId('progress-card', { hidden: true })) {
      expect(card).toHaveTextContent(/Ahem/);
      expect(card).not.toHaveTextContent(/Study for exam/);
    }
  });

  it('says nothing when the share sheet closes, which is how a cancel is reported', async () => {
    await launchAtShare();

    await pressButton('Share');

    expect(screen.queryByRole('alert')).toBeNull();
    expect(getHeading('Your card')).toBeVisible();
  });

  it('opens one share sheet on a double tap', async () => {
    const cardExporter = await launchAtShare();
    const shareButton = getButton('Share');

    fireEvent.press(shareButton);
    fireEvent.press(shareButton);
    await settleApp();

    expect(cardExporter.sharedUris).toHaveLength(1);
  });

  it('confirms and announces a saved image', async () => {
    const cardExporter = await launchAtShare();

    await pressButton('Save image');

    expect(cardExporter.savedUris).toHaveLength(1);
    expect(screen.getByRole('alert', { name: 'Saved to your photos.' })).toBeVisible();
    expect(listAnnouncements()).toEqual(['Saved to your photos.']);
  });

  it('leads to the system settings when the photo permission is denied', async () => {
    const cardExporter = await launchAtShare();
    cardExporter.isPhotoPermissionDenied = true;

    await pressButton('Save image');
    await pressButton('Open Settings');

    expect(screen.getByRole('alert', { name: /^Ahem isn’t allowed to add photos/ })).toBeVisible();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it.each([
    { failure: 'shouldFailCapture', button: 'Share', message: /^Ahem couldn’t create the image/ },
    { failure: 'shouldFailExport', button: 'Share', message: /^The share sheet didn’t open/ },
    { failure: 'shouldFailExport', button: 'Save image', message: /^Ahem couldn’t save the image/ },
  ] as const)('explains a failure of $button with $failure', async ({ failure, button, message }) => {
    const cardExporter = await launchAtShare();
    cardExporter[failure] = true;

    await pressButton(button);

    expect(screen.getByRole('alert', { name: message })).toBeVisible();
    expect(takeLoggedErrors()).toHaveLength(1);
  });
});
