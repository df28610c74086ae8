import { getFirstUseDate } from '@/domain/progress/grid';
import type { LocalDate } from '@/domain/time/localDate';

import { useStoreState } from './useAppStore';

export function useFirstUseDate(): LocalDate {
  const dayStats = useStoreState((state) => state.statistics.dayStats);
  const goals = useStoreState((state) => state.goalList.goals);
  const today = useStoreState((state) => state.today);
  const timeZone = useStoreState((state) => state.timeZone);
  const dayStartHour = useStoreState((state) => state.settings.dayStartHour);
  return getFirstUseDate({ dayStats, goals, today, timeZone, dayStartHour });
}
