import { getTickDelayMs } from '@/domain/sessions/countdown';
import { findUnfinishedInterval } from '@/domain/sessions/timer';

import { applyElapsedTime } from './elapsedTime';
import type { StoreContext } from './storeState';

/** Keeps the time in the state current while the app is in the foreground with its data loaded. */
export function startTicker(context: StoreContext): void {
  let tickTimeout: ReturnType<typeof setTimeout> | undefined;

  function scheduleTick(): void {
    clearTimeout(tickTimeout);
    const { loadStatus, isForeground, timer, now } = context.getState();
    if (loadStatus !== 'ready' || !isForeground) return;
    const delayMs = getTickDelayMs(findUnfinishedInterval(timer, now), context.services.clock.getNow());
    tickTimeout = setTimeout(() => applyElapsedTime(context), delayMs);
  }

  // Each tick replaces `now`, which schedules the next tick.
  context.subscribe((state) => [state.loadStatus, state.isForeground, state.timer, state.now], scheduleTick);
}
