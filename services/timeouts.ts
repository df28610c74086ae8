import pTimeout from 'p-timeout';

import type { Services } from './services';
import type { KeyValueStorage } from './storage/keyValueStorage';

export const SERVICE_TIMEOUT_MS = 5000;

/** Rejects if `promise` has not settled within `SERVICE_TIMEOUT_MS`. */
export function limitDuration<Result>(promise: Promise<Result>): Promise<Result> {
  return pTimeout(promise, { milliseconds: SERVICE_TIMEOUT_MS });
}

export function addStorageTimeouts(storage: KeyValueStorage): KeyValueStorage {
  return {
    getAllKeys: () => limitDuration(storage.getAllKeys()),
    getItem: (key) => limitDuration(storage.getItem(key)),
    setItem: (key, value) => limitDuration(storage.setItem(key, value)),
    multiRemove: (keys) => limitDuration(storage.multiRemove(keys)),
  };
}

/** Makes a call that hangs fail like any other. A call that waits for the user has no timeout. */
export function addTimeouts(services: Services): Services {
  const { storage, notifier, widgetBridge, lockScreenTimer, cardExporter } = services;
  return {
    ...services,
    storage: addStorageTimeouts(storage),
    notifier: {
      getPermission: () => limitDuration(notifier.getPermission()),
      listBlockedKinds: () => limitDuration(notifier.listBlockedKinds()),
      requestPermission: () => notifier.requestPermission(),
      openSystemSettings: () => limitDuration(notifier.openSystemSettings()),
      schedule: (request) => limitDuration(notifier.schedule(request)),
      present: (request) => limitDuration(notifier.present(request)),
      cancel: (id) => limitDuration(notifier.cancel(id)),
      cancelAll: () => limitDuration(notifier.cancelAll()),
      listPending: () => limitDuration(notifier.listPending()),
      dismissDelivered: (kind) => limitDuration(notifier.dismissDelivered(kind)),
      subscribeToResponses: (listener) => notifier.subscribeToResponses(listener),
    },
    widgetBridge: { publish: (timeline) => limitDuration(widgetBridge.publish(timeline)) },
    lockScreenTimer: {
      show: (state) => limitDuration(lockScreenTimer.show(state)),
      hide: () => limitDuration(lockScreenTimer.hide()),
    },
    cardExporter: {
      capture: (view) => cardExporter.capture(view),
      share: (imageUri) => cardExporter.share(imageUri),
      saveToPhotoLibrary: (imageUri) => cardExporter.saveToPhotoLibrary(imageUri),
      deleteTemporaryImages: () => limitDuration(cardExporter.deleteTemporaryImages()),
    },
  };
}
