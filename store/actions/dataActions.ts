import { logError } from '@/services/logError';

import { readTimeState, refreshPermission } from '../deviceState';
import { applyElapsedTime } from '../elapsedTime';
import { finishErase, isErasePending, removeEraseMarker, writeEraseMarker } from '../persistence/erase';
import { readUserData } from '../persistence/readUserData';
import type { RecordName } from '../persistence/recordDefinitions';
import { type CorruptRecord, NewerFormatError } from '../persistence/records';
import { listRecordsWithoutBackup } from '../persistence/recovery';
import type { Writer } from '../persistence/writer';
import { INITIAL_UI_STATE, type LoadFailure, type StoreContext } from '../storeState';

export interface DataActions {
  loadData(): Promise<void>;
  /** Loads even if a record is unreadable. That record is kept under a recovery key. */
  loadReadableData(): Promise<void>;
  retryWrites(): Promise<void>;
  dismissRecoveryNotice(): void;
  /** On `failed`, nothing was erased. A later failure shows as `eraseUnfinished`, and the next load finishes. */
  eraseAllData(): Promise<'erased' | 'failed'>;
}

/** The other records are rebuilt or reset. Continuing without one of these is the user's decision. */
const IRREPLACEABLE_RECORD_NAMES: readonly RecordName[] = ['goals', 'focus', 'sessions'];

function needsUserDecision({ name, isUnreadable }: CorruptRecord): boolean {
  return isUnreadable && IRREPLACEABLE_RECORD_NAMES.includes(name);
}

interface LoadOptions {
  isDataLossAccepted?: boolean;
  /** True when the erase marker is known to be stored. */
  isErasing?: boolean;
}

export function createDataActions(context: StoreContext, writer: Writer): DataActions {
  const { services, getState, setState } = context;
  const { storage, clock, lifecycle } = services;

  /** Loads run one after another, so one that is in progress cannot undo an Erase. */
  let lastLoad = Promise.resolve();
  function enqueueLoad(load: () => Promise<void>): Promise<void> {
    lastLoad = lastLoad.then(load).catch((error: unknown) => logError('Loading user data', error));
    return lastLoad;
  }

  async function readIntoState({ isDataLossAccepted }: LoadOptions): Promise<void> {
    const [{ userData, ...snapshot }] = await Promise.all([
      readUserData(storage),
      refreshPermission(context),
    ]);
    const unreportedRecords = await listRecordsWithoutBackup(storage, snapshot.corruptRecords);
    if (!isDataLossAccepted && unreportedRecords.some(needsUserDecision)) {
      setState({ loadStatus: 'unreadableData' });
      return;
    }
    setState({
      ...userData,
      ...readTimeState(clock, userData.settings.dayStartHour),
      ...INITIAL_UI_STATE,
      corruptRecordNames: [...new Set(unreportedRecords.map(({ name }) => name))],
      loadStatus: 'ready',
    });
    writer.start(snapshot);
    if (lifecycle.isForeground()) applyElapsedTime(context);
  }

  /** If `step` rejects, sets `loadStatus` to `failure` and rejects too. */
  async function awaitLoadStep<Result>(step: Promise<Result>, failure: LoadFailure): Promise<Result> {
    try {
      return await step;
    } catch (error) {
      setState({ loadStatus: error instanceof NewerFormatError ? 'newerFormat' : failure });
      throw error;
    }
  }

  async function runLoad(options: LoadOptions): Promise<void> {
    await writer.stop();
    const markerFailure = options.isErasing ? 'eraseUnfinished' : 'readFailed';
    if (await awaitLoadStep(isErasePending(storage), markerFailure)) {
      await awaitLoadStep(finishErase(services), 'eraseUnfinished');
    }
    await awaitLoadStep(readIntoState(options), 'readFailed');
  }

  function requestLoad(options: LoadOptions): Promise<void> {
    return enqueueLoad(async () => {
      const { loadStatus } = getState();
      // A second tap on Retry must not replace the loaded state.
      if (loadStatus !== 'ready') await runLoad({ ...options, isErasing: loadStatus === 'eraseUnfinished' });
    });
  }

  return {
    loadData: () => requestLoad({}),
    loadReadableData: () => requestLoad({ isDataLossAccepted: true }),
    retryWrites: writer.flush,
    dismissRecoveryNotice: () => setState({ corruptRecordNames: [] }),
    async eraseAllData() {
      try {
        await writeEraseMarker(storage);
      } catch (error) {
        logError('Writing the erase marker', error);
        // A write that timed out can still take effect.
        await removeEraseMarker(storage).catch((cause: unknown) =>
          logError('Removing the erase marker', cause),
        );
        return 'failed';
      }
      await enqueueLoad(() => {
        setState({ loadStatus: 'loading' });
        return runLoad({ isErasing: true });
      });
      return 'erased';
    },
  };
}
