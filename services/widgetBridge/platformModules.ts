/* eslint-disable @typescript-eslint/no-require-imports -- An `import` would evaluate both platforms' modules. */
import { Platform } from 'react-native';

import type { WidgetTimeline } from '@/domain/progress/widgetTimeline';

import type { Clock } from '../clock/clock';
import type { LockScreenTimer } from '../lockScreenTimer/lockScreenTimer';
import type { WidgetBridge } from './widgetBridge';

// Each widget library is linked on one platform only, and `@expo/ui/swift-ui` needs iOS at import. Code that
// runs on both platforms reaches them through this file.

type IosBridgeModule = typeof import('./iosWidgetBridge');
type AndroidBridgeModule = typeof import('./androidWidgetBridge');
type LiveActivityModule = typeof import('../lockScreenTimer/liveActivityTimer');

export function loadWidgetBridge(clock: Clock): WidgetBridge {
  return Platform.OS === 'ios'
    ? (require('./iosWidgetBridge') as IosBridgeModule).createIosWidgetBridge(clock)
    : (require('./androidWidgetBridge') as AndroidBridgeModule).createAndroidWidgetBridge(clock);
}

/** Returns null on Android. */
export function loadLiveActivityTimer(): LockScreenTimer | null {
  return Platform.OS === 'ios'
    ? (require('../lockScreenTimer/liveActivityTimer') as LiveActivityModule).createLiveActivityTimer()
    : null;
}

/** Does nothing on iOS, where widgets play the published timeline by themselves. */
export function registerWidgetTask(loadTimeline: () => Promise<WidgetTimeline>, clock: Clock): void {
  if (Platform.OS === 'android') {
    (require('./androidWidgetBridge') as AndroidBridgeModule).registerAndroidWidgetTask(loadTimeline, clock);
  }
}
