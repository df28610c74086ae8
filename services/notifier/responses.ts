import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getLastNotificationResponse,
  type NotificationResponse as ExpoResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { MS_PER_SECOND } from '@/domain/time/localDate';

import { logError } from '../logError';
import { readKind } from './content';
import type { NotificationResponse } from './notifier';
import { ACTION_IDS } from './nudgeActions';

export function subscribeToResponses(listener: (response: NotificationResponse) => void): () => void {
  function handleResponse({ notification, actionIdentifier }: ExpoResponse): void {
    clearLastNotificationResponse();
    const kind = readKind(notification);
    if (!kind) return;

    const { identifier } = notification.request;
    const action = ACTION_IDS.find((actionId) => actionId === actionIdentifier) ?? 'open';
    if (action !== 'open') {
      // Android keeps a notification after a tap on one of its buttons.
      dismissNotificationAsync(identifier).catch((error: unknown) =>
        logError(`Dismissing notification ${identifier}`, error),
      );
    }
    // iOS reports the date in seconds, and Android in milliseconds.
    const deliveredAt = new Date(
      notification.date * (Platform.OS === 'ios' ? MS_PER_SECOND : 1),
    ).toISOString();
    // The delivery date distinguishes notifications that reuse an identifier.
    listener({ id: `${identifier}@${notification.date}`, kind, deliveredAt, action });
  }

  const subscription = addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}
