import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RecentGrid } from '@/components/grid/RecentGrid';
import { RankBadge } from '@/components/rank/RankBadge';
import { AppText } from '@/components/ui/AppText';
import { FireIcon, TrophyIcon } from '@/components/ui/icons';
import { Metric } from '@/components/ui/Metric';
import { getRank } from '@/domain/progress/rank';
import { useFormatters, useStoreState } from '@/hooks/useAppStore';
import { useCurrentStreak, useFocusedDayCount } from '@/hooks/useProgress';
import { SPACING } from '@/theme/layout';
import { FONT_FAMILIES } from '@/theme/typography';

import { CardFrame, type ShareCardProps } from './CardFrame';

export function ProgressCard(props: ShareCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatCount, formatNumber } = useFormatters();
  const rank = getRank(useStoreState((state) => state.progress.rankIndex));
  const bestStreak = useStoreState((state) => state.progress.bestStreak);
  const currentStreak = useCurrentStreak();
  const focusedDays = formatCount(useFocusedDayCount(), 'focusedDays');
  const [isBadgeLoaded, setIsBadgeLoaded] = useState(false);
  const description = t('share.description', {
    rank: t(`ranks.${rank.id}`),
    focusedDays,
    currentStreak: formatCount(currentStreak, 'days'),
    bestStreak: formatCount(bestStreak, 'days'),
  });

  return (
    <CardFrame {...props} description={description} isContentLoaded={isBadgeLoaded}>
      <View style={styles.columns}>
        <RecentGrid cellSize={12} gap={2} />
        <View style={styles.figures}>
          <View style={styles.row}>
            <RankBadge rankId={rank.id} size={31} onDisplay={() => setIsBadgeLoaded(true)} />
            <AppText variant="smallHeading" allowFontScaling={false} style={styles.rankName}>
              {t(`ranks.${rank.id}`)}
            </AppText>
          </View>
          <View style={styles.row}>
            <Metric
              glyph={FireIcon}
              color={currentStreak > 0 ? 'accent' : 'mutedText'}
              value={formatNumber(currentStreak)}
              label={t('metrics.currentStreak')}
              hasFixedSize
            />
            <Metric
              glyph={TrophyIcon}
              color="gold"
              value={formatNumber(bestStreak)}
              label={t('metrics.bestStreak')}
              hasFixedSize
            />
          </View>
        </View>
      </View>
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACING.md },
  figures: { flex: 1, justifyContent: 'space-between', paddingTop: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  rankName: { marginLeft: SPACING.xs, fontFamily: FONT_FAMILIES.headingSemiBold, lineHeight: 17 },
});
