import type { NotificationKind } from '@/domain/nudges/notificationPlan';

import type { StoreState } from './storeState';

/** `unknown` means that the permission could not be read. */
export type DeliveryStatus = 'on' | 'off' | 'failed' | 'unknown';

/** Returns whether the planned notifications of `kind` will reach the user. */
export function getDeliveryStatus(
  { permission, blockedKinds, unscheduledKinds }: StoreState,
  kind: NotificationKind,
): DeliveryStatus {
  if (permission === null) return 'unknown';
  if (permission !== 'granted' || blockedKinds.includes(kind)) return 'off';
  return unscheduledKinds.includes(kind) ? 'failed' : 'on';
}
