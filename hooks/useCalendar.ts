import { useShallow } from 'zustand/react/shallow';

import { selectCurrentDay } from '@/store/currentDay';
import type { CurrentDay } from '@/domain/nudges/commitmentTimes';
import { DAYS_PER_WEEK, getWeekStart, listDates, type LocalDate } from '@/domain/time/localDate';

import { useStoreState } from './useAppStore';

/** Renders the caller on every tick. */
export function useCurrentDay(): CurrentDay {
  return useStoreState(useShallow(selectCurrentDay));
}

/** `useCurrentDay` without `now`, so that a tick does not render the caller. */
export function useUserCalendar(): Omit<CurrentDay, 'now'> {
  const today = useStoreState((state) => state.today);
  const timeZone = useStoreState((state) => state.timeZone);
  const dayStartHour = useStoreState((state) => state.settings.dayStartHour);
  return { today, timeZone, dayStartHour };
}

/** Returns the 7 dates of this week, from the region's first weekday. */
export function useCurrentWeekDates(): LocalDate[] {
  const today = useStoreState((state) => state.today);
  const firstWeekday = useStoreState((state) => state.regionalSettings.firstWeekday);
  return listDates(getWeekStart(today, firstWeekday), DAYS_PER_WEEK);
}
