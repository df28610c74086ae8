import type { Goal } from './goals';

export interface GoalTotal {
  /** Null for the sum of all deleted goals. */
  goal: Goal | null;
  minutes: number;
}

/** Returns the total of each undeleted goal, zeros included, and one for the other ids. Largest first. */
export function listGoalTotals(
  goals: readonly Goal[],
  minutesByGoalId: Readonly<Record<string, number>>,
): GoalTotal[] {
  const goalsById = new Map(goals.filter((goal) => !goal.deleted).map((goal) => [goal.id, goal]));
  const minutesByGoal = new Map<Goal | null, number>(Array.from(goalsById.values(), (goal) => [goal, 0]));
  for (const [goalId, minutes] of Object.entries(minutesByGoalId)) {
    const goal = goalsById.get(goalId) ?? null;
    minutesByGoal.set(goal, (minutesByGoal.get(goal) ?? 0) + minutes);
  }
  return Array.from(minutesByGoal, ([goal, minutes]) => ({ goal, minutes })).sort(
    (first, second) => second.minutes - first.minutes,
  );
}
