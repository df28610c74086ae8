import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FireIcon, TrophyIcon } from '@/components/ui/icons';
import { Metric } from '@/components/ui/Metric';
import { useFormatters, useStoreState } from '@/hooks/useAppStore';
import { useCurrentStreak } from '@/hooks/useProgress';

interface StreakMetricsProps {
  isHighlighted?: boolean;
  /** The share card has a fixed text size, and no test ids: it is mounted while Home is. */
  isOnShareCard?: boolean;
}

export function StreakMetrics({ isHighlighted, isOnShareCard = false }: StreakMetricsProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const currentStreak = useCurrentStreak();
  const bestStreak = useStoreState((state) => state.progress.bestStreak);
  return (
    <>
      <Metric
        glyph={FireIcon}
        color={currentStreak > 0 ? 'accent' : 'mutedText'}
        value={formatNumber(currentStreak)}
        label={t('metrics.currentStreak')}
        testID={isOnShareCard ? undefined : 'current-streak'}
        isHighlighted={isHighlighted}
        hasFixedSize={isOnShareCard}
      />
      <Metric
        glyph={TrophyIcon}
        color="mutedText"
        value={formatNumber(bestStreak)}
        label={t('metrics.bestStreak')}
        testID={isOnShareCard ? undefined : 'best-streak'}
        hasFixedSize={isOnShareCard}
      />
    </>
  );
}
