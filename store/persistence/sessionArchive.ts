import { listMonths } from '@/domain/progress/statistics';
import { type FinishedSession, mergeSessions } from '@/domain/sessions/session';
import { getMonth, type LocalMonth } from '@/domain/time/localDate';
import type { KeyValueStorage } from '@/services/storage/keyValueStorage';

import type { StoreContext } from '../storeState';
import { getMonthRecord, SESSIONS_KEY_PREFIX } from './recordDefinitions';
import { type CorruptRecord, readRecord, writeRecord } from './records';
import { reportCorruptRecords, writeRecoveryCopies } from './recovery';

export interface ArchiveReadResult {
  sessions: FinishedSession[];
  corruptRecords: CorruptRecord[];
}

export async function listArchivedMonths(storage: KeyValueStorage): Promise<LocalMonth[]> {
  return (await storage.getAllKeys())
    .filter((key) => key.startsWith(SESSIONS_KEY_PREFIX))
    .map((key) => key.slice(SESSIONS_KEY_PREFIX.length));
}

/** Reads one month at a time, so that no read spends its timeout waiting for the others. */
export async function readMonthSessions(
  storage: KeyValueStorage,
  months: readonly LocalMonth[],
): Promise<ArchiveReadResult> {
  const result: ArchiveReadResult = { sessions: [], corruptRecords: [] };
  for (const month of months) {
    const { data, corruptRecord } = await readRecord(storage, getMonthRecord(month));
    result.sessions.push(...data.sessions);
    if (corruptRecord !== null) result.corruptRecords.push(corruptRecord);
  }
  return result;
}

/** Adds each session to its month's record. Repeating the call changes nothing. */
export async function archiveSessions(
  context: StoreContext,
  sessions: readonly FinishedSession[],
): Promise<void> {
  const { storage } = context.services;
  for (const month of listMonths(sessions.map((session) => session.localDate))) {
    const archive = await readMonthSessions(storage, [month]);
    await reportCorruptRecords(context, archive.corruptRecords);
    await writeRecoveryCopies(storage, archive.corruptRecords);
    const newSessions = sessions.filter((session) => getMonth(session.localDate) === month);
    await writeRecord(storage, getMonthRecord(month), {
      sessions: mergeSessions(archive.sessions, newSessions),
    });
  }
}
