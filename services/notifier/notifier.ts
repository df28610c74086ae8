import type { CharacterId } from '@/domain/characters/characters';
import type { NotificationKind, PlannedNotification } from '@/domain/nudges/notificationPlan';

/** `undetermined` means that `requestPermission` can still show the system prompt. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationRequest extends PlannedNotification {
  title: string;
  characterId: CharacterId;
  sound: boolean;
}

export interface NotificationResponse {
  /** Equal for a replay of one response, and different for each delivered notification. */
  id: string;
  kind: NotificationKind;
  deliveredAt: string;
  /** `quickStart` is the "Start 5 min" or "Resume" action of a nudge, and `postpone` is its "Not now". */
  action: 'open' | 'quickStart' | 'postpone';
}

export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  /** Returns the kinds that the user has turned off one by one in the system settings. */
  listBlockedKinds(): Promise<NotificationKind[]>;
  requestPermission(): Promise<'granted' | 'denied'>;
  openSystemSettings(): Promise<void>;
  /** Replaces a pending request with the same id. Does nothing without permission or for a past `fireAt`. */
  schedule(request: NotificationRequest): Promise<void>;
  /** Delivers a notification now. It never appears in `listPending`. */
  present(request: Omit<NotificationRequest, 'fireAt'>): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Cancels every pending notification and removes every delivered one. */
  cancelAll(): Promise<void>;
  /** Returns each pending request exactly as it was passed to `schedule`. */
  listPending(): Promise<NotificationRequest[]>;
  dismissDelivered(kind: NotificationKind): Promise<void>;
  /**
   * Calls `listener` for each tap on a notification, starting with the one that launched the app.
   * Returns the unsubscribe function.
   */
  subscribeToResponses(listener: (response: NotificationResponse) => void): () => void;
}
