import { buildWidgetTimeline, type WidgetTimeline } from '@/domain/progress/widgetTimeline';
import { INITIAL_USER_DATA, type UserData } from '@/domain/userData';
import type { Clock } from '@/services/clock/clock';
import type { KeyValueStorage } from '@/services/storage/keyValueStorage';
import { addStorageTimeouts } from '@/services/timeouts';

import { isErasePending } from './persistence/erase';
import { readUserData } from './persistence/readUserData';
import { GOALS_RECORD, NUDGES_RECORD, STATISTICS_RECORD } from './persistence/recordDefinitions';

/** Widgets show nothing of goals or nudges, and the read rebuilds corrupt statistics from the sessions. */
const OPTIONAL_RECORD_KEYS = [GOALS_RECORD.key, NUDGES_RECORD.key, STATISTICS_RECORD.key];

async function readWidgetData(storage: KeyValueStorage): Promise<UserData> {
  if (await isErasePending(storage)) return INITIAL_USER_DATA;
  const { userData, corruptRecords } = await readUserData(storage);
  const requiredRecord = corruptRecords.find(({ key }) => !OPTIONAL_RECORD_KEYS.includes(key));
  if (requiredRecord !== undefined) throw new Error(`The record with key ${requiredRecord.key} is corrupt`);
  return userData;
}

/**
 * Builds the timeline from storage, for Android's headless widget task. It only reads, because the app's store
 * may be writing at the same time. Rejects if a record that widgets depend on is unreadable.
 */
export async function readWidgetTimeline(storage: KeyValueStorage, clock: Clock): Promise<WidgetTimeline> {
  const userData = await readWidgetData(addStorageTimeouts(storage));
  return buildWidgetTimeline(userData, clock.getNow(), clock.getTimeZone());
}
