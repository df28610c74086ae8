import { findGoal } from '@/domain/goals/goals';
import {
  buildStatistics,
  fillLastDates,
  listBackfillGoalIds,
  listMonths,
  type Statistics,
} from '@/domain/progress/statistics';
import { type FinishedSession, mergeSessions } from '@/domain/sessions/session';
import { getMonth, type LocalMonth } from '@/domain/time/localDate';
import { logError } from '@/services/logError';

import { reportCorruptRecords, writeRecoveryCopies } from '../persistence/recovery';
import { readMonthSessions } from '../persistence/sessionArchive';
import type { StoreContext } from '../storeState';

/** Each action rejects when storage fails or a month's format is newer. */
export interface HistoryActions {
  /** Returns the month's completed and abandoned sessions, in order of their start. */
  listMonthSessions(month: LocalMonth): Promise<readonly FinishedSession[]>;
  /** Finds the last dates that data of format 1 lacks. Reads no month if there are none to find. */
  backfillLastDates(): Promise<void>;
}

export function createHistoryActions(context: StoreContext): HistoryActions {
  const { services, getState, setState } = context;
  /** Several charts show the same month, and share one read of it. */
  const readsByMonth = new Map<LocalMonth, Promise<FinishedSession[]>>();
  context.subscribe(
    ({ journal, loadStatus }) => [journal, loadStatus],
    () => readsByMonth.clear(),
  );

  /** Includes the journal's sessions. A corrupt month is reported and copied. */
  async function loadSessions(month: LocalMonth): Promise<FinishedSession[]> {
    // Taken before the read, because the writer may empty the journal while the read is in progress.
    const { journal } = getState();
    const { sessions, corruptRecords } = await readMonthSessions(services.storage, [month]);
    await reportCorruptRecords(context, corruptRecords);
    await writeRecoveryCopies(services.storage, corruptRecords).catch((error: unknown) =>
      logError('Writing recovery copies', error),
    );
    return mergeSessions(sessions, journal)
      .filter((session) => getMonth(session.localDate) === month)
      .sort((first, second) => Date.parse(first.startedAt) - Date.parse(second.startedAt));
  }

  return {
    listMonthSessions(month) {
      const read = readsByMonth.get(month) ?? loadSessions(month);
      readsByMonth.set(month, read);
      read.catch(() => readsByMonth.delete(month));
      return read;
    },
    async backfillLastDates() {
      const { statistics, goalList } = getState();
      const goalIds = listBackfillGoalIds(statistics);
      if (goalIds.length === 0) return;
      const undeletedGoalIds = goalIds.filter((goalId) => findGoal(goalList.goals, goalId) !== null);
      let foundDates: Statistics['lastDateByGoalId'] = {};
      for (const month of listMonths(Object.keys(statistics.dayStats)).reverse()) {
        if (undeletedGoalIds.every((goalId) => goalId in foundDates)) break;
        foundDates = { ...buildStatistics(await loadSessions(month)).lastDateByGoalId, ...foundDates };
      }
      // An Erase during the reads leaves nothing to fill.
      const currentStatistics = getState().statistics;
      if (listBackfillGoalIds(currentStatistics).length > 0) {
        setState({ statistics: fillLastDates(currentStatistics, foundDates) });
      }
    },
  };
}
