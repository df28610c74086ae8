import {
  getWidgetSnapshot,
  type WidgetSnapshot,
  type WidgetTimeline,
} from '@/domain/progress/widgetTimeline';
import type { WidgetBridge } from '@/services/widgetBridge/widgetBridge';

export class FakeWidgetBridge implements WidgetBridge {
  shouldFail = false;
  /** The number of `publish` calls that succeeded. */
  publishCount = 0;
  private timeline: WidgetTimeline | null = null;

  async publish(timeline: WidgetTimeline): Promise<void> {
    if (this.shouldFail) throw new Error('FakeWidgetBridge.publish failed because shouldFail is true');
    this.timeline = timeline;
    this.publishCount += 1;
  }

  /** Returns what the last published timeline shows at `instant`, or null before the first publish. */
  getSnapshot(instant: Date): WidgetSnapshot | null {
    return this.timeline === null ? null : getWidgetSnapshot(this.timeline, instant);
  }
}
