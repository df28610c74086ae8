import type { Mood } from '../characters/characters';
import { findLeastRecentLine } from '../characters/lines';
import type { CharacterScript } from '../characters/script';
import type { ActiveSession } from '../sessions/session';
import type { LocalDate } from '../time/localDate';
import type { ScheduledNudge, UserData } from '../userData';
import { assignLines, listSentNudges } from './nudgeLines';
import { planNudgeSlots } from './nudgeSlots';
import type { NudgeWindow } from './nudgeWindow';

export const NOTIFICATION_KINDS = ['nudge', 'completion'] as const;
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
  /** The completion alert, if any, then the nudges in order. */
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
}

export function getCompletionAlertId(session: Pick<ActiveSession, 'id'>): string {
  return `completion-${session.id}`;
}

/** The alert stays in the plan after `endAt`, so a late delivery is not cancelled. */
function planCompletionAlerts(session: ActiveSession | null, script: CharacterScript): PlannedNotification[] {
  if (session?.status !== 'running') return [];
  const body = findLeastRecentLine(script.completionAlerts, [], session.id);
  return [
    { id: getCompletionAlertId(session), kind: 'completion', fireAt: session.endAt, body, mood: 'proud' },
  ];
}

/** Returns every notification that the device should hold at `now`. */
export function planNotifications(
  userData: UserData,
  { script, now, timeZone, allowedKinds }: PlanContext,
): NotificationPlan {
  const sentNudges = listSentNudges(userData.scheduledNudges, now);
  if (!userData.settings.onboarded) return { notifications: [], scheduledNudges: sentNudges };

  const notifications = allowedKinds.includes('completion')
    ? planCompletionAlerts(userData.timer.activeSession, script)
    : [];
  const scheduledNudges = [...sentNudges];
  const isSessionPaused = userData.timer.activeSession?.status === 'paused';
  const slots = allowedKinds.includes('nudge') ? planNudgeSlots(userData, now, timeZone) : [];
  for (const { slot, line } of assignLines(slots, sentNudges, userData.settings, script)) {
    const fireAt = slot.fireAt.toISOString();
    const id = `nudge-${fireAt}`;
    const localSchedule: LocalSchedule = {
      localDate: slot.localTime.date,
      minuteOfDay: slot.localTime.minuteOfDay,
      windowStart: userData.settings.windowStart,
      windowEnd: userData.settings.windowEnd,
    };
    notifications.push({
      id,
      kind: 'nudge',
      fireAt,
      body: line.text,
      mood: 'nagging',
      isSessionPaused,
      ...localSchedule,
    });
    scheduledNudges.push({ notificationId: id, fireAt, lineId: line.id, date: slot.date });
  }
  return { notifications, scheduledNudges };
}
