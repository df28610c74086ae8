import { getEndOfDate } from '@/domain/time/userDate';

import { useUserCalendar } from './useCalendar';

/** Returns the first instant that no longer counts for today. */
export function useDayEnd(): Date {
  const { today, timeZone, dayStartHour } = useUserCalendar();
  return getEndOfDate(today, timeZone, dayStartHour);
}
