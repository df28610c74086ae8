import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Entrance } from '@/components/ui/Entrance';
import { listRecentWeekStarts, listWeekDates, RECENT_WEEK_COUNT } from '@/domain/grid';
import type { LocalDate } from '@/domain/localDate';
import { getMinutesOnDate } from '@/domain/statistics';
import { useStoreState } from '@/hooks/useAppStore';
import { usePalette } from '@/hooks/usePalette';

import { CELL_GAP, createGetCellStyle } from './cellStyle';

interface RecentGridProps {
  cellSize: number;
  /** This date's cell pops in. */
  highlightedDate?: LocalDate | null;
}

/** The last 12 weeks as a picture. Its parent gives screen readers a summary. */
export function RecentGrid({ cellSize, highlightedDate }: RecentGridProps): ReactElement {
  const getCellStyle = createGetCellStyle(usePalette(), cellSize);
  const today = useStoreState((state) => state.today);
  const dayStats = useStoreState((state) => state.statistics.dayStats);
  const firstWeekday = useStoreState((state) => state.regionalSettings.firstWeekday);

  function renderCell(date: LocalDate): ReactElement {
    const style = getCellStyle(getMinutesOnDate(dayStats, date), { isToday: date === today });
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
