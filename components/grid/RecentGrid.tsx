import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Entrance } from '@/components/ui/Entrance';
import {
  getGridLevel,
  GRID_LEVELS,
  listRecentWeekStarts,
  listWeekDates,
  RECENT_WEEK_COUNT,
} from '@/domain/progress/grid';
import { getMinutesOnDate } from '@/domain/progress/statistics';
import type { LocalDate } from '@/domain/time/localDate';
import { useStoreState } from '@/hooks/useAppStore';
import { usePalette } from '@/hooks/usePalette';
import type { Palette } from '@/theme/colors';

import { CELL_GAP, CELL_OUTLINE_WIDTH, getCellRadius } from './cellGeometry';

interface RecentGridProps {
  cellSize: number;
  /** This date's cell pops in. */
  highlightedDate?: LocalDate | null;
}

/** Returns a style for each level, and one for today. The cells share them and create none of their own. */
function createCellStyles(palette: Palette, size: number): Record<string, ViewStyle> {
  const shape = { width: size, height: size, borderRadius: getCellRadius(size) };
  return StyleSheet.create({
    ...Object.fromEntries(
      GRID_LEVELS.map((level) => [level, { ...shape, backgroundColor: palette.gridLevels[level] }]),
    ),
    today: { borderWidth: CELL_OUTLINE_WIDTH, borderColor: palette.accent },
  });
}

/** The last 12 weeks as a picture. Its parent gives screen readers a summary. */
export function RecentGrid({ cellSize, highlightedDate }: RecentGridProps): ReactElement {
  const cellStyles = createCellStyles(usePalette(), cellSize);
  const today = useStoreState((state) => state.today);
  const dayStats = useStoreState((state) => state.statistics.dayStats);
  const firstWeekday = useStoreState((state) => state.regionalSettings.firstWeekday);

  function renderCell(date: LocalDate): ReactElement {
    const style = [
      cellStyles[getGridLevel(getMinutesOnDate(dayStats, date))],
      date === today && cellStyles.today,
    ];
    if (date === highlightedDate) return <Entrance key={date} effect="pop" style={style} />;
    return <View key={date} style={style} />;
  }

  return (
    <View style={styles.grid}>
      {listRecentWeekStarts(today, firstWeekday, RECENT_WEEK_COUNT).map((weekStart) => (
        <View key={weekStart} style={styles.week}>
          {listWeekDates(weekStart, today).map(renderCell)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', gap: CELL_GAP },
  week: { gap: CELL_GAP },
});
