import * as v from 'valibot';

import type { KeyValueStorage } from '@/services/storage/keyValueStorage';

import { isObject, parseJson } from './json';
import { FORMAT_VERSION, migrateFields } from './migrations';
import type { RecordDefinition, RecordName } from './recordDefinitions';
import { repairValue } from './repair';

const versionSchema = v.object({ formatVersion: v.pipe(v.number(), v.integer(), v.minValue(1)) });
const envelopeSchema = v.object({ data: v.custom<Record<string, unknown>>(isObject) });

export class NewerFormatError extends Error {
  constructor(key: string, formatVersion: number) {
    super(`formatVersion of ${key} must be at most ${FORMAT_VERSION}; received ${formatVersion}`);
  }
}

/** A stored value that failed validation. */
export interface CorruptRecord {
  name: RecordName;
  key: string;
  rawValue: string;
  /** True when no part of the value was usable. */
  isUnreadable: boolean;
}

export interface ReadResult<Data> {
  data: Data;
  corruptRecord: CorruptRecord | null;
}

function repairData<Data>(fields: unknown, { schema, defaultData }: RecordDefinition<Data>): Data {
  function repairOnce(value: unknown): unknown {
    const invalidPaths =
      v
        .safeParse(schema, value)
        .issues?.map((issue) => issue.path?.map(({ key }) => key as PropertyKey) ?? []) ?? [];
    return repairValue(value, defaultData, invalidPaths);
  }
  // A rule that spans several fields is checked only once each of them is valid.
  return v.parse(schema, repairOnce(repairOnce(fields)));
}

/** Returns the valid part of the record, in the current format. Rejects when storage fails or the format is newer. */
export async function readRecord<Data>(
  storage: KeyValueStorage,
  definition: RecordDefinition<Data>,
): Promise<ReadResult<Data>> {
  const { name, key, schema, defaultData } = definition;
  const rawValue = await storage.getItem(key);
  if (rawValue === null) return { data: defaultData, corruptRecord: null };

  const unreadableResult = { data: defaultData, corruptRecord: { name, key, rawValue, isUnreadable: true } };
  const { json, isIntact } = parseJson(rawValue);
  if (!v.is(versionSchema, json)) return unreadableResult;
  const { formatVersion } = json;
  if (formatVersion > FORMAT_VERSION) throw new NewerFormatError(key, formatVersion);
  if (!v.is(envelopeSchema, json)) return unreadableResult;

  const fields = migrateFields(name, json.data, formatVersion);
  const result = v.safeParse(schema, fields);
  if (result.success && isIntact) return { data: result.output, corruptRecord: null };
  return {
    data: repairData(fields, definition),
    corruptRecord: { name, key, rawValue, isUnreadable: false },
  };
}

export function writeRecord<Data>(
  storage: KeyValueStorage,
  { key }: RecordDefinition<Data>,
  data: Data,
): Promise<void> {
  return storage.setItem(key, JSON.stringify({ formatVersion: FORMAT_VERSION, data }));
}
