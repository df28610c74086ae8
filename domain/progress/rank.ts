export const RANKS = [
  { id: 'terminalProcrastinator', minFocusedDays: 0 },
  { id: 'threeDayQuitter', minFocusedDays: 3 },
  { id: 'justStarter', minFocusedDays: 7 },
  { id: 'enteringOrbit', minFocusedDays: 14 },
  { id: 'actionMuscle', minFocusedDays: 30 },
  { id: 'routineMonster', minFocusedDays: 60 },
  { id: 'actionItself', minFocusedDays: 100 },
] as const;

export type Rank = (typeof RANKS)[number];
export type RankId = Rank['id'];

export const TOP_RANK_INDEX = RANKS.length - 1;

export function getRankIndex(focusedDays: number): number {
  return RANKS.filter((rank) => focusedDays >= rank.minFocusedDays).length - 1;
}

export function getRank(rankIndex: number): Rank {
  const rank = RANKS[rankIndex];
  if (rank === undefined) {
    throw new RangeError(`rankIndex must be an integer from 0 to ${TOP_RANK_INDEX}; received ${rankIndex}`);
  }
  return rank;
}

/** Returns null at the top rank. */
export function findNextRank(rankIndex: number): Rank | null {
  return RANKS[rankIndex + 1] ?? null;
}
