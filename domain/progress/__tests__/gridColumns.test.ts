import { listDates } from '../../time/localDate';
import { getUserDate } from '../../time/userDate';
import {
  findMonthStartingInWeek,
  getGridStartDate,
  listGridMonths,
  listRecentWeekStarts,
  listWeekDates,
} from '../gridColumns';

const SUNDAY = 0;
const MONDAY = 1;
const SATURDAY = 6;

function listGridDates(startDate: string, today: string, firstWeekday: number) {
  return listGridMonths(startDate, today, firstWeekday).flatMap(({ weekStarts }) =>
    weekStarts.flatMap((weekStart) => listWeekDates(weekStart, today)),
  );
}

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
  it('groups the columns by the month of their first date, oldest first', () => {
    expect(listGridMonths('2027-01-01', '2027-02-10', MONDAY)).toEqual([
      { month: '2026-12', weekStarts: ['2026-12-28'], firstColumn: 0 },
      {
        month: '2027-01',
        weekStarts: ['2027-01-04', '2027-01-11', '2027-01-18', '2027-01-25'],
        firstColumn: 1,
      },
      { month: '2027-02', weekStarts: ['2027-02-01', '2027-02-08'], firstColumn: 5 },
    ]);
  });

  it('ends on one date for each of its 25 hours when clocks in Berlin go back', () => {
    const lastDates = Array.from({ length: 27 }, (_, hourIndex) => {
      const today = getUserDate(new Date(Date.UTC(2025, 9, 25, 21 + hourIndex)), 'Europe/Berlin', 0);
      return listGridDates('2025-10-01', today, MONDAY).at(-1);
    });

    expect(lastDates).toEqual(['2025-10-25', ...Array(25).fill('2025-10-26'), '2025-10-27']);
  });

  it.each([SUNDAY, MONDAY, SATURDAY])(
    'has each date of a leap year once with first weekday %i',
    (firstWeekday) => {
      const dates = listGridDates('2028-01-01', '2028-12-31', firstWeekday);

      expect(dates.slice(-366)).toEqual(listDates('2028-01-01', 366));
    },
  );
});

it.each([
  ['2027-01-31', '2027-02-06', '2027-02'],
  ['2027-01-31', '2027-01-31', null],
  ['2027-02-01', '2027-02-01', '2027-02'],
  ['2027-02-02', '2027-02-10', null],
  ['2026-12-26', '2027-02-10', '2027-01'],
])('labels the week of %s on %s with the month %s', (weekStart, today, expectedMonth) => {
  expect(findMonthStartingInWeek(weekStart, today)).toBe(expectedMonth);
});
