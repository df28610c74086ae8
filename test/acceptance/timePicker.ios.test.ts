import DateTimePicker from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';

import { IosTimePicker } from '@/components/settings/NativeTimePicker';

import { configureAppTests, launchOnboardedApp } from './renderedApp';
import { getButton, getHeading } from './screenQueries';
import { openTab, pressButton } from './userActions';

jest.mock('@react-native-community/datetimepicker', () => ({ __esModule: true, default: () => null }));

configureAppTests();

const getWheels = () => screen.UNSAFE_getByType(DateTimePicker).props;
const setPickerTime = (time: string) =>
  act(() => getWheels().onValueChange({}, new Date(`2000-01-01T${time}Z`)));

beforeEach(async () => {
  await launchOnboardedApp({}, { TimePicker: IosTimePicker });
  await openTab('Settings');
  await pressButton(/^Nudge hours/);
  await pressButton(/^From,/);
});

it('opens on the current time, in UTC', () => {
  expect(getHeading('Nudges start at')).toBeOnTheScreen();
  expect(getWheels()).toMatchObject({
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date('2000-01-01T09:00Z'),
  });
});

it('applies the picked time on Done', async () => {
  setPickerTime('07:30');

  await pressButton('Done');

  expect(getButton(/^From, 7:30\sAM$/)).toBeOnTheScreen();
});

it('discards the picked time on Cancel', async () => {
  setPickerTime('07:30');

  await pressButton('Cancel');

  expect(getButton(/^From, 9:00\sAM$/)).toBeOnTheScreen();
});
