import type { Goal } from '@/domain/goals/goals';
import { type Commitments, NO_COMMITMENTS } from '@/domain/nudges/commitments';
import { INITIAL_PROGRESS, raiseProgress } from '@/domain/progress/progress';
import { buildStatistics } from '@/domain/progress/statistics';
import type { FinishedSession } from '@/domain/sessions/session';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import { getMonth } from '@/domain/time/localDate';
import type { KeyValueStorage } from '@/services/storage/keyValueStorage';
import {
  FOCUS_RECORD,
  getMonthRecord,
  GOALS_RECORD,
  SETTINGS_RECORD,
  STATISTICS_RECORD,
} from '@/store/persistence/recordDefinitions';
import { writeRecord } from '@/store/persistence/records';

/** The history of an onboarded user who has dismissed every Celebration. */
export interface Scenario {
  goals: Goal[];
  /** Oldest first. */
  sessions: FinishedSession[];
  settings?: Partial<Settings>;
  commitments?: Commitments;
}

export async function storeScenario(
  storage: KeyValueStorage,
  { goals, sessions, settings, commitments = NO_COMMITMENTS }: Scenario,
): Promise<void> {
  const statistics = buildStatistics(sessions);
  const progress = raiseProgress(INITIAL_PROGRESS, statistics.dayStats);
  const sessionsByMonth = new Map<string, FinishedSession[]>();
  for (const session of sessions) {
    const month = getMonth(session.localDate);
    sessionsByMonth.set(month, [...(sessionsByMonth.get(month) ?? []), session]);
  }

  await Promise.all([
    writeRecord(storage, SETTINGS_RECORD, {
      ...DEFAULT_SETTINGS,
      onboarded: true,
      nudgeSeed: 'scenario',
      ...settings,
    }),
    writeRecord(storage, GOALS_RECORD, { goals, selectedGoalId: null }),
    writeRecord(storage, STATISTICS_RECORD, statistics),
    writeRecord(storage, FOCUS_RECORD, {
      ...FOCUS_RECORD.defaultData,
      commitments,
      progress: {
        ...progress,
        celebratedRankIndex: progress.rankIndex,
        lastCompletedAt: sessions.at(-1)?.endAt ?? null,
      },
    }),
    ...Array.from(sessionsByMonth, ([month, monthSessions]) =>
      writeRecord(storage, getMonthRecord(month), { sessions: monthSessions }),
    ),
  ]);
}
