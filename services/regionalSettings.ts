import { getCalendars, getLocales } from 'expo-localization';
import { shallow } from 'zustand/vanilla/shallow';

import type { RegionalSettings } from '@/domain/time/regionalSettings';
import { createFormatters, type Formatters } from '@/locales/formatters';

export function readRegionalSettings(): RegionalSettings {
  const [{ firstWeekday, uses24hourClock }] = getCalendars();
  return {
    languageTag: getLocales()[0].languageTag,
    // expo-localization numbers the weekdays from 1 (Sunday).
    firstWeekday: (firstWeekday ?? 1) - 1,
    uses24hourClock,
  };
}

let formatterCache: { regionalSettings: RegionalSettings; formatters: Formatters } | undefined;

/** Returns the same formatters until the device's regional settings change. */
export function getDeviceFormatters(): Formatters {
  const regionalSettings = readRegionalSettings();
  if (formatterCache === undefined || !shallow(regionalSettings, formatterCache.regionalSettings)) {
    formatterCache = { regionalSettings, formatters: createFormatters(regionalSettings) };
  }
  return formatterCache.formatters;
}
