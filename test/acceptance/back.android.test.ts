import { act, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Modal } from 'react-native';

import { createGoals } from '@/dev/scenarios/generateHistory';

import {
  configureAppTests,
  launchApp,
  launchIntoCelebration,
  launchOnboardedApp,
  launchWithRunningTimer,
  resumeApp,
  settleApp,
} from './renderedApp';
import { getButton, getHeading, getTab, queryButton, queryHeading } from './screenQueries';
import { enterText, openTab, pressButton } from './userActions';

configureAppTests();

const exitApp = jest.spyOn(BackHandler, 'exitApp');

/** Android sends Back to the open dialog, or else to the app's handlers. */
async function pressBack() {
  const dialog = screen.UNSAFE_queryByType(Modal);
  act(() => (dialog ? dialog.props.onRequestClose() : void DeviceEventEmitter.emit('hardwareBackPress')));
  await settleApp();
}

it('goes to the previous onboarding step, and leaves the app from the first', async () => {
  await launchApp();
  await enterText('Goal', 'Tax return');
  await pressButton('Next');

  await pressBack();
  expect(screen.getByLabelText('Goal')).toHaveDisplayValue('Tax return');
  expect(exitApp).not.toHaveBeenCalled();
  await pressBack();

  expect(exitApp).toHaveBeenCalledTimes(1);
});

it.each(['Stats', 'Goals', 'Settings'])(
  'goes from %s to Home, and leaves the app from there',
  async (tab) => {
    await launchOnboardedApp();
    await openTab(tab);

    await pressBack();
    expect(getTab('Home')).toBeSelected();
    await pressBack();

    expect(exitApp).toHaveBeenCalledTimes(1);
  },
);

it.each([
  { tab: 'Home', button: 'Start now' },
  { tab: 'Home', button: 'Active goal: Study for exam' },
  { tab: 'Stats', button: 'Share card' },
  { tab: 'Goals', button: 'Options for Study for exam' },
  { tab: 'Goals', button: 'Add goal' },
  { tab: 'Settings', button: 'Character: Default' },
  { tab: 'Settings', button: 'Erase all data' },
])('closes what "$button" opened, and stays on $tab', async ({ tab, button }) => {
  await launchOnboardedApp();
  await openTab(tab);
  await pressButton(button);

  await pressBack();

  expect(queryButton(/^(Close|Cancel)$/)).toBeNull();
  expect(getTab(tab)).toBeSelected();
  expect(exitApp).not.toHaveBeenCalled();
});

it('closes only the upper of two sheets', async () => {
  await launchOnboardedApp({ goals: createGoals(['Study', 'Taxes', 'Guitar', 'Spanish']) });
  await pressButton('Start now');
  await pressButton('All goals');

  await pressBack();

  expect(queryHeading('Choose a goal')).toBeNull();
  expect(getHeading('How long?')).toBeOnTheScreen();
});

it('leaves the app from the timer, and keeps the session', async () => {
  await launchWithRunningTimer();

  await pressBack();

  expect(exitApp).toHaveBeenCalledTimes(1);
  expect(getButton('Pause')).toBeVisible();
});

it('cancels Give up', async () => {
  await launchWithRunningTimer();
  await pressButton('Give up');

  await pressBack();

  expect(queryHeading('Give up?')).toBeNull();
  expect(getButton('Pause')).toBeVisible();
});

it('goes from the completion screen to Home', async () => {
  await resumeApp(await launchWithRunningTimer(), '2027-02-10 10:30');

  await pressBack();

  expect(getButton('Start now')).toBeVisible();
});

it('ends a break and goes to Home', async () => {
  await resumeApp(await launchWithRunningTimer(), '2027-02-10 10:30');
  await pressButton('5 min break');

  await pressBack();

  expect(getButton('Start now')).toBeVisible();
});

it('goes from the share card to the Celebration, and from there to Home', async () => {
  await launchIntoCelebration();
  await pressButton('Share card');

  await pressBack();
  expect(getHeading('Three-Day Quitter')).toBeVisible();
  await pressBack();

  expect(getButton('Start now')).toBeVisible();
});
