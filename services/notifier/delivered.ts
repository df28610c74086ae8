import { dismissNotificationAsync, getPresentedNotificationsAsync } from 'expo-notifications';

import type { NotificationKind } from '@/domain/nudges/notificationPlan';

/** The `data.kind` of Android's ongoing timer. */
export const TIMER_KIND = 'timer';

/**
 * Removes the delivered notifications whose `data.kind` equals `kind`; pending ones stay scheduled. The
 * identifier cannot select them, because the ongoing timer and the completion alert share one.
 */
export async function dismissDelivered(
  kind: NotificationKind | typeof TIMER_KIND,
  { exceptIdentifier }: { exceptIdentifier?: string } = {},
): Promise<void> {
  const notifications = await getPresentedNotificationsAsync();
  await Promise.all(
    notifications
      .filter(({ request }) => request.content.data?.kind === kind && request.identifier !== exceptIdentifier)
      .map(({ request }) => dismissNotificationAsync(request.identifier)),
  );
}
