import { act, fireEvent, screen } from '@testing-library/react-native';

import { KeepScreenOn } from '@/components/timer/KeepScreenOn';
import { GOAL_ID } from '@/test/support/builders';
import { launchOnboardedDevice } from '@/test/support/testDevice';

import {
  advanceTime,
  configureAppTests,
  launchApp,
  launchOnboardedApp,
  launchWithRunningTimer,
  relaunchApp,
  resumeApp,
  setForeground,
  settleApp,
} from './renderedApp';
import {
  getButton,
  getCharacterLine,
  getHeading,
  listAnnouncements,
  listMomentLines,
  queryHeading,
} from './screenQueries';
import { listRenderedValues } from './tickRenders';
import { pressButton } from './userActions';

configureAppTests();

const getCountdown = () => screen.getByTestId('countdown');

describe('running timer', () => {
  it('shows the goal, the end time, the minutes left and a line for a running session', async () => {
    await launchWithRunningTimer();

    expect(getHeading('Study for exam')).toBeVisible();
    expect(screen.getByLabelText(/^Ends at 10:25\sAM$/)).toBeVisible();
    expect(screen.getByRole('timer', { name: '25 minutes left' })).toHaveTextContent('25:00');
    expect(listMomentLines('running')).toContain(getCharacterLine());
  });

  it('starts one session on a double tap of Start', async () => {
    const device = await launchOnboardedApp();
    await pressButton('Start now');
    const startButton = getButton('Start');

    fireEvent.press(startButton);
    fireEvent.press(startButton);
    await settleApp();
    await resumeApp(device, '2027-02-10 10:30');

    expect(device.services.feedback.hapticEvents).toEqual(['start', 'completion']);
    expect(device.listStoredSessions()).toMatchObject([{ creditedMin: 25 }]);
  });

  it('shows the right time in the first frame after a resume', async () => {
    const device = await launchWithRunningTimer({}, 60);
    await setForeground(device, false);
    device.setTime('2027-02-10 10:10');

    act(() => device.services.lifecycle.setForeground(true));

    expect(getCountdown()).toHaveTextContent('50:00');
    await settleApp();
  });

  it('completes when the clock jumps past the end', async () => {
    const device = await launchWithRunningTimer();
    await resumeApp(device, '2027-02-10 10:24:59');

    device.setTime('2027-02-10 10:25:03');
    await advanceTime(1000);

    expect(getHeading('Session complete')).toBeVisible();
  });

  it('re-renders only the countdown on a tick', async () => {
    await launchWithRunningTimer();

    expect(await listRenderedValues(1000)).toEqual([(24 * 60 + 59) * 1000]);
    expect(getCountdown()).toHaveTextContent('24:59');
  });

  it.each([
    ['halfway', '10:12:29'],
    ['lastMinute', '10:23:59'],
  ] as const)('changes to a %s line on the tick after %s', async (moment, time) => {
    await resumeApp(await launchWithRunningTimer(), `2027-02-10 ${time}`);
    expect(listMomentLines(moment)).not.toContain(getCharacterLine());

    await advanceTime(1000);

    expect(listMomentLines(moment)).toContain(getCharacterLine());
  });

  it('has another line after 10 of 60 minutes', async () => {
    const device = await launchWithRunningTimer({}, 60);
    const firstLine = getCharacterLine();

    await resumeApp(device, '2027-02-10 10:10');

    expect(getCharacterLine()).not.toBe(firstLine);
  });

  it('announces nothing while it counts down', async () => {
    await launchWithRunningTimer();

    await advanceTime(3000);

    expect(listAnnouncements()).toEqual([]);
    expect(screen.getByRole('timer', { name: '25 minutes left' })).toBeVisible();
  });

  it('opens on the running timer after a kill', async () => {
    const device = await launchWithRunningTimer();

    await relaunchApp(device, '2027-02-10 10:12');

    expect(getCountdown()).toHaveTextContent('13:00');
  });

  it('opens on the paused timer 7 days after a kill', async () => {
    const device = await launchWithRunningTimer();
    await resumeApp(device, '2027-02-10 10:10');
    await pressButton('Pause');

    await relaunchApp(device, '2027-02-17 10:10');

    expect(getCountdown()).toHaveTextContent('15:00');
    expect(screen.getByLabelText('Paused')).toBeVisible();
    expect(listMomentLines('paused')).toContain(getCharacterLine());
  });

  it('moves the end time later on Resume', async () => {
    const device = await launchWithRunningTimer();
    await pressButton('Pause');
    await resumeApp(device, '2027-02-10 10:30:30');

    await pressButton('Resume');

    expect(screen.getByLabelText(/^Ends at 10:55\sAM$/)).toBeVisible();
  });

  it('shows "(deleted goal)" and still credits a session whose goal was deleted', async () => {
    const device = await launchOnboardedDevice();
    await device.startTimer(25);
    device.actions.deleteGoal(GOAL_ID);
    await device.kill();

    await launchApp(device);
    expect(getHeading('(deleted goal)')).toBeVisible();
    await resumeApp(device, '2027-02-10 10:30');
    await pressButton('Continue');

    expect(screen.getByTestId('today-minutes')).toHaveTextContent('25');
  });

  it('keeps the title of a goal that was archived during its session', async () => {
    const device = await launchOnboardedDevice();
    await device.startTimer(25);
    device.actions.setGoalArchived(GOAL_ID, true);
    await device.kill();

    await launchApp(device);

    expect(getHeading('Study for exam')).toBeVisible();
  });
});

