import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { createGoals } from '@/dev/scenarios/generateHistory';
import type { NotificationResponse } from '@/services/notifier/notifier';
import { launchOnboardedDevice, type TestDevice } from '@/test/support/testDevice';

import {
  configureAppTests,
  launchApp,
  launchOnboardedApp,
  relaunchApp,
  resumeApp,
  settleApp,
} from './renderedApp';
import { getButton, getHeading, queryButton, queryHeading } from './screenQueries';
import { chooseOption, enterText, openTab, pressButton } from './userActions';

configureAppTests();

describe('setup sheet', () => {
  it('hides Home from screen readers until it is closed', async () => {
    await launchOnboardedApp();

    await pressButton('Start now');
    expect(queryButton('Start now')).toBeNull();
    await pressButton('Close');

    expect(queryHeading('How long?')).toBeNull();
    expect(getButton('Start now')).toBeOnTheScreen();
  });

  it('previews the end time of the chosen preset, with a haptic', async () => {
    const device = await launchOnboardedApp();
    await pressButton('Start now');

    await pressButton('45 minutes');

    expect(screen.getByText(/^Done at 10:45\sAM$/)).toBeOnTheScreen();
    expect(device.services.feedback.hapticEvents).toEqual(['selection']);
  });

  it('preselects the last duration and goal after a relaunch', async () => {
    const device = await launchOnboardedApp({ goals: createGoals(['Study for exam', 'Tax return']) });
    await pressButton('Start now');
    await pressButton('45 minutes');
    await chooseOption('Tax return');
    await pressButton('Start');
    await relaunchApp(device, '2027-02-10 11:00');
    await pressButton('Continue');

    await pressButton('Start now');

    expect(getButton('45 minutes')).toBeSelected();
    expect(screen.getByRole('radio', { name: 'Tax return' })).toBeChecked();
  });

  it.each([
    { lastPlannedMin: 10, button: 'Decrease duration', limitText: '5 min' },
    { lastPlannedMin: 175, button: 'Increase duration', limitText: '180 min' },
  ])('stops the stepper at $limitText', async ({ lastPlannedMin, button, limitText }) => {
    const device = await launchOnboardedDevice();
    await device.startTimer(lastPlannedMin);
    device.actions.giveUpTimer();
    await device.kill();
    await launchApp(device);
    await pressButton('Start now');

    await pressButton(button);

    expect(screen.getByText(limitText)).toBeOnTheScreen();
    expect(getButton(button)).toBeDisabled();
  });

  it('does not start without a title when there is no goal', async () => {
    await launchOnboardedApp({ goals: [] });
    await pressButton('Start now');

    await pressButton('Start');

    expect(screen.getByRole('alert', { name: 'Give your goal a name.' })).toBeOnTheScreen();
    expect(screen.queryByTestId('countdown')).toBeNull();
  });

  it('starts on the typed title when there is no goal', async () => {
    await launchOnboardedApp({ goals: [] });
    await pressButton('Start now');

    await enterText('Goal', 'Tax return');
    await pressButton('Start');

    expect(getHeading('Tax return')).toBeOnTheScreen();
    expect(screen.getByTestId('countdown')).toHaveTextContent('25:00');
  });

  it('keeps a typed title when it is closed and opened again', async () => {
    await launchOnboardedApp();
    await pressButton('Start now');
    await pressButton('New goal');
    await enterText('Goal', 'Tax ret');

    await pressButton('Close');
    await pressButton('Start now');

    expect(screen.getByLabelText('Goal')).toHaveDisplayValue('Tax ret');
  });

  it('finds one of 500 goals by search and starts on it', async () => {
    const titles = Array.from({ length: 500 }, (_, goalIndex) => `Read chapter ${goalIndex + 1}`);
    await launchOnboardedApp({ goals: createGoals(titles) });
    await pressButton('Start now');

    await pressButton('All goals');
    await enterText('Search goals', 'chapter 437');
    await chooseOption(/^Read chapter 437,/);
    await pressButton('Start');

    expect(getHeading('Read chapter 437')).toBeOnTheScreen();
  });
});

describe('nudge', () => {
  /** Delivers today's first nudges and taps the last of them. */
  function tapNudge(device: TestDevice, action: NotificationResponse['action']) {
    const nudge = device.setTime('2027-02-10 15:00').at(-1)!;
    act(() => device.services.notifier.respond(nudge, action));
  }

  async function createClosedDevice() {
    const device = await launchOnboardedDevice();
    await device.kill();
    return device;
  }

  it('opens the setup sheet over any tab', async () => {
    const device = await launchOnboardedApp();
    await openTab('Goals');

    tapNudge(device, 'open');
    await settleApp();

    expect(getHeading('How long?')).toBeOnTheScreen();
  });

  it('opens the setup sheet on a cold start', async () => {
    const device = await createClosedDevice();

    tapNudge(device, 'open');
    await launchApp(device);

    expect(getHeading('How long?')).toBeOnTheScreen();
  });

  it('opens the setup sheet after the completion screen of an earlier session', async () => {
    const device = await launchOnboardedDevice({ localTime: '2027-02-09 20:00' });
    await device.startTimer(25);
    await device.kill();
    tapNudge(device, 'open');
    await launchApp(device);

    await pressButton('Continue');

    expect(getHeading('How long?')).toBeOnTheScreen();
  });

  it.each(['Start now', 'Active goal: Study for exam'])(
    'replaces the open sheet of "%s" with a running timer on Start 5 min',
    async (button) => {
      const device = await launchOnboardedApp();
      await pressButton(button);

      tapNudge(device, 'quickStart');
      await settleApp();

      expect(screen.getByTestId('countdown')).toHaveTextContent('05:00');
      expect(queryButton('Close')).toBeNull();
    },
  );

  it('starts 5 minutes on a cold start, and not again on the next launch', async () => {
    const device = await createClosedDevice();

    tapNudge(device, 'quickStart');
    await launchApp(device);
    expect(screen.getByTestId('countdown')).toHaveTextContent('05:00');
    await resumeApp(device, '2027-02-10 15:06');
    await pressButton('Continue');
    await relaunchApp(device);

    expect(screen.getByTestId('today-minutes')).toHaveTextContent('5');
  });

  it('asks for a title on Start 5 min when there is no goal', async () => {
    const device = await launchOnboardedApp({ goals: [] });

    tapNudge(device, 'quickStart');
    await settleApp();

    expect(screen.getByLabelText('Goal')).toBeOnTheScreen();
  });
});

it('hides the duration picker while the keyboard is visible', async () => {
  await launchOnboardedApp();
  await pressButton('Start now');
  await pressButton('New goal');

  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300, screenY: 544 } }));

  expect(queryButton('25 minutes')).toBeNull();
  expect(getButton('Start')).toBeOnTheScreen();
});
