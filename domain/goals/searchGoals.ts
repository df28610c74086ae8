import type { Goal } from './goals';
import { getTitleKey } from './title';

/** Returns the goals whose title contains `query`, ignoring case, accents and extra spaces. */
export function searchGoals(goals: readonly Goal[], query: string): Goal[] {
  const foldText = (text: string): string =>
    getTitleKey(text)
      .normalize('NFD')
      .replace(/[\u0300-\u036F]/g, '');
  const foldedQuery = foldText(query);
  if (foldedQuery === '') return [...goals];
  return goals.filter((goal) => foldText(goal.title).includes(foldedQuery));
}
