import { getMinutesOnDate } from '@/domain/progress/statistics';
import { countFocusedDays, getCurrentStreak } from '@/domain/progress/streak';
import { getRiskStart, MIN_LIVE_STREAK } from '@/domain/progress/streakRisk';
import { MS_PER_MINUTE } from '@/domain/time/localDate';
import { getEndOfDate } from '@/domain/time/userDate';

import { useStoreState } from './useAppStore';
import { useUserCalendar } from './useCalendar';

export function useFocusedDayCount(): number {
  return countFocusedDays(useStoreState((state) => state.statistics.dayStats));
}

export function useCurrentStreak(): number {
  const dayStats = useStoreState((state) => state.statistics.dayStats);
  const today = useStoreState((state) => state.today);
  return getCurrentStreak(dayStats, today);
}

export function useTodayMinutes(): number {
  return useStoreState((state) => getMinutesOnDate(state.statistics.dayStats, state.today));
}

/** Returns the minutes left to keep a streak that is at risk, or null if none is. */
export function useMinutesAtRisk(): number | null {
  const { today, timeZone, dayStartHour } = useUserCalendar();
  const isTodayUnfocused = useTodayMinutes() === 0;
  const canBeLost = useCurrentStreak() >= MIN_LIVE_STREAK && isTodayUnfocused;
  const riskStart = getRiskStart(today, timeZone, dayStartHour);
  const endMs = getEndOfDate(today, timeZone, dayStartHour).getTime();
  return useStoreState(({ now }) =>
    canBeLost && now >= riskStart ? Math.ceil((endMs - now.getTime()) / MS_PER_MINUTE) : null,
  );
}
