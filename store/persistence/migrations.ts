import format1LineIds from './format1LineIds.json';
import { isObject } from './json';
import type { RecordName } from './recordDefinitions';

type Fields = Record<string, unknown>;

/** Converts each kind of record to the next format. The fields are not validated yet, and may be corrupt. */
type Migration = Partial<Record<RecordName, (fields: Fields) => Fields>>;

/** Applies `mapItem` to each object of a list, and leaves anything else for validation to report. */
function mapItems(list: unknown, mapItem: (item: Fields) => Fields): unknown {
  if (!Array.isArray(list)) return list;
  return list.map((item) => (isObject(item) ? mapItem(item) : item));
}

/** A line id of format 1 is `CHARACTER-TONE-INDEX`. The table has the id of the text at each index. */
function convertLineId(lineId: unknown): unknown {
  const [characterId, tone, lineIndex] = String(lineId).split('-');
  const idsByList: Record<string, string> = format1LineIds;
  return idsByList[`${characterId}-${tone}`]?.split(' ')[Number(lineIndex)] ?? lineId;
}

const FORMAT_2_COLOR_COUNT = 8;

/** Gives the undeleted goals the colors in turn. */
function assignColorIndexes(goals: unknown): unknown {
  let undeletedCount = 0;
  return mapItems(goals, (goal) => {
    const colorIndex = undeletedCount % FORMAT_2_COLOR_COUNT;
    if (goal.deleted !== true) undeletedCount += 1;
    return { ...goal, colorIndex };
  });
}

const FORMAT_1_TO_2: Migration = {
  settings: (fields) => ({
    ...fields,
    secondWindow: null,
    muteEndDate: null,
    keepScreenOn: false,
    appearance: 'system',
    dayStartHour: 0,
    onboardedAt: null,
  }),
  goals: (fields) => ({ ...fields, goals: assignColorIndexes(fields.goals) }),
  statistics: (fields) => ({
    ...fields,
    // The dates are in the month records, which launch does not read.
    lastDateByGoalId: Object.fromEntries(
      Object.keys(fields.minutesByGoalId ?? {}).map((goalId) => [goalId, null]),
    ),
  }),
  focus: (fields) => ({
    timer: {
      activeSession: fields.activeSession,
      activeBreak: null,
      endDate: null,
      lastSeenAt: null,
      pendingCompletion: fields.pendingCompletion,
      lastPlannedMinutes: fields.lastPlannedMin,
    },
    journal: fields.journal,
    progress: {
      bestStreak: fields.bestStreak,
      bestStreakDate: null,
      rankIndex: fields.rankIndex,
      celebratedRankIndex: fields.celebratedRankIndex,
      lastCompletedAt: fields.lastCompletedAt,
      lastAbandonedDate: null,
    },
    commitments: { pending: null, outcomes: [] },
    handledResponseIds: fields.handledResponseIds,
  }),
  nudges: (fields) => ({
    shownLineIds: [],
    scheduledNudges: mapItems(fields.scheduledNudges, (nudge) => ({
      ...nudge,
      lineId: convertLineId(nudge.lineId),
    })),
  }),
};

/** In order, starting at format 1. A released migration never changes. */
const MIGRATIONS: readonly Migration[] = [FORMAT_1_TO_2];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

/** Converts the fields of one record from `formatVersion` to `FORMAT_VERSION`. */
export function migrateFields(name: RecordName, fields: Fields, formatVersion: number): Fields {
  return MIGRATIONS.slice(formatVersion - 1).reduce(
    (currentFields, migration) => migration[name]?.(currentFields) ?? currentFields,
    fields,
  );
}
