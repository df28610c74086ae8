import {
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  dismissAllNotificationsAsync,
  getAllScheduledNotificationsAsync,
  type Notification,
  type NotificationBehavior,
  scheduleNotificationAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { deviceLifecycle } from '../lifecycle/deviceLifecycle';
import { logError } from '../logError';
import { createAlertChannels, getChannelId, listBlockedKinds } from './channels';
import { CHIME_IDENTIFIER } from './chime';
import { buildContent, readKind, readRequest } from './content';
import { dismissDelivered } from './delivered';
import type { Notifier } from './notifier';
import { registerNudgeActions } from './nudgeActions';
import { getPermission, promptForPermission } from './permission';
import { addPortrait } from './portrait';
import { subscribeToResponses } from './responses';
import { buildTrigger } from './trigger';

async function getForegroundBehavior(notification: Notification): Promise<NotificationBehavior> {
  // The completion screen replaces the alert. iOS also calls this handler while the app is inactive, for
  // example under Control Center, where that screen does not appear.
  const isSuppressed = readKind(notification) === 'completion' && deviceLifecycle.isForeground();
  const isShown = !isSuppressed && notification.request.identifier !== CHIME_IDENTIFIER;
  return {
    shouldShowBanner: isShown,
    shouldShowList: isShown,
    // Allows the sound that the notification's content and channel select, if any.
    shouldPlaySound: !isSuppressed,
    shouldSetBadge: false,
  };
}

/** Also installs the app's foreground notification handler, which the ongoing timer needs too. */
export function createExpoNotifier(): Notifier {
  let isConfigured = false;

  async function ensureConfigured(): Promise<void> {
    if (isConfigured) return;
    if (Platform.OS === 'android') await createAlertChannels();
    await registerNudgeActions();
    isConfigured = true;
  }

  setNotificationHandler({
    handleNotification: getForegroundBehavior,
    handleError: (identifier, error) => logError(`Presenting notification ${identifier}`, error),
  });

  return {
    getPermission,
    listBlockedKinds,
    async requestPermission() {
      // Android 13+ expects a channel to exist before it shows the prompt.
      await ensureConfigured();
      return promptForPermission();
    },
    openSystemSettings: () => Linking.openSettings(),
    async schedule(request) {
      if ((await getPermission()) !== 'granted') return;
      await ensureConfigured();
      const content = await addPortrait(buildContent(request), request);
      // iOS rejects a past date. Android drops it together with the pending request of the same id.
      if (Date.parse(request.fireAt) <= Date.now()) return;
      await scheduleNotificationAsync({
        identifier: request.id,
        content,
        trigger: buildTrigger(request, Platform.OS),
      });
    },
    async present(request) {
      if ((await getPermission()) !== 'granted') return;
      await ensureConfigured();
      await scheduleNotificationAsync({
        identifier: request.id,
        content: await addPortrait(buildContent(request), request),
        // A trigger with only a channel is immediate on both platforms.
        trigger: { channelId: getChannelId(request.kind, request.sound) },
      });
    },
    cancel: (id) => cancelScheduledNotificationAsync(id),
    async cancelAll() {
      await cancelAllScheduledNotificationsAsync();
      await dismissAllNotificationsAsync();
    },
    async listPending() {
      const scheduledRequests = await getAllScheduledNotificationsAsync();
      return scheduledRequests.map(readRequest).filter((request) => request !== undefined);
    },
    dismissDelivered,
    subscribeToResponses,
  };
}
