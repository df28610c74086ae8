import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { MS_PER_SECOND } from '@/domain/time/localDate';

import { deviceLifecycle } from '../lifecycle/deviceLifecycle';
import { logError } from '../logError';
import { createAlertChannels, getChannelId, listBlockedKinds } from './channels';
import { buildContent, readKind, readRequest, registerNudgeActions } from './content';
import { dismissDelivered } from './delivered';
import type { Notifier } from './notifier';
import { getPermission, promptForPermission } from './permission';
import { subscribeToResponses } from './responses';

async function getForegroundBehavior(
  notification: Notifications.Notification,
): Promise<Notifications.NotificationBehavior> {
  // The completion screen replaces the alert. iOS also calls this handler while the app is inactive, for
  // example under Control Center, where that screen does not appear.
  const isSuppressed = readKind(notification) === 'completion' && deviceLifecycle.isForeground();
  return {
    shouldShowBanner: !isSuppressed,
    shouldShowList: !isSuppressed,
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

  Notifications.setNotificationHandler({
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
      const fireAtMs = Date.parse(request.fireAt);
      // iOS rejects a past date. Android drops it together with the pending request of the same id.
      if (fireAtMs <= Date.now()) return;
      await Notifications.scheduleNotificationAsync({
        identifier: request.id,
        content: buildContent(request),
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          // iOS truncates the date to seconds, which would deliver the notification early.
          date: Math.ceil(fireAtMs / MS_PER_SECOND) * MS_PER_SECOND,
          channelId: getChannelId(request.kind, request.sound),
        },
      });
    },
    async present(request) {
      if ((await getPermission()) !== 'granted') return;
      await ensureConfigured();
      await Notifications.scheduleNotificationAsync({
        identifier: request.id,
        content: buildContent(request),
        // A trigger with only a channel is immediate on both platforms.
        trigger: { channelId: getChannelId(request.kind, request.sound) },
      });
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    async listPending() {
      const scheduledRequests = await Notifications.getAllScheduledNotificationsAsync();
      return scheduledRequests.map(readRequest).filter((request) => request !== undefined);
    },
    dismissDelivered,
    subscribeToResponses,
  };
}
