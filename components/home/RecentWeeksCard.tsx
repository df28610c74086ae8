import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCellSize } from '@/components/grid/cellGeometry';
import { RecentGrid } from '@/components/grid/RecentGrid';
import { WEEKDAY_LABEL_WIDTH, WeekdayLabels } from '@/components/grid/WeekdayLabels';
import { AppText } from '@/components/ui/AppText';
import { useCardStyle } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { CaretRightIcon } from '@/components/ui/icons';
import { PressTarget } from '@/components/ui/PressTarget';
import { listRecentWeekStarts, listWeekDates, RECENT_WEEK_COUNT } from '@/domain/progress/grid';
import type { LocalDate } from '@/domain/time/localDate';
import { useFormatters, useStoreState } from '@/hooks/useAppStore';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { ICON_SIZE, SPACING } from '@/theme/layout';

interface RecentWeeksCardProps {
  highlightedDate: LocalDate | null;
  onPress(): void;
}

function useRecentSummary(): string {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const today = useStoreState((state) => state.today);
  const dayStats = useStoreState((state) => state.statistics.dayStats);
  const firstWeekday = useStoreState((state) => state.regionalSettings.firstWeekday);
  const recentDayStats = listRecentWeekStarts(today, firstWeekday, RECENT_WEEK_COUNT)
    .flatMap((weekStart) => listWeekDates(weekStart, today))
    .flatMap((date) => dayStats[date] ?? []);
  const totalMinutes = recentDayStats.reduce((sum, dayStat) => sum + dayStat.minutes, 0);
  return t('home.recentWeeksSummary', {
    focusedDays: formatCount(recentDayStats.length, 'focusedDays'),
    minutes: formatCount(totalMinutes, 'minutes'),
  });
}

export function RecentWeeksCard({ highlightedDate, onPress }: RecentWeeksCardProps): ReactElement {
  const { t } = useTranslation();
  const cardStyle = useCardStyle();
  const summary = useRecentSummary();
  const cellSize = getCellSize(useLayoutMetrics().cardContentWidth - WEEKDAY_LABEL_WIDTH, RECENT_WEEK_COUNT);
  return (
    <PressTarget
      label={summary}
      hint={t('home.recentWeeksHint')}
      onPress={onPress}
      style={[cardStyle, styles.card]}
    >
      <View style={styles.header}>
        <AppText variant="subheading">{t('home.recentWeeks')}</AppText>
        <Icon glyph={CaretRightIcon} color="mutedText" size={ICON_SIZE.sm} />
      </View>
      <View style={styles.grid}>
        <WeekdayLabels cellSize={cellSize} />
        <RecentGrid cellSize={cellSize} highlightedDate={highlightedDate} />
      </View>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grid: { flexDirection: 'row' },
});
