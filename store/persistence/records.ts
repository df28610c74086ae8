import * as z from 'zod/mini';

import type { KeyValueStorage } from '@/services/storage/keyValueStorage';

import { FORMAT_VERSION, migrateFields } from './migrations';
import type { RecordDefinition, RecordName } from './recordDefinitions';
import { parseJson, repairValue } from './repair';

const versionSchema = z.object({ formatVersion: z.int().check(z.minimum(1)) });
const envelopeSchema = z.object({ data: z.record(z.string(), z.unknown()) });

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
    const invalidPaths = schema.safeParse(value).error?.issues.map((issue) => issue.path) ?? [];
    return repairValue(value, defaultData, invalidPaths);
  }
  // A rule that spans several fields is checked only once each of them is valid.
  return schema.parse(repairOnce(repairOnce(fields)));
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
  const formatVersion = versionSchema.safeParse(json).data?.formatVersion;
  if (formatVersion === undefined) return unreadableResult;
  if (formatVersion > FORMAT_VERSION) throw new NewerFormatError(key, formatVersion);
  const storedFields = envelopeSchema.safeParse(json).data?.data;
  if (storedFields === undefined) return unreadableResult;

  const fields = migrateFields(name, storedFields, formatVersion);
  const result = schema.safeParse(fields);
  if (result.success && isIntact) return { data: result.data, corruptRecord: null };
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
