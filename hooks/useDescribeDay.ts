import { useTranslation } from 'react-i18next';

import type { LocalDate } from '@/domain/time/localDate';

import { useFormatters, useStoreState } from './useAppStore';

interface DayDescription {
  /** Such as "2 h 25 min · 2 sessions". */
  summary: string;
  /** The full date and the summary, for screen readers. */
  label: string;
}

export function useDescribeDay(): (date: LocalDate) => DayDescription {
  const { t } = useTranslation();
  const { formatCount, formatDate, formatDuration } = useFormatters();
  const dayStats = useStoreState((state) => state.statistics.dayStats);
  const noFocusText = t('stats.noFocus');
  return (date) => {
    const dayStat = dayStats[date];
    const summary =
      dayStat === undefined
        ? noFocusText
        : `${formatDuration(dayStat.minutes)} · ${formatCount(dayStat.sessions, 'sessions')}`;
    return { summary, label: `${formatDate(date, 'full')}: ${summary}` };
  };
}
