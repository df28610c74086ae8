import { shallow } from 'zustand/vanilla/shallow';

import { followClockChange, updateEndDate } from '@/domain/sessions/timer';
import { getLocalTime } from '@/domain/time/timeZone';
import { type DayStartHour, getUserDate } from '@/domain/time/userDate';
import { createFormatters } from '@/locales/formatters';
import type { Clock } from '@/services/clock/clock';
import { logError } from '@/services/logError';
import { readRegionalSettings } from '@/services/regionalSettings';

import type { StoreContext, TimeState } from './storeState';

export function readTimeState(clock: Clock, dayStartHour: DayStartHour): TimeState {
  const now = clock.getNow();
  const timeZone = clock.getTimeZone();
  const { minuteOfDay } = getLocalTime(now, timeZone);
  return { now, timeZone, today: getUserDate(now, timeZone, dayStartHour), minuteOfDay };
}

/** Reads the clock into the state, and adjusts the timer to a change of the clock or the zone. */
export function refreshTime({ services, getState, setState }: StoreContext): void {
  const {
    settings: { dayStartHour },
    timer,
    now: previousNow,
  } = getState();
  const time = readTimeState(services.clock, dayStartHour);
  const movedTimer = followClockChange(timer, previousNow, time.now);
  setState({ ...time, timer: updateEndDate(movedTimer, time.now, time.timeZone, dayStartHour) });
}

export function refreshRegionalSettings({ getState, setState }: StoreContext): void {
  const regionalSettings = readRegionalSettings();
  if (!shallow(regionalSettings, getState().regionalSettings)) {
    setState({ regionalSettings, formatters: createFormatters(regionalSettings) });
  }
}

export async function refreshPermission({ services: { notifier }, setState }: StoreContext): Promise<void> {
  try {
    const [permission, blockedKinds] = await Promise.all([
      notifier.getPermission(),
      notifier.listBlockedKinds(),
    ]);
    setState({ permission, blockedKinds });
  } catch (error) {
    logError('Reading the notification permission', error);
  }
}
