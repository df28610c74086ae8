import type { Mood } from '@/domain/characters/characters';
import { formatCountdown } from '@/domain/sessions/countdown';
import { type Interval, getRemainingMs } from '@/domain/sessions/session';
import { MS_PER_MINUTE } from '@/domain/time/localDate';
import type { Formatters } from '@/locales/formatters';
import { i18n } from '@/locales/i18n';
import { BRAND_COLORS, DARK_PALETTE } from '@/theme/colors';

import { SESSION_MOODS } from '../sessionMoods';

export interface SessionActivityState {
  title: string;
  detail: string;
  symbolName: 'timer' | 'pause.fill' | 'cup.and.saucer.fill' | 'checkmark.circle.fill';
  characterImageUri: string;
  color: string;
  /** `countdown` is an interval that the system counts down by itself. */
  time:
    | { kind: 'countdown'; startMs: number; endMs: number }
    | { kind: 'fixed'; text: string; elapsedFraction: number };
}

/** ActivityKit limits the serialized props to 4 KB. */
export interface SessionActivityProps {
  activeState: SessionActivityState;
  /** Replaces `activeState` once the activity's stale date has passed. */
  finishedState: SessionActivityState;
  /** True if the countdown can show an hour digit, which needs a wider frame. */
  showsHours: boolean;
  colors: { background: string; title: string; detail: string };
}

interface SessionActivityInput {
  interval: Interval;
  now: Date;
  timeZone: string;
  formatters: Formatters;
  characterImageUris: Record<Mood, string>;
}

function buildActiveState(input: SessionActivityInput): SessionActivityState {
  const { interval, now, timeZone, formatters, characterImageUris } = input;
  const plannedMs = interval.plannedMin * MS_PER_MINUTE;
  if (interval.status === 'paused') {
    const remainingMs = getRemainingMs(interval, now);
    return {
      title: i18n.t('widgets.liveActivity.paused.title'),
      detail: i18n.t('widgets.liveActivity.paused.detail'),
      symbolName: 'pause.fill',
      characterImageUri: characterImageUris[SESSION_MOODS.paused],
      color: BRAND_COLORS.highlight,
      time: {
        kind: 'fixed',
        text: formatCountdown(remainingMs),
        elapsedFraction: 1 - remainingMs / plannedMs,
      },
    };
  }
  const endAt = new Date(interval.endAt);
  return {
    title: i18n.t(`widgets.liveActivity.${interval.status}.title`),
    detail: i18n.t('widgets.liveActivity.running.detail', {
      endTime: formatters.formatTime(endAt, timeZone),
    }),
    symbolName: interval.status === 'break' ? 'cup.and.saucer.fill' : 'timer',
    characterImageUri: characterImageUris[SESSION_MOODS[interval.status]],
    color: DARK_PALETTE.primary,
    time: { kind: 'countdown', startMs: endAt.getTime() - plannedMs, endMs: endAt.getTime() },
  };
}

function buildFinishedState({
  interval,
  formatters,
  characterImageUris,
}: SessionActivityInput): SessionActivityState {
  const stateName = interval.status === 'break' ? 'breakOver' : 'finished';
  const minutes = formatters.formatCount(interval.plannedMin, 'minutes');
  return {
    title: i18n.t(`widgets.liveActivity.${stateName}.title`),
    detail: i18n.t(`widgets.liveActivity.${stateName}.detail`, { minutes }),
    symbolName: 'checkmark.circle.fill',
    characterImageUri: characterImageUris[SESSION_MOODS[stateName]],
    color: DARK_PALETTE.primary,
    time: { kind: 'fixed', text: i18n.t('widgets.liveActivity.finished.value'), elapsedFraction: 1 },
  };
}

export function buildSessionActivityProps(input: SessionActivityInput): SessionActivityProps {
  return {
    activeState: buildActiveState(input),
    finishedState: buildFinishedState(input),
    showsHours: input.interval.plannedMin >= 60,
    // Dark in both themes, like the Dynamic Island.
    colors: {
      background: BRAND_COLORS.deepTeal,
      title: DARK_PALETTE.text,
      detail: DARK_PALETTE.secondaryText,
    },
  };
}
