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
import { useFocusedDayCount } from '@/hooks/useProgress';
import { ICON_SIZE, RADIUS, SPACING } from '@/theme/layout';

import { RankBadge } from './RankBadge';

type StepStatus = 'reached' | 'current' | 'unreached';

function getStepStatus(rankIndex: number, currentRankIndex: number): StepStatus {
  if (rankIndex === currentRankIndex) return 'current';
  return rankIndex < currentRankIndex ? 'reached' : 'unreached';
}

interface LadderStepProps {
  rank: Rank;
  status: StepStatus;
  /** Set for the next rank only. */
  hint: string | null;
}

function LadderStep({ rank, status, hint }: LadderStepProps): ReactElement {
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
      aria-label={hint === null ? `${name}, ${statusText}` : `${name}, ${statusText}. ${hint}`}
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
        {hint !== null && (
          <AppText variant="caption" color="warning" style={styles.hint}>
            {hint}
          </AppText>
        )}
      </View>
      {status === 'reached' && <Icon glyph={CheckIcon} color="primary" size={ICON_SIZE.sm} />}
    </View>
  );
}

export function RankLadder(): ReactElement {
  const currentRankIndex = useStoreState((state) => state.progress.rankIndex);
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const characterId = useStoreState((state) => state.settings.characterId);
  const focusedDays = useFocusedDayCount();

  function getHint(rank: Rank, rankIndex: number): string | null {
    const prop = t(`propHints.${characterId}`, { returnObjects: true })[currentRankIndex];
    if (prop === undefined || rankIndex !== currentRankIndex + 1) return null;
    return t('rankProgress.hint', {
      days: formatCount(rank.minFocusedDays - focusedDays, 'focusedDays'),
      prop,
    });
  }

  return (
    <Card style={styles.card}>
      {RANKS.map((rank, rankIndex) => (
        <LadderStep
          key={rank.id}
          rank={rank}
          status={getStepStatus(rankIndex, currentRankIndex)}
          hint={getHint(rank, rankIndex)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.sm },
  hint: { width: '100%' },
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
