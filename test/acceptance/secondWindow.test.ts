import { fireEvent, screen } from '@testing-library/react-native';

import { INITIAL_SECOND_WINDOW } from '@/domain/nudges/nudgeWindow';

import { configureAppTests, launchOnboardedApp } from './renderedApp';
import { getButton } from './screenQueries';
import { enterText, openTab, pressButton, pressControl } from './userActions';

configureAppTests();

const SATURDAY = '2027-02-13';

async function switchSecondWindow(isOn: boolean) {
  const device = await launchOnboardedApp({
    settings: { secondWindow: isOn ? null : INITIAL_SECOND_WINDOW },
  });
  await openTab('Settings');
  await pressButton(/^Nudge hours/);
  fireEvent(screen.getByLabelText('Other hours on some days'), 'valueChange', isOn);
  return device;
}

const toggleWeekday = (name: string) => pressControl(screen.getByRole('checkbox', { name }));

it('starts as 12:00–18:00 on Saturday and Sunday', async () => {
  const device = await switchSecondWindow(true);

  await pressButton('Save');

  expect(getButton(/^On Sat, Sun, 12:00\sPM – 6:00\sPM$/)).toBeVisible();
  expect((await device.listPendingTimes('nudge', SATURDAY))[0]).toMatch(' 12:');
});

it('applies to an added weekday', async () => {
  const device = await switchSecondWindow(true);

  await toggleWeekday('Fri');
  await pressButton('Save');

  expect((await device.listPendingTimes('nudge', '2027-02-12'))[0]).toMatch(' 12:');
});

it('gives the weekend back to the main window when it is turned off', async () => {
  const device = await switchSecondWindow(false);

  await pressButton('Save');

  expect((await device.listPendingTimes('nudge', SATURDAY))[0]).toMatch(' 10:');
});

it('is not saved without a weekday', async () => {
  await switchSecondWindow(true);

  await toggleWeekday('Sat');
  await toggleWeekday('Sun');

  expect(screen.getByText('Choose at least one day for the other hours.')).toBeOnTheScreen();
  expect(getButton('Save')).toBeDisabled();
});

it('is not saved when it is under 2 hours', async () => {
  await switchSecondWindow(true);

  await pressButton('Until, 6:00 PM');
  await enterText('Time (24-hour)', '13:00');
  await pressButton('Done');

  expect(screen.getByText('The window must be at least 2 hours long.')).toBeOnTheScreen();
  expect(getButton('Save')).toBeDisabled();
});
