import { computeHash } from '@/domain/hash';
import type { KeyValueStorage } from '@/services/storage/keyValueStorage';

import type { StoreContext } from '../storeState';
import { KEY_PREFIX } from './recordDefinitions';
import type { CorruptRecord } from './records';

/** The hash keeps later corruption of the same key from replacing an earlier copy. */
function getRecoveryKey({ key, rawValue }: CorruptRecord): string {
  return `${KEY_PREFIX}recovery:${key.slice(KEY_PREFIX.length)}:${computeHash(rawValue)}`;
}

/** Returns the corrupt records that have no recovery copy yet. */
export async function listRecordsWithoutBackup(
  storage: KeyValueStorage,
  corruptRecords: readonly CorruptRecord[],
): Promise<CorruptRecord[]> {
  if (corruptRecords.length === 0) return [];
  const keys = await storage.getAllKeys();
  return corruptRecords.filter((corruptRecord) => !keys.includes(getRecoveryKey(corruptRecord)));
}

/** Writes the recovery copies that are missing. */
export async function writeRecoveryCopies(
  storage: KeyValueStorage,
  corruptRecords: readonly CorruptRecord[],
): Promise<void> {
  for (const corruptRecord of await listRecordsWithoutBackup(storage, corruptRecords)) {
    await storage.setItem(getRecoveryKey(corruptRecord), corruptRecord.rawValue);
  }
}

/** Adds the records to the notice. One that has a recovery copy was reported earlier. */
export async function reportCorruptRecords(
  { services, setState }: StoreContext,
  corruptRecords: readonly CorruptRecord[],
): Promise<void> {
  const names = (await listRecordsWithoutBackup(services.storage, corruptRecords)).map(({ name }) => name);
  if (names.length === 0) return;
  setState((state) => ({ corruptRecordNames: [...new Set([...state.corruptRecordNames, ...names])] }));
}
