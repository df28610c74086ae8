import { type Progress, raiseProgress } from '@/domain/progress/progress';
import {
  buildStatistics,
  creditSessions,
  type DayStats,
  type Statistics,
} from '@/domain/progress/statistics';
import { mergeSessions } from '@/domain/sessions/session';
import type { UserData } from '@/domain/userData';
import type { KeyValueStorage } from '@/services/storage/keyValueStorage';

import {
  FOCUS_RECORD,
  GOALS_RECORD,
  NUDGES_RECORD,
  type RecordDefinition,
  SETTINGS_RECORD,
  STATISTICS_RECORD,
} from './recordDefinitions';
import { type CorruptRecord, readRecord } from './records';
import { listArchivedMonths, readMonthSessions } from './sessionArchive';

/** What storage held at a read. */
export interface StorageSnapshot {
  /** The data of each launch record. A corrupt one has no entry, so the writer replaces it. */
  dataByKey: Map<string, unknown>;
  corruptRecords: CorruptRecord[];
}

/** Restores a lost rank and best streak. The user earned the rank earlier, so it gets no second Celebration. */
function restoreProgress(storedProgress: Progress, dayStats: DayStats): Progress {
  const progress = raiseProgress(storedProgress, dayStats);
  return progress.celebratedRankIndex < progress.rankIndex
    ? { ...progress, celebratedRankIndex: progress.rankIndex }
    : progress;
}

/** Reads everything that launch needs, and writes nothing. Rejects when storage fails or the format is newer. */
export async function readUserData(
  storage: KeyValueStorage,
): Promise<StorageSnapshot & { userData: UserData }> {
  const dataByKey = new Map<string, unknown>();
  const corruptRecords: CorruptRecord[] = [];

  async function readPart<Data>(
    definition: RecordDefinition<Data>,
  ): Promise<{ data: Data; status: 'intact' | 'missing' | 'corrupt' }> {
    const { data, corruptRecord } = await readRecord(storage, definition);
    if (corruptRecord !== null) {
      corruptRecords.push(corruptRecord);
      return { data, status: 'corrupt' };
    }
    dataByKey.set(definition.key, data);
    return { data, status: data === definition.defaultData ? 'missing' : 'intact' };
  }

  const [settings, goalList, focus, cache, nudges] = await Promise.all([
    readPart(SETTINGS_RECORD),
    readPart(GOALS_RECORD),
    readPart(FOCUS_RECORD),
    readPart(STATISTICS_RECORD),
    readPart(NUDGES_RECORD),
  ]);
  const { journal, progress } = focus.data;

  let statistics: Statistics;
  if (cache.status === 'intact') {
    const { creditedJournalIds = [], ...cachedStatistics } = cache.data;
    const uncreditedSessions = journal.filter((session) => !creditedJournalIds.includes(session.id));
    statistics = creditSessions(cachedStatistics, uncreditedSessions);
    dataByKey.set(STATISTICS_RECORD.key, cachedStatistics);
  } else {
    const archive = await readMonthSessions(storage, await listArchivedMonths(storage));
    statistics = buildStatistics(mergeSessions(archive.sessions, journal));
    corruptRecords.push(...archive.corruptRecords);
  }

  // Onboarding writes its goal first, so missing settings prove a loss only beside a later record.
  const hasLostSettings =
    settings.status === 'corrupt' || (settings.status === 'missing' && focus.status !== 'missing');
  const needsOnboardedFlag = hasLostSettings && goalList.data.goals.length > 0;
  const userData: UserData = {
    ...focus.data,
    ...nudges.data,
    settings: needsOnboardedFlag ? { ...settings.data, onboarded: true } : settings.data,
    goalList: goalList.data,
    statistics,
    progress: focus.status === 'intact' ? progress : restoreProgress(progress, statistics.dayStats),
  };
  return { userData, dataByKey, corruptRecords };
}
