import { CHARACTER_IDS } from '@/domain/characters/characters';
import { MS_PER_DAY } from '@/domain/time/localDate';
import { parseNudge } from '@/test/support/parseNudge';
import { simulateMonth } from '@/test/support/simulateMonth';

const SEED_NUMBERS = [1, 2, 3, 4];

describe.each(CHARACTER_IDS)('in months of mixed use with %s', (characterId) => {
  const months: (ReturnType<typeof parseNudge> & { instant: Date })[][] = [];

  beforeAll(async () => {
    jest.useFakeTimers();
    for (const seedNumber of SEED_NUMBERS) {
      const events = await simulateMonth(characterId, `${characterId}-${seedNumber}`);
      months.push(
        events
          .filter(({ kind }) => kind === 'nudge')
          .map(({ text, instant }) => ({ ...parseNudge(text, characterId), instant })),
      );
    }
    jest.useRealTimers();
  });

  it('at least 40% of the delivered nudges of each month state a fact', () => {
    const shares = months.map(
      (nudges) => nudges.filter(({ isSituational }) => isSituational).length / nudges.length,
    );

    expect(Math.min(...shares)).toBeGreaterThanOrEqual(0.4);
  });

  it('no line repeats within 14 days', () => {
    const repeatedNudges = months.flatMap((nudges) =>
      nudges.filter(({ text, instant }, nudgeIndex) =>
        nudges
          .slice(0, nudgeIndex)
          .some(
            (earlier) =>
              earlier.text === text && instant.getTime() - earlier.instant.getTime() < 14 * MS_PER_DAY,
          ),
      ),
    );

    expect(repeatedNudges).toEqual([]);
  });
});
