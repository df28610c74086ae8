import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Linking } from 'react-native';

import { SESSIONS_KEY_PREFIX } from '@/store/persistence/recordDefinitions';
import { buildCompletedSession, buildGoal, buildStreakSessions } from '@/test/support/builders';
import { takeLoggedErrors } from '@/test/support/testDevice';

import { configureAppTests, launchOnboardedApp, setCalendar, settleApp } from './renderedApp';
import { getButton, getHeading, listAnnouncements } from './screenQueries';
import { chooseOption, openTab, pressButton } from './userActions';

configureAppTests();

const HISTORY = {
  goals: [buildGoal(), buildGoal({ id: 'goal-2', title: '', deleted: true })],
  sessions: [
    buildCompletedSession('2027-02-09 08:00'),
    buildCompletedSession('2027-02-09 14:00', 45, 'goal-2'),
  ],
};

async function launchAtStats(options: Parameters<typeof launchOnboardedApp>[0] = HISTORY) {
  const device = await launchOnboardedApp(options);
  await openTab('Stats');
  return device;
}

describe('Stats', () => {
  it('invites a first session when there is no history', async () => {
    await launchAtStats({});
    expect(getHeading('Nothing to brag about yet')).toBeVisible();

    await pressButton('Start now');

    expect(getHeading('How long?')).toBeOnTheScreen();
  });

  it('shows the totals and marks the current rank', async () => {
    await launchAtStats({ sessions: buildStreakSessions('2027-02-09', 4) });

    expect(screen.getByLabelText('4 focused days')).toBeVisible();
    expect(screen.getByLabelText('100 total minutes')).toBeVisible();
    expect(screen.getByLabelText('Terminal Procrastinator, Reached')).toBeVisible();
    expect(screen.getByLabelText('Three-Day Quitter, You are here')).toBeVisible();
    expect(screen.getByLabelText('Just-Starter, 7 days')).toBeVisible();
  });

  it('shows the date, minutes and sessions of a tapped day, a deleted goal included', async () => {
    await launchAtStats();

    await pressButton('Tuesday, February 9, 2027: 70 min · 2 sessions');

    expect(getHeading('Tue, Feb 9')).toBeVisible();
    expect(screen.getByText('70 min · 2 sessions')).toBeVisible();
    expect(screen.root).toHaveTextContent(/8:00\sAMStudy for exam25 min/);
    expect(screen.root).toHaveTextContent(/2:00\sPM\(deleted goal\)45 min/);
  });

  it('steps between days, and not past today', async () => {
    await launchAtStats();

    await pressButton('Previous day');
    expect(getHeading('Tue, Feb 9')).toBeVisible();
    await pressButton('Next day');

    expect(getHeading('Wed, Feb 10')).toBeVisible();
    expect(getButton('Next day')).toBeDisabled();
  });

  it.each([
    { firstWeekday: 1, weekdayName: 'Sunday', rowLabels: 'MonWedFri' },
    { firstWeekday: 2, weekdayName: 'Monday', rowLabels: 'TueThuSat' },
  ])('starts the week on $weekdayName when the locale does', async ({ firstWeekday, rowLabels }) => {
    setCalendar({ firstWeekday });

    await launchAtStats();

    const labelColumns = screen.getAllByTestId('weekday-labels', { hidden: true });
    expect(labelColumns.at(-1)).toHaveTextContent(rowLabels);
  });

  it('reaches an earlier year that has history', async () => {
    await launchAtStats({ sessions: [buildCompletedSession('2024-12-31 08:00')] });

    await chooseOption('2024');

    expect(getHeading('Dec 31, 2024')).toBeVisible();
    expect(screen.getByText('25 min · 1 session')).toBeVisible();
  });

  it("reports a failed read of a day's sessions, and shows them on Retry", async () => {
    const { services } = await launchAtStats();
    services.storage.shouldFailRead = (key) => key.startsWith(SESSIONS_KEY_PREFIX);

    await pressButton('Previous day');
    expect(screen.getByRole('alert', { name: 'Ahem couldn’t read this day’s sessions.' })).toBeVisible();
    services.storage.shouldFailRead = () => false;
    await pressButton('Retry');

    expect(screen.getByText(/^8:00\sAM$/)).toBeVisible();
    expect(takeLoggedErrors()).toEqual(['Reading the sessions of 2027-02-09 failed']);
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

describe('without a screen reader', () => {
  async function touchCell(month: string, column: number, row: number) {
    const target = screen.getByTestId(`month-${month}`);
    const step = 24;
    fireEvent(target, 'startShouldSetResponderCapture', {
      nativeEvent: { locationX: (column + 0.5) * step, locationY: (row + 0.5) * step },
    });
    fireEvent.press(target);
    await settleApp();
  }

  beforeEach(() => jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(false));

  it('selects the day under the touch', async () => {
    await launchAtStats();

    await touchCell('2027-01', 1, 2);

    expect(getHeading('Tue, Jan 12')).toBeVisible();
  });

  it('ignores a touch on the empty cells after today', async () => {
    await launchAtStats();

    await touchCell('2027-02', 0, 5);

    expect(getHeading('Wed, Feb 10')).toBeVisible();
  });
});
