import { jsonrepair } from 'jsonrepair';

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function salvageJson(text: string): unknown {
  try {
    return JSON.parse(jsonrepair(text));
  } catch {
    return null;
  }
}

/** Parses `text`, or as much of it as is readable. `json` is null if nothing is. */
export function parseJson(text: string): { json: unknown; isIntact: boolean } {
  try {
    return { json: JSON.parse(text), isIntact: true };
  } catch {
    return { json: salvageJson(text), isIntact: false };
  }
}
