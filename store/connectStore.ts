import { markTimerSeen } from '@/domain/sessions/timer';

import type { Actions } from './createAppStore';
import { refreshRegionalSettings, refreshTime } from './deviceState';
import { applyElapsedTime } from './elapsedTime';
import type { StoreContext } from './storeState';

/** Listens only while the data is loaded. The notifier delivers an earlier response on subscription. */
function subscribeToResponses(context: StoreContext, actions: Actions): () => void {
  let unsubscribeFromNotifier: (() => void) | null = null;

  function updateSubscription(): void {
    unsubscribeFromNotifier?.();
    unsubscribeFromNotifier =
      context.getState().loadStatus === 'ready'
        ? context.services.notifier.subscribeToResponses(actions.handleNotificationResponse)
        : null;
  }

  updateSubscription();
  const unsubscribeFromState = context.subscribe((state) => [state.loadStatus], updateSubscription);
  return () => {
    unsubscribeFromState();
    unsubscribeFromNotifier?.();
  };
}

async function handleLifecycleChange(context: StoreContext, actions: Actions): Promise<void> {
  const isForeground = context.services.lifecycle.isForeground();
  context.setState({ isForeground });
  if (context.getState().loadStatus !== 'ready') return;
  refreshTime(context);
  context.setState(({ timer, now }) => ({ timer: markTimerSeen(timer, now) }));
  void actions.retryWrites();
  if (!isForeground) return;
  applyElapsedTime(context);
  refreshRegionalSettings(context);
  await actions.retrySynchronization();
}

/** Implements `AppStore.connect`. */
export function connectStore(context: StoreContext, actions: Actions): () => void {
  const { lifecycle } = context.services;
  const unsubscribeFromResponses = subscribeToResponses(context, actions);
  const unsubscribeFromLifecycle = lifecycle.subscribe(() => handleLifecycleChange(context, actions));
  context.setState({ isForeground: lifecycle.isForeground() });
  void actions.loadData();
  return () => {
    unsubscribeFromResponses();
    unsubscribeFromLifecycle();
    context.setState({ loadStatus: 'loading', isForeground: false });
    void actions.retryWrites();
  };
}
