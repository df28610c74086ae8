import { type LocalDate, type LocalMonth, MS_PER_MINUTE } from '@/domain/time/localDate';
import type { RegionalSettings } from '@/domain/time/regionalSettings';
import { parseTimeOfDay, type TimeOfDay } from '@/domain/time/timeOfDay';
import { getLocalTime } from '@/domain/time/timeZone';

import { i18n } from './i18n';

export type CountUnit = 'days' | 'minutes' | 'shortMinutes' | 'sessions' | 'focusedDays';

const DATE_STYLES = {
  weekday: { weekday: 'short' },
  weekdayInitial: { weekday: 'narrow' },
  month: { month: 'short' },
  monthAndDay: { month: 'short', day: 'numeric' },
  year: { year: 'numeric' },
  short: { weekday: 'short', month: 'short', day: 'numeric' },
  shortWithYear: { month: 'short', day: 'numeric', year: 'numeric' },
  full: { weekday: 'long', month: 'long', day: 'numeric', year: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface Formatters {
  formatNumber(value: number): string;
  /** Returns the number with its unit, such as "1 day" or "1,485 minutes". */
  formatCount(count: number, unit: CountUnit): string;
  /** Returns hours and minutes, such as "2 h 5 min". */
  formatDuration(totalMinutes: number): string;
  formatDate(date: LocalDate | LocalMonth, style: DateStyle): string;
  formatTimeOfDay(time: TimeOfDay): string;
  /** Returns a whole hour, such as "8 PM" or "20:00". */
  formatHour(hour: number): string;
  formatTime(instant: Date, timeZone: string): string;
}

const MINUTES_BEFORE_DAY_PERIOD_PATTERN = /[:.]00(?=\s)/;

/** A language, an optional script, and then the captured region. */
const REGION_PATTERN = /^[a-z]+(?:-[a-z]{4})?-([a-z]{2}|\d{3})(?:-|$)/i;

/**
 * Returns the app's language with the region of `languageTag`. With the device's own language, Hermes ignores
 * the `calendar` option and labels the grid with Persian, Islamic or Buddhist dates.
 */
function getFormatLocale(languageTag: string): string {
  const region = REGION_PATTERN.exec(languageTag)?.[1];
  return region === undefined ? i18n.language : `${i18n.language}-${region}`;
}

/**
 * Intl formatters are slow to construct on Hermes, so keep the result. They all use UTC and receive wall
 * clock values, because Hermes keeps the old device time zone until the process restarts.
 */
export function createFormatters({ languageTag, uses24hourClock }: RegionalSettings): Formatters {
  const locale = getFormatLocale(languageTag);
  const numberFormat = new Intl.NumberFormat(locale);
  const timeFormat = new Intl.DateTimeFormat(locale, {
    timeZone: 'UTC',
    hour: uses24hourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    ...(uses24hourClock !== null && { hourCycle: uses24hourClock ? 'h23' : 'h12' }),
  });
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

  function formatCount(count: number, unit: CountUnit): string {
    return i18n.t(`units.${unit}`, { count, number: numberFormat.format(count) });
  }

  /** A no-break space keeps "PM" on the line of its digits. */
  function formatMinuteOfDay(minuteOfDay: number): string {
    return timeFormat.format(minuteOfDay * MS_PER_MINUTE).replace(/\s/g, '\u00A0');
  }

  return {
    formatNumber: (value) => numberFormat.format(value),
    formatCount,
    formatDuration(totalMinutes) {
      const hours = numberFormat.format(Math.floor(totalMinutes / 60));
      const minutes = totalMinutes % 60;
      if (totalMinutes < 60) return formatCount(minutes, 'shortMinutes');
      return minutes === 0
        ? i18n.t('units.hours', { hours })
        : i18n.t('units.hoursAndMinutes', { hours, minutes: numberFormat.format(minutes) });
    },
    formatDate(date, style) {
      // The grid's months are Gregorian, whatever the locale's default calendar is.
      dateFormats[style] ??= new Intl.DateTimeFormat(locale, {
        ...DATE_STYLES[style],
        timeZone: 'UTC',
        calendar: 'gregory',
      });
      return dateFormats[style].format(Date.parse(date));
    },
    formatTimeOfDay: (time) => formatMinuteOfDay(parseTimeOfDay(time)),
    formatHour: (hour) => formatMinuteOfDay(hour * 60).replace(MINUTES_BEFORE_DAY_PERIOD_PATTERN, ''),
    formatTime: (instant, timeZone) => formatMinuteOfDay(getLocalTime(instant, timeZone).minuteOfDay),
  };
}
