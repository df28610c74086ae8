import { useTranslation } from 'react-i18next';

import type { WeekRange } from '@/domain/progress/weekChart';
import { buildWeeklyReview, type WeeklyReview } from '@/domain/progress/weeklyReview';
import {
  addDays,
  DAYS_PER_WEEK,
  getWeekStart,
  getYear,
  listDates,
  type LocalDate,
} from '@/domain/time/localDate';

import { useFormatters, useStoreState } from './useAppStore';
import { useFirstUseDate } from './useFirstUseDate';
import { type SessionsRead, useSessions } from './useSessions';

/** Returns the weeks from the first day of use through today. */
export function useWeekRange(): WeekRange {
  const today = useStoreState((state) => state.today);
  const firstWeekday = useStoreState((state) => state.regionalSettings.firstWeekday);
  const firstUseDate = useFirstUseDate();
  return {
    firstWeekStart: getWeekStart(firstUseDate, firstWeekday),
    lastWeekStart: getWeekStart(today, firstWeekday),
  };
}

/** A null `weekStart` gives no review, and reads nothing. */
export function useWeeklyReview(weekStart: LocalDate | null): {
  review: WeeklyReview | null;
  read: SessionsRead;
} {
  const dayStats = useStoreState((state) => state.statistics.dayStats);
  const outcomes = useStoreState((state) => state.commitments.outcomes);
  const read = useSessions(weekStart === null ? [] : listDates(weekStart, DAYS_PER_WEEK));
  const review =
    weekStart === null ? null : buildWeeklyReview({ weekStart, dayStats, outcomes, sessions: read.sessions });
  return { review, read };
}

/** Returns a function that formats a week, such as "Jan 31 – Feb 6". It adds the year of a week that ended in another. */
export function useFormatWeek(): (weekStart: LocalDate) => string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useStoreState((state) => state.today);
  return (weekStart) => {
    const weekEnd = addDays(weekStart, DAYS_PER_WEEK - 1);
    return t('stats.week.range', {
      start: formatDate(weekStart, 'monthAndDay'),
      end: formatDate(weekEnd, getYear(weekEnd) === getYear(today) ? 'monthAndDay' : 'shortWithYear'),
    });
  };
}
