import { screen } from '@testing-library/react-native';

import { advanceTime, configureAppTests, launchApp, relaunchApp, resumeApp } from './renderedApp';
import { getButton, getCharacterLine, getHeading, listAnnouncements, listMomentLines } from './screenQueries';
import { listRenderedValues } from './tickRenders';
import { pressButton } from './userActions';
import { launchOnboardedDevice } from '@/test/support/testDevice';

configureAppTests();

const getCountdown = () => screen.getByTestId('countdown');

/** Opens on the break that follows 25 minutes from `localTime`. */
async function launchAtBreak(localTime = '2027-02-10 10:00') {
  const device = await launchOnboardedDevice({ localTime });
  await device.completeTimer(25);
  device.actions.startBreak();
  await device.kill();
  return launchApp(device);
}

describe('a running break', () => {
  it('starts from the completion screen, with its end time and a line for a break', async () => {
    const device = await launchOnboardedDevice();
    await device.completeTimer(25);
    await device.kill();
    await launchApp(device);

    await pressButton('5 min break');

    expect(getHeading('On a break')).toBeVisible();
    expect(screen.getByLabelText(/^Ends at 10:30\sAM$/)).toBeVisible();
    expect(listMomentLines('break')).toContain(getCharacterLine());
  });

  it('shows 3:00 and the 25 minutes of today on a launch 2 minutes after a kill', async () => {
    await relaunchApp(await launchAtBreak(), '2027-02-10 10:27');

    expect(getCountdown()).toHaveTextContent('03:00');
    expect(screen.getByText('25 min focused today')).toBeVisible();
  });

  it('says that the next date has no session once it has begun', async () => {
    await resumeApp(await launchAtBreak('2027-02-10 23:33'), '2027-02-11 00:01');

    expect(screen.getByText('No session yet today')).toBeVisible();
  });

  it('re-renders only the countdown on a tick', async () => {
    await launchAtBreak();

    expect(await listRenderedValues(1000)).toEqual([(4 * 60 + 59) * 1000]);
  });

  it('says that no alert will come when its channel is blocked', async () => {
    const device = await launchAtBreak();

    device.services.notifier.blockedKinds = ['break'];
    await resumeApp(device, '2027-02-10 10:26');

    expect(screen.getByRole('alert', { name: /^No alert will come/ })).toBeVisible();
  });
});

describe('a finished break', () => {
  it('appears, and is announced, when the countdown ends on screen', async () => {
    await resumeApp(await launchAtBreak(), '2027-02-10 10:29:59');

    await advanceTime(1000);

    expect(getHeading('Break’s over')).toBeVisible();
    expect(listMomentLines('breakOver')).toContain(getCharacterLine());
    expect(listAnnouncements()).toEqual(['Break’s over']);
  });

  it('says when it ended', async () => {
    await resumeApp(await launchAtBreak(), '2027-02-10 10:40');

    expect(screen.getByLabelText(/^Ended at 10:30\sAM$/)).toBeVisible();
  });

  it('re-renders nothing on a tick', async () => {
    await resumeApp(await launchAtBreak(), '2027-02-10 10:31:59');

    expect(await listRenderedValues(1000)).toEqual([]);
  });

  it('gives way to Home more than 30 minutes after its end', async () => {
    await relaunchApp(await launchAtBreak(), '2027-02-10 11:01');

    expect(getButton('Start now')).toBeVisible();
  });
});

describe.each(['10:27', '10:35'])('at %s, the screen of a break that ends at 10:30', (time) => {
  it('starts the next session', async () => {
    await resumeApp(await launchAtBreak(), `2027-02-10 ${time}`);

    await pressButton('Another 25 minutes');

    expect(getHeading('Study for exam')).toBeVisible();
    expect(getCountdown()).toHaveTextContent('25:00');
  });

  it('goes Home', async () => {
    await resumeApp(await launchAtBreak(), `2027-02-10 ${time}`);

    await pressButton('Go Home');

    expect(screen.getByTestId('today-minutes')).toHaveTextContent('25');
  });
});
