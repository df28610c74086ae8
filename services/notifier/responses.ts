import * as Notifications from 'expo-notifications';

import { logError } from '../logError';
import { QUICK_START_ACTION_ID, readKind } from './content';
import type { NotificationResponse } from './notifier';

export function subscribeToResponses(listener: (response: NotificationResponse) => void): () => void {
  function handleResponse({ notification, actionIdentifier }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    const kind = readKind(notification);
    if (!kind) return;

    const { identifier } = notification.request;
    const action = actionIdentifier === QUICK_START_ACTION_ID ? 'quickStart' : 'open';
    if (action === 'quickStart') {
      // Android keeps a notification after a tap on one of its buttons.
      Notifications.dismissNotificationAsync(identifier).catch((error: unknown) =>
        logError(`Dismissing notification ${identifier}`, error),
      );
    }
    // The delivery date distinguishes notifications that reuse an identifier.
    listener({ id: `${identifier}@${notification.date}`, kind, action });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}
