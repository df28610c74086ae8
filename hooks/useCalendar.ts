import { useShallow } from 'zustand/react/shallow';

import { selectCurrentDay } from '@/store/currentDay';
import type { CurrentDay } from '@/domain/nudges/commitmentTimes';
import { DAYS_PER_WEEK, getWeekStart, listDates, type LocalDate } from '@/domain/time/localDate';

import { useStoreState } from './useAppStore';

/** Renders the caller on every tick. */
export function useCurrentDay(): CurrentDay {
  return useStoreState(useShallow(selectCurrentDay));
}

/** Returns the 7 dates of this week, from the region's first weekday. */
export function useCurrentWeekDates(): LocalDate[] {
  const today = useStoreState((state) => state.today);
  const firstWeekday = useStoreState((state) => state.regionalSettings.firstWeekday);
  return listDates(getWeekStart(today, firstWeekday), DAYS_PER_WEEK);
}
