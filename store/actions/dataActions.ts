import { logError } from '@/services/logError';

import { readTimeState, refreshPermission } from '../deviceState';
import { finishPendingErase, writeEraseMarker } from '../persistence/erase';
import { readUserData } from '../persistence/readUserData';
import { NUDGES_RECORD, STATISTICS_RECORD } from '../persistence/recordDefinitions';
import { type CorruptRecord, NewerFormatError } from '../persistence/records';
import { listRecordsWithoutBackup, writeRecoveryCopies } from '../persistence/recovery';
import type { Writer } from '../persistence/writer';
import { createSerialTask } from '../serialTask';
import { INITIAL_UI_STATE, type StoreContext } from '../storeState';
import { advanceTime } from './sessionActions';

export interface DataActions {
  loadData(): Promise<void>;
  /** Copies unreadable values to recovery keys, and loads the rest. */
  loadReadableData(): Promise<void>;
  retryWrites(): Promise<void>;
  dismissRecoveryNotice(): void;
  /** On `failed`, nothing was erased. A later failure shows as `readFailed`, and the next load finishes. */
  eraseAllData(): Promise<'erased' | 'failed'>;
}

/** The statistics and the nudge plan are rebuilt; continuing without any other value is the user's decision. */
function needsUserDecision({ key, isUnreadable }: CorruptRecord): boolean {
  return isUnreadable && key !== STATISTICS_RECORD.key && key !== NUDGES_RECORD.key;
}

export function createDataActions(context: StoreContext, writer: Writer): DataActions {
  const { services, getState, setState } = context;
  const { storage, clock, lifecycle } = services;
  let isDataLossAccepted = false;
  let isEraseRequested = false;

  async function readIntoState(): Promise<void> {
    await writer.stop();
    await finishPendingErase(services);
    const [{ userData, storedData, corruptRecords }] = await Promise.all([
      readUserData(storage),
      refreshPermission(context),
    ]);
    const recordsWithoutBackup = await listRecordsWithoutBackup(storage, corruptRecords);
    if (!isDataLossAccepted && recordsWithoutBackup.some(needsUserDecision)) {
      setState({ loadStatus: 'unreadableData' });
      return;
    }
    await writeRecoveryCopies(storage, recordsWithoutBackup);
    setState({
      ...userData,
      ...readTimeState(clock),
      ...INITIAL_UI_STATE,
      hasRecoveryNotice: recordsWithoutBackup.length > 0,
      loadStatus: 'ready',
    });
    writer.start(storedData);
    if (lifecycle.isForeground()) advanceTime(context);
  }

  const loadData = createSerialTask(async () => {
    // Erase takes effect here, so that a load that was already in progress cannot undo it.
    if (isEraseRequested) setState({ loadStatus: 'loading' });
    isEraseRequested = false;
    // A second tap on Retry must not replace the loaded state.
    if (getState().loadStatus === 'ready') return;
    try {
      await readIntoState();
    } catch (error) {
      logError('Loading user data', error);
      setState({ loadStatus: error instanceof NewerFormatError ? 'newerFormat' : 'readFailed' });
    }
  });

  return {
    loadData,
    loadReadableData() {
      isDataLossAccepted = true;
      return loadData();
    },
    retryWrites: writer.flush,
    dismissRecoveryNotice: () => setState({ hasRecoveryNotice: false }),
    async eraseAllData() {
      try {
        await writeEraseMarker(storage);
      } catch (error) {
        logError('Writing the erase marker', error);
        return 'failed';
      }
      isEraseRequested = true;
      await loadData();
      return 'erased';
    },
  };
}
