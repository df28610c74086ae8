import { shallow } from 'zustand/vanilla/shallow';

import type { NotificationRequest } from '@/services/notifier/notifier';

interface NotificationDiff {
  /** In the order of the plan. */
  toSchedule: NotificationRequest[];
  /** Earliest first. */
  toCancel: NotificationRequest[];
}

/** A pending request whose id is not in `trustedRequestsById` is scheduled again even if it is unchanged. */
export function diffNotifications(
  plannedRequests: readonly NotificationRequest[],
  pendingRequests: readonly NotificationRequest[],
  trustedRequestsById: ReadonlyMap<string, NotificationRequest>,
): NotificationDiff {
  const pendingById = new Map(pendingRequests.map((request) => [request.id, request]));
  const plannedIds = new Set(plannedRequests.map((request) => request.id));
  return {
    toSchedule: plannedRequests.filter(
      (request) => !trustedRequestsById.has(request.id) || !shallow(request, pendingById.get(request.id)),
    ),
    toCancel: pendingRequests
      .filter((request) => !plannedIds.has(request.id))
      .sort((first, second) => Date.parse(first.fireAt) - Date.parse(second.fireAt)),
  };
}
