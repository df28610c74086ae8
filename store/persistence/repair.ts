import { isObject } from './json';

export type Path = readonly PropertyKey[];

/** Replacements for the fields without which a goal or a session is still usable. */
const ITEM_FIELD_DEFAULTS: Record<PropertyKey, unknown> = {
  createdAt: null,
  colorIndex: 0,
  archived: false,
  deleted: false,
  goalId: '',
  pausedAt: null,
  pausedTotalMs: 0,
};

function listChildPaths(paths: readonly Path[], key: PropertyKey): Path[] {
  return paths.filter((path) => path[0] === key).map((path) => path.slice(1));
}

/** Returns null if an invalid field has no replacement. */
function repairItem(item: unknown, invalidPaths: readonly Path[]): unknown {
  if (invalidPaths.length === 0) return item;
  const fieldNames = invalidPaths.map(([fieldName = '']) => fieldName);
  if (!isObject(item) || !fieldNames.every((name) => name in ITEM_FIELD_DEFAULTS)) return null;
  return { ...item, ...Object.fromEntries(fieldNames.map((name) => [name, ITEM_FIELD_DEFAULTS[name]])) };
}

/** Resets what is at `invalidPaths` to its part of `defaultValue`, and drops the list items that it cannot repair. */
export function repairValue(value: unknown, defaultValue: unknown, invalidPaths: readonly Path[]): unknown {
  if (invalidPaths.length === 0) return value;
  if (Array.isArray(value) && Array.isArray(defaultValue)) {
    return value
      .map((item, itemIndex) => repairItem(item, listChildPaths(invalidPaths, itemIndex)))
      .filter((item) => item !== null);
  }
  if (!isObject(value) || !isObject(defaultValue)) return defaultValue;
  return Object.fromEntries(
    Object.keys(defaultValue).map((name) => [
      name,
      repairValue(value[name], defaultValue[name], listChildPaths(invalidPaths, name)),
    ]),
  );
}
