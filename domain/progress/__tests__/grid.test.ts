import { listDates } from '../../time/localDate';
import { getGridLevel, getGridStartDate, listGridMonths, listRecentWeekStarts, listWeekDates } from '../grid';

const SUNDAY = 0;
const MONDAY = 1;
const SATURDAY = 6;

function listGridDates(startDate: string, today: string, firstWeekday: number) {
  return listGridMonths(startDate, today, firstWeekday)
    .reverse()
    .flatMap(({ weekStarts }) => weekStarts.flatMap((weekStart) => listWeekDates(weekStart, today)));
}

it.each([
  [0, 0],
  [1, 1],
  [24, 1],
  [25, 2],
  [59, 2],
  [60, 3],
  [119, 3],
  [120, 4],
  [1440, 4],
])('shades %i minutes as level %i', (minutes, expectedLevel) => {
  expect(getGridLevel(minutes)).toBe(expectedLevel);
});

it('ends the current column at today', () => {
  expect(listWeekDates('2027-02-08', '2027-02-10')).toEqual(['2027-02-08', '2027-02-09', '2027-02-10']);
});

it.each([
  [SUNDAY, ['2027-01-31', '2027-02-07']],
  [MONDAY, ['2027-02-01', '2027-02-08']],
  [SATURDAY, ['2027-01-30', '2027-02-06']],
])('starts each column on weekday %i', (firstWeekday, expectedWeekStarts) => {
  expect(listRecentWeekStarts('2027-02-10', firstWeekday, 2)).toEqual(expectedWeekStarts);
});

it('starts a new column on the first weekday', () => {
  expect(listRecentWeekStarts('2027-02-08', MONDAY, 1)).toEqual(['2027-02-08']);
});

it.each([
  [null, '2026-02-10'],
  ['2027-01-01', '2026-02-10'],
  ['2020-05-05', '2020-05-05'],
])('with a first focused date of %s starts the Stats grid on %s', (firstFocusedDate, expectedDate) => {
  expect(getGridStartDate('2027-02-10', firstFocusedDate)).toBe(expectedDate);
});

describe('listGridMonths', () => {
  it('groups the columns by the month of their first date, newest month first', () => {
    expect(listGridMonths('2027-01-01', '2027-02-10', MONDAY)).toEqual([
      { month: '2027-02', weekStarts: ['2027-02-01', '2027-02-08'], laterWeekCount: 0 },
      {
        month: '2027-01',
        weekStarts: ['2027-01-04', '2027-01-11', '2027-01-18', '2027-01-25'],
        laterWeekCount: 2,
      },
      { month: '2026-12', weekStarts: ['2026-12-28'], laterWeekCount: 6 },
    ]);
  });

  it('has 31 distinct cells in October 2025, when clocks in Berlin go back', () => {
    const dates = listGridDates('2025-01-01', '2025-12-31', MONDAY).filter((date) =>
      date.startsWith('2025-10'),
    );

    expect(dates).toHaveLength(31);
    expect(new Set(dates).size).toBe(31);
  });

  it.each([SUNDAY, MONDAY, SATURDAY])(
    'has each date of a leap year once with first weekday %i',
    (firstWeekday) => {
      const dates = listGridDates('2028-01-01', '2028-12-31', firstWeekday);

      expect(dates.slice(-366)).toEqual(listDates('2028-01-01', 366));
    },
  );
});
