import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FireIcon, TrophyIcon } from '@/components/ui/icons';
import { Metric } from '@/components/ui/Metric';
import { useFormatters, useStoreState } from '@/hooks/useAppStore';
import { useCurrentStreak } from '@/hooks/useProgress';

export function StreakMetrics(): ReactElement {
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
        hasFixedSize
      />
      <Metric
        glyph={TrophyIcon}
        color="mutedText"
        value={formatNumber(bestStreak)}
        label={t('metrics.bestStreak')}
        hasFixedSize
      />
    </>
  );
}
