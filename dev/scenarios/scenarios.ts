import { addGoal, type Goal } from '@/domain/goals/goals';
import { computeHash } from '@/domain/hash';
import { abandonSession, createSession } from '@/domain/sessions/session';
import { addDays, DAYS_PER_WEEK, type LocalDate } from '@/domain/time/localDate';
import { resolveLocalTime } from '@/domain/time/timeZone';
import type { KeyValueStorage } from '@/services/storage/keyValueStorage';

import { createGoals, FIRST_SESSION_MINUTE, generateHistory } from './generateHistory';
import { type Scenario, storeScenario } from './storeScenario';

export interface ScenarioOptions {
  today: LocalDate;
  timeZone: string;
  seed: string;
}

const FIRST_GOAL_TITLE = 'Study for exam';

function createTypicalGoals(): Goal[] {
  return createGoals([FIRST_GOAL_TITLE, 'Tax return', 'Practice guitar', 'Learn Spanish', '']).map(
    (goal) => ({
      ...goal,
      archived: goal.title === 'Learn Spanish',
      deleted: goal.title === '',
    }),
  );
}

function createDailyHistory(
  options: ScenarioOptions,
  dayCount: number,
  goals: Goal[],
  sessionCount: number,
): Scenario {
  return {
    goals,
    sessions: generateHistory({ ...options, dayCount, goals, getSessionCount: () => sessionCount }),
  };
}

/** About three months with gaps. The last focused date is `idleDayCount` dates before yesterday. */
function createIrregularHistory(options: ScenarioOptions, idleDayCount: number): Scenario {
  const goals = createTypicalGoals();
  function getSessionCount(daysAgo: number): number {
    const hash = computeHash(options.seed, daysAgo);
    const daysBeforeIdle = daysAgo - idleDayCount;
    if (daysBeforeIdle <= 0 || daysBeforeIdle === 6) return 0;
    return daysBeforeIdle < 6 || hash % 100 < 46 ? 1 + (hash % 3) : 0;
  }
  return { goals, sessions: generateHistory({ ...options, dayCount: 96, goals, getSessionCount }) };
}

/** The irregular history with a goal that was never started, a session given up, and a promise every other day. */
function createSetbackHistory(options: ScenarioOptions): Scenario {
  const { goals, sessions } = createIrregularHistory(options, 0);
  const weekAgo = addDays(options.today, -DAYS_PER_WEEK);
  const getEvening = (date: LocalDate): Date =>
    resolveLocalTime({ date, minuteOfDay: 20 * 60 }, options.timeZone).instant;
  const goalList = addGoal(
    { goals, selectedGoalId: null },
    { id: 'essay', title: 'History essay' },
    getEvening(weekAgo),
  );
  const abandonedSession = abandonSession(
    createSession({ id: 'abandoned', goalId: 'essay', plannedMin: 25 }, getEvening(weekAgo)),
    weekAgo,
  );
  const outcomes = [13, 11, 9, 7, 5, 3, 1].map((daysAgo) => {
    const date = addDays(options.today, -daysAgo);
    return {
      date,
      dueAt: getEvening(date).toISOString(),
      isKept: sessions.some(({ localDate }) => localDate === date),
    };
  });
  return {
    goals: [...goalList.goals],
    sessions: [...sessions, abandonedSession].sort((first, second) =>
      first.startedAt.localeCompare(second.startedAt),
    ),
    commitments: { pending: null, outcomes },
  };
}

const SCENARIO_BUILDERS = {
  'first-launch': () => null,
  onboarded: () => ({ goals: createGoals([FIRST_GOAL_TITLE]), sessions: [] }),
  'no-goals': () => ({ goals: [], sessions: [] }),
  'one-session': (options) => createDailyHistory(options, 1, createGoals([FIRST_GOAL_TITLE]), 1),
  'before-new-rank': (options) => createDailyHistory(options, 2, createGoals([FIRST_GOAL_TITLE]), 1),
  'typical-history': (options) => createIrregularHistory(options, 0),
  'broken-streak': (options) => createIrregularHistory(options, 9),
  setbacks: createSetbackHistory,
  'longest-text': (options) => ({
    ...createDailyHistory(
      options,
      2,
      createGoals(['W'.repeat(40), 'Finish the second chapter of the thesis!']),
      8,
    ),
    settings: { characterId: 'sister' },
  }),
  'many-goals': (options) => {
    const titles = Array.from({ length: 500 }, (_, goalIndex) => `Read chapter ${goalIndex + 1}`);
    return createDailyHistory(options, 90, createGoals(titles), 8);
  },
  'one-week': (options) => createDailyHistory(options, 7, createTypicalGoals(), 8),
  'one-year': (options) => createDailyHistory(options, 365, createTypicalGoals(), 8),
  'ten-years': (options) => createDailyHistory(options, 3650, createTypicalGoals(), 8),
} satisfies Record<string, (options: ScenarioOptions) => Scenario | null>;

export type ScenarioName = keyof typeof SCENARIO_BUILDERS;

export const SCENARIO_NAMES = Object.keys(SCENARIO_BUILDERS) as ScenarioName[];

/** Dates each goal at the start of the history, or this morning when there is none. */
function setGoalCreationTimes(scenario: Scenario, { today, timeZone }: ScenarioOptions): Scenario {
  const createdAt =
    scenario.sessions[0]?.startedAt ??
    resolveLocalTime({ date: today, minuteOfDay: FIRST_SESSION_MINUTE }, timeZone).instant.toISOString();
  return { ...scenario, goals: scenario.goals.map((goal) => ({ ...goal, createdAt })) };
}

/** Replaces everything in `storage` with the named scenario. */
export async function loadScenario(
  storage: KeyValueStorage,
  name: ScenarioName,
  options: ScenarioOptions,
): Promise<void> {
  const scenario = SCENARIO_BUILDERS[name](options);
  await storage.multiRemove(await storage.getAllKeys());
  if (scenario !== null) await storeScenario(storage, setGoalCreationTimes(scenario, options));
}
