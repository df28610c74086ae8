import { shallow } from 'zustand/vanilla/shallow';

import {
  NOTIFICATION_KINDS,
  type NotificationPlan,
  planNotifications,
} from '@/domain/nudges/notificationPlan';
import { findActiveInterval } from '@/domain/sessions/timer';
import type { Settings } from '@/domain/settings';
import type { ScheduledNudge } from '@/domain/userData';
import { CHARACTER_SCRIPTS } from '@/locales/characters';
import { formatSituationFacts, getNotificationTitle } from '@/locales/notificationFormat';
import { logError } from '@/services/logError';
import type { NotificationRequest } from '@/services/notifier/notifier';

import { getDeliveryStatus } from '../deliveryStatus';
import { createSerialTask } from '../serialTask';
import type { StoreContext, StoreState } from '../storeState';
import { listDisplaySteps } from './displaySteps';
import { createNotificationStepLister } from './notificationSteps';
import type { Step } from './step';

/** Long enough to yield to the current frame, and no longer, because the alert is urgent. */
const MAX_START_DELAY_MS = 1;

/** `scheduledNudges` is left out: the synchronization writes it, and must not trigger itself. */
function selectInputs(state: StoreState): unknown[] {
  return [
    state.loadStatus,
    state.settings,
    findActiveInterval(state.timer),
    state.timer.pendingCompletion,
    state.statistics,
    state.commitments,
    state.today,
    state.timeZone,
    state.regionalSettings,
    state.permission,
  ];
}

function buildPlan(state: StoreState, now: Date): NotificationPlan {
  // An unknown permission must not cancel the alert, and `schedule` does nothing without permission.
  const allowedKinds = NOTIFICATION_KINDS.filter((kind) => getDeliveryStatus(state, kind) !== 'off');
  const script = CHARACTER_SCRIPTS[state.settings.characterId];
  return planNotifications(state, {
    script,
    now,
    timeZone: state.timeZone,
    allowedKinds,
    formatFacts: (facts) => formatSituationFacts(facts, state.formatters, state.timeZone),
  });
}

function buildRequests(
  { notifications }: NotificationPlan,
  { characterId, sound }: Settings,
): NotificationRequest[] {
  const title = getNotificationTitle(characterId);
  return notifications.map((notification) => ({ ...notification, title, characterId, sound }));
}

function areNudgesEqual(first: readonly ScheduledNudge[], second: readonly ScheduledNudge[]): boolean {
  return (
    first.length === second.length && first.every((nudge, nudgeIndex) => shallow(nudge, second[nudgeIndex]))
  );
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
export function createSynchronization(context: StoreContext): () => Promise<void> {
  const { services, getState, setState } = context;
  const listNotificationSteps = createNotificationStepLister(context);

  const synchronize = createSerialTask(async (isSuperseded) => {
    // Planning takes longer than a frame, so the result of the user's tap is drawn first.
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout: MAX_START_DELAY_MS }));
    const state = getState();
    if (state.loadStatus !== 'ready') return;
    const now = services.clock.getNow();
    const plan = buildPlan(state, now);
    if (!areNudgesEqual(plan.scheduledNudges, state.scheduledNudges)) {
      setState({ scheduledNudges: plan.scheduledNudges });
    }
    const { urgentSteps, otherSteps } = await listNotificationSteps(buildRequests(plan, state.settings));
    // Users lock the phone right after Start, so the most urgent steps run first and an outdated run yields.
    for (const step of [...urgentSteps, ...listDisplaySteps(services, state, now), ...otherSteps]) {
      if (isSuperseded()) return;
      await runStep(step);
    }
  });

  context.subscribe(selectInputs, synchronize);
  return synchronize;
}
