import { shallow } from 'zustand/vanilla/shallow';

import { getLocalTime } from '@/domain/time/timeZone';
import { createFormatters } from '@/locales/formatters';
import type { Clock } from '@/services/clock/clock';
import { logError } from '@/services/logError';
import { readRegionalSettings } from '@/services/regionalSettings';

import type { StoreContext, TimeState } from './storeState';

export function readTimeState(clock: Clock): TimeState {
  const now = clock.getNow();
  const timeZone = clock.getTimeZone();
  const { date, minuteOfDay } = getLocalTime(now, timeZone);
  return { now, timeZone, today: date, minuteOfDay };
}

export function refreshRegionalSettings({ getState, setState }: StoreContext): void {
  const regionalSettings = readRegionalSettings();
  if (!shallow(regionalSettings, getState().regionalSettings)) {
    setState({ regionalSettings, formatters: createFormatters(regionalSettings) });
  }
}

export async function refreshPermission({ services, setState }: StoreContext): Promise<void> {
  try {
    setState({ permission: await services.notifier.getPermission() });
  } catch (error) {
    logError('Reading the notification permission', error);
  }
}
