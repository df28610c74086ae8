import { getTitleKey } from './title';

export const GOAL_COLOR_COUNT = 8;

export interface Goal {
  id: string;
  /** Empty once the goal is deleted. */
  title: string;
  /** Null if the stored value was corrupt. */
  createdAt: string | null;
  /** From 0 to `GOAL_COLOR_COUNT` - 1. It never changes. */
  colorIndex: number;
  archived: boolean;
  deleted: boolean;
}

export interface GoalList {
  goals: readonly Goal[];
  selectedGoalId: string | null;
}

export const EMPTY_GOAL_LIST: GoalList = { goals: [], selectedGoalId: null };

export function listUnarchivedGoals(goals: readonly Goal[]): Goal[] {
  return goals.filter((goal) => !goal.deleted && !goal.archived);
}

export function listArchivedGoals(goals: readonly Goal[]): Goal[] {
  return goals.filter((goal) => !goal.deleted && goal.archived);
}

/** Returns the goal last selected unless it is archived or deleted, else the first unarchived one. */
export function findActiveGoal({ goals, selectedGoalId }: GoalList): Goal | null {
  const unarchivedGoals = listUnarchivedGoals(goals);
  return unarchivedGoals.find((goal) => goal.id === selectedGoalId) ?? unarchivedGoals[0] ?? null;
}

/** Returns null for a deleted or unknown goal. */
export function findGoal(goals: readonly Goal[], goalId: string): Goal | null {
  return goals.find((goal) => goal.id === goalId && !goal.deleted) ?? null;
}

/** Returns null for a deleted or unknown goal. */
export function findGoalTitle(goals: readonly Goal[], goalId: string): string | null {
  return findGoal(goals, goalId)?.title ?? null;
}

export function findGoalByTitle(goals: readonly Goal[], title: string): Goal | null {
  const titleKey = getTitleKey(title);
  return goals.find((goal) => getTitleKey(goal.title) === titleKey) ?? null;
}

export function selectGoal(goalList: GoalList, goalId: string): GoalList {
  return goalList.selectedGoalId === goalId ? goalList : { ...goalList, selectedGoalId: goalId };
}

function updateGoal(goalList: GoalList, goalId: string, changes: Partial<Goal>): GoalList {
  return {
    ...goalList,
    goals: goalList.goals.map((goal) =>
      goal.id === goalId && !goal.deleted ? { ...goal, ...changes } : goal,
    ),
  };
}

/** Returns true if a goal other than `goalId` has `title`. */
export function isTitleTaken(goals: readonly Goal[], goalId: string, title: string): boolean {
  const otherGoals = goals.filter((goal) => goal.id !== goalId);
  return findGoalByTitle(otherGoals, title) !== null;
}

/** Changes nothing if another goal has `title`. */
export function renameGoal(goalList: GoalList, goalId: string, title: string): GoalList {
  return isTitleTaken(goalList.goals, goalId, title) ? goalList : updateGoal(goalList, goalId, { title });
}

export function setGoalArchived(goalList: GoalList, goalId: string, archived: boolean): GoalList {
  return updateGoal(goalList, goalId, { archived });
}

/** Keeps the record, without its title, because sessions refer to it. */
export function deleteGoal(goalList: GoalList, goalId: string): GoalList {
  return updateGoal(goalList, goalId, { title: '', deleted: true });
}

/** Returns the lowest of the color indexes that the fewest undeleted goals have. */
function findLeastUsedColorIndex(goals: readonly Goal[]): number {
  const goalCounts = Array.from(
    { length: GOAL_COLOR_COUNT },
    (_, colorIndex) => goals.filter((goal) => !goal.deleted && goal.colorIndex === colorIndex).length,
  );
  return goalCounts.indexOf(Math.min(...goalCounts));
}

/** Adds and selects a goal. An existing goal with that title is restored and selected instead. */
export function addGoal(
  goalList: GoalList,
  { id, title }: Pick<Goal, 'id' | 'title'>,
  now: Date,
): GoalList & { selectedGoalId: string } {
  const existingGoal = findGoalByTitle(goalList.goals, title);
  if (existingGoal !== null) {
    return { ...setGoalArchived(goalList, existingGoal.id, false), selectedGoalId: existingGoal.id };
  }
  const goal: Goal = {
    id,
    title,
    createdAt: now.toISOString(),
    colorIndex: findLeastUsedColorIndex(goalList.goals),
    archived: false,
    deleted: false,
  };
  return { goals: [...goalList.goals, goal], selectedGoalId: id };
}
