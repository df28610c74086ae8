import { findNextRank, getRank, getRankIndex, TOP_RANK_INDEX } from '../rank';

it('starts at Terminal Procrastinator', () => {
  expect(getRank(getRankIndex(0)).id).toBe('terminalProcrastinator');
});

it.each([
  [3, 1],
  [7, 2],
  [14, 3],
  [30, 4],
  [60, 5],
  [100, 6],
])('rises at exactly %i focused days to rank %i', (focusedDays, rankIndex) => {
  expect(getRankIndex(focusedDays - 1)).toBe(rankIndex - 1);
  expect(getRankIndex(focusedDays)).toBe(rankIndex);
});

it('stays at the top rank after 100 focused days', () => {
  expect(getRankIndex(3650)).toBe(TOP_RANK_INDEX);
});

it('gives the threshold of the next rank', () => {
  expect(findNextRank(1)).toEqual({ id: 'justStarter', minFocusedDays: 7 });
});

it('has no next rank at the top', () => {
  expect(findNextRank(TOP_RANK_INDEX)).toBeNull();
});

it('rejects a rankIndex out of range', () => {
  expect(() => getRank(7)).toThrow('rankIndex must be an integer from 0 to 6; received 7');
});
