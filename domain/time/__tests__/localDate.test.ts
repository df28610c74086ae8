import * as fc from 'fast-check';

import { addDays, formatUtcDate, MS_PER_DAY } from '../localDate';

it.each([
  ['2027-02-10', -1, '2027-02-09'],
  ['2027-02-28', 1, '2027-03-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
])('moves %s by %i days to %s', (date, dayCount, expectedDate) => {
  expect(addDays(date, dayCount)).toBe(expectedDate);
});

it('adds days as Date does in UTC', () => {
  fc.assert(
    fc.property(fc.nat(40_000), fc.integer({ min: -40, max: 40 }), (epochDay, dayCount) => {
      const date = formatUtcDate(epochDay * MS_PER_DAY);

      expect(addDays(date, dayCount)).toBe(formatUtcDate((epochDay + dayCount) * MS_PER_DAY));
    }),
    { seed: 1, numRuns: 2000 },
  );
});
