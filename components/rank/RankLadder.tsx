import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { CheckIcon } from '@/components/ui/icons';
import { type Rank, RANKS } from '@/domain/progress/rank';
import { useFormatters, useStoreState } from '@/hooks/useAppStore';
import { usePalette } from '@/hooks/usePalette';
import { ICON_SIZE, RADIUS, SPACING } from '@/theme/layout';

import { RankBadge } from './RankBadge';

type StepStatus = 'reached' | 'current' | 'unreached';

function getStepStatus(rankIndex: number, currentRankIndex: number): StepStatus {
  if (rankIndex === currentRankIndex) return 'current';
  return rankIndex < currentRankIndex ? 'reached' : 'unreached';
}

function LadderStep({ rank, status }: { rank: Rank; status: StepStatus }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatCount } = useFormatters();
  const name = t(`ranks.${rank.id}`);
  const statusText = {
    reached: t('stats.rankReached'),
    current: t('stats.currentRank'),
    unreached: formatCount(rank.minFocusedDays, 'days'),
  }[status];
  const isCurrent = status === 'current';

  return (
    <View
      accessible
      role="group"
      aria-label={`${name}, ${statusText}`}
      style={[styles.step, isCurrent && { backgroundColor: palette.primarySurface }]}
    >
      <RankBadge rankId={rank.id} size={36} isReached={status !== 'unreached'} />
      <View style={styles.texts}>
        <AppText
          variant={isCurrent ? 'bodyStrong' : 'body'}
          color={status === 'unreached' ? 'secondaryText' : 'text'}
        >
          {name}
        </AppText>
        {status !== 'reached' && (
          <AppText variant="caption" color={isCurrent ? 'primary' : 'mutedText'}>
            {statusText}
          </AppText>
        )}
      </View>
      {status === 'reached' && <Icon glyph={CheckIcon} color="primary" size={ICON_SIZE.sm} />}
    </View>
  );
}

export function RankLadder(): ReactElement {
  const currentRankIndex = useStoreState((state) => state.progress.rankIndex);
  return (
    <Card style={styles.card}>
      {RANKS.map((rank, rankIndex) => (
        <LadderStep key={rank.id} rank={rank} status={getStepStatus(rankIndex, currentRankIndex)} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.sm },
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.sm,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
