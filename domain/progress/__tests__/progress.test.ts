import { buildDayStats, buildUserData } from '@/test/support/builders';

import { findUncelebratedRankIndex, raiseProgress } from '../progress';

it('never lowers the rank or the best streak', () => {
  const { progress } = buildUserData({ progress: { rankIndex: 4, bestStreak: 20 } });

  expect(raiseProgress(progress, buildDayStats(['2027-02-10']))).toBe(progress);
});

it.each([
  [0, 0, null],
  [1, 0, 1],
  [3, 1, 2],
  [3, 3, null],
])(
  'at rank %i with rank %i celebrated, the next Celebration is %s',
  (rankIndex, celebratedRankIndex, expectedIndex) => {
    const { progress } = buildUserData({ progress: { rankIndex, celebratedRankIndex } });

    expect(findUncelebratedRankIndex(progress)).toBe(expectedIndex);
  },
);
