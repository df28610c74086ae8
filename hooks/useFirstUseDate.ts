import { getFirstUseDate } from '@/domain/progress/firstUseDate';
import type { LocalDate } from '@/domain/time/localDate';

import { useStoreState } from './useAppStore';
import { useUserCalendar } from './useCalendar';

export function useFirstUseDate(): LocalDate {
  const dayStats = useStoreState((state) => state.statistics.dayStats);
  const goals = useStoreState((state) => state.goalList.goals);
  const calendar = useUserCalendar();
  return getFirstUseDate({ dayStats, goals, ...calendar });
}
