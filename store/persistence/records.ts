import * as z from 'zod/mini';

import type { KeyValueStorage } from '@/services/storage/keyValueStorage';

import type { RecordDefinition } from './recordDefinitions';

export const FORMAT_VERSION = 1;

const versionSchema = z.object({ formatVersion: z.int().check(z.minimum(1)) });
const envelopeSchema = z.object({ data: z.record(z.string(), z.unknown()) });

export class NewerFormatError extends Error {
  constructor(key: string, formatVersion: number) {
    super(`formatVersion of ${key} must be at most ${FORMAT_VERSION}; received ${formatVersion}`);
  }
}

/** A stored value that failed validation. */
export interface CorruptRecord {
  key: string;
  rawValue: string;
  /** True when no part of the value was usable. */
  isUnreadable: boolean;
}

export interface ReadResult<Data> {
  data: Data;
  corruptRecord: CorruptRecord | null;
}

function parseJson(rawValue: string): unknown {
  try {
    return JSON.parse(rawValue);
  } catch {
    return null;
  }
}

/** Drops each invalid list item, and resets each other invalid field to its default. */
function repairFields(
  fields: Record<string, unknown>,
  issues: readonly z.core.$ZodIssue[],
  defaultData: object,
): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(defaultData).map(([name, defaultValue]) => {
      const value = fields[name];
      const fieldIssues = issues.filter((issue) => issue.path[0] === name);
      if (fieldIssues.length === 0) return [name, value];
      if (!Array.isArray(value) || !Array.isArray(defaultValue)) return [name, defaultValue];
      return [
        name,
        value.filter((_, itemIndex) => fieldIssues.every((issue) => issue.path[1] !== itemIndex)),
      ];
    }),
  );
}

/** Returns the valid part of the record. Rejects when storage fails or the format is newer. */
export async function readRecord<Data extends object>(
  storage: KeyValueStorage,
  { key, schema, defaultData }: RecordDefinition<Data>,
): Promise<ReadResult<Data>> {
  const rawValue = await storage.getItem(key);
  if (rawValue === null) return { data: defaultData, corruptRecord: null };

  const unreadableResult = { data: defaultData, corruptRecord: { key, rawValue, isUnreadable: true } };
  const json = parseJson(rawValue);
  const formatVersion = versionSchema.safeParse(json).data?.formatVersion;
  if (formatVersion === undefined) return unreadableResult;
  if (formatVersion > FORMAT_VERSION) throw new NewerFormatError(key, formatVersion);
  const fields = envelopeSchema.safeParse(json).data?.data;
  if (fields === undefined) return unreadableResult;

  const result = schema.safeParse(fields);
  if (result.success) return { data: result.data, corruptRecord: null };
  const repairedFields = repairFields(fields, result.error.issues, defaultData);
  // A rule that spans several fields is checked only once each of them is valid.
  const remainingIssues = schema.safeParse(repairedFields).error?.issues ?? [];
  const data = schema.parse(repairFields(repairedFields, remainingIssues, defaultData));
  return { data, corruptRecord: { key, rawValue, isUnreadable: false } };
}

export function writeRecord<Data>(
  storage: KeyValueStorage,
  { key }: RecordDefinition<Data>,
  data: Data,
): Promise<void> {
  return storage.setItem(key, JSON.stringify({ formatVersion: FORMAT_VERSION, data }));
}
