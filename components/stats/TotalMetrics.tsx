import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarCheckIcon, TimerIcon } from '@/components/ui/icons';
import { Metric, MetricCard } from '@/components/ui/Metric';
import { sumMinutes } from '@/domain/progress/statistics';
import { useFormatters, useStoreState } from '@/hooks/useAppStore';
import { useFocusedDayCount } from '@/hooks/useProgress';

export function TotalMetrics(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const focusedDays = useFocusedDayCount();
  const totalMinutes = sumMinutes(useStoreState((state) => state.statistics));
  return (
    <MetricCard>
      <Metric
        glyph={CalendarCheckIcon}
        color="primary"
        value={formatNumber(focusedDays)}
        label={t('metrics.focusedDays', { count: focusedDays })}
      />
      <Metric
        glyph={TimerIcon}
        color="primary"
        value={formatNumber(totalMinutes)}
        label={t('metrics.totalMinutes')}
      />
    </MetricCard>
  );
}
