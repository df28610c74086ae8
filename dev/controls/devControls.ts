import type { WidgetSnapshot } from '@/domain/progress/widgetTimeline';
import { MS_PER_SECOND } from '@/domain/time/localDate';
import { getLocalTime } from '@/domain/time/timeZone';
import type { NotificationRequest } from '@/services/notifier/notifier';
import type { KeyValueStorage } from '@/services/storage/keyValueStorage';

import type { DevServices } from '../fakes/createDevServices';
import { setFailure } from '../fakes/failures';
import { loadScenario, type ScenarioName } from '../scenarios/scenarios';

/** The global through which end-to-end tests drive the preview. */
export interface DevControls {
  setNow(iso: string): void;
  setTimeZone(timeZone: string): void;
  setFailure: typeof setFailure;
  listPendingNotifications(): Promise<
    Pick<NotificationRequest, 'id' | 'kind' | 'fireAt' | 'title' | 'body'>[]
  >;
  getWidgetSnapshot(iso: string): WidgetSnapshot | null;
  /** Returns the data URI of each card that reached the fake share sheet. */
  listSharedImages(): string[];
  storage: KeyValueStorage;
}

declare global {
  var devControls: DevControls;
}

/** Applies `change` while the app is in the background, then resumes the app. */
export function applyInBackground({ lifecycle }: DevServices, change: () => void): void {
  lifecycle.setForeground(false);
  change();
  lifecycle.setForeground(true);
}

export function replaceStoredData(
  { storage, clock }: DevServices,
  name: ScenarioName,
  seed: string,
): Promise<void> {
  const { timeZone } = clock;
  return loadScenario(storage, name, { today: getLocalTime(clock.getNow(), timeZone).date, timeZone, seed });
}

export function createDevControls(services: DevServices): DevControls {
  const { clock, notifier, widgetBridge, cardExporter, storage } = services;
  return {
    setNow: (iso) =>
      applyInBackground(services, () => {
        clock.setNow(new Date(iso));
        notifier.advanceTo(new Date(iso));
      }),
    setTimeZone: (timeZone) =>
      applyInBackground(services, () => {
        clock.timeZone = timeZone;
      }),
    setFailure,
    async listPendingNotifications() {
      // A synchronization starts in an earlier idle callback, and on the fakes it ends before the next task.
      await new Promise((resolve) => requestIdleCallback(resolve, { timeout: MS_PER_SECOND }));
      const requests = await notifier.listPending();
      return requests
        .filter((request) => new Date(request.fireAt) > clock.getNow())
        .map(({ id, kind, fireAt, title, body }) => ({ id, kind, fireAt, title, body }));
    },
    getWidgetSnapshot: (iso) => widgetBridge.getSnapshot(new Date(iso)),
    listSharedImages: () => cardExporter.sharedUris,
    storage,
  };
}
