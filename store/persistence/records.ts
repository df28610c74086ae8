import * as v from '@badrap/valita';

import type { KeyValueStorage } from '@/services/storage/keyValueStorage';

import { isObject, parseJson } from './json';
import { FORMAT_VERSION, migrateFields } from './migrations';
import type { RecordDefinition, RecordName } from './recordDefinitions';
import { type Path, repairValue } from './repair';

const envelopeSchema = v.object({
  formatVersion: v.number().assert((version) => Number.isInteger(version) && version >= 1),
  data: v.unknown().optional(),
});

/** A field that no schema names is dropped, and is no error. */
const PARSE_OPTIONS = { mode: 'strip' } as const;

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

type ValidationResult<Data> = { isValid: true; data: Data } | { isValid: false; invalidPaths: Path[] };

function validateFields<Data>(fields: unknown, definition: RecordDefinition<Data>): ValidationResult<Data> {
  const result = definition.schema.try(fields, PARSE_OPTIONS);
  if (!result.ok) return { isValid: false, invalidPaths: result.issues.map((issue) => issue.path) };
  const fieldNames = definition.listConflictingFields?.(result.value) ?? [];
  return fieldNames.length === 0
    ? { isValid: true, data: result.value }
    : { isValid: false, invalidPaths: fieldNames.map((name) => [name]) };
}

function repairData<Data>(fields: unknown, definition: RecordDefinition<Data>): Data {
  function repairOnce(value: unknown): unknown {
    const result = validateFields(value, definition);
    return result.isValid ? value : repairValue(value, definition.defaultData, result.invalidPaths);
  }
  // A rule that spans several fields is checked only once each of them is valid.
  return definition.schema.parse(repairOnce(repairOnce(fields)), PARSE_OPTIONS);
}

/** Returns the valid part of the record, in the current format. Rejects when storage fails or the format is newer. */
export async function readRecord<Data>(
  storage: KeyValueStorage,
  definition: RecordDefinition<Data>,
): Promise<ReadResult<Data>> {
  const { name, key, defaultData } = definition;
  const rawValue = await storage.getItem(key);
  if (rawValue === null) return { data: defaultData, corruptRecord: null };

  const unreadableResult = { data: defaultData, corruptRecord: { name, key, rawValue, isUnreadable: true } };
  const { json, isIntact } = parseJson(rawValue);
  const envelope = envelopeSchema.try(json, PARSE_OPTIONS);
  if (!envelope.ok) return unreadableResult;
  const { formatVersion, data } = envelope.value;
  if (formatVersion > FORMAT_VERSION) throw new NewerFormatError(key, formatVersion);
  if (!isObject(data)) return unreadableResult;

  const fields = migrateFields(name, data, formatVersion);
  const result = validateFields(fields, definition);
  if (result.isValid && isIntact) return { data: result.data, corruptRecord: null };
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
