import { computeHash } from '../hash';

/** The text for each placeholder, such as `{{goal}}`. */
export type LineValues = Partial<
  Record<'goal' | 'streak' | 'days' | 'focusedDays' | 'time' | 'rank', string | null>
>;

const PLACEHOLDER_PATTERN = /\{\{(\w+)\}\}/g;

/** Above the number of lines of one character. */
const MAX_SHOWN_LINE_COUNT = 500;

/** Depends only on `text`, so reordering or deleting other lines changes no id. */
export function getLineId(text: string): string {
  return computeHash(text).toString(36);
}

export function canFillLine(text: string, values: LineValues): boolean {
  return [...text.matchAll(PLACEHOLDER_PATTERN)].every(([, name]) => values[name as keyof LineValues]);
}

/** Inserts each value as it is, even one that looks like a placeholder. */
export function fillLine(text: string, values: LineValues): string {
  return text.replace(PLACEHOLDER_PATTERN, (_, name: keyof LineValues) => {
    const value = values[name];
    if (!value) throw new RangeError(`values must contain ${name} for the line "${text}"`);
    return value;
  });
}

/** `usedLineIds` is oldest first. Unused lines come before used ones, in an order that depends on `seed`. */
export function sortLinesByLastUse(
  texts: readonly string[],
  usedLineIds: readonly string[],
  seed: string,
): string[] {
  return texts
    .map((text) => {
      const lineId = getLineId(text);
      return { text, useIndex: usedLineIds.lastIndexOf(lineId), hash: computeHash(seed, lineId) };
    })
    .sort((first, second) => first.useIndex - second.useIndex || first.hash - second.hash)
    .map(({ text }) => text);
}

export function findLeastRecentLine(
  texts: readonly string[],
  usedLineIds: readonly string[],
  seed: string,
): string {
  const [text] = sortLinesByLastUse(texts, usedLineIds, seed);
  if (text === undefined) throw new RangeError('texts must contain at least one line');
  return text;
}

/** Returns `shownLineIds` with the id of `text` last. */
export function recordShownLine(shownLineIds: readonly string[], text: string): string[] {
  const lineId = getLineId(text);
  return [...shownLineIds.filter((id) => id !== lineId), lineId].slice(-MAX_SHOWN_LINE_COUNT);
}
