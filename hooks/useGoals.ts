import { findActiveGoal, findGoalTitle, type Goal, listUnarchivedGoals } from '@/domain/goals/goals';

import { useStoreState } from './useAppStore';

export function useActiveGoal(): Goal | null {
  return findActiveGoal(useStoreState((state) => state.goalList));
}

export function useUnarchivedGoals(): Goal[] {
  return listUnarchivedGoals(useStoreState((state) => state.goalList.goals));
}

/** Returns null for a deleted goal. */
export function useGoalTitle(goalId: string): string | null {
  const goals = useStoreState((state) => state.goalList.goals);
  return findGoalTitle(goals, goalId);
}
