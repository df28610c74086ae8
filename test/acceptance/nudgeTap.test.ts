import { act, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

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
import { getHeading, queryButton, queryHeading } from './screenQueries';
import { enterText, openTab, pressButton } from './userActions';

configureAppTests();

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

  describe('tapped while a dialog is open', () => {
    async function tapNudgeOverDialog() {
      const device = await launchOnboardedApp();
      await openTab('Goals');
      await pressButton('Add goal');
      await enterText('Goal', 'Tax ret');
      tapNudge(device, 'open');
      await settleApp();
    }

    it('shows the setup sheet in place of the dialog', async () => {
      await tapNudgeOverDialog();

      expect(getHeading('How long?')).toBeOnTheScreen();
      expect(queryHeading('New goal')).toBeNull();
      expect(screen.UNSAFE_getByType(Modal).props.visible).toBe(false);
    });

    it('returns to the dialog and its text when the sheet is closed', async () => {
      await tapNudgeOverDialog();

      await pressButton('Close');

      expect(screen.getByLabelText('Goal')).toHaveDisplayValue('Tax ret');
    });
  });

  it('opens the setup sheet on a cold start', async () => {
    const device = await createClosedDevice();

    tapNudge(device, 'open');
    await launchApp(device);

    expect(getHeading('How long?')).toBeOnTheScreen();
  });

  it('opens the setup sheet over the completion screen of an earlier session', async () => {
    const device = await launchOnboardedDevice({ localTime: '2027-02-09 20:00' });
    await device.startTimer(25);
    await device.kill();

    tapNudge(device, 'open');
    await launchApp(device);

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

  it('starts 5 minutes on a cold start', async () => {
    const device = await createClosedDevice();

    tapNudge(device, 'quickStart');
    await launchApp(device);

    expect(screen.getByTestId('countdown')).toHaveTextContent('05:00');
  });

  it('starts no second session on the launch after Start 5 min', async () => {
    const device = await createClosedDevice();
    tapNudge(device, 'quickStart');
    await launchApp(device);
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
