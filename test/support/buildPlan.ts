import {
  NOTIFICATION_KINDS,
  type NotificationKind,
  planNotifications,
} from '@/domain/nudges/notificationPlan';
import type { UserData } from '@/domain/userData';
import { CHARACTER_SCRIPTS } from '@/locales/characters';
import { createFormatters } from '@/locales/formatters';
import { formatSituationFacts } from '@/locales/notificationFormat';

import { NEW_YORK } from './builders';

const formatters = createFormatters({ languageTag: 'en-GB', firstWeekday: 1, uses24hourClock: true });

interface PlanOptions {
  now: Date;
  timeZone?: string;
  allowedKinds?: readonly NotificationKind[];
}

/** Returns the plan for a phone that shows times as `HH:mm`. */
export function buildPlan(
  userData: UserData,
  { now, timeZone = NEW_YORK, allowedKinds = NOTIFICATION_KINDS }: PlanOptions,
) {
  return planNotifications(userData, {
    script: CHARACTER_SCRIPTS[userData.settings.characterId],
    now,
    timeZone,
    allowedKinds,
    formatFacts: (facts) => formatSituationFacts(facts, formatters, timeZone),
  });
}
