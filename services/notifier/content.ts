import * as v from '@badrap/valita';
import type * as Notifications from 'expo-notifications';

import { CHARACTER_IDS, MOODS } from '@/domain/characters/characters';
import { NOTIFICATION_KINDS, type NotificationKind } from '@/domain/nudges/notificationPlan';

import { createEnumSchema } from '../enumSchema';
import { SOUND_FILES, VIBRATION_PATTERNS } from './channels';
import type { NotificationRequest } from './notifier';
import { NUDGE_CATEGORY_ID, PAUSED_NUDGE_CATEGORY_ID } from './nudgeActions';

/** `rest` keeps the optional fields of a request. */
const requestSchema = v
  .object({
    id: v.string(),
    kind: createEnumSchema(NOTIFICATION_KINDS),
    fireAt: v.string(),
    title: v.string(),
    body: v.string(),
    // A request that was scheduled before an app update can lack these, and must be listed to be cancelled.
    characterId: v
      .unknown()
      .optional()
      .map((value) => CHARACTER_IDS.find((id) => id === value) ?? 'default'),
    mood: v
      .unknown()
      .optional()
      .map((value) => MOODS.find((mood) => mood === value) ?? 'nagging'),
    sound: v.boolean(),
  })
  .rest(v.unknown());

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
  const result = requestSchema.try(requestData);
  return result.ok ? result.value : undefined;
}

/** Returns undefined for a notification that `buildContent` did not build, such as the ongoing timer. */
export function readKind({ request }: Notifications.Notification): NotificationKind | undefined {
  return NOTIFICATION_KINDS.find((kind) => kind === request.content.data?.kind);
}
