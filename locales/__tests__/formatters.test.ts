import { createFormatters } from '../formatters';

function buildFormatters(languageTag = 'en-US', uses24hourClock: boolean | null = null) {
  return createFormatters({ languageTag, firstWeekday: 0, uses24hourClock });
}

/** ICU versions differ in the kind of space that they use. */
function normalizeSpaces(text: string) {
  return text.replace(/\s/g, ' ');
}

afterEach(() => {
  jest.restoreAllMocks();
});

const COUNT_CASES = [
  [0, 'days', '0 days'],
  [1, 'days', '1 day'],
  [2, 'days', '2 days'],
  [1, 'minutes', '1 minute'],
  [1485, 'minutes', '1,485 minutes'],
  [1, 'shortMinutes', '1 min'],
  [25, 'shortMinutes', '25 min'],
  [1, 'sessions', '1 session'],
  [21, 'sessions', '21 sessions'],
  [1, 'focusedDays', '1 focused day'],
  [100, 'focusedDays', '100 focused days'],
] as const;

it.each(COUNT_CASES)('formats %i %s as "%s"', (count, unit, expectedText) => {
  expect(buildFormatters().formatCount(count, unit)).toBe(expectedText);
});

it('chooses the same plurals without Intl.PluralRules, as on Hermes', () => {
  const descriptor = Object.getOwnPropertyDescriptor(Intl, 'PluralRules')!;
  Reflect.deleteProperty(Intl, 'PluralRules');
  try {
    // A new module instance, because i18next caches its plural rules.
    jest.isolateModules(() => {
      const { formatCount } = jest
        .requireActual('../formatters')
        .createFormatters({ languageTag: 'en-US', firstWeekday: 0, uses24hourClock: null });

      expect(COUNT_CASES.map(([count, unit]) => formatCount(count, unit))).toEqual(
        COUNT_CASES.map(([, , text]) => text),
      );
    });
  } finally {
    Object.defineProperty(Intl, 'PluralRules', descriptor);
  }
});

it('uses English plurals with the digit grouping of the region', () => {
  expect(buildFormatters('sv-SE').formatCount(1001, 'days')).toMatch(/^1\s001 days$/);
});

it.each([
  ['en-US', '1,234,567'],
  ['de-DE', '1.234.567'],
  ['en-IN', '12,34,567'],
])('groups digits for %s', (languageTag, expectedText) => {
  expect(buildFormatters(languageTag).formatNumber(1234567)).toBe(expectedText);
});

it.each([
  [0, '0 min'],
  [59, '59 min'],
  [60, '1 h'],
  [125, '2 h 5 min'],
  [60_005, '1,000 h 5 min'],
])('formats a duration of %i minutes as "%s"', (totalMinutes, expectedText) => {
  expect(buildFormatters().formatDuration(totalMinutes)).toBe(expectedText);
});

describe('formatDate', () => {
  it.each([
    ['en-US', '2027-02-10', 'weekday', 'Wed'],
    ['en-US', '2027-02', 'month', 'Feb'],
    ['en-US', '2027-02-10', 'short', 'Wed, Feb 10'],
    ['en-US', '2027-01-01', 'full', 'Friday, January 1, 2027'],
    ['en-US', '2027-02-10', 'shortWithYear', 'Feb 10, 2027'],
    ['en-GB', '2027-02-10', 'shortWithYear', '10 Feb 2027'],
    ['de-DE', '2027-02-10', 'shortWithYear', '10 Feb 2027'],
    ['zh-Hant-HK', '2027-02-10', 'shortWithYear', '10 Feb 2027'],
    ['de', '2027-02-10', 'shortWithYear', 'Feb 10, 2027'],
  ] as const)('in %s formats %s in the style %s', (languageTag, date, style, expectedText) => {
    expect(buildFormatters(languageTag).formatDate(date, style)).toBe(expectedText);
  });

  it.each(['fa-IR', 'ar-SA', 'th-TH', 'en-US-u-ca-buddhist', 'ja-JP-u-ca-japanese-x-lvariant-JP'])(
    'uses the Gregorian month and year for %s when the calendar option is ignored, as on Hermes',
    (languageTag) => {
      const { DateTimeFormat } = Intl;
      jest
        .spyOn(Intl, 'DateTimeFormat')
        .mockImplementation(
          (locale, options) => new DateTimeFormat(locale, { ...options, calendar: undefined }),
        );

      expect(buildFormatters(languageTag).formatDate('2027-02-10', 'shortWithYear')).toMatch(/Feb.*2027/);
    },
  );
});

it.each([
  ['en-US', null, '21:05', '9:05 PM'],
  ['en-US', true, '21:05', '21:05'],
  ['en-US', true, '00:05', '00:05'],
  ['en-US', false, '00:05', '12:05 AM'],
  ['en-US', false, '12:00', '12:00 PM'],
  ['en-GB', null, '21:05', '21:05'],
  ['en-GB', false, '12:05', '12:05 pm'],
])('in %s with uses24hourClock %s formats %s as "%s"', (languageTag, uses24hourClock, time, expectedText) => {
  expect(normalizeSpaces(buildFormatters(languageTag, uses24hourClock).formatTimeOfDay(time))).toBe(
    expectedText,
  );
});

it.each([
  ['America/New_York', '10:25'],
  ['Asia/Kathmandu', '21:10'],
])('formats an instant as the wall clock time of %s', (timeZone, expectedText) => {
  expect(buildFormatters('en-US', true).formatTime(new Date('2027-02-10T15:25:59Z'), timeZone)).toBe(
    expectedText,
  );
});

it.each([
  [0, false, '12 AM'],
  [20, false, '8 PM'],
  [0, true, '00:00'],
  [20, true, '20:00'],
])('formats hour %i with uses24hourClock %s as "%s"', (hour, uses24hourClock, expectedText) => {
  expect(normalizeSpaces(buildFormatters('en-US', uses24hourClock).formatHour(hour))).toBe(expectedText);
});

it('joins a time and its day period with a no-break space', () => {
  expect(buildFormatters().formatTimeOfDay('20:00')).toBe('8:00\u00A0PM');
});
