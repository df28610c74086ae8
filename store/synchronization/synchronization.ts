import { shallow } from 'zustand/vanilla/shallow';

import { planNotifications } from '@/domain/nudges/notificationPlan';
import { buildWidgetTimeline } from '@/domain/progress/widgetTimeline';
import { addDays } from '@/domain/time/localDate';
import { getStartOfDate } from '@/domain/time/timeZone';
import { CHARACTER_SCRIPTS } from '@/locales/characters';
import { i18n } from '@/locales/i18n';
import { logError } from '@/services/logError';
import type { NotificationRequest } from '@/services/notifier/notifier';

import { createSerialTask } from '../serialTask';
import type { StoreContext, StoreState } from '../storeState';
import { diffNotifications } from './diffNotifications';

/** One call to a service. */
interface Step {
  name: string;
  run(): Promise<void>;
}

/** `scheduledNudges` is left out: the synchronization writes it, and must not trigger itself. */
function selectInputs(state: StoreState): unknown[] {
  const { loadStatus, settings, focus, statistics, today, timeZone, regionalSettings, permission } = state;
  const { activeSession, pendingCompletion } = focus;
  return [
    loadStatus,
    settings,
    activeSession,
    pendingCompletion,
    statistics,
    today,
    timeZone,
    regionalSettings,
    permission,
  ];
}

async function runStep({ name, run }: Step): Promise<void> {
  try {
    await run();
  } catch (error) {
    logError(name, error);
  }
}

/**
 * Keeps notifications, widgets and the lock-screen timer equal to the state, and returns a function that
 * requests a run. A run is idempotent, so the next one repairs any step that failed.
 */
export function createSynchronization({
  services,
  getState,
  setState,
  subscribe,
}: StoreContext): () => Promise<void> {
  const { clock, notifier, lockScreenTimer, widgetBridge } = services;
  /** After a force-stop Android lists alarms that it has cancelled, so only these count as pending. */
  const requestsScheduledSinceLaunch = new Map<string, NotificationRequest>();

  function createScheduleStep(request: NotificationRequest): Step {
    return {
      name: `Scheduling notification ${request.id}`,
      async run() {
        await notifier.schedule(request);
        requestsScheduledSinceLaunch.set(request.id, request);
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

  /** Returns the notification changes that cannot wait, and the others. */
  async function planNotificationSteps(state: StoreState, now: Date): Promise<[Step[], Step[]]> {
    const { settings, timeZone, today, permission } = state;
    // An unknown permission must not cancel the alert, and `schedule` does nothing without permission.
    const hasPermission = permission === 'granted' || permission === null;
    const script = CHARACTER_SCRIPTS[settings.characterId];
    const plan = planNotifications(state, { script, now, timeZone, hasPermission });
    const isHistoryUnchanged =
      plan.scheduledNudges.length === state.scheduledNudges.length &&
      plan.scheduledNudges.every((nudge, nudgeIndex) => shallow(nudge, state.scheduledNudges[nudgeIndex]));
    if (!isHistoryUnchanged) setState({ scheduledNudges: plan.scheduledNudges });

    const title = i18n.t(`characters.${settings.characterId}`);
    const requests = plan.notifications.map((notification) => ({
      ...notification,
      title,
      sound: settings.sound,
    }));
    const pendingRequests = await notifier.listPending().catch((error: unknown) => {
      logError('Listing pending notifications', error);
      return [...requestsScheduledSinceLaunch.values()];
    });
    const { toSchedule, toCancel } = diffNotifications(
      requests,
      pendingRequests,
      requestsScheduledSinceLaunch,
    );

    const tomorrowStart = getStartOfDate(addDays(today, 1), timeZone).toISOString();
    const isAlert = (request: NotificationRequest): boolean => request.kind === 'completion';
    const isUrgent = (request: NotificationRequest): boolean =>
      isAlert(request) || request.fireAt < tomorrowStart;
    return [
      [
        ...toSchedule.filter(isAlert).map(createScheduleStep),
        ...toCancel.filter(isUrgent).map(createCancelStep),
      ],
      [
        // Cancelling first keeps the pending count within the limit of iOS.
        ...toCancel.filter((request) => !isUrgent(request)).map(createCancelStep),
        ...toSchedule.filter((request) => !isAlert(request)).map(createScheduleStep),
      ],
    ];
  }

  function planDisplaySteps(state: StoreState, now: Date): Step[] {
    const { timeZone, settings } = state;
    const { activeSession: session, pendingCompletion } = state.focus;
    const steps: Step[] = [
      {
        name: 'Updating the lock-screen timer',
        run: () =>
          session === null
            ? lockScreenTimer.hide()
            : lockScreenTimer.show({ session, characterId: settings.characterId, now, timeZone }),
      },
      {
        name: 'Publishing widgets',
        run: () => widgetBridge.publish(buildWidgetTimeline(state, now, timeZone)),
      },
    ];
    if (session !== null) {
      steps.push({ name: 'Dismissing nudges', run: () => notifier.dismissDelivered('nudge') });
    } else if (pendingCompletion === null) {
      steps.push({
        name: 'Dismissing completion alerts',
        run: () => notifier.dismissDelivered('completion'),
      });
    }
    return steps;
  }

  const synchronize = createSerialTask(async (isSuperseded) => {
    const state = getState();
    if (state.loadStatus !== 'ready') return;
    const now = clock.getNow();
    const [urgentSteps, otherSteps] = await planNotificationSteps(state, now);
    // Users lock the phone right after Start, so the most urgent steps run first and an outdated run yields.
    for (const step of [...urgentSteps, ...planDisplaySteps(state, now), ...otherSteps]) {
      if (isSuperseded()) return;
      await runStep(step);
    }
  });

  subscribe(selectInputs, synchronize);
  return synchronize;
}
