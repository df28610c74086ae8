import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { findNextRank, getRank } from '@/domain/progress/rank';
import { useFormatters } from '@/hooks/useAppStore';
import { RANK_GRADIENTS } from '@/theme/colors';
import { SPACING } from '@/theme/layout';

import { RankBadge } from './RankBadge';

interface RankProgressProps {
  rankIndex: number;
  focusedDays: number;
}

/** A rank and the progress toward the next one. */
export function RankProgress({ rankIndex, focusedDays }: RankProgressProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const rank = getRank(rankIndex);
  const threshold = findNextRank(rankIndex)?.minFocusedDays;
  return (
    <View accessible style={styles.row}>
      <RankBadge rankId={rank.id} size={40} />
      <View style={styles.progress}>
        <View style={styles.labels}>
          <AppText variant="smallHeading" testID="rank-name">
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
          fraction={threshold === undefined ? 1 : Math.min(focusedDays / threshold, 1)}
          colors={RANK_GRADIENTS[rank.id]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  progress: { flex: 1, gap: 6 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
