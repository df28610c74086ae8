import type { AdBanner } from './ads/adBanner';
import type { CardExporter } from './cardExporter/cardExporter';
import type { Clock } from './clock/clock';
import type { Feedback } from './feedback/feedback';
import type { Lifecycle } from './lifecycle/lifecycle';
import type { LockScreenTimer } from './lockScreenTimer/lockScreenTimer';
import type { Notifier } from './notifier/notifier';
import type { KeyValueStorage } from './storage/keyValueStorage';
import type { TimePicker } from './timePicker';
import type { WidgetBridge } from './widgetBridge/widgetBridge';

/** The device capabilities that an entry file passes to `App`. */
export interface Services {
  clock: Clock;
  lifecycle: Lifecycle;
  storage: KeyValueStorage;
  notifier: Notifier;
  widgetBridge: WidgetBridge;
  lockScreenTimer: LockScreenTimer;
  feedback: Feedback;
  cardExporter: CardExporter;
  AdBanner: AdBanner;
  TimePicker: TimePicker;
}
