import { getMonth, type LocalMonth } from '@/domain/localDate';
import { type FinishedSession, mergeSessions } from '@/domain/session';

import type { StoreContext } from '../storeState';
import { getMonthRecord } from './recordDefinitions';
import { readRecord, writeRecord } from './records';
import { listUncopiedValues, writeRecoveryCopies } from './recovery';

/** Returns the month's valid sessions. A damaged record is copied to a recovery key first. */
export async function readMonthSessions(
  { services: { storage }, setState }: StoreContext,
  month: LocalMonth,
): Promise<FinishedSession[]> {
  const { data, damagedValue } = await readRecord(storage, getMonthRecord(month));
  const uncopiedValues = await listUncopiedValues(storage, damagedValue === null ? [] : [damagedValue]);
  if (uncopiedValues.length > 0) {
    await writeRecoveryCopies(storage, uncopiedValues);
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
