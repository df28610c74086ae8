import type { UserData } from '@/domain/userData';
import { logError } from '@/services/logError';

import { createSerialTask } from '../serialTask';
import type { StoreContext, StoreState } from '../storeState';
import {
  FOCUS_RECORD,
  GOALS_RECORD,
  NUDGES_RECORD,
  SETTINGS_RECORD,
  STATISTICS_RECORD,
} from './recordDefinitions';
import { writeRecord } from './records';
import { archiveSessions } from './sessionArchive';

export const WRITE_RETRY_DELAY_MS = 5000;

export interface Writer {
  /** Starts to store each change of the state. `storedData` is what storage holds now. */
  start(storedData: UserData): void;
  /** Writes what differs from storage. A failure sets `hasWriteError` and never rejects. */
  flush(): Promise<void>;
  /** Resolves after a last attempt to write what differs. No write follows until the next `start`. */
  stop(): Promise<void>;
}

function selectUserData(state: StoreState): UserData[keyof UserData][] {
  return [state.settings, state.goalList, state.focus, state.statistics, state.scheduledNudges];
}

export function createWriter(context: StoreContext): Writer {
  const { services, getState, setState } = context;
  /** Null until a read has succeeded, so a failed read never leads to a write. */
  let storedData: UserData | null = null;
  let isStopRequested = false;
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;

  /** The order makes a kill between any two writes safe; see docs/storage.md. */
  async function writeChanges(stored: UserData): Promise<void> {
    const { storage } = services;
    const { goalList, settings, focus, statistics, scheduledNudges } = getState();

    async function writePart<Name extends keyof UserData>(
      name: Name,
      value: UserData[Name],
      write: () => Promise<void>,
    ): Promise<void> {
      if (value === stored[name]) return;
      await write();
      stored[name] = value;
    }

    await writePart('goalList', goalList, () => writeRecord(storage, GOALS_RECORD, goalList));
    await writePart('settings', settings, () => writeRecord(storage, SETTINGS_RECORD, settings));
    await writePart('focus', focus, () => writeRecord(storage, FOCUS_RECORD, focus));
    await archiveSessions(context, focus.journal);
    const creditedJournalIds = focus.journal.map((session) => session.id);
    await writePart('statistics', statistics, () =>
      writeRecord(storage, STATISTICS_RECORD, { ...statistics, creditedJournalIds }),
    );
    if (focus.journal.length > 0) {
      setState((state) => ({
        focus: {
          ...state.focus,
          journal: state.focus.journal.filter((session) => !focus.journal.includes(session)),
        },
      }));
    }
    await writePart('scheduledNudges', scheduledNudges, () =>
      writeRecord(storage, NUDGES_RECORD, { scheduledNudges }),
    );
  }

  const flush = createSerialTask(async (isSuperseded) => {
    clearTimeout(retryTimeout);
    if (storedData === null) return;
    try {
      await writeChanges(storedData);
      if (getState().hasWriteError) setState({ hasWriteError: false });
    } catch (error) {
      logError('Writing user data', error);
      setState({ hasWriteError: true });
      if (!isStopRequested && services.lifecycle.isForeground()) {
        retryTimeout = setTimeout(flush, WRITE_RETRY_DELAY_MS);
      }
    }
    if (isStopRequested && !isSuperseded()) storedData = null;
  });

  context.subscribe(selectUserData, flush);

  return {
    start(initialStoredData) {
      storedData = { ...initialStoredData };
      isStopRequested = false;
      void flush();
    },
    flush,
    stop() {
      isStopRequested = true;
      return flush();
    },
  };
}
