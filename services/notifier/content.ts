import * as Notifications from 'expo-notifications';
import * as v from 'valibot';

import { CHARACTER_IDS, MOODS } from '@/domain/characters/characters';
import { NOTIFICATION_KINDS, type NotificationKind } from '@/domain/nudges/notificationPlan';

import { SOUND_FILES, VIBRATION_PATTERNS } from './channels';
import type { NotificationRequest } from './notifier';
import { NUDGE_CATEGORY_ID, PAUSED_NUDGE_CATEGORY_ID } from './nudgeActions';

/** Loose, so that the optional fields of a request survive too. */
const requestSchema = v.looseObject({
  id: v.string(),
  kind: v.picklist(NOTIFICATION_KINDS),
  fireAt: v.string(),
  title: v.string(),
  body: v.string(),
  // A request that was scheduled before an app update can lack these, and must be listed to be cancelled.
  characterId: v.fallback(v.picklist(CHARACTER_IDS), 'default'),
  mood: v.fallback(v.picklist(MOODS), 'nagging'),
  sound: v.boolean(),
});

const KIND_CONTENT: Record<NotificationKind, Notifications.NotificationContentInput> = {
  nudge: { categoryIdentifier: NUDGE_CATEGORY_ID },
  completion: { interruptionLevel: 'timeSensitive' },
  break: { interruptionLevel: 'timeSensitive' },
};

export function buildContent(
  request: Omit<NotificationRequest, 'fireAt'>,
): Notifications.NotificationContentInput {
  return {
    ...KIND_CONTENT[request.kind],
    ...(request.isSessionPaused && { categoryIdentifier: PAUSED_NUDGE_CATEGORY_ID }),
    title: request.title,
    body: request.body,
    // An omitted `sound` selects the system default; only false is silent.
    sound: request.sound ? SOUND_FILES[request.kind] : false,
    // With neither a sound nor a pattern in the content, Android mutes the channel's vibration and banner.
    vibrate: VIBRATION_PATTERNS[request.kind],
    // iOS lists a pending trigger without its date, so `data` holds the whole request.
    // On Android, NotificationData.kt reads the request's local schedule from it.
    data: { ...request },
  };
}

/** Returns the request that `buildContent` received, or undefined if it had no `fireAt`. */
export function readRequest({ content }: Notifications.NotificationRequest): NotificationRequest | undefined {
  const { largeIconName, ...requestData } = content.data ?? {};
  const result = v.safeParse(requestSchema, requestData);
  return result.success ? result.output : undefined;
}

/** Returns undefined for a notification that `buildContent` did not build, such as the ongoing timer. */
export function readKind({ request }: Notifications.Notification): NotificationKind | undefined {
  return NOTIFICATION_KINDS.find((kind) => kind === request.content.data?.kind);
}
