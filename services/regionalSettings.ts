import { getCalendars, getLocales } from 'expo-localization';

import type { RegionalSettings } from '@/domain/time/regionalSettings';

export function readRegionalSettings(): RegionalSettings {
  const [{ firstWeekday, uses24hourClock }] = getCalendars();
  return {
    languageTag: getLocales()[0].languageTag,
    // expo-localization numbers the weekdays from 1 (Sunday).
    firstWeekday: (firstWeekday ?? 1) - 1,
    uses24hourClock,
  };
}
