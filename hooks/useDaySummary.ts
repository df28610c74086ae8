import { useTranslation } from 'react-i18next';

import type { DayStat } from '@/domain/statistics';
import type { CountUnit, Formatters } from '@/locales/formatters';

import { useFormatters } from './useAppStore';

/** Returns a text such as "145 min · 2 sessions". */
export type DescribeDay = (dayStat: DayStat | undefined) => string;

/** The result caches its texts: a translation is slow, and a grid repeats few values over many cells. */
function createDescribeDay({ formatCount }: Formatters, noFocusText: string): DescribeDay {
  const textCache: Record<string, string> = {};
  const getCountText = (count: number, unit: CountUnit): string =>
    (textCache[`${count} ${unit}`] ??= formatCount(count, unit));
  return (dayStat) =>
    dayStat === undefined
      ? noFocusText
      : `${getCountText(dayStat.minutes, 'shortMinutes')} · ${getCountText(dayStat.sessions, 'sessions')}`;
}

export function useDaySummary(): DescribeDay {
  const { t } = useTranslation();
  return createDescribeDay(useFormatters(), t('stats.noFocus'));
}
