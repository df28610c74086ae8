import { getWidgetSnapshot, type WidgetTimeline } from '@/domain/progress/widgetTimeline';
import { MS_PER_SECOND } from '@/domain/time/localDate';

/** Makes sure that the task reads a time after the change. */
const REFRESH_DELAY_MS = MS_PER_SECOND;

/** Each has its own alarm, so a failed redraw for one does not lose the other. */
const REQUEST_CODES = { nextChange: 0, sessionEnd: 1 };

interface WidgetRefresh {
  requestCode: number;
  triggerAtMs: number;
}

function buildRefreshes(requestCode: number, changeAt: string | undefined): WidgetRefresh[] {
  return changeAt === undefined
    ? []
    : [{ requestCode, triggerAtMs: Date.parse(changeAt) + REFRESH_DELAY_MS }];
}

/** Returns when Android must redraw: at the next change of the date or the mood, and at a running session's end. */
export function listWidgetRefreshes(timeline: WidgetTimeline, now: Date): WidgetRefresh[] {
  const endAt = getWidgetSnapshot(timeline, now).runningSession?.endAt;
  const nextEntry = timeline.entries.find(({ startAt }) => new Date(startAt) > now && startAt !== endAt);
  return [
    ...buildRefreshes(REQUEST_CODES.nextChange, nextEntry?.startAt),
    ...buildRefreshes(REQUEST_CODES.sessionEnd, endAt),
  ];
}
