import { buildTrigger } from '../trigger';
import { COMPLETION_ALERT, NUDGE } from './fixtures';

jest.mock('expo-notifications', () => jest.requireActual('./expoNotificationsMock'));

it('gives an iOS nudge a calendar trigger with no time zone', () => {
  expect(buildTrigger({ ...NUDGE, localDate: '2027-12-31', minuteOfDay: 21 * 60 + 7 }, 'ios')).toEqual({
    type: 'calendar',
    year: 2027,
    month: 12,
    day: 31,
    hour: 21,
    minute: 7,
  });
});

it('gives an iOS nudge at midnight a calendar trigger', () => {
  expect(buildTrigger({ ...NUDGE, minuteOfDay: 0 }, 'ios')).toMatchObject({
    type: 'calendar',
    hour: 0,
    minute: 0,
  });
});

it('gives an Android nudge a date trigger', () => {
  expect(buildTrigger(NUDGE, 'android')).toEqual({
    type: 'date',
    date: Date.parse(NUDGE.fireAt),
    channelId: 'nudge',
  });
});

describe.each(['ios', 'android'])('on %s', (platform) => {
  it.each(['completion', 'nudge'])('gives a %s without a local schedule a fixed instant', (kind) => {
    expect(buildTrigger({ ...COMPLETION_ALERT, kind }, platform)).toEqual({
      type: 'date',
      date: Date.parse(COMPLETION_ALERT.fireAt),
      channelId: kind,
    });
  });
});
