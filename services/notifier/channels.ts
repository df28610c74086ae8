import {
  AndroidImportance,
  getNotificationChannelsAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { NOTIFICATION_KINDS, type NotificationKind } from '@/domain/nudges/notificationPlan';
import { i18n } from '@/locales/i18n';

/** The `sounds` option of the expo-notifications config plugin bundles these files. */
export const SOUND_FILES: Record<NotificationKind, string> = {
  nudge: 'nudge.wav',
  completion: 'completion.wav',
  break: 'nudge.wav',
};

/** Alternating pauses and vibrations, in milliseconds. */
export const VIBRATION_PATTERNS: Record<NotificationKind, number[]> = {
  nudge: [0, 120, 80, 180],
  completion: [0, 400, 200, 400],
  break: [0, 400, 200, 400],
};

export const TIMER_CHANNEL_ID = 'timer';

/** The sound of an Android channel is immutable, so each kind has one channel with sound and one without. */
export function getChannelId(kind: NotificationKind, sound: boolean): string {
  return sound ? kind : `${kind}-silent`;
}

async function createAlertChannel(kind: NotificationKind, sound: boolean): Promise<void> {
  await setNotificationChannelAsync(getChannelId(kind, sound), {
    name: i18n.t(`notifications.channels.${kind}.${sound ? 'name' : 'silentName'}`),
    description: i18n.t(`notifications.channels.${kind}.description`),
    importance: AndroidImportance.HIGH,
    // An omitted `sound` selects the system default; only null is silent.
    sound: sound ? SOUND_FILES[kind] : null,
    enableVibrate: true,
    vibrationPattern: VIBRATION_PATTERNS[kind],
  });
}

export async function createAlertChannels(): Promise<void> {
  await Promise.all(
    NOTIFICATION_KINDS.flatMap((kind) => [createAlertChannel(kind, true), createAlertChannel(kind, false)]),
  );
}

export async function createTimerChannel(): Promise<void> {
  await setNotificationChannelAsync(TIMER_CHANNEL_ID, {
    name: i18n.t('notifications.channels.timer.name'),
    description: i18n.t('notifications.channels.timer.description'),
    // A lock screen may hide the notifications of a channel below DEFAULT.
    importance: AndroidImportance.DEFAULT,
    sound: null,
    enableVibrate: false,
    showBadge: false,
  });
}

/** A kind is blocked if either of its channels is, so the Sound setting cannot bypass a block. */
export async function listBlockedKinds(): Promise<NotificationKind[]> {
  if (Platform.OS !== 'android') return [];
  const blockedIds = (await getNotificationChannelsAsync())
    .filter((channel) => channel.importance === AndroidImportance.NONE)
    .map((channel) => channel.id);
  return NOTIFICATION_KINDS.filter((kind) =>
    [true, false].some((sound) => blockedIds.includes(getChannelId(kind, sound))),
  );
}
