import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { useFormatters, useStoreState } from '@/hooks/useAppStore';

const RECENT_OUTCOME_COUNT = 5;

/** How many of the latest commitments were kept. */
export function CommitmentRecord(): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const outcomes = useStoreState((state) => state.commitments.outcomes).slice(-RECENT_OUTCOME_COUNT);
  const keptCount = outcomes.filter(({ isKept }) => isKept).length;
  const singleOutcomeText = keptCount === 1 ? t('commitment.lastKept') : t('commitment.lastBroken');
  if (outcomes.length === 0) return null;
  return (
    <AppText variant="caption" color="mutedText" isCentered>
      {outcomes.length === 1
        ? singleOutcomeText
        : t('commitment.record', {
            keptCount: formatNumber(keptCount),
            totalCount: formatNumber(outcomes.length),
          })}
    </AppText>
  );
}
