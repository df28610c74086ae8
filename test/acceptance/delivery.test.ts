import { screen } from '@testing-library/react-native';

import { createOnboardedDevice, takeLoggedErrors } from '@/test/support/testDevice';

import { configureAppTests, launchApp } from './renderedApp';
import { openTab, pressButton, startTimer } from './userActions';

configureAppTests();

async function launchWithFailingSchedule(kind: string) {
  const device = await createOnboardedDevice();
  device.services.notifier.shouldFail = (request) => request.kind === kind;
  return launchApp(device);
}

describe('a session with notifications off', () => {
  async function startWithDeniedPermission() {
    const device = await createOnboardedDevice();
    device.services.notifier.permission = 'denied';
    await launchApp(device);
    await startTimer(25);
    return device;
  }

  it('says that no alert will come', async () => {
    await startWithDeniedPermission();

    expect(screen.getByRole('alert', { name: /^No alert will come.*notifications are off/ })).toBeVisible();
  });

  it('opens the system settings on Turn on', async () => {
    const { services } = await startWithDeniedPermission();

    await pressButton('Turn on');

    expect(services.notifier.settingsOpenCount).toBe(1);
  });
});

describe('a session whose alert could not be scheduled', () => {
  async function startWithFailedAlert() {
    const device = await launchWithFailingSchedule('completion');
    await startTimer(25);
    expect(takeLoggedErrors()).toEqual([expect.stringMatching(/^Scheduling notification completion/)]);
    return device;
  }

  it('says that no alert will come', async () => {
    await startWithFailedAlert();

    expect(screen.getByRole('alert', { name: /^No alert will come.*couldn’t set it/ })).toBeVisible();
  });

  it('has an alert and no notice after Retry', async () => {
    const device = await startWithFailedAlert();
    device.services.notifier.shouldFail = () => false;

    await pressButton('Retry');

    expect(screen.queryByRole('alert')).toBeNull();
    expect(await device.listPendingTimes('completion')).toEqual(['2027-02-10 10:25']);
  });
});

it('names no next nudge in Settings after a failed schedule call', async () => {
  await launchWithFailingSchedule('nudge');

  await openTab('Settings');

  expect(screen.getByRole('alert', { name: /^Ahem couldn’t schedule your nudges/ })).toBeVisible();
  expect(screen.queryByText(/Next nudge/)).toBeNull();
  expect(takeLoggedErrors()).toContainEqual(expect.stringMatching(/^Scheduling notification nudge/));
});
