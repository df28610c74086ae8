import { logError } from '@/services/logError';
import type { Services } from '@/services/services';
import type { KeyValueStorage } from '@/services/storage/keyValueStorage';

import { KEY_PREFIX } from './recordDefinitions';

/** Present from the confirmation of Erase until the last record is gone, so a launch can complete the erase. */
const ERASE_MARKER_KEY = `${KEY_PREFIX}erasing`;

export function writeEraseMarker(storage: KeyValueStorage): Promise<void> {
  return storage.setItem(ERASE_MARKER_KEY, 'true');
}

export function removeEraseMarker(storage: KeyValueStorage): Promise<void> {
  return storage.multiRemove([ERASE_MARKER_KEY]);
}

export async function isErasePending(storage: KeyValueStorage): Promise<boolean> {
  return (await storage.getItem(ERASE_MARKER_KEY)) !== null;
}

/** The synchronization that follows the load clears the widgets and the lock-screen timer. */
export async function finishErase({ storage, notifier, cardExporter }: Services): Promise<void> {
  await notifier.cancelAll().catch((error: unknown) => logError('Cancelling all notifications', error));
  await cardExporter
    .deleteTemporaryImages()
    .catch((error: unknown) => logError('Deleting card images', error));
  const keys = await storage.getAllKeys();
  await storage.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX) && key !== ERASE_MARKER_KEY));
  await removeEraseMarker(storage);
}
