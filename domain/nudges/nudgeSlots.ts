import { computeHash } from '../hash';
import { projectCompletedSession } from '../sessions/finishSession';
import type { Settings } from '../settings';
import { addDays, getWeekday, listDates, type LocalDate, MINUTES_PER_DAY } from '../time/localDate';
import { parseTimeOfDay } from '../time/timeOfDay';
import { getLocalTime, type LocalTime, resolveLocalTime } from '../time/timeZone';
import { getUserDate } from '../time/userDate';
import type { UserData } from '../userData';
import { type Commitment, getCommitmentDeadline } from './commitments';
import { findMuteEndDate } from './mute';
import { getWindowLengthMinutes, type NudgeWindow } from './nudgeWindow';

/** Leaves room for the timer's alert and a commitment within the 64 pending requests that iOS holds. */
const MAX_PLANNED_NUDGES = 56;

/** The previous date's window, which may run past midnight, then those of 7 dates. */
const PLANNED_WINDOW_COUNT = 8;
const MAX_JITTER_MINUTES = 10;

export type ScheduleSettings = NudgeWindow & Pick<Settings, 'secondWindow' | 'frequency' | 'nudgeSeed'>;

export interface NudgeSlot {
  fireAt: Date;
  /** What the clock shows at `fireAt`. */
  localTime: LocalTime;
  /** The date that `fireAt` counts for. */
  date: LocalDate;
  /** Null for the nudge of a commitment, which ignores the windows. */
  window: (NudgeWindow & { startDate: LocalDate }) | null;
}

function getWindowOfDate(settings: ScheduleSettings, date: LocalDate): NudgeWindow {
  const { windowStart, windowEnd } = settings.secondWindow?.weekdays.includes(getWeekday(date))
    ? settings.secondWindow
    : settings;
  return { windowStart, windowEnd };
}

/** Returns the local time of each nudge of the window that starts on `windowDate`. */
export function listWindowTimes(settings: ScheduleSettings, windowDate: LocalDate): LocalTime[] {
  const window = getWindowOfDate(settings, windowDate);
  const slotLengthMinutes = getWindowLengthMinutes(window) / settings.frequency;
  const maxJitterMinutes = Math.min(MAX_JITTER_MINUTES, slotLengthMinutes / 3);
  return Array.from({ length: settings.frequency }, (_, slotIndex) => {
    const centerMinute = parseTimeOfDay(window.windowStart) + slotLengthMinutes * (slotIndex + 0.5);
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
  const window = { ...getWindowOfDate(settings, windowDate), startDate: windowDate };
  return listWindowTimes(settings, windowDate).flatMap((localTime) => {
    const { instant: fireAt, exists } = resolveLocalTime(localTime, timeZone);
    const date = getUserDate(fireAt, timeZone, settings.dayStartHour);
    return exists ? [{ fireAt, localTime, date, window }] : [];
  });
}

/** Returns the slots of the planned windows in order. An overnight window can overlap the next one. */
function listSlots(settings: Settings, firstDate: LocalDate, timeZone: string): NudgeSlot[] {
  const slots = listDates(addDays(firstDate, -1), PLANNED_WINDOW_COUNT).flatMap((windowDate) =>
    listWindowSlots(settings, windowDate, timeZone),
  );
  const slotsByTime = new Map(slots.map((slot) => [slot.fireAt.getTime(), slot]));
  return [...slotsByTime.values()].sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime());
}

/** A completion since the previous window ended also quiets the part of a window that is on the next date. */
function isAfterOvernightCompletion(
  { window, date, fireAt }: NudgeSlot,
  completedAt: string | null,
  timeZone: string,
): boolean {
  if (window === null || date <= window.startDate || completedAt === null) return false;
  const previousEnd = { date: window.startDate, minuteOfDay: parseTimeOfDay(window.windowEnd) };
  return (
    resolveLocalTime(previousEnd, timeZone).instant <= new Date(completedAt) &&
    new Date(completedAt) <= fireAt
  );
}

/** Replaces the slots up to the commitment's deadline with one at its time. */
function applyCommitment(
  slots: NudgeSlot[],
  commitment: Commitment,
  { dayStartHour }: Settings,
  timeZone: string,
): NudgeSlot[] {
  const fireAt = new Date(commitment.dueAt);
  return [
    {
      fireAt,
      localTime: getLocalTime(fireAt, timeZone),
      date: getUserDate(fireAt, timeZone, dayStartHour),
      window: null,
    },
    ...slots.filter((slot) => slot.fireAt > getCommitmentDeadline(commitment)),
  ];
}

/** Returns the upcoming nudge times in order. A running session counts as a completion at its `endAt`. */
export function planNudgeSlots(userData: UserData, now: Date, timeZone: string): NudgeSlot[] {
  const { settings, progress, statistics, commitments } = userData;
  const { activeBreak } = userData.timer;
  const session = projectCompletedSession(userData, timeZone);
  const completedAt = session?.endAt ?? progress.lastCompletedAt;
  const today = getUserDate(now, timeZone, settings.dayStartHour);
  const firstDate = findMuteEndDate(settings, today) ?? today;

  const slots = listSlots(settings, firstDate, timeZone).filter((slot, slotIndex, allSlots) => {
    const isLastOfDate = slot.date !== allSlots[slotIndex + 1]?.date;
    return (
      slot.date >= firstDate && (isLastOfDate || !isAfterOvernightCompletion(slot, completedAt, timeZone))
    );
  });
  const commitment = session === null ? commitments.pending : null;
  return (commitment === null ? slots : applyCommitment(slots, commitment, settings, timeZone))
    .filter((slot) => slot.fireAt > now && !(slot.date in statistics.dayStats))
    .filter((slot) => session === null || slot.date > session.localDate)
    .filter((slot) => activeBreak === null || slot.fireAt > new Date(activeBreak.endAt))
    .slice(0, MAX_PLANNED_NUDGES);
}
