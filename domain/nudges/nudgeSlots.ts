import { computeHash } from '../hash';
import { projectCompletedSession } from '../sessions/finishSession';
import type { Settings } from '../settings';
import { addDays, listDates, type LocalDate, MINUTES_PER_DAY } from '../time/localDate';
import { parseTimeOfDay } from '../time/timeOfDay';
import { getLocalTime, type LocalTime, resolveLocalTime } from '../time/timeZone';
import { getUserDate } from '../time/userDate';
import type { UserData } from '../userData';
import { crossesMidnight, getWindowLengthMinutes } from './nudgeWindow';

/** Leaves room for the completion alert within the 64 pending requests that iOS holds. */
export const MAX_PLANNED_NUDGES = 56;

/** Yesterday's window, which may run past midnight, then today's and 6 more. */
const PLANNED_WINDOW_COUNT = 8;
const MAX_JITTER_MINUTES = 10;

export interface NudgeSlot {
  fireAt: Date;
  /** What the clock shows at `fireAt`. */
  localTime: LocalTime;
  /** The date that `fireAt` counts for. */
  date: LocalDate;
  /** The end of the previous window if the slot's window crosses midnight, else null. */
  previousWindowEnd: Date | null;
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
  const previousWindowEnd = crossesMidnight(settings)
    ? resolveLocalTime({ date: windowDate, minuteOfDay: parseTimeOfDay(settings.windowEnd) }, timeZone)
        .instant
    : null;
  return listWindowTimes(settings, windowDate).flatMap((localTime) => {
    const { instant: fireAt, exists } = resolveLocalTime(localTime, timeZone);
    const date = getUserDate(fireAt, timeZone, settings.dayStartHour);
    return exists ? [{ fireAt, localTime, date, previousWindowEnd }] : [];
  });
}

/** A window that crosses midnight spans two dates, so a completion also quiets its part on the next date. */
function isAfterOvernightCompletion(
  { previousWindowEnd, fireAt }: NudgeSlot,
  completedAt: string | null,
): boolean {
  if (previousWindowEnd === null || completedAt === null) return false;
  return previousWindowEnd <= new Date(completedAt) && new Date(completedAt) <= fireAt;
}

/** Returns the upcoming nudge times in order. A running session counts as a completion at its `endAt`. */
export function planNudgeSlots(userData: UserData, now: Date, timeZone: string): NudgeSlot[] {
  const { settings, progress, statistics } = userData;
  const session = projectCompletedSession(userData, timeZone);
  const completedAt = session?.endAt ?? progress.lastCompletedAt;

  return listDates(addDays(getLocalTime(now, timeZone).date, -1), PLANNED_WINDOW_COUNT)
    .flatMap((windowDate) => listWindowSlots(settings, windowDate, timeZone))
    .filter((slot, slotIndex, slots) => {
      const isLastOfDate = slot.date !== slots[slotIndex + 1]?.date;
      return isLastOfDate || !isAfterOvernightCompletion(slot, completedAt);
    })
    .filter((slot) => slot.fireAt > now && !(slot.date in statistics.dayStats))
    .filter((slot) => session === null || slot.date > session.localDate)
    .slice(0, MAX_PLANNED_NUDGES);
}
