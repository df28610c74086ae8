import { randomUUID } from 'expo-crypto';

import * as goals from '@/domain/goals/goals';

import type { StoreContext } from '../storeState';

/** Each `title` is the result of `parseTitle`. */
export interface GoalActions {
  /** Adds the goal, makes it the active one and returns its id. */
  addGoal(title: string): string;
  renameGoal(goalId: string, title: string): void;
  setGoalArchived(goalId: string, archived: boolean): void;
  deleteGoal(goalId: string): void;
  selectGoal(goalId: string): void;
  setGoalTitleDraft(goalTitleDraft: string): void;
}

export function createGoalActions({ services, getState, setState }: StoreContext): GoalActions {
  return {
    addGoal(title) {
      const goalList = goals.addGoal(
        getState().goalList,
        { id: randomUUID(), title },
        services.clock.getNow(),
      );
      setState({ goalList });
      return goalList.selectedGoalId;
    },
    renameGoal: (goalId, title) =>
      setState({ goalList: goals.renameGoal(getState().goalList, goalId, title) }),
    setGoalArchived: (goalId, archived) =>
      setState({ goalList: goals.setGoalArchived(getState().goalList, goalId, archived) }),
    deleteGoal: (goalId) => setState({ goalList: goals.deleteGoal(getState().goalList, goalId) }),
    selectGoal: (goalId) => setState({ goalList: goals.selectGoal(getState().goalList, goalId) }),
    setGoalTitleDraft: (goalTitleDraft) => setState({ goalTitleDraft }),
  };
}
