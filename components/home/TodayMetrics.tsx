import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TimerIcon } from '@/components/ui/icons';
import { Metric, MetricCard } from '@/components/ui/Metric';
import { useFormatters } from '@/hooks/useAppStore';
import { useTodayMinutes } from '@/hooks/useProgress';

import { StreakMetrics } from './StreakMetrics';

/** `isHighlighted` pops in the values that a completion changes. */
export function TodayMetrics({ isHighlighted }: { isHighlighted: boolean }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const todayMinutes = useTodayMinutes();
  return (
    <MetricCard>
      <Metric
        glyph={TimerIcon}
        color="primary"
        value={formatNumber(todayMinutes)}
        label={t('metrics.minutesToday', { count: todayMinutes })}
        testID="today-minutes"
        isHighlighted={isHighlighted}
      />
      <StreakMetrics isHighlighted={isHighlighted} />
    </MetricCard>
  );
}
