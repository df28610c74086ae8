import { computeHash } from '@/domain/hash';
import type { KeyValueStorage } from '@/services/storage/keyValueStorage';

import { KEY_PREFIX } from './recordDefinitions';
import type { DamagedValue } from './records';

/** The hash keeps later damage to the same key from replacing an earlier copy. */
function getRecoveryKey({ key, rawValue }: DamagedValue): string {
  return `${KEY_PREFIX}recovery:${key.slice(KEY_PREFIX.length)}:${computeHash(rawValue)}`;
}

/** Returns the damaged values that have no recovery copy yet. */
export async function listUncopiedValues(
  storage: KeyValueStorage,
  damagedValues: readonly DamagedValue[],
): Promise<DamagedValue[]> {
  if (damagedValues.length === 0) return [];
  const keys = await storage.getAllKeys();
  return damagedValues.filter((damagedValue) => !keys.includes(getRecoveryKey(damagedValue)));
}

export async function writeRecoveryCopies(
  storage: KeyValueStorage,
  damagedValues: readonly DamagedValue[],
): Promise<void> {
  for (const damagedValue of damagedValues) {
    await storage.setItem(getRecoveryKey(damagedValue), damagedValue.rawValue);
  }
}
