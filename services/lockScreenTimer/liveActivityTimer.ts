import { createLiveActivity } from 'expo-widgets';

import { hasReachedEnd } from '@/domain/sessions/session';
import { SessionActivity } from '@/widgets/ios/SessionActivity';
import { buildSessionActivityProps } from '@/widgets/ios/sessionActivityProps';
import { LIVE_ACTIVITY_NAME } from '@/widgets/widgetIdentifiers';

import { getDeviceFormatters } from '../regionalSettings';
import { exportCharacterImages } from '../widgetBridge/characterImages';
import type { LockScreenTimer } from './lockScreenTimer';

/**
 * Keeps no state: ActivityKit lists the activity of an earlier launch too. With the patch of expo-widgets,
 * `getInstances` also removes an activity that iOS has ended.
 */
export function createLiveActivityTimer(): LockScreenTimer {
  const activityFactory = createLiveActivity(LIVE_ACTIVITY_NAME, SessionActivity);
  return {
    async show({ interval, characterId, now, timeZone }) {
      const props = buildSessionActivityProps({
        interval,
        now,
        timeZone,
        formatters: getDeviceFormatters(),
        characterImageUris: await exportCharacterImages(characterId),
      });
      // At the stale date the system renders the layout again, without the app, and it shows the finished state.
      const staleDate = interval.status !== 'paused' ? new Date(interval.endAt) : undefined;
      const [activity] = activityFactory.getInstances();
      if (activity !== undefined) {
        await activity.update(props, staleDate);
      } else if (!hasReachedEnd(interval, now)) {
        // With no URL a tap opens the app, which shows the timer while an interval is active.
        activityFactory.start(props, undefined, staleDate);
      }
    },
    async hide() {
      await Promise.all(activityFactory.getInstances().map((activity) => activity.end('immediate')));
    },
  };
}
