import { type SchedulableNotificationTriggerInput, SchedulableTriggerInputTypes } from 'expo-notifications';
import type { PlatformOSType } from 'react-native';

import { MS_PER_SECOND } from '@/domain/time/localDate';

import { getChannelId } from './channels';
import type { NotificationRequest } from './notifier';

/**
 * A request with a local time follows the device's time zone: on iOS through a calendar trigger that has no
 * zone, and on Android, which has no such trigger, through NotificationReceiver.kt. Any other is a fixed instant.
 */
export function buildTrigger(
  { kind, sound, fireAt, localDate, minuteOfDay }: NotificationRequest,
  platform: PlatformOSType,
): SchedulableNotificationTriggerInput {
  if (platform === 'ios' && localDate !== undefined && minuteOfDay !== undefined) {
    const [year, month, day] = localDate.split('-').map(Number);
    const hour = Math.floor(minuteOfDay / 60);
    return { type: SchedulableTriggerInputTypes.CALENDAR, year, month, day, hour, minute: minuteOfDay % 60 };
  }
  return {
    type: SchedulableTriggerInputTypes.DATE,
    // iOS truncates the date to seconds, which would deliver the notification early.
    date: Math.ceil(Date.parse(fireAt) / MS_PER_SECOND) * MS_PER_SECOND,
    channelId: getChannelId(kind, sound),
  };
}
