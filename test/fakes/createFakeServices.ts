import type { Services } from '@/services/services';

import { FakeCardExporter } from './fakeCardExporter';
import { FakeClock } from './fakeClock';
import { FakeFeedback } from './fakeFeedback';
import { FakeLifecycle } from './fakeLifecycle';
import { FakeLockScreenTimer } from './fakeLockScreenTimer';
import { FakeNotifier } from './fakeNotifier';
import { FakeStorage } from './fakeStorage';
import { FakeWidgetBridge } from './fakeWidgetBridge';

export interface FakeServices extends Services {
  clock: FakeClock;
  lifecycle: FakeLifecycle;
  storage: FakeStorage;
  notifier: FakeNotifier;
  widgetBridge: FakeWidgetBridge;
  lockScreenTimer: FakeLockScreenTimer;
  feedback: FakeFeedback;
  cardExporter: FakeCardExporter;
}

/** Returns the services of one simulated phone. They outlive an app launch, as a real phone's do. */
export function createFakeServices(now: Date, timeZone: string): FakeServices {
  const clock = new FakeClock(now, timeZone);
  return {
    clock,
    lifecycle: new FakeLifecycle(),
    storage: new FakeStorage(),
    notifier: new FakeNotifier(clock),
    widgetBridge: new FakeWidgetBridge(),
    lockScreenTimer: new FakeLockScreenTimer(),
    feedback: new FakeFeedback(),
    cardExporter: new FakeCardExporter(),
    AdBanner: () => null,
    TimePicker: () => null,
  };
}
