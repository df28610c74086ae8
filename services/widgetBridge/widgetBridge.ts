import type { WidgetTimeline } from '@/domain/widgetTimeline';

export interface WidgetBridge {
  /** Replaces what the widgets show. Rejects on failure, and the widgets keep their previous content. */
  publish(timeline: WidgetTimeline): Promise<void>;
}
