import { shallow } from 'zustand/vanilla/shallow';

import { INITIAL_USER_DATA, selectFocusData, type UserData } from '@/domain/userData';
import { logError } from '@/services/logError';

import { createSerialTask } from '../serialTask';
import type { StoreContext, StoreState } from '../storeState';
import type { StorageSnapshot } from './readUserData';
import {
  FOCUS_RECORD,
  GOALS_RECORD,
  NUDGES_RECORD,
  type RecordDefinition,
  SETTINGS_RECORD,
  STATISTICS_RECORD,
  type StoredStatistics,
} from './recordDefinitions';
import { NewerFormatError, writeRecord } from './records';
import { writeRecoveryCopies } from './recovery';
import { archiveSessions } from './sessionArchive';

export const WRITE_RETRY_DELAY_MS = 5000;

export interface Writer {
  /** Starts to store each change of the state. */
  start(snapshot: StorageSnapshot): void;
  /** Writes what differs from storage. A failure sets `writeFailure` and never rejects. */
  flush(): Promise<void>;
  /** Resolves when the writes in progress have ended. No write follows until the next `start`. */
  stop(): Promise<void>;
}

function selectUserData(state: StoreState): unknown[] {
  return Object.keys(INITIAL_USER_DATA).map((name) => state[name as keyof UserData]);
}

/** The order makes a kill between any two writes safe; see docs/storage.md. */
async function writeChanges(
  context: StoreContext,
  { dataByKey, corruptRecords }: StorageSnapshot,
): Promise<void> {
  const { storage } = context.services;
  const state = context.getState();
  const { goalList, settings, journal, statistics, scheduledNudges, shownLineIds } = state;

  /** `metadata` is stored with `data`, but a change to it alone causes no write. */
  async function writeIfChanged<Data>(
    definition: RecordDefinition<Data>,
    data: Data,
    metadata?: Partial<Data>,
  ): Promise<void> {
    if (shallow(data, dataByKey.get(definition.key))) return;
    const replacedRecords = corruptRecords.filter(({ key }) => key === definition.key);
    await writeRecoveryCopies(storage, replacedRecords);
    // A write that times out can still take effect, so the stored data is unknown until one succeeds.
    dataByKey.delete(definition.key);
    await writeRecord(storage, definition, { ...data, ...metadata });
    dataByKey.set(definition.key, data);
  }

  await writeIfChanged(GOALS_RECORD, goalList);
  await writeIfChanged(SETTINGS_RECORD, settings);
  await writeIfChanged(FOCUS_RECORD, selectFocusData(state));
  // A rebuild of the statistics can find corrupt months that no write replaces.
  await writeRecoveryCopies(
    storage,
    corruptRecords.filter(({ name }) => name === 'sessions'),
  );
  await archiveSessions(context, journal);
  await writeIfChanged<StoredStatistics>(STATISTICS_RECORD, statistics, {
    creditedJournalIds: journal.map(({ id }) => id),
  });
  if (journal.length > 0) {
    context.setState((current) => ({
      journal: current.journal.filter((session) => !journal.includes(session)),
    }));
  }
  // The user loses nothing with this record, so its failure shows no notice.
  await writeIfChanged(NUDGES_RECORD, { scheduledNudges, shownLineIds }).catch((error: unknown) =>
    logError('Writing the line history', error),
  );
}

export function createWriter(context: StoreContext): Writer {
  const { getState, setState } = context;
  /** Null until a read has succeeded, so a failed read never leads to a write. */
  let snapshot: StorageSnapshot | null = null;
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;

  const flush = createSerialTask(async () => {
    clearTimeout(retryTimeout);
    if (snapshot === null) return;
    try {
      await writeChanges(context, snapshot);
      if (getState().writeFailure !== null) setState({ writeFailure: null });
    } catch (error) {
      logError('Writing user data', error);
      setState({ writeFailure: error instanceof NewerFormatError ? 'newerFormat' : 'writeFailed' });
      if (getState().isForeground) retryTimeout = setTimeout(flush, WRITE_RETRY_DELAY_MS);
    }
  });

  context.subscribe(selectUserData, flush);

  return {
    start(initialSnapshot) {
      snapshot = initialSnapshot;
      void flush();
    },
    flush,
    stop() {
      snapshot = null;
      return flush();
    },
  };
}
