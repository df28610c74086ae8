import { shallow } from 'zustand/vanilla/shallow';

import { addDays } from '@/domain/time/localDate';
import { getStartOfDate } from '@/domain/time/userDate';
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
  let failedRequests: NotificationRequest[] = [];

  function setFailedRequests(requests: NotificationRequest[]): void {
    failedRequests = requests;
    const unscheduledKinds = [...new Set(requests.map(({ kind }) => kind))];
    if (!shallow(unscheduledKinds, getState().unscheduledKinds)) setState({ unscheduledKinds });
  }

  function createScheduleStep(request: NotificationRequest): Step {
    return {
      name: `Scheduling notification ${request.id}`,
      async run() {
        const otherFailedRequests = failedRequests.filter(({ id }) => id !== request.id);
        try {
          await notifier.schedule(request);
        } catch (error) {
          setFailedRequests([...otherFailedRequests, request]);
          throw error;
        }
        requestsScheduledSinceLaunch.set(request.id, request);
        setFailedRequests(otherFailedRequests);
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

  function createFailureCleanupStep(requests: readonly NotificationRequest[]): Step {
    return {
      name: 'Clearing the failures of notifications that left the plan',
      run: async () =>
        setFailedRequests(failedRequests.filter(({ id }) => requests.some((request) => request.id === id))),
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
    const tomorrowStart = getStartOfDate(addDays(today, 1), timeZone, settings.dayStartHour).toISOString();
    const isAlert = (request: NotificationRequest): boolean => request.kind !== 'nudge';
    const isUrgent = (request: NotificationRequest): boolean =>
      isAlert(request) || request.fireAt < tomorrowStart;
    return {
      urgentSteps: [
        createFailureCleanupStep(requests),
        ...toSchedule.filter(isAlert).map(createScheduleStep),
        ...toCancel.filter(isUrgent).map(createCancelStep),
      ],
      otherSteps: [
        // Cancelling first keeps the pending count within the limit of iOS.
        ...toCancel.filter((request) => !isUrgent(request)).map(createCancelStep),
        ...toSchedule.filter((request) => !isAlert(request)).map(createScheduleStep),
      ],
    };
  };
}
