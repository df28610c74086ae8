import { getTickDelayMs } from '@/domain/sessions/countdown';

import { advanceTime } from './actions/sessionActions';
import type { StoreContext } from './storeState';

/** Keeps the time in the state current while the app is in the foreground with its data loaded. */
export function startTicker(context: StoreContext): void {
  let tickTimeout: ReturnType<typeof setTimeout> | undefined;

  function scheduleTick(): void {
    clearTimeout(tickTimeout);
    const { loadStatus, isForeground, focus } = context.getState();
    if (loadStatus !== 'ready' || !isForeground) return;
    const delayMs = getTickDelayMs(focus.activeSession, context.services.clock.getNow());
    tickTimeout = setTimeout(() => advanceTime(context), delayMs);
  }

  // Each tick replaces `now`, which schedules the next tick.
  context.subscribe(
    (state) => [state.loadStatus, state.isForeground, state.focus.activeSession, state.now],
    scheduleTick,
  );
}
