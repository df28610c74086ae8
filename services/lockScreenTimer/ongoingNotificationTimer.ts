import { getAllScheduledNotificationsAsync, scheduleNotificationAsync } from 'expo-notifications';

import { getAlertId } from '@/domain/nudges/notificationPlan';
import { getRemainingMinutes, getRemainingMs, type Interval } from '@/domain/sessions/session';
import { MS_PER_SECOND } from '@/domain/time/localDate';
import { i18n } from '@/locales/i18n';
import type { AndroidNotificationData } from '@/modules/android-receivers';
import { SESSION_MOODS } from '@/widgets/sessionMoods';

import { createTimerChannel, TIMER_CHANNEL_ID } from '../notifier/channels';
import { dismissDelivered, TIMER_KIND } from '../notifier/delivered';
import { getPermission } from '../notifier/permission';
import { addPortrait } from '../notifier/portrait';
import { getDeviceFormatters } from '../regionalSettings';
import type { LockScreenTimer, LockScreenTimerState } from './lockScreenTimer';

/** Posting is asynchronous. Any closer to `endAt`, the timer could arrive after the alert and replace it. */
const MIN_REMAINING_MS = 5 * MS_PER_SECOND;

function buildText({ interval, now, timeZone }: LockScreenTimerState): { title: string; body: string } {
  const { formatDuration, formatTime } = getDeviceFormatters();
  if (interval.status === 'paused') {
    const remainingMinutes = getRemainingMinutes(interval, now);
    return {
      title: i18n.t('notifications.timer.pausedTitle'),
      body: i18n.t('notifications.timer.pausedBody', { duration: formatDuration(remainingMinutes) }),
    };
  }
  const endTime = formatTime(new Date(interval.endAt), timeZone);
  return {
    title: i18n.t(`notifications.timer.${interval.status}Title`, { endTime }),
    body: i18n.t(`notifications.timer.${interval.status}Body`, {
      duration: formatDuration(interval.plannedMin),
    }),
  };
}

function buildCountdownData(interval: Interval): AndroidNotificationData {
  return interval.status !== 'paused' ? { countdownEndMs: Date.parse(interval.endAt) } : {};
}

/** An ongoing notification has no timeout, so a running timer needs a pending alert that will replace it. */
async function canShowTimer({ interval, now }: LockScreenTimerState): Promise<boolean> {
  if ((await getPermission()) !== 'granted') return false;
  if (interval.status === 'paused') return true;
  if (getRemainingMs(interval, now) < MIN_REMAINING_MS) return false;
  const scheduledRequests = await getAllScheduledNotificationsAsync();
  return scheduledRequests.some(({ identifier }) => identifier === getAlertId(interval));
}

/**
 * The Android lock-screen timer. It is posted under the identifier of the interval's alert, so
 * the alert replaces it at `endAt` without the app. Schedule that alert before calling `show`.
 */
export function createOngoingNotificationTimer(): LockScreenTimer {
  return {
    async show(state) {
      if (!(await canShowTimer(state))) return dismissDelivered(TIMER_KIND);

      const { interval, characterId } = state;
      const identifier = getAlertId(interval);
      await dismissDelivered(TIMER_KIND, { exceptIdentifier: identifier });
      await createTimerChannel();
      const content = {
        ...buildText(state),
        sound: false,
        sticky: true,
        autoDismiss: false,
        data: { kind: TIMER_KIND, ...buildCountdownData(interval) },
      };
      await scheduleNotificationAsync({
        identifier,
        content: await addPortrait(content, {
          id: identifier,
          characterId,
          mood: SESSION_MOODS[interval.status],
        }),
        // An immediate trigger bypasses the library's schedule, so the pending alert keeps its alarm.
        trigger: { channelId: TIMER_CHANNEL_ID },
      });
    },
    hide: () => dismissDelivered(TIMER_KIND),
  };
}
