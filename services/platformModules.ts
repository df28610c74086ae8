/* eslint-disable @typescript-eslint/no-require-imports -- An `import` would evaluate both platforms' modules. */
import { Platform } from 'react-native';

import type { WidgetTimeline } from '@/domain/progress/widgetTimeline';

import type { Clock } from './clock/clock';
import type { Feedback } from './feedback/feedback';
import type { LockScreenTimer } from './lockScreenTimer/lockScreenTimer';
import type { WidgetBridge } from './widgetBridge/widgetBridge';

// expo-audio and each widget library are linked on one platform only, and need their native code at import.
// The entry file reaches them through this file.

type IosBridgeModule = typeof import('./widgetBridge/iosWidgetBridge');
type AndroidBridgeModule = typeof import('./widgetBridge/androidWidgetBridge');
type LiveActivityModule = typeof import('./lockScreenTimer/liveActivityTimer');
type OngoingNotificationModule = typeof import('./lockScreenTimer/ongoingNotificationTimer');
type DeviceFeedbackModule = typeof import('./feedback/deviceFeedback');
type AndroidFeedbackModule = typeof import('./feedback/androidFeedback');

/** Only Android calls `readStoredTimeline`. iOS widgets play the published timeline by themselves. */
export function loadWidgetBridge(
  clock: Clock,
  readStoredTimeline: () => Promise<WidgetTimeline>,
): WidgetBridge {
  return Platform.OS === 'ios'
    ? (require('./widgetBridge/iosWidgetBridge') as IosBridgeModule).createIosWidgetBridge(clock)
    : (require('./widgetBridge/androidWidgetBridge') as AndroidBridgeModule).createAndroidWidgetBridge(
        clock,
        readStoredTimeline,
      );
}

export function loadLockScreenTimer(): LockScreenTimer {
  return Platform.OS === 'ios'
    ? (require('./lockScreenTimer/liveActivityTimer') as LiveActivityModule).createLiveActivityTimer()
    : (
        require('./lockScreenTimer/ongoingNotificationTimer') as OngoingNotificationModule
      ).createOngoingNotificationTimer();
}

export function loadFeedback(): Feedback {
  return Platform.OS === 'ios'
    ? (require('./feedback/deviceFeedback') as DeviceFeedbackModule).createDeviceFeedback()
    : (require('./feedback/androidFeedback') as AndroidFeedbackModule).androidFeedback;
}
