import { buildWidgetTimeline } from '@/domain/progress/widgetTimeline';
import type { Services } from '@/services/services';
import { registerWidgetTask } from '@/services/widgetBridge/platformModules';

import { readUserData } from './persistence/readUserData';

/**
 * Lets Android update the widgets while the app is closed. The task only reads, because the app's store may
 * be writing at the same time. Call this at the top level of the entry file: a headless start renders no
 * component.
 */
export function registerWidgetUpdates({ storage, clock }: Pick<Services, 'storage' | 'clock'>): void {
  registerWidgetTask(async () => {
    const { userData } = await readUserData(storage);
    return buildWidgetTimeline(userData, clock.getNow(), clock.getTimeZone());
  }, clock);
}
