import { screen, within } from '@testing-library/react-native';

import { buildStreakSessions, listStreakDates } from '@/test/support/builders';
import { TestDevice } from '@/test/support/testDevice';

import {
  configureAppTests,
  launchApp,
  launchOnboardedApp,
  relaunchApp,
  resumeApp,
  setForeground,
} from './renderedApp';
import { getButton, getHeading, listGridLevels, listHomeGridLevels } from './screenQueries';
import { exportCard } from './shareActions';
import {
  chooseOption,
  completeOnboarding,
  completeSession,
  eraseAllData,
  openTab,
  pickTime,
  pressButton,
  startTimer,
} from './userActions';

configureAppTests();

function createNewDevice(promptResult: 'granted' | 'denied') {
  const device = new TestDevice();
  Object.assign(device.services.notifier, { permission: 'undetermined', promptResult });
  return device;
}

it('check 1: onboarding leads to Home with streak 0, the first rank, an empty grid and Start now', async () => {
  await launchApp(createNewDevice('granted'));

  await completeOnboarding('Study for exam');

  expect(getButton('Active goal: Study for exam')).toBeVisible();
  expect(screen.getByTestId('current-streak')).toHaveTextContent('0');
  expect(screen.getByTestId('rank-name')).toHaveTextContent('Terminal Procrastinator');
  expect(new Set(listHomeGridLevels())).toEqual(new Set([0]));
  expect(getButton('Start now')).toBeVisible();
});

it('check 2: 25 minutes with the screen locked give an alert, a level 2 cell and streak 1', async () => {
  const device = await launchOnboardedApp();
  await startTimer(25);

  await setForeground(device, false);
  const deliveredNotifications = device.setTime('2027-02-10 10:25:05');
  await setForeground(device, true);
  await pressButton('Continue');

  expect(deliveredNotifications).toMatchObject([{ kind: 'completion' }]);
  expect(listHomeGridLevels().at(-1)).toBe(2);
  expect(screen.getByTestId('current-streak')).toHaveTextContent('1');
});

it('check 3: a custom 60-minute timer reads about 50:00 after 10 minutes in another app', async () => {
  const device = await launchOnboardedApp();
  await pressButton('Start now');
  await pressButton('45 minutes');
  await pressButton('Increase duration');
  await pressButton('Increase duration');
  await pressButton('Increase duration');
  device.setTime('2027-02-10 10:01');
  await pressButton('Start');

  await resumeApp(device, '2027-02-10 10:11');

  expect(screen.getByTestId('countdown')).toHaveTextContent(/^50:0[01]$/);
});

it('check 4: a relaunch after endAt shows the session as completed and credits it', async () => {
  const device = await launchOnboardedApp();
  await startTimer(25);

  await relaunchApp(device, '2027-02-10 11:00');

  expect(getHeading('Session complete')).toBeVisible();
  expect(screen.getByText('+25 minutes')).toBeVisible();
  expect(device.listStoredSessions()).toMatchObject([{ status: 'completed', creditedMin: 25 }]);
});

it('check 5: frequency 4 and the window 09:00–21:00 schedule 4 nudges a day inside the window', async () => {
  const device = await launchOnboardedApp({ localTime: '2027-02-10 08:00', settings: { frequency: 2 } });
  await openTab('Settings');

  await chooseOption('Normal, 4 a day');
  await pressButton(/^Nudge hours/);
  await pickTime('Until', '21:00');
  await pressButton('Save');

  const nudgeTimes = await device.listPendingTimes('nudge');
  expect(nudgeTimes.map((time) => time.slice(0, 10))).toEqual(
    listStreakDates('2027-02-16', 7).flatMap((date) => Array(4).fill(date)),
  );
  expect(nudgeTimes.filter((time) => time.slice(11) < '09:00' || time.slice(11) > '21:00')).toEqual([]);
});

