import type { WidgetTimeline } from '@/domain/progress/widgetTimeline';

export interface WidgetBridge {
  /** Replaces what the widgets show. Rejects on failure, and the widgets keep their previous content. */
  publish(timeline: WidgetTimeline): Promise<void>;
}
