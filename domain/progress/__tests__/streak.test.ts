import { buildDayStats, listStreakDates } from '@/test/support/builders';

import { getCurrentStreak, getLongestStreak } from '../streak';

describe('getCurrentStreak', () => {
  it.each([
    ['is 0 with no focused date', [], 0],
    ['counts back from a focused today', ['2027-02-08', '2027-02-09', '2027-02-10'], 3],
    ['counts back from yesterday while today is not focused', ['2027-02-08', '2027-02-09'], 2],
    ['is 0 after a date with no focus', ['2027-02-07', '2027-02-08'], 0],
    ['stops at a gap', ['2027-02-07', '2027-02-09', '2027-02-10'], 2],
    ['leaves out dates after today', ['2027-02-10', '2027-02-11', '2027-02-12'], 1],
  ])('%s', (_, focusedDates, expectedStreak) => {
    expect(getCurrentStreak(buildDayStats(focusedDates), '2027-02-10')).toBe(expectedStreak);
  });

  it('continues across a new year, a leap day and daylight saving changes', () => {
    expect(getCurrentStreak(buildDayStats(listStreakDates('2028-04-01', 400)), '2028-04-01')).toBe(400);
  });
});

describe('getLongestStreak', () => {
  it('is 0 with no focused date', () => {
    expect(getLongestStreak({})).toBe(0);
  });

  it('finds the longest run whatever the order of the dates', () => {
    const dayStats = buildDayStats(['2027-02-10', '2027-02-01', '2027-01-30', '2027-02-09', '2027-01-31']);

    expect(getLongestStreak(dayStats)).toBe(3);
  });
});
