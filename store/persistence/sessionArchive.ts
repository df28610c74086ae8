import { type FinishedSession, mergeSessions } from '@/domain/sessions/session';
import { getMonth, type LocalMonth } from '@/domain/time/localDate';

import type { StoreContext } from '../storeState';
import { getMonthRecord } from './recordDefinitions';
import { readRecord, writeRecord } from './records';
import { listRecordsWithoutBackup, writeRecoveryCopies } from './recovery';

/** Returns the month's valid sessions. A damaged record is copied to a recovery key first. */
export async function readMonthSessions(
  { services: { storage }, setState }: StoreContext,
  month: LocalMonth,
): Promise<FinishedSession[]> {
  const { data, corruptRecord } = await readRecord(storage, getMonthRecord(month));
  const recordsWithoutBackup = await listRecordsWithoutBackup(
    storage,
    corruptRecord === null ? [] : [corruptRecord],
  );
  if (recordsWithoutBackup.length > 0) {
    await writeRecoveryCopies(storage, recordsWithoutBackup);
    setState({ hasRecoveryNotice: true });
  }
  return data.sessions;
}

/** Adds each session to its month's record. Repeating the call changes nothing. */
export async function archiveSessions(
  context: StoreContext,
  sessions: readonly FinishedSession[],
): Promise<void> {
  for (const month of new Set(sessions.map((session) => getMonth(session.localDate)))) {
    const newSessions = sessions.filter((session) => getMonth(session.localDate) === month);
    const mergedSessions = mergeSessions(await readMonthSessions(context, month), newSessions);
    await writeRecord(context.services.storage, getMonthRecord(month), { sessions: mergedSessions });
  }
}
