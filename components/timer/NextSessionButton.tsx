import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ArrowClockwiseIcon } from '@/components/ui/icons';
import { useActions, useFormatters, useStoreState } from '@/hooks/useAppStore';

export function NextSessionButton({ kind }: { kind: 'primary' | 'secondary' }): ReactElement {
  const { t } = useTranslation();
  const { startNextTimer } = useActions();
  const { formatCount, formatNumber } = useFormatters();
  const plannedMin = useStoreState((state) => state.timer.lastPlannedMinutes);
  return (
    <Button
      kind={kind}
      glyph={ArrowClockwiseIcon}
      label={t('completion.another', { length: formatNumber(plannedMin) })}
      spokenLabel={t('completion.another', { length: formatCount(plannedMin, 'minutes') })}
      onPress={startNextTimer}
    />
  );
}
