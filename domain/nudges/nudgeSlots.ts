import { computeHash } from '../hash';
import { crossesMidnight, getWindowLengthMinutes, parseTimeOfDay, type Settings } from '../settings';
import { addDays, listDates, type LocalDate, MINUTES_PER_DAY } from '../time/localDate';
import { getLocalDate, type LocalTime, resolveLocalTime } from '../time/timeZone';
import type { UserData } from '../userData';

/** Leaves room for the completion alert within the 64 pending requests that iOS holds. */
export const MAX_PLANNED_NUDGES = 56;

/** Yesterday's window, which may run past midnight, then today's and 6 more. */
const PLANNED_WINDOW_COUNT = 8;
const MAX_JITTER_MINUTES = 10;

export interface NudgeSlot extends LocalTime {
  fireAt: Date;
}

/** Returns the local time of each nudge of the window that starts on `windowDate`. */
function listWindowTimes(settings: Settings, windowDate: LocalDate): LocalTime[] {
  const slotLengthMinutes = getWindowLengthMinutes(settings) / settings.frequency;
  const maxJitterMinutes = Math.min(MAX_JITTER_MINUTES, slotLengthMinutes / 3);
  return Array.from({ length: settings.frequency }, (_, slotIndex) => {
    const centerMinute = parseTimeOfDay(settings.windowStart) + slotLengthMinutes * (slotIndex + 0.5);
    const firstMinute = Math.ceil(centerMinute - maxJitterMinutes);
    const minuteCount = Math.floor(centerMinute + maxJitterMinutes) - firstMinute + 1;
    const minute = firstMinute + (computeHash(settings.nudgeSeed, windowDate, slotIndex) % minuteCount);
    return {
      date: addDays(windowDate, Math.floor(minute / MINUTES_PER_DAY)),
      minuteOfDay: minute % MINUTES_PER_DAY,
    };
  });
}

function listWindowSlots(settings: Settings, windowDate: LocalDate, timeZone: string): NudgeSlot[] {
  return listWindowTimes(settings, windowDate).flatMap((localTime) => {
    const { instant, exists } = resolveLocalTime(localTime, timeZone);
    return exists ? [{ ...localTime, fireAt: instant }] : [];
  });
}

/**
 * A window that crosses midnight spans two dates, so the focused date alone does not end it.
 * Its slots are dropped from the first completion after the previous window's end.
 */
function dropSlotsAfterCompletion(
  slots: NudgeSlot[],
  previousWindowEnd: Date,
  completionTimes: readonly Date[],
): NudgeSlot[] {
  return slots.filter(
    (slot) =>
      !completionTimes.some((completedAt) => completedAt >= previousWindowEnd && completedAt <= slot.fireAt),
  );
}

/** Returns the upcoming nudge times in order. A running session counts as a completion at its `endAt`. */
export function planNudgeSlots(
  { settings, focus, statistics }: UserData,
  now: Date,
  timeZone: string,
): NudgeSlot[] {
  const runningEnd = focus.activeSession?.status === 'running' ? new Date(focus.activeSession.endAt) : null;
  const runningEndDate = runningEnd && getLocalDate(runningEnd, timeZone);
  const lastCompletion = focus.lastCompletedAt === null ? null : new Date(focus.lastCompletedAt);
  const completionTimes = [lastCompletion, runningEnd].filter((time) => time !== null);

  return listDates(addDays(getLocalDate(now, timeZone), -1), PLANNED_WINDOW_COUNT)
    .flatMap((windowDate) => {
      const slots = listWindowSlots(settings, windowDate, timeZone);
      if (!crossesMidnight(settings)) return slots;
      const previousWindowEnd = { date: windowDate, minuteOfDay: parseTimeOfDay(settings.windowEnd) };
      return dropSlotsAfterCompletion(
        slots,
        resolveLocalTime(previousWindowEnd, timeZone).instant,
        completionTimes,
      );
    })
    .filter((slot) => slot.fireAt > now && !(slot.date in statistics.dayStats))
    .filter((slot) => runningEndDate === null || slot.date > runningEndDate)
    .slice(0, MAX_PLANNED_NUDGES);
}
