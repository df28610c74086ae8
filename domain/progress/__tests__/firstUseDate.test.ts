import { buildDayStats, buildGoal, NEW_YORK } from '@/test/support/builders';

import { getFirstUseDate } from '../firstUseDate';

describe('getFirstUseDate', () => {
  const input = {
    dayStats: {},
    goals: [],
    today: '2027-02-10',
    timeZone: NEW_YORK,
    dayStartHour: 0,
  } as const;
  const buildGoals = (...creationTimes: (string | null)[]) =>
    creationTimes.map((createdAt) => buildGoal({ createdAt }));

  it('returns today with no goal and no focused date', () => {
    expect(getFirstUseDate(input)).toBe('2027-02-10');
  });

  it.each([
    ['2027-01-02', '2027-01-02'],
    ['2027-01-09', '2027-01-05'],
  ])('returns the earlier of the focused date %s and the oldest goal', (focusedDate, expectedDate) => {
    const goals = buildGoals('2027-01-20T15:00:00.000Z', '2027-01-05T15:00:00.000Z');

    expect(getFirstUseDate({ ...input, goals, dayStats: buildDayStats([focusedDate]) })).toBe(expectedDate);
  });

  it('ignores a null createdAt', () => {
    expect(getFirstUseDate({ ...input, goals: buildGoals(null, '2027-01-05T15:00:00.000Z') })).toBe(
      '2027-01-05',
    );
  });

  it('applies timeZone and dayStartHour to createdAt', () => {
    const goals = buildGoals('2027-01-05T08:00:00.000Z');

    expect(getFirstUseDate({ ...input, goals, dayStartHour: 4 })).toBe('2027-01-04');
  });

  it('returns today for a createdAt in the future', () => {
    expect(getFirstUseDate({ ...input, goals: buildGoals('2030-01-05T15:00:00.000Z') })).toBe('2027-02-10');
  });
});
