import { getEndOfDate } from '@/domain/time/userDate';

import { useStoreState } from './useAppStore';

/** Returns the first instant that no longer counts for today. */
export function useDayEnd(): Date {
  const today = useStoreState((state) => state.today);
  const timeZone = useStoreState((state) => state.timeZone);
  const dayStartHour = useStoreState((state) => state.settings.dayStartHour);
  return getEndOfDate(today, timeZone, dayStartHour);
}
