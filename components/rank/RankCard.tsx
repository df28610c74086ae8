import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { findNextRank, getRank } from '@/domain/progress/rank';
import { useFormatters, useStoreState } from '@/hooks/useAppStore';
import { usePalette } from '@/hooks/usePalette';
import { useFocusedDayCount } from '@/hooks/useProgress';
import { SPACING } from '@/theme/layout';

import { RankBadge } from './RankBadge';

/** The current rank and the progress toward the next one. */
export function RankCard(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatNumber } = useFormatters();
  const rankIndex = useStoreState((state) => state.progress.rankIndex);
  const focusedDays = useFocusedDayCount();
  const rank = getRank(rankIndex);
  const threshold = findNextRank(rankIndex)?.minFocusedDays;

  return (
    <Card accessible style={styles.card}>
      <RankBadge rankId={rank.id} size={48} />
      <View style={styles.progress}>
        <View style={styles.labels}>
          <AppText variant="subheading" testID="rank-name">
            {t(`ranks.${rank.id}`)}
          </AppText>
          <AppText variant="caption" color={threshold === undefined ? 'warning' : 'mutedText'}>
            {threshold === undefined
              ? t('rankProgress.top')
              : t('rankProgress.toNext', {
                  focusedDays: formatNumber(focusedDays),
                  threshold: formatNumber(threshold),
                })}
          </AppText>
        </View>
        <ProgressBar
          fraction={threshold === undefined ? 1 : focusedDays / threshold}
          colors={palette.accentGradient}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.md,
  },
  progress: { flex: 1, gap: SPACING.sm },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
