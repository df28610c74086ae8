import * as v from '@badrap/valita';

import { CHARACTER_IDS } from '@/domain/characters/characters';
import { GOAL_COLOR_COUNT, type GoalList } from '@/domain/goals/goals';
import { findWindowError, type NudgeWindow } from '@/domain/nudges/nudgeWindow';
import { TOP_RANK_INDEX } from '@/domain/progress/rank';
import type { DayStats, Statistics } from '@/domain/progress/statistics';
import { type FinishedSession, isValidDuration } from '@/domain/sessions/session';
import { APPEARANCES, FREQUENCIES, type Settings } from '@/domain/settings';
import { DAYS_PER_WEEK, type LocalMonth } from '@/domain/time/localDate';
import { TIME_OF_DAY_PATTERN } from '@/domain/time/timeOfDay';
import { DAY_START_HOURS } from '@/domain/time/userDate';
import { type FocusData, INITIAL_USER_DATA, selectFocusData, type UserData } from '@/domain/userData';
import { createEnumSchema } from '@/services/enumSchema';

import { isObject } from './json';

export const KEY_PREFIX = 'ahem:';
export const SESSIONS_KEY_PREFIX = `${KEY_PREFIX}sessions:`;

export type RecordName = 'settings' | 'goals' | 'focus' | 'statistics' | 'nudges' | 'sessions';

/** One storage key and the shape of its value. docs/storage.md describes the format. */
export interface RecordDefinition<Data> {
  name: RecordName;
  key: string;
  schema: v.Type<Data>;
  /** Returns the fields that are valid alone and not together. A repair resets them all. */
  listConflictingFields?(data: Data): string[];
  /** The value of a missing key, and the source of replacements for invalid fields. */
  defaultData: Data;
}

const LOCAL_DATE_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

/** Every month has the days up to the 28th, so only a later one needs the calendar. */
function isLocalDate(text: string): boolean {
  return LOCAL_DATE_PATTERN.test(text) && (text.slice(8) <= '28' || isInstant(`${text}T00:00:00.000Z`));
}

/** `toJSON` returns null for an invalid date. */
function isInstant(text: string): boolean {
  return new Date(text).toJSON() === text;
}

function isCount(value: unknown): boolean {
  return Number.isSafeInteger(value) && Number(value) >= 0;
}

const countSchema = v.number().assert(isCount);
const instantSchema = v.string().assert(isInstant);
const localDateSchema = v.string().assert(isLocalDate);
const timeOfDaySchema = v.string().assert((text) => TIME_OF_DAY_PATTERN.test(text));
const durationSchema = v.number().assert(isValidDuration);
const rankIndexSchema = countSchema.assert((rankIndex) => rankIndex <= TOP_RANK_INDEX);

const sessionFields = {
  id: v.string(),
  goalId: v.string(),
  plannedMin: durationSchema,
  startedAt: instantSchema,
  endAt: instantSchema,
  pausedTotalMs: countSchema,
  creditedMin: countSchema,
};

const activeSessionSchema = v.union(
  v.object({ ...sessionFields, status: v.literal('running'), pausedAt: v.null(), localDate: v.null() }),
  v.object({ ...sessionFields, status: v.literal('paused'), pausedAt: instantSchema, localDate: v.null() }),
);

const breakSchema = v.object({
  id: v.string(),
  status: v.literal('break'),
  plannedMin: durationSchema,
  startedAt: instantSchema,
  endAt: instantSchema,
});

const finishedSessionSchema = v.object({
  ...sessionFields,
  status: createEnumSchema(['completed', 'abandoned']),
  pausedAt: v.null(),
  localDate: localDateSchema,
});

function isValidWindow(window: NudgeWindow): boolean {
  return findWindowError(window) === null;
}

const secondWindowSchema = v
  .object({
    weekdays: v.array(countSchema.assert((weekday) => weekday < DAYS_PER_WEEK)),
    windowStart: timeOfDaySchema,
    windowEnd: timeOfDaySchema,
  })
  .check(isValidWindow);

const commitmentFields = { dueAt: instantSchema, date: localDateSchema };

