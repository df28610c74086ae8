import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Entrance } from '@/components/ui/Entrance';
import { listRecentDates, RECENT_WEEK_COUNT } from '@/domain/progress/gridColumns';
import { DAYS_PER_WEEK, type LocalDate } from '@/domain/time/localDate';
import { useStoreState } from '@/hooks/useAppStore';
import { useFirstUseDate } from '@/hooks/useFirstUseDate';

import { CELL_GAP, getCellPosition } from './cellGeometry';
import { GridDrawing } from './GridDrawing';

interface RecentGridProps {
  cellSize: number;
  gap?: number;
  /** This date's cell pops in. */
  highlightedDate?: LocalDate | null;
}

/** The last 12 weeks as a picture. Its parent gives screen readers a summary. */
export function RecentGrid({
  cellSize,
  gap = CELL_GAP,
  highlightedDate = null,
}: RecentGridProps): ReactElement {
  const today = useStoreState((state) => state.today);
  const firstWeekday = useStoreState((state) => state.regionalSettings.firstWeekday);
  const drawingProps = { firstUseDate: useFirstUseDate(), cellSize, gap };
  const dates = listRecentDates(today, firstWeekday);
  const step = cellSize + gap;

  return (
    <View style={{ width: RECENT_WEEK_COUNT * step - gap, height: DAYS_PER_WEEK * step - gap }}>
      <GridDrawing {...drawingProps} dates={dates.map((date) => (date === highlightedDate ? null : date))} />
      {highlightedDate !== null && dates.includes(highlightedDate) && (
        <Entrance
          key={highlightedDate}
          effect="pop"
          style={[
            styles.highlightedCell,
            { width: cellSize, height: cellSize },
            getCellPosition(dates.indexOf(highlightedDate), step),
          ]}
        >
          <GridDrawing {...drawingProps} dates={[highlightedDate]} />
        </Entrance>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  highlightedCell: { position: 'absolute' },
});
