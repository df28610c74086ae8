import { raiseProgress } from '@/domain/progress';
import { mergeSessions } from '@/domain/session';
import { buildStatistics, EMPTY_STATISTICS } from '@/domain/statistics';
import type { UserData } from '@/domain/userData';
import type { KeyValueStorage } from '@/services/storage/keyValueStorage';

import {
  FOCUS_RECORD,
  getMonthRecord,
  GOALS_RECORD,
  NUDGES_RECORD,
  SESSIONS_KEY_PREFIX,
  SETTINGS_RECORD,
  STATISTICS_RECORD,
} from './recordDefinitions';
import { type DamagedValue, type ReadResult, readRecord } from './records';

export interface UserDataReadResult {
  userData: UserData;
  /** What storage holds. A part that is not the same object as in `userData` needs to be written. */
  storedData: UserData;
  damagedValues: DamagedValue[];
}

function listDamagedValues(results: readonly ReadResult<unknown>[]): DamagedValue[] {
  return results.flatMap((result) => result.damagedValue ?? []);
}

async function rebuildFromSessions(
  storage: KeyValueStorage,
  storedData: UserData,
): Promise<UserDataReadResult> {
  const monthKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(SESSIONS_KEY_PREFIX));
  const months = await Promise.all(
    monthKeys.map((key) => readRecord(storage, getMonthRecord(key.slice(SESSIONS_KEY_PREFIX.length)))),
  );
  const sessions = months.flatMap((month) => month.data.sessions);
  const statistics = buildStatistics(mergeSessions(sessions, storedData.focus.journal));

  let focus = raiseProgress(storedData.focus, statistics.dayStats);
  if (focus.rankIndex > storedData.focus.rankIndex) {
    // The stored rank was lost. The user earned it earlier, so it gets no second Celebration.
    focus = { ...focus, celebratedRankIndex: focus.rankIndex };
  }
  return {
    userData: { ...storedData, focus, statistics },
    storedData: { ...storedData, statistics: EMPTY_STATISTICS },
    damagedValues: listDamagedValues(months),
  };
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
  const [settings, goalList, focus, statistics, nudges] = results;
  const storedData: UserData = {
    settings: settings.data,
    goalList: goalList.data,
    focus: focus.data,
    statistics: statistics.data,
    scheduledNudges: nudges.data.scheduledNudges,
  };
  const damagedValues = listDamagedValues(results);

  // With sessions in the journal, a kill may have come before or after the write of the statistics.
  const isCacheReliable =
    focus.data.journal.length === 0 &&
    focus.damagedValue === null &&
    statistics.damagedValue === null &&
    statistics.data !== EMPTY_STATISTICS;
  if (isCacheReliable) return { userData: storedData, storedData, damagedValues };

  const rebuiltResult = await rebuildFromSessions(storage, storedData);
  return { ...rebuiltResult, damagedValues: [...damagedValues, ...rebuiltResult.damagedValues] };
}
