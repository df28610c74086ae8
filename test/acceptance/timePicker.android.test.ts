import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act } from '@testing-library/react-native';

import { AndroidTimePicker } from '@/components/settings/NativeTimePicker';
import { takeLoggedErrors } from '@/test/support/testDevice';

import { configureAppTests, launchOnboardedApp, setCalendar, settleApp } from './renderedApp';
import { getButton } from './screenQueries';
import { openTab, pressButton } from './userActions';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

configureAppTests();

const getDialogOptions = (): any => jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];

beforeEach(async () => {
  setCalendar({ uses24hourClock: true });
  await launchOnboardedApp({}, { TimePicker: AndroidTimePicker });
  await openTab('Settings');
  await pressButton(/^Nudge hours/);
  await pressButton(/^From,/);
});

it("opens once on the current time, in UTC and with the device's clock format", () => {
  expect(jest.mocked(DateTimePickerAndroid.open).mock.calls).toMatchObject([
    [{ mode: 'time', timeZoneName: 'UTC', is24Hour: true, value: new Date('2000-01-01T09:00Z') }],
  ]);
});

it('applies the picked time', async () => {
  act(() => getDialogOptions().onValueChange({}, new Date('2000-01-01T07:30Z')));
  await settleApp();

  expect(getButton('From, 07:30')).toBeOnTheScreen();
});

it('keeps the time when it is dismissed, and opens again on the next tap', async () => {
  act(() => getDialogOptions().onDismiss());

  await pressButton('From, 09:00');

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(2);
});

it('opens again on the next tap after the system dialog failed to open', async () => {
  act(() => getDialogOptions().onError(new Error('No activity')));

  await pressButton('From, 09:00');

  expect(takeLoggedErrors()).toEqual(['Opening the time picker failed']);
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(2);
});
