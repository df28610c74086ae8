import { fireEvent, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { REPEAT_INTERVAL_MS } from '@/components/ui/StepperButton';
import { createGoals } from '@/dev/scenarios/generateHistory';
import { launchOnboardedDevice } from '@/test/support/testDevice';

import { advanceTime, configureAppTests, launchApp, launchOnboardedApp, relaunchApp } from './renderedApp';
import { getButton, getHeading, queryButton, queryHeading } from './screenQueries';
import { chooseOption, enterText, pressButton } from './userActions';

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
    { lastPlannedMinutes: 10, button: 'Decrease duration', limitText: '5 min' },
    { lastPlannedMinutes: 175, button: 'Increase duration', limitText: '180 min' },
  ])('stops the stepper at $limitText', async ({ lastPlannedMinutes, button, limitText }) => {
    const device = await launchOnboardedDevice();
    await device.startTimer(lastPlannedMinutes);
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

  it('keeps a typed title behind New goal when it is closed and opened again', async () => {
    await launchOnboardedApp();
    await pressButton('Start now');
    await pressButton('New goal');
    await enterText('Goal', 'Tax ret');

    await pressButton('Close');
    await pressButton('Start now');
    await pressButton('New goal');

    expect(screen.getByLabelText('Goal')).toHaveDisplayValue('Tax ret');
  });

  it('starts on the goal selected after a typed title was dismissed', async () => {
    await launchOnboardedApp({ goals: createGoals(['Study for exam', 'Tax return']) });
    await pressButton('Start now');
    await pressButton('New goal');
    await enterText('Goal', 'Cle');
    await pressButton('Close');
    await pressButton(/^Active goal/);
    await chooseOption(/^Tax return/);

    await pressButton('Start now');
    await pressButton('Start');

    expect(getHeading('Tax return')).toBeOnTheScreen();
  });

  it('shows no error in the title field after New goal, Start, Cancel and New goal', async () => {
    await launchOnboardedApp();
    await pressButton('Start now');
    await pressButton('New goal');
    await pressButton('Start');
    await pressButton('Cancel');

    await pressButton('New goal');

    expect(screen.queryByRole('alert')).toBeNull();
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

describe('holding a stepper button', () => {
  /** Advances by single repeats, because React renders only between two `act` calls. */
  async function advanceRepeats(repeatCount: number) {
    for (let index = 0; index < repeatCount; index += 1) await advanceTime(REPEAT_INTERVAL_MS);
  }

  async function holdButton(name: string) {
    await launchOnboardedApp();
    await pressButton('Start now');
    fireEvent(getButton(name), 'longPress');
  }

  it('repeats the step until the release', async () => {
    await holdButton('Increase duration');
    await advanceRepeats(3);

    fireEvent(getButton('Increase duration'), 'pressOut');
    await advanceRepeats(3);

    expect(screen.getByText('45 min')).toBeOnTheScreen();
  });

  it('stops at the limit', async () => {
    await holdButton('Decrease duration');

    await advanceRepeats(8);

    expect(screen.getByText('5 min')).toBeOnTheScreen();
  });

  it('does not continue when the button is enabled again', async () => {
    await holdButton('Decrease duration');
    await advanceRepeats(8);

    await pressButton('60 minutes');

    expect(screen.getByText('60 min')).toBeOnTheScreen();
  });
});

describe('while the keyboard is visible', () => {
  function setKeyboardVisible(isVisible: boolean) {
    jest.mocked(useKeyboardState).mockImplementation((selector: any) => selector({ isVisible }));
  }

  afterEach(() => setKeyboardVisible(false));

  it('hides the duration picker', async () => {
    await launchOnboardedApp();
    await pressButton('Start now');

    setKeyboardVisible(true);
    await pressButton('New goal');

    expect(queryButton('25 minutes')).toBeNull();
    expect(getButton('Start')).toBeOnTheScreen();
  });
});
