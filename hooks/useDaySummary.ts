import { useTranslation } from 'react-i18next';

import type { DayStat } from '@/domain/statistics';

import { useFormatters } from './useAppStore';

/** Returns a function that describes a day, such as "145 min · 2 sessions". */
export function useDaySummary(): (dayStat: DayStat | undefined) => string {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const noFocusText = t('stats.noFocus');
  return (dayStat) =>
    dayStat === undefined
      ? noFocusText
      : `${formatCount(dayStat.minutes, 'shortMinutes')} · ${formatCount(dayStat.sessions, 'sessions')}`;
}
