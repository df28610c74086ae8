import { createFormatters } from '@/locales/formatters';
import { LIGHT_PALETTE } from '@/theme/colors';

import { buildWidgetContent } from '../widgetContent';

export const TIME_ZONE = 'America/New_York';
export const FORMATTERS = createFormatters({ languageTag: 'en-US', firstWeekday: 0, uses24hourClock: true });

const PENDING_SNAPSHOT = {
  currentStreak: 5,
  todayDone: false,
  isStreakAtRisk: false,
  last35: [...Array(29).fill(0), 1, 2, 3, 4, 2, 0],
  updatedAt: '2027-02-10T19:00:00.000Z',
  onboarded: true,
  characterId: 'sister',
  runningSession: null,
};

export const SNAPSHOTS = {
  setup: { ...PENDING_SNAPSHOT, onboarded: false, currentStreak: 0, last35: Array(35).fill(0) },
  pending: PENDING_SNAPSHOT,
  atRisk: { ...PENDING_SNAPSHOT, isStreakAtRisk: true },
  running: {
    ...PENDING_SNAPSHOT,
    runningSession: { startedAt: '2027-02-10T19:00:00.000Z', endAt: '2027-02-10T19:25:00.000Z' },
  },
  done: {
    ...PENDING_SNAPSHOT,
    currentStreak: 6,
    todayDone: true,
    last35: [...PENDING_SNAPSHOT.last35.slice(0, -1), 2],
  },
};

/** The status, the text on the home screen, and the character's mood. */
export const HOME_SCREEN_CASES = [
  ['setup', ['Ahem.', 'Tap to set a goal'], 'nagging'],
  ['pending', ['5', 'Not yet today'], 'nagging'],
  ['running', ['5', 'Session\n14:00–14:25'], 'watching'],
  ['atRisk', ['5', 'Streak at risk'], 'alarmed'],
  ['done', ['6', 'Done today'], 'proud'],
];

export function buildContent(status, overrides = {}) {
  return buildWidgetContent({ ...SNAPSHOTS[status], ...overrides }, TIME_ZONE, FORMATTERS);
}

/** The status, and the flame's color in light mode. */
export const FLAME_CASES = [
  ['pending', LIGHT_PALETTE.mutedText],
  ['atRisk', LIGHT_PALETTE.mutedText],
  ['running', LIGHT_PALETTE.mutedText],
  ['done', LIGHT_PALETTE.accent],
];
