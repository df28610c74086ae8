import { type LocalDate } from '../time/localDate';
import { type DayStats, getMinutesOnDate } from './statistics';

export type GridLevel = 0 | 1 | 2 | 3 | 4;

export const GRID_LEVELS: readonly GridLevel[] = [0, 1, 2, 3, 4];

export function getGridLevel(minutes: number): GridLevel {
  if (minutes >= 120) return 4;
  if (minutes >= 60) return 3;
  if (minutes >= 25) return 2;
  return minutes > 0 ? 1 : 0;
}

/** A date before the first day of use was not missed, so it is drawn fainter than level 0. */
export type CellShade = GridLevel | 'beforeFirstUse';

/** Returns each shade that occurs in `dates`, with the indexes that have it. A null date has no shade. */
export function groupCellsByShade(
  dates: readonly (LocalDate | null)[],
  dayStats: DayStats,
  firstUseDate: LocalDate,
): { shade: CellShade; cellIndexes: number[] }[] {
  const indexesByShade = new Map<CellShade, number[]>();
  dates.forEach((date, cellIndex) => {
    if (date === null) return;
    const shade = date < firstUseDate ? 'beforeFirstUse' : getGridLevel(getMinutesOnDate(dayStats, date));
    indexesByShade.set(shade, [...(indexesByShade.get(shade) ?? []), cellIndex]);
  });
  return Array.from(indexesByShade, ([shade, cellIndexes]) => ({ shade, cellIndexes }));
}
