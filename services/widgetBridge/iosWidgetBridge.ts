import { createWidget } from 'expo-widgets';

import { getWidgetSnapshot } from '@/domain/progress/widgetTimeline';
import { StreakWidget } from '@/widgets/ios/StreakWidget';
import { buildStreakWidgetProps, type StreakWidgetProps } from '@/widgets/ios/streakWidgetProps';
import { buildWidgetContent } from '@/widgets/widgetContent';
import { IOS_WIDGET_NAME } from '@/widgets/widgetIdentifiers';

import type { Clock } from '../clock/clock';
import { getDeviceFormatters } from '../regionalSettings';
import { exportCharacterImages } from './characterImages';
import type { WidgetBridge } from './widgetBridge';

export function createIosWidgetBridge(clock: Clock): WidgetBridge {
  const widget = createWidget<StreakWidgetProps>(IOS_WIDGET_NAME, StreakWidget);
  return {
    async publish(timeline) {
      const { entries, timeZone } = timeline;
      const imageUris = await exportCharacterImages(getWidgetSnapshot(timeline, clock.getNow()).characterId);
      const formatters = getDeviceFormatters();
      widget.updateTimeline(
        entries.map(({ startAt, snapshot }) => {
          const content = buildWidgetContent(snapshot, timeZone, formatters);
          return { date: new Date(startAt), props: buildStreakWidgetProps(content, imageUris[content.mood]) };
        }),
      );
    },
  };
}
