import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCellSize } from '@/components/grid/cellGeometry';
import { RecentGrid } from '@/components/grid/RecentGrid';
import { RankProgress } from '@/components/rank/RankProgress';
import { Card } from '@/components/ui/Card';
import { PressTarget } from '@/components/ui/PressTarget';
import { listRecentDates, RECENT_WEEK_COUNT } from '@/domain/progress/gridColumns';
import type { LocalDate } from '@/domain/time/localDate';
import { useFormatters, useStoreState } from '@/hooks/useAppStore';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { useFocusedDayCount } from '@/hooks/useProgress';
import { BORDER_WIDTH, SPACING } from '@/theme/layout';

import { TodayMetrics } from './TodayMetrics';

const PADDING = SPACING.md;
const GRID_GAP = 3;
const MAX_CELL_SIZE = 20;
const METRICS_WIDTH = 112;

interface ProgressSummaryProps {
  highlightedDate: LocalDate | null;
  onGridPress(): void;
}

function useRecentSummary(): string {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const today = useStoreState((state) => state.today);
  const dayStats = useStoreState((state) => state.statistics.dayStats);
  const firstWeekday = useStoreState((state) => state.regionalSettings.firstWeekday);
  const recentDayStats = listRecentDates(today, firstWeekday).flatMap((date) => dayStats[date] ?? []);
  const totalMinutes = recentDayStats.reduce((sum, dayStat) => sum + dayStat.minutes, 0);
  return t('home.recentWeeksSummary', {
    focusedDays: formatCount(recentDayStats.length, 'focusedDays'),
    minutes: formatCount(totalMinutes, 'minutes'),
  });
}

/** The last 12 weeks, today's figures and the rank. */
export function ProgressSummary({ highlightedDate, onGridPress }: ProgressSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { contentWidth, isLargeText } = useLayoutMetrics();
  const summary = useRecentSummary();
  const rankIndex = useStoreState((state) => state.progress.rankIndex);
  const focusedDays = useFocusedDayCount();
  const gridWidth = contentWidth - 2 * (PADDING + BORDER_WIDTH) - (isLargeText ? 0 : METRICS_WIDTH);
  const cellSize = Math.min(getCellSize(gridWidth, RECENT_WEEK_COUNT, GRID_GAP), MAX_CELL_SIZE);
  return (
    <Card style={styles.card}>
      <View style={isLargeText ? styles.column : styles.row}>
        <PressTarget label={summary} hint={t('home.recentWeeksHint')} onPress={onGridPress}>
          <RecentGrid cellSize={cellSize} gap={GRID_GAP} highlightedDate={highlightedDate} />
        </PressTarget>
        <View style={!isLargeText && styles.metrics}>
          <TodayMetrics />
        </View>
      </View>
      <RankProgress rankIndex={rankIndex} focusedDays={focusedDays} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: PADDING, paddingTop: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
  column: { flexDirection: 'column-reverse', gap: SPACING.sm },
  metrics: { width: METRICS_WIDTH, marginLeft: 6, marginRight: -6 },
});
