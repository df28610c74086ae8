import * as z from 'zod/mini';

import { CHARACTER_IDS } from '@/domain/characters/characters';
import type { GoalList } from '@/domain/goals/goals';
import { findWindowError, type NudgeWindow } from '@/domain/nudges/nudgeWindow';
import { TOP_RANK_INDEX } from '@/domain/progress/rank';
import type { DayStats, Statistics } from '@/domain/progress/statistics';
import { type FinishedSession, isValidDuration } from '@/domain/sessions/session';
import { APPEARANCES, FREQUENCIES, type Settings } from '@/domain/settings';
import { DAYS_PER_WEEK, type LocalMonth } from '@/domain/time/localDate';
import { TIME_OF_DAY_PATTERN } from '@/domain/time/timeOfDay';
import { DAY_START_HOURS } from '@/domain/time/userDate';
import { type FocusData, INITIAL_USER_DATA, selectFocusData, type UserData } from '@/domain/userData';

export const KEY_PREFIX = 'ahem:';
export const SESSIONS_KEY_PREFIX = `${KEY_PREFIX}sessions:`;

export type RecordName = 'settings' | 'goals' | 'focus' | 'statistics' | 'nudges' | 'sessions';

/** One storage key and the shape of its value. docs/storage.md describes the format. */
export interface RecordDefinition<Data> {
  name: RecordName;
  key: string;
  schema: z.ZodMiniType<Data>;
  /** The value of a missing key, and the source of replacements for invalid fields. */
  defaultData: Data;
}

const countSchema = z.int().check(z.minimum(0));
const instantSchema = z.iso.datetime();
const localDateSchema = z.iso.date();
const timeOfDaySchema = z.string().check(z.regex(TIME_OF_DAY_PATTERN));
const durationSchema = z.number().check(z.refine(isValidDuration));
const rankIndexSchema = countSchema.check(z.maximum(TOP_RANK_INDEX));

const sessionFields = {
  id: z.string(),
  goalId: z.string(),
  plannedMin: durationSchema,
  startedAt: instantSchema,
  endAt: instantSchema,
  pausedTotalMs: countSchema,
  creditedMin: countSchema,
};

const activeSessionSchema = z.union([
  z.object({ ...sessionFields, status: z.literal('running'), pausedAt: z.null(), localDate: z.null() }),
  z.object({ ...sessionFields, status: z.literal('paused'), pausedAt: instantSchema, localDate: z.null() }),
]);

const breakSchema = z.object({
  id: z.string(),
  status: z.literal('break'),
  plannedMin: durationSchema,
  startedAt: instantSchema,
  endAt: instantSchema,
});

const finishedSessionSchema = z.object({
  ...sessionFields,
  status: z.enum(['completed', 'abandoned']),
  pausedAt: z.null(),
  localDate: localDateSchema,
});

function isValidWindow(window: NudgeWindow): boolean {
  return findWindowError(window) === null;
}

const secondWindowSchema = z
  .object({
    weekdays: z.array(countSchema.check(z.maximum(DAYS_PER_WEEK - 1))),
    windowStart: timeOfDaySchema,
    windowEnd: timeOfDaySchema,
  })
  .check(z.refine(isValidWindow));

const commitmentFields = { dueAt: instantSchema, date: localDateSchema };

export const SETTINGS_RECORD: RecordDefinition<Settings> = {
  name: 'settings',
  key: `${KEY_PREFIX}settings`,
  defaultData: INITIAL_USER_DATA.settings,
  schema: z
    .object({
      characterId: z.enum(CHARACTER_IDS),
      frequency: z.literal(FREQUENCIES),
      windowStart: timeOfDaySchema,
      windowEnd: timeOfDaySchema,
      secondWindow: z.nullable(secondWindowSchema),
      muteEndDate: z.nullable(localDateSchema),
      sound: z.boolean(),
      keepScreenOn: z.boolean(),
      appearance: z.enum(APPEARANCES),
      dayStartHour: z.literal(DAY_START_HOURS),
      onboarded: z.boolean(),
      onboardedAt: z.nullable(instantSchema),
      nudgeSeed: z.string(),
    })
    // A repair resets the fields that the issues name, and a window is valid only as a pair.
    .check(
      z.refine(isValidWindow, { path: ['windowStart'] }),
      z.refine(isValidWindow, { path: ['windowEnd'] }),
    ),
};