describe('Give up', () => {
  it('returns to Home and credits nothing when confirmed', async () => {
    const device = await launchWithRunningTimer();

    await pressButton('Give up');
    await pressButton('Give up');

    expect(screen.getByTestId('today-minutes')).toHaveTextContent('0');
    expect(device.listStoredSessions()).toMatchObject([{ status: 'abandoned', creditedMin: 0 }]);
  });

  it('keeps the timer running on Keep going', async () => {
    await launchWithRunningTimer();

    await pressButton('Give up');
    await pressButton('Keep going');

    expect(queryHeading('Give up?')).toBeNull();
    expect(getButton('Pause')).toBeVisible();
  });

  it('says how many minutes are left', async () => {
    await resumeApp(await launchWithRunningTimer(), '2027-02-10 10:18');

    await pressButton('Give up');

    expect(screen.getByText(/^7 minutes left\./)).toBeVisible();
  });

  it('resumes a paused timer on Keep going', async () => {
    await launchWithRunningTimer();
    await pressButton('Pause');

    await pressButton('Give up');
    await pressButton('Keep going');

    expect(getButton('Pause')).toBeVisible();
  });

  it('completes and credits the session when confirmed after endAt', async () => {
    const device = await launchWithRunningTimer();
    await pressButton('Give up');
    device.setTime('2027-02-10 10:25:01');

    await pressButton('Give up');

    expect(screen.getByText('+25 minutes')).toBeVisible();
    expect(device.listStoredSessions()).toMatchObject([{ status: 'completed' }]);
  });
});

describe('Keep screen on', () => {
  const isScreenKeptOn = () => screen.UNSAFE_queryByType(KeepScreenOn) !== null;
  const launchWithSetting = () => launchWithRunningTimer({ settings: { keepScreenOn: true } });

  it('is off by default', async () => {
    await launchWithRunningTimer();

    expect(isScreenKeptOn()).toBe(false);
  });

  it('applies while the session runs', async () => {
    await launchWithSetting();

    expect(isScreenKeptOn()).toBe(true);
  });

  it('ends on Pause', async () => {
    await launchWithSetting();

    await pressButton('Pause');

    expect(isScreenKeptOn()).toBe(false);
  });

  it('ends with the session', async () => {
    await resumeApp(await launchWithSetting(), '2027-02-10 10:25');

    expect(isScreenKeptOn()).toBe(false);
  });
});
