import { buildWidgetTimeline } from '@/domain/progress/widgetTimeline';
import { hasReachedEnd } from '@/domain/sessions/session';
import { findActiveInterval } from '@/domain/sessions/timer';
import type { Services } from '@/services/services';

import type { StoreState } from '../storeState';
import type { Step } from './step';

/** Returns the steps that update the lock-screen timer, the widgets and the delivered notifications. */
export function listDisplaySteps(
  { lockScreenTimer, widgetBridge, notifier }: Services,
  state: StoreState,
  now: Date,
): Step[] {
  const { timeZone, settings } = state;
  const { activeSession: session, pendingCompletion } = state.timer;
  const interval = findActiveInterval(state.timer);
  const steps: Step[] = [
    {
      name: 'Updating the lock-screen timer',
      run: () =>
        interval === null
          ? lockScreenTimer.hide()
          : lockScreenTimer.show({ interval, characterId: settings.characterId, now, timeZone }),
    },
    {
      name: 'Publishing widgets',
      run: () => widgetBridge.publish(buildWidgetTimeline(state, now, timeZone)),
    },
  ];
  if (session !== null) {
    steps.push({ name: 'Dismissing nudges', run: () => notifier.dismissDelivered('nudge') });
  }
  const isCompletionUnseen = pendingCompletion !== null || (session !== null && hasReachedEnd(session, now));
  if (!isCompletionUnseen) {
    steps.push({
      name: 'Dismissing completion alerts',
      run: () => notifier.dismissDelivered('completion'),
    });
  }
  if (state.timer.activeBreak === null) {
    steps.push({ name: 'Dismissing break alerts', run: () => notifier.dismissDelivered('break') });
  }
  return steps;
}
