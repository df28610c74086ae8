import { computeHash } from '@/domain/hash';
import type { KeyValueStorage } from '@/services/storage/keyValueStorage';

import { KEY_PREFIX } from './recordDefinitions';
import type { CorruptRecord } from './records';

/** The hash keeps later damage to the same key from replacing an earlier copy. */
function getRecoveryKey({ key, rawValue }: CorruptRecord): string {
  return `${KEY_PREFIX}recovery:${key.slice(KEY_PREFIX.length)}:${computeHash(rawValue)}`;
}

/** Returns the damaged values that have no recovery copy yet. */
export async function listRecordsWithoutBackup(
  storage: KeyValueStorage,
  corruptRecords: readonly CorruptRecord[],
): Promise<CorruptRecord[]> {
  if (corruptRecords.length === 0) return [];
  const keys = await storage.getAllKeys();
  return corruptRecords.filter((corruptRecord) => !keys.includes(getRecoveryKey(corruptRecord)));
}

export async function writeRecoveryCopies(
  storage: KeyValueStorage,
  corruptRecords: readonly CorruptRecord[],
): Promise<void> {
  for (const corruptRecord of corruptRecords) {
    await storage.setItem(getRecoveryKey(corruptRecord), corruptRecord.rawValue);
  }
}
