import { getCalendars } from 'expo-localization';

import { getLocalTime } from '@/domain/time/timeZone';

import { createDeviceClock } from '../deviceClock';

function setSystemTimeZone(timeZone: string | null) {
  jest.mocked(getCalendars).mockReturnValue([{ ...getCalendars()[0], timeZone }]);
}

afterEach(() => {
  jest.useRealTimers();
});

it('returns the system time', () => {
  jest.useFakeTimers({ now: new Date('2027-02-10T15:00:00.000Z') });

  expect(createDeviceClock().getNow().toISOString()).toBe('2027-02-10T15:00:00.000Z');
});

it('follows a change of the system time zone', () => {
  const clock = createDeviceClock();
  setSystemTimeZone('Europe/London');
  expect(clock.getTimeZone()).toBe('Europe/London');

  setSystemTimeZone('Asia/Kolkata');

  expect(clock.getTimeZone()).toBe('Asia/Kolkata');
});

it("accepts a zone that Intl knows only after it has read the device's own zone", () => {
  const { DateTimeFormat } = Intl;
  let hasReadDeviceZone = false;
  const formatSpy = jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (!options?.timeZone) hasReadDeviceZone = true;
    if (!hasReadDeviceZone) throw new RangeError('Incorrect timeZone information provided');
    return new DateTimeFormat(locale, options);
  });
  setSystemTimeZone('Asia/Kathmandu');

  const timeZone = createDeviceClock().getTimeZone();
  formatSpy.mockRestore();

  expect(timeZone).toBe('Asia/Kathmandu');
});

it.each([
  { systemZone: null, offsetMinutes: 330, expectedZone: '+05:30' },
  { systemZone: null, offsetMinutes: 0, expectedZone: '+00:00' },
  { systemZone: 'Unknown/Zone', offsetMinutes: -210, expectedZone: '-03:30' },
])(
  'falls back from $systemZone to the offset $expectedZone',
  ({ systemZone, offsetMinutes, expectedZone }) => {
    const offsetSpy = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-offsetMinutes);
    setSystemTimeZone(systemZone);

    const timeZone = createDeviceClock().getTimeZone();
    offsetSpy.mockRestore();

    expect(timeZone).toBe(expectedZone);
    expect(getLocalTime(new Date('2027-02-10T12:00:00.000Z'), timeZone).minuteOfDay).toBe(
      720 + offsetMinutes,
    );
  },
);