it("check 6: completing a session cancels today's pending nudges", async () => {
  const device = await launchOnboardedApp();
  expect(await device.listPendingTimes('nudge', '2027-02-10')).toHaveLength(4);

  await completeSession(device);

  expect(await device.listPendingTimes('nudge', '2027-02-10')).toEqual([]);
  expect(await device.listPendingTimes('nudge', '2027-02-11')).toHaveLength(4);
});

it('check 7: a session on the third focused day celebrates Three-Day Quitter', async () => {
  const device = await launchOnboardedApp({ sessions: buildStreakSessions('2027-02-09', 2) });

  await completeSession(device);
  await pressButton('Continue');

  expect(getHeading('Three-Day Quitter')).toBeVisible();
  expect(getButton('Share card')).toBeVisible();
  expect(getButton('Close')).toBeVisible();
});

it('check 8: 9 days of inactivity keep the rank Just-Starter and end the streak', async () => {
  await launchOnboardedApp({ sessions: buildStreakSessions('2027-01-31', 7) });

  expect(screen.getByTestId('rank-name')).toHaveTextContent('Just-Starter');
  expect(screen.getByTestId('current-streak')).toHaveTextContent('0');
  expect(screen.getByTestId('best-streak')).toHaveTextContent('7');
});

async function openShareCard() {
  const sessions = [...buildStreakSessions('2027-02-01', 3), ...buildStreakSessions('2027-02-09', 2)];
  const device = await launchOnboardedApp({ sessions });
  await openTab('Stats');
  await pressButton('Share card');
  return device;
}

it('check 9: Share card previews the grid, the rank and both streaks', async () => {
  await openShareCard();

  const preview = screen.getByRole('img', {
    name: 'Progress card: Three-Day Quitter, 5 focused days, current streak 2 days, best streak 3 days',
  });
  expect(within(preview).getByText('Three-Day Quitter', { hidden: true })).toBeOnTheScreen();
  expect(within(preview).getByLabelText('2 day streak', { hidden: true })).toBeOnTheScreen();
  expect(within(preview).getByLabelText('3 best streak', { hidden: true })).toBeOnTheScreen();
  expect(listGridLevels(preview).filter((level) => level === 2)).toHaveLength(5);
});

it('check 9: Share opens the share sheet', async () => {
  const device = await openShareCard();

  await exportCard('Share');

  expect(device.services.cardExporter.sharedUris).toHaveLength(1);
});

it('check 10: the widget shows the new streak and today as done within a minute of the end', async () => {
  const device = await launchOnboardedApp({ sessions: buildStreakSessions('2027-02-09', 1) });
  const { widgetBridge, clock } = device.services;
  await startTimer(25);
  await setForeground(device, false);
  expect(widgetBridge.getSnapshot(clock.getNow())).toMatchObject({ currentStreak: 1, todayDone: false });

  device.setTime('2027-02-10 10:26');

  expect(widgetBridge.getSnapshot(clock.getNow())).toMatchObject({ currentStreak: 2, todayDone: true });
});

it('check 11: with notifications denied, Home shows the banner and a session is still credited', async () => {
  const device = await launchApp(createNewDevice('denied'));
  await completeOnboarding('Study for exam');

  await completeSession(device);
  await pressButton('Continue');

  expect(screen.getByText('Nudges are off. Enable notifications in Settings.')).toBeVisible();
  expect(screen.getByTestId('today-minutes')).toHaveTextContent('25');
});

it('check 12: typing ERASE and confirming returns to onboarding with nothing scheduled', async () => {
  const device = await launchOnboardedApp({ sessions: buildStreakSessions('2027-02-09', 3) });
  expect(await device.services.notifier.listPending()).not.toEqual([]);
  await openTab('Settings');

  await eraseAllData();

  expect(getHeading('What are you putting off?')).toBeVisible();
  expect(await device.services.notifier.listPending()).toEqual([]);
  expect(device.listStoredSessions()).toEqual([]);
});
