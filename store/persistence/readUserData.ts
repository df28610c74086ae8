import { raiseProgress } from '@/domain/progress/progress';
import {
  buildStatistics,
  creditSessions,
  type DayStats,
  EMPTY_STATISTICS,
} from '@/domain/progress/statistics';
import { type FinishedSession, mergeSessions } from '@/domain/sessions/session';
import type { FocusState, UserData } from '@/domain/userData';
import type { KeyValueStorage } from '@/services/storage/keyValueStorage';

import {
  FOCUS_RECORD,
  getMonthRecord,
  GOALS_RECORD,
  NUDGES_RECORD,
  type RecordDefinition,
  SESSIONS_KEY_PREFIX,
  SETTINGS_RECORD,
  STATISTICS_RECORD,
} from './recordDefinitions';
import { type CorruptRecord, readRecord, type ReadResult } from './records';

export interface UserDataReadResult {
  userData: UserData;
  /** What storage holds. A part that is not the same object as in `userData` needs to be written. */
  storedData: UserData;
  corruptRecords: CorruptRecord[];
}

/** Returns false for a missing or damaged record. */
function isIntact<Data>(
  { data, corruptRecord }: ReadResult<Data>,
  { defaultData }: RecordDefinition<Data>,
): boolean {
  return corruptRecord === null && data !== defaultData;
}

async function readAllMonths(
  storage: KeyValueStorage,
): Promise<ReadResult<{ sessions: FinishedSession[] }>[]> {
  const monthKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(SESSIONS_KEY_PREFIX));
  return Promise.all(
    monthKeys.map((key) => readRecord(storage, getMonthRecord(key.slice(SESSIONS_KEY_PREFIX.length)))),
  );
}

/** Restores a lost rank and best streak. The user earned the rank earlier, so it gets no second Celebration. */
function restoreProgress(storedFocus: FocusState, dayStats: DayStats): FocusState {
  const focus = raiseProgress(storedFocus, dayStats);
  return focus.celebratedRankIndex < focus.rankIndex
    ? { ...focus, celebratedRankIndex: focus.rankIndex }
    : focus;
}

/** Reads everything that launch needs, and writes nothing. Rejects when storage fails or the format is newer. */
export async function readUserData(storage: KeyValueStorage): Promise<UserDataReadResult> {
  const results = await Promise.all([
    readRecord(storage, SETTINGS_RECORD),
    readRecord(storage, GOALS_RECORD),
    readRecord(storage, FOCUS_RECORD),
    readRecord(storage, STATISTICS_RECORD),
    readRecord(storage, NUDGES_RECORD),
  ]);
  const [settings, goalList, focus, cache, nudges] = results;
  const { journal } = focus.data;
  const { creditedJournalIds = [], ...cachedStatistics } = cache.data;
  const isCacheIntact = isIntact(cache, STATISTICS_RECORD);
  const months = isCacheIntact ? [] : await readAllMonths(storage);
  const statistics = isCacheIntact
    ? creditSessions(
        cachedStatistics,
        journal.filter((session) => !creditedJournalIds.includes(session.id)),
      )
    : buildStatistics(
        mergeSessions(
          months.flatMap((month) => month.data.sessions),
          journal,
        ),
      );

  const storedData: UserData = {
    settings: settings.data,
    goalList: goalList.data,
    focus: focus.data,
    statistics: isCacheIntact ? cachedStatistics : EMPTY_STATISTICS,
    scheduledNudges: nudges.data.scheduledNudges,
  };
  return {
    userData: {
      ...storedData,
      statistics,
      focus: isIntact(focus, FOCUS_RECORD) ? focus.data : restoreProgress(focus.data, statistics.dayStats),
    },
    storedData,
    corruptRecords: [...results, ...months].flatMap((result) => result.corruptRecord ?? []),
  };
}
