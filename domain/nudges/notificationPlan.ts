import type { Mood } from '../characters/characters';
import { fillLine, getLineId, type LineValues } from '../characters/lines';
import type { CharacterScript } from '../characters/script';
import { countSessions, type DayStats } from '../progress/statistics';
import { projectCompletedSession, recordCompletedSession } from '../sessions/finishSession';
import type { Interval } from '../sessions/session';
import { findActiveInterval } from '../sessions/timer';
import type { LocalDate } from '../time/localDate';
import type { ScheduledNudge, UserData } from '../userData';
import { assignLines, listSentNudges } from './nudgeLines';
import { type NudgeSlot, planNudgeSlots } from './nudgeSlots';
import type { NudgeWindow } from './nudgeWindow';
import type { SituationFacts } from './situations';

export const NOTIFICATION_KINDS = ['nudge', 'completion', 'break'] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** The wall clock reading at which a notification fires in any time zone, and the window that contains it. */
export interface LocalSchedule extends NudgeWindow {
  localDate: LocalDate;
  minuteOfDay: number;
}

/** Has all the fields of `LocalSchedule` or none. With none, it fires at `fireAt` in any time zone. */
export interface PlannedNotification extends Partial<LocalSchedule> {
  id: string;
  kind: NotificationKind;
  fireAt: string;
  body: string;
  /** The mood of the portrait that the notification shows. */
  mood: Mood;
  /** True for a nudge whose start action resumes the paused session. */
  isSessionPaused?: boolean;
}

export interface NotificationPlan {
  /** The timer's alert, if any, then the nudges in order. */
  notifications: PlannedNotification[];
  /** The line history followed by the planned nudges. */
  scheduledNudges: ScheduledNudge[];
}

interface PlanContext {
  script: CharacterScript;
  now: Date;
  timeZone: string;
  /** The kinds that the system lets the app deliver. */
  allowedKinds: readonly NotificationKind[];
  /** Returns the facts as the phone shows them. */
  formatFacts(facts: SituationFacts): LineValues;
}

export function getAlertKind(interval: Interval): NotificationKind {
  return interval.status === 'break' ? 'break' : 'completion';
}

export function getAlertId(interval: Interval): string {
  return `${getAlertKind(interval)}-${interval.id}`;
}

/** The alert stays in the plan after `endAt`, so a late delivery is not cancelled. */
function planAlerts(
  interval: Interval | null,
  script: CharacterScript,
  dayStats: DayStats,
): PlannedNotification[] {
  if (interval === null || interval.status === 'paused') return [];
  const isBreak = interval.status === 'break';
  const texts = isBreak ? script.breakAlerts : script.completionAlerts;
  // Each completed session moves both lists on by one line.
  const body = texts[countSessions(dayStats) % texts.length] ?? '';
  return [
    {
      id: getAlertId(interval),
      kind: getAlertKind(interval),
      fireAt: interval.endAt,
      body,
      mood: isBreak ? 'nagging' : 'proud',
    },
  ];
}

function getLocalSchedule({ window, localTime }: NudgeSlot): LocalSchedule | null {
  if (window === null) return null;
  const { windowStart, windowEnd } = window;
  return { localDate: localTime.date, minuteOfDay: localTime.minuteOfDay, windowStart, windowEnd };
}

/** Returns every notification that the device should hold at `now`. */
export function planNotifications(
  userData: UserData,
  { script, now, timeZone, allowedKinds, formatFacts }: PlanContext,
): NotificationPlan {
  const sentNudges = listSentNudges(userData.scheduledNudges, now);
  if (!userData.settings.onboarded) return { notifications: [], scheduledNudges: sentNudges };

  const notifications = planAlerts(
    findActiveInterval(userData.timer),
    script,
    userData.statistics.dayStats,
  ).filter(({ kind }) => allowedKinds.includes(kind));
  const scheduledNudges = [...sentNudges];
  const isSessionPaused = userData.timer.activeSession?.status === 'paused';
  const slots = allowedKinds.includes('nudge') ? planNudgeSlots(userData, now, timeZone) : [];
  const session = projectCompletedSession(userData, timeZone);
  const futureData =
    session === null ? userData : { ...userData, ...recordCompletedSession(userData, session) };
  for (const { slot, line } of assignLines(slots, sentNudges, futureData, script)) {
    const fireAt = slot.fireAt.toISOString();
    const id = `nudge-${fireAt}`;
    const body = line.facts === null ? line.text : fillLine(line.text, formatFacts(line.facts));
    notifications.push({
      id,
      kind: 'nudge',
      fireAt,
      body,
      mood: line.mood,
      isSessionPaused,
      ...getLocalSchedule(slot),
    });
    scheduledNudges.push({ notificationId: id, fireAt, lineId: getLineId(line.text), date: slot.date });
  }
  return { notifications, scheduledNudges };
}