export const SETTINGS_RECORD: RecordDefinition<Settings> = {
  name: 'settings',
  key: `${KEY_PREFIX}settings`,
  defaultData: INITIAL_USER_DATA.settings,
  schema: v.object({
    characterId: createEnumSchema(CHARACTER_IDS),
    frequency: createEnumSchema(FREQUENCIES),
    windowStart: timeOfDaySchema,
    windowEnd: timeOfDaySchema,
    secondWindow: secondWindowSchema.nullable(),
    muteEndDate: localDateSchema.nullable(),
    sound: v.boolean(),
    keepScreenOn: v.boolean(),
    appearance: createEnumSchema(APPEARANCES),
    dayStartHour: createEnumSchema(DAY_START_HOURS),
    onboarded: v.boolean(),
    onboardedAt: instantSchema.nullable(),
    nudgeSeed: v.string(),
  }),
  listConflictingFields: (settings) => (isValidWindow(settings) ? [] : ['windowStart', 'windowEnd']),
};

export const GOALS_RECORD: RecordDefinition<GoalList> = {
  name: 'goals',
  key: `${KEY_PREFIX}goals`,
  defaultData: INITIAL_USER_DATA.goalList,
  schema: v.object({
    goals: v.array(
      v.object({
        id: v.string(),
        title: v.string(),
        createdAt: instantSchema.nullable(),
        colorIndex: countSchema.assert((colorIndex) => colorIndex < GOAL_COLOR_COUNT),
        archived: v.boolean(),
        deleted: v.boolean(),
      }),
    ),
    selectedGoalId: v.string().nullable(),
  }),
};

export const FOCUS_RECORD: RecordDefinition<FocusData> = {
  name: 'focus',
  key: `${KEY_PREFIX}focus`,
  defaultData: selectFocusData(INITIAL_USER_DATA),
  schema: v.object({
    timer: v.object({
      activeSession: activeSessionSchema.nullable(),
      activeBreak: breakSchema.nullable(),
      endDate: localDateSchema.nullable(),
      lastSeenAt: instantSchema.nullable(),
      pendingCompletion: finishedSessionSchema.nullable(),
      lastPlannedMinutes: durationSchema,
    }),
    journal: v.array(finishedSessionSchema),
    progress: v.object({
      bestStreak: countSchema,
      bestStreakDate: localDateSchema.nullable(),
      rankIndex: rankIndexSchema,
      celebratedRankIndex: rankIndexSchema,
      lastCompletedAt: instantSchema.nullable(),
      lastAbandonedDate: localDateSchema.nullable(),
    }),
    commitments: v.object({
      pending: v.object({ ...commitmentFields, madeAt: instantSchema }).nullable(),
      outcomes: v.array(v.object({ ...commitmentFields, isKept: v.boolean() })),
    }),
    handledResponseIds: v.array(v.string()),
  }),
};

export interface StoredStatistics extends Statistics {
  /** The journal's sessions at the time of the write. A launch credits the others. */
  creditedJournalIds?: readonly string[];
}

function isDayStat(value: unknown): boolean {
  return isObject(value) && isCount(value.minutes) && isCount(value.sessions);
}

/** Launch waits for this check of every focused date, and a schema for each takes several times as long. */
function isDayStats(value: unknown): boolean {
  return (
    isObject(value) &&
    Object.entries(value).every(([date, dayStat]) => isLocalDate(date) && isDayStat(dayStat))
  );
}

export const STATISTICS_RECORD: RecordDefinition<StoredStatistics> = {
  name: 'statistics',
  key: `${KEY_PREFIX}statistics`,
  defaultData: INITIAL_USER_DATA.statistics,
  schema: v.object({
    dayStats: v.unknown().assert<DayStats>(isDayStats),
    minutesByGoalId: v.record(countSchema),
    lastDateByGoalId: v.record(localDateSchema.nullable()),
    creditedJournalIds: v.array(v.string()).optional(),
  }),
};

export const NUDGES_RECORD: RecordDefinition<Pick<UserData, 'scheduledNudges' | 'shownLineIds'>> = {
  name: 'nudges',
  key: `${KEY_PREFIX}nudges`,
  defaultData: {
    scheduledNudges: INITIAL_USER_DATA.scheduledNudges,
    shownLineIds: INITIAL_USER_DATA.shownLineIds,
  },
  schema: v.object({
    shownLineIds: v.array(v.string()),
    scheduledNudges: v.array(
      v.object({
        notificationId: v.string(),
        fireAt: instantSchema,
        lineId: v.string(),
        date: localDateSchema,
      }),
    ),
  }),
};

const monthSchema = v.object({ sessions: v.array(finishedSessionSchema) });

export function getMonthRecord(month: LocalMonth): RecordDefinition<{ sessions: FinishedSession[] }> {
  return {
    name: 'sessions',
    key: `${SESSIONS_KEY_PREFIX}${month}`,
    defaultData: { sessions: [] },
    schema: monthSchema,
  };
}
