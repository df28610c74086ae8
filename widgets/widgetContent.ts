import type { CharacterId, Mood } from '@/domain/characters/characters';
import type { GridLevel } from '@/domain/progress/grid';
import type { WidgetSnapshot } from '@/domain/progress/widgetTimeline';
import { DAYS_PER_WEEK } from '@/domain/time/localDate';
import type { Formatters } from '@/locales/formatters';
import { i18n } from '@/locales/i18n';

export type WidgetStatus = 'setup' | 'pending' | 'atRisk' | 'running' | 'done';

const MOODS_BY_STATUS: Record<WidgetStatus, Mood> = {
  setup: 'nagging',
  pending: 'nagging',
  atRisk: 'alarmed',
  running: 'watching',
  done: 'proud',
};

interface WidgetText {
  /** The streak as a bare number, or a greeting before onboarding. */
  headline: string;
  /** The streak in words, or a greeting before onboarding. */
  title: string;
  statusText: string;
  inlineText: string;
  accessibilityLabel: string;
}

/** A snapshot as the layouts of both platforms present it. */
export interface WidgetContent extends WidgetText {
  status: WidgetStatus;
  statusLineCount: number;
  characterId: CharacterId;
  mood: Mood;
  /** Five runs of seven days, oldest first. The last level of the last run is today. */
  weeks: GridLevel[][];
  /** Describes the whole medium widget. */
  gridAccessibilityLabel: string;
}

function getStatus({ onboarded, todayDone, isStreakAtRisk, runningSession }: WidgetSnapshot): WidgetStatus {
  if (!onboarded) return 'setup';
  if (todayDone) return 'done';
  if (isStreakAtRisk) return 'atRisk';
  return runningSession === null ? 'pending' : 'running';
}

function buildText(snapshot: WidgetSnapshot, timeZone: string, formatters: Formatters): WidgetText {
  const status = getStatus(snapshot);
  if (status === 'setup') {
    return {
      headline: i18n.t('widgets.setup.headline'),
      title: i18n.t('widgets.setup.headline'),
      statusText: i18n.t('widgets.setup.status'),
      inlineText: i18n.t('widgets.setup.inline'),
      accessibilityLabel: i18n.t('widgets.accessibility.setup'),
    };
  }
  const { currentStreak, runningSession } = snapshot;
  const number = formatters.formatNumber(currentStreak);
  const streak = currentStreak === 0 ? i18n.t('widgets.noStreak') : i18n.t('widgets.streak', { number });
  const values = {
    streak,
    days: formatters.formatCount(currentStreak, 'days'),
    startTime: runningSession ? formatters.formatTime(new Date(runningSession.startedAt), timeZone) : '',
    endTime: runningSession ? formatters.formatTime(new Date(runningSession.endAt), timeZone) : '',
  };
  return {
    headline: number,
    title: streak,
    statusText: i18n.t(`widgets.status.${status}`, values),
    inlineText: i18n.t(`widgets.inline.${status}`, values),
    accessibilityLabel: i18n.t(`widgets.accessibility.${status}`, values),
  };
}

export function buildWidgetContent(
  snapshot: WidgetSnapshot,
  timeZone: string,
  formatters: Formatters,
): WidgetContent {
  const { last35, characterId } = snapshot;
  const status = getStatus(snapshot);
  const text = buildText(snapshot, timeZone, formatters);
  return {
    ...text,
    status,
    statusLineCount: text.statusText.split('\n').length,
    characterId,
    mood: MOODS_BY_STATUS[status],
    weeks: Array.from({ length: last35.length / DAYS_PER_WEEK }, (_, weekIndex) =>
      last35.slice(weekIndex * DAYS_PER_WEEK, (weekIndex + 1) * DAYS_PER_WEEK),
    ),
    gridAccessibilityLabel: i18n.t('widgets.accessibility.withGrid', {
      summary: text.accessibilityLabel,
      focusedDays: formatters.formatCount(last35.filter((level) => level > 0).length, 'focusedDays'),
    }),
  };
}
