import { shallow } from 'zustand/vanilla/shallow';

import { getEndOfDate } from '@/domain/time/userDate';
import { logError } from '@/services/logError';
import type { NotificationRequest } from '@/services/notifier/notifier';

import type { StoreContext } from '../storeState';
import { diffNotifications } from './diffNotifications';
import type { Step } from './step';

interface NotificationSteps {
  /** The timer's alert, and the cancellation of today's nudges. */
  urgentSteps: Step[];
  otherSteps: Step[];
}

/** Returns a function that lists the steps after which the device holds exactly `requests`. */
export function createNotificationStepLister({
  services: { notifier },
  getState,
  setState,
}: StoreContext): (requests: readonly NotificationRequest[]) => Promise<NotificationSteps> {
  /** After a force-stop Android lists alarms that it has cancelled, so only these count as pending. */
  const requestsScheduledSinceLaunch = new Map<string, NotificationRequest>();
  const failedIds = new Set<string>();

  function reportFailures(plannedRequests: readonly NotificationRequest[]): void {
    const failedRequests = plannedRequests.filter(({ id }) => failedIds.has(id));
    const unscheduledKinds = [...new Set(failedRequests.map(({ kind }) => kind))];
    if (!shallow(unscheduledKinds, getState().unscheduledKinds)) setState({ unscheduledKinds });
  }

  function createScheduleStep(
    request: NotificationRequest,
    plannedRequests: readonly NotificationRequest[],
  ): Step {
    return {
      name: `Scheduling notification ${request.id}`,
      async run() {
        try {
          await notifier.schedule(request);
          requestsScheduledSinceLaunch.set(request.id, request);
          failedIds.delete(request.id);
        } catch (error) {
          requestsScheduledSinceLaunch.delete(request.id);
          failedIds.add(request.id);
          throw error;
        } finally {
          reportFailures(plannedRequests);
        }
      },
    };
  }

  function createCancelStep({ id }: NotificationRequest): Step {
    return {
      name: `Cancelling notification ${id}`,
      async run() {
        await notifier.cancel(id);
        requestsScheduledSinceLaunch.delete(id);
      },
    };
  }

  return async (requests) => {
    const pendingRequests = await notifier.listPending().catch((error: unknown) => {
      logError('Listing pending notifications', error);
      return [...requestsScheduledSinceLaunch.values()];
    });
    const { toSchedule, toCancel } = diffNotifications(
      requests,
      pendingRequests,
      requestsScheduledSinceLaunch,
    );

    const { today, timeZone, settings } = getState();
    const tomorrowStart = getEndOfDate(today, timeZone, settings.dayStartHour).toISOString();
    const isAlert = (request: NotificationRequest): boolean => request.kind !== 'nudge';
    const isUrgent = (request: NotificationRequest): boolean =>
      isAlert(request) || request.fireAt < tomorrowStart;
    const laterCancelSteps = toCancel.filter((request) => !isUrgent(request)).map(createCancelStep);
    // Each added nudge is followed by one cancellation. So a suspension always leaves nudges pending, and
    // their count stays within the limit of iOS.
    const replacementSteps = toSchedule
      .filter((request) => !isAlert(request))
      .flatMap((request) => {
        const addedCount = pendingRequests.some(({ id }) => id === request.id) ? 0 : 1;
        return [createScheduleStep(request, requests), ...laterCancelSteps.splice(0, addedCount)];
      });
    return {
      urgentSteps: [
        { name: 'Clearing the failures that left the plan', run: async () => reportFailures(requests) },
        ...toSchedule.filter(isAlert).map((request) => createScheduleStep(request, requests)),
        ...toCancel.filter(isUrgent).map(createCancelStep),
      ],
      otherSteps: [...replacementSteps, ...laterCancelSteps],
    };
  };
}
