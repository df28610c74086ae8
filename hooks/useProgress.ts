import { countFocusedDays, getMinutesOnDate } from '@/domain/progress/statistics';
import { getCurrentStreak } from '@/domain/progress/streak';

import { useStoreState } from './useAppStore';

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
