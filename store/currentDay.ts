import type { CurrentDay } from '@/domain/nudges/commitmentTimes';

import type { StoreState } from './storeState';

export function selectCurrentDay({ now, today, timeZone, settings }: StoreState): CurrentDay {
  return { now, today, timeZone, dayStartHour: settings.dayStartHour };
}