export const GOALS_RECORD: RecordDefinition<GoalList> = {
  name: 'goals',
  key: `${KEY_PREFIX}goals`,
  defaultData: INITIAL_USER_DATA.goalList,
  schema: z.object({
    goals: z.array(
      z.object({
        id: z.string(),
        title: z.string(),
        createdAt: z.nullable(instantSchema),
        archived: z.boolean(),
        deleted: z.boolean(),
      }),
    ),
    selectedGoalId: z.nullable(z.string()),
  }),
};

export const FOCUS_RECORD: RecordDefinition<FocusData> = {
  name: 'focus',
  key: `${KEY_PREFIX}focus`,
  defaultData: selectFocusData(INITIAL_USER_DATA),
  schema: z.object({
    timer: z.object({
      activeSession: z.nullable(activeSessionSchema),
      activeBreak: z.nullable(breakSchema),
      endDate: z.nullable(localDateSchema),
      lastSeenAt: z.nullable(instantSchema),
      pendingCompletion: z.nullable(finishedSessionSchema),
      lastPlannedMinutes: durationSchema,
    }),
    journal: z.array(finishedSessionSchema),
    progress: z.object({
      bestStreak: countSchema,
      bestStreakDate: z.nullable(localDateSchema),
      rankIndex: rankIndexSchema,
      celebratedRankIndex: rankIndexSchema,
      lastCompletedAt: z.nullable(instantSchema),
      lastAbandonedDate: z.nullable(localDateSchema),
    }),
    commitments: z.object({
      pending: z.nullable(z.object(commitmentFields)),
      outcomes: z.array(z.object({ ...commitmentFields, isKept: z.boolean() })),
    }),
    handledResponseIds: z.array(z.string()),
  }),
};

export interface StoredStatistics extends Statistics {
  /** The journal's sessions at the time of the write. A launch credits the others. */
  creditedJournalIds?: readonly string[];
}

function isCount(value: unknown): boolean {
  return Number.isSafeInteger(value) && Number(value) >= 0;
}

/** Launch waits for this check of every focused date, and `z.record` takes several times as long. */
function isDayStats(value: unknown): boolean {
  return (
    typeof value === 'object' &&
    value !== null &&
    !Array.isArray(value) &&
    Object.entries(value).every(
      ([date, dayStat]) =>
        z.regexes.date.test(date) && isCount(dayStat?.minutes) && isCount(dayStat?.sessions),
    )
  );
}

export const STATISTICS_RECORD: RecordDefinition<StoredStatistics> = {
  name: 'statistics',
  key: `${KEY_PREFIX}statistics`,
  defaultData: INITIAL_USER_DATA.statistics,
  schema: z.object({
    dayStats: z.custom<DayStats>(isDayStats),
    minutesByGoalId: z.record(z.string(), countSchema),
    creditedJournalIds: z.optional(z.array(z.string())),
  }),
};

export const NUDGES_RECORD: RecordDefinition<Pick<UserData, 'scheduledNudges' | 'shownLineIds'>> = {
  name: 'nudges',
  key: `${KEY_PREFIX}nudges`,
  defaultData: {
    scheduledNudges: INITIAL_USER_DATA.scheduledNudges,
    shownLineIds: INITIAL_USER_DATA.shownLineIds,
  },
  schema: z.object({
    shownLineIds: z.array(z.string()),
    scheduledNudges: z.array(
      z.object({
        notificationId: z.string(),
        fireAt: instantSchema,
        lineId: z.string(),
        date: localDateSchema,
      }),
    ),
  }),
};

const monthSchema = z.object({ sessions: z.array(finishedSessionSchema) });

export function getMonthRecord(month: LocalMonth): RecordDefinition<{ sessions: FinishedSession[] }> {
  return {
    name: 'sessions',
    key: `${SESSIONS_KEY_PREFIX}${month}`,
    defaultData: { sessions: [] },
    schema: monthSchema,
  };
}
