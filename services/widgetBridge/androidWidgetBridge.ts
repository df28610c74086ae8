import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { getWidgetSnapshot, type WidgetTimeline } from '@/domain/progress/widgetTimeline';
import { createFormatters } from '@/locales/formatters';
import { renderAndroidWidget } from '@/widgets/android/renderAndroidWidget';
import { buildWidgetContent, type WidgetContent } from '@/widgets/widgetContent';
import { ANDROID_WIDGET_NAMES } from '@/widgets/widgetIdentifiers';

import type { Clock } from '../clock/clock';
import { logError } from '../logError';
import { readRegionalSettings } from '../regionalSettings';
import type { WidgetBridge } from './widgetBridge';

/** Android cannot play a timeline: a widget shows one entry until it is drawn again. */
function buildCurrentContent(timeline: WidgetTimeline, clock: Clock): WidgetContent {
  const snapshot = getWidgetSnapshot(timeline, clock.getNow());
  return buildWidgetContent(snapshot, timeline.timeZone, createFormatters(readRegionalSettings()));
}

export function createAndroidWidgetBridge(clock: Clock): WidgetBridge {
  return {
    async publish(timeline) {
      const content = buildCurrentContent(timeline, clock);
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

/** Draws a widget whenever Android asks for it. If `loadTimeline` rejects, the widget keeps its content. */
export function registerAndroidWidgetTask(loadTimeline: () => Promise<WidgetTimeline>, clock: Clock): void {
  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (widgetAction === 'WIDGET_DELETED') return;
    try {
      renderWidget(renderAndroidWidget(buildCurrentContent(await loadTimeline(), clock), widgetInfo));
    } catch (error) {
      logError(`Updating ${widgetInfo.widgetName}`, error);
    }
  });
}
