import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { getWidgetSnapshot, type WidgetTimeline } from '@/domain/progress/widgetTimeline';
import { scheduleWidgetRefresh } from '@/modules/android-receivers';
import { renderAndroidWidget } from '@/widgets/android/renderAndroidWidget';
import { buildWidgetContent, type WidgetContent } from '@/widgets/widgetContent';
import { ANDROID_WIDGET_NAMES } from '@/widgets/widgetIdentifiers';

import type { Clock } from '../clock/clock';
import { logError } from '../logError';
import { getDeviceFormatters } from '../regionalSettings';
import type { WidgetBridge } from './widgetBridge';
import { listWidgetRefreshes } from './widgetRefreshes';

function buildContent(timeline: WidgetTimeline, now: Date): WidgetContent {
  return buildWidgetContent(getWidgetSnapshot(timeline, now), timeline.timeZone, getDeviceFormatters());
}

/** Android cannot play a timeline, so an alarm redraws at each change. An outdated alarm only redraws once more. */
function scheduleRefreshes(timeline: WidgetTimeline, now: Date): void {
  for (const { requestCode, triggerAtMs } of listWidgetRefreshes(timeline, now)) {
    scheduleWidgetRefresh(requestCode, triggerAtMs);
  }
}

/** False once the time zone has changed, or the clock has been set back to before the timeline. */
function isTimelineCurrent({ timeZone, entries }: WidgetTimeline, clock: Clock): boolean {
  return (
    timeZone === clock.getTimeZone() && entries.some(({ startAt }) => new Date(startAt) <= clock.getNow())
  );
}

/**
 * Also registers the headless task that draws a widget whenever Android asks. Call this at the top level of the
 * entry file: a headless start renders no component. If `readStoredTimeline` rejects, the widget keeps its content.
 */
export function createAndroidWidgetBridge(
  clock: Clock,
  readStoredTimeline: () => Promise<WidgetTimeline>,
): WidgetBridge {
  let publishedTimeline: WidgetTimeline | null = null;

  function findPublishedTimeline(): WidgetTimeline | null {
    return publishedTimeline !== null && isTimelineCurrent(publishedTimeline, clock)
      ? publishedTimeline
      : null;
  }

  /** Storage can lag behind the app, so a timeline that was published before or during the read takes precedence. */
  async function getLatestTimeline(): Promise<WidgetTimeline> {
    const timeline = findPublishedTimeline() ?? (await readStoredTimeline());
    return findPublishedTimeline() ?? timeline;
  }

  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (widgetAction === 'WIDGET_DELETED') return;
    try {
      const timeline = await getLatestTimeline();
      const now = clock.getNow();
      scheduleRefreshes(timeline, now);
      renderWidget(renderAndroidWidget(buildContent(timeline, now), widgetInfo));
    } catch (error) {
      logError(`Updating ${widgetInfo.widgetName}`, error);
    }
  });

  return {
    async publish(timeline) {
      publishedTimeline = timeline;
      const now = clock.getNow();
      scheduleRefreshes(timeline, now);
      const content = buildContent(timeline, now);
      await Promise.all(
        Object.values(ANDROID_WIDGET_NAMES).map((widgetName) =>
          requestWidgetUpdate({
            widgetName,
            renderWidget: (widgetInfo) => renderAndroidWidget(content, widgetInfo),
          }),
        ),
      );
    },
  };
}
