import { getCompletionMoment, hasSetBestStreak } from '@/domain/characters/completionMoment';
import { buildRemark, type Remark } from '@/domain/characters/remark';
import type { FinishedSession } from '@/domain/sessions/session';

import { useFormatters, useStoreState } from './useAppStore';
import { useScript } from './useCharacter';
import { useGoalTitle } from './useGoals';

export function useCompletionResult(session: FinishedSession): { remark: Remark; isNewBestStreak: boolean } {
  const { formatNumber } = useFormatters();
  const statistics = useStoreState((state) => state.statistics);
  const progress = useStoreState((state) => state.progress);
  const commitments = useStoreState((state) => state.commitments);
  const today = useStoreState((state) => state.today);
  const data = { statistics, progress, commitments, today };
  const values = { goal: useGoalTitle(session.goalId), streak: formatNumber(progress.bestStreak) };
  return {
    remark: buildRemark(useScript(), getCompletionMoment(data, session), values),
    isNewBestStreak: hasSetBestStreak(data, session),
  };
}
