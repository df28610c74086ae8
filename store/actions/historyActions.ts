import { type FinishedSession, mergeSessions } from '@/domain/sessions/session';
import { getMonth, type LocalDate, type LocalMonth } from '@/domain/time/localDate';
import { logError } from '@/services/logError';

import { reportCorruptRecords, writeRecoveryCopies } from '../persistence/recovery';
import { readMonthSessions } from '../persistence/sessionArchive';
import type { StoreContext } from '../storeState';

export interface HistoryActions {
  /** Returns the period's completed sessions in order. Rejects when storage fails or the format is newer. */
  listCompletedSessions(period: LocalMonth | LocalDate): Promise<FinishedSession[]>;
}

export function createHistoryActions(context: StoreContext): HistoryActions {
  const { storage } = context.services;

  /** Returns the months' sessions and the journal's. A corrupt month is reported and copied. */
  async function loadSessions(months: readonly LocalMonth[]): Promise<FinishedSession[]> {
    // Taken before the read, because the writer may empty the journal while the read is in progress.
    const { journal } = context.getState();
    const { sessions, corruptRecords } = await readMonthSessions(storage, months);
    await reportCorruptRecords(context, corruptRecords);
    await writeRecoveryCopies(storage, corruptRecords).catch((error: unknown) =>
      logError('Writing recovery copies', error),
    );
    return mergeSessions(sessions, journal);
  }

  return {
    async listCompletedSessions(period) {
      return (await loadSessions([getMonth(period)]))
        .filter((session) => session.status === 'completed' && session.localDate.startsWith(period))
        .sort((first, second) => Date.parse(first.startedAt) - Date.parse(second.startedAt));
    },
  };
}
