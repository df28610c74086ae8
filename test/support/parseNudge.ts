import type { CharacterId } from '@/domain/characters/characters';
import type { LineValues } from '@/domain/characters/lines';
import { CHARACTER_SCRIPTS } from '@/locales/characters';

interface ParsedNudge {
  /** A tone, a situation, or `final`. */
  listName: string;
  isSituational: boolean;
  /** The line with its placeholders. */
  text: string;
  values: LineValues;
}

function buildLinePattern(text: string): RegExp {
  const escapedText = text.replace(/[.*+?^$()|[\]\\]/g, '\\$&');
  return new RegExp(`^${escapedText.replace(/\{\{\w+\}\}/g, '([^{}]+?)')}$`);
}

const LINES = Object.entries(CHARACTER_SCRIPTS).flatMap(
  ([characterId, { nudges, situations, finalNudges }]) =>
    Object.entries({ ...nudges, ...situations, final: finalNudges }).flatMap(([listName, texts]) =>
      texts.map((text) => ({ characterId, listName, text, pattern: buildLinePattern(text) })),
    ),
);

/** Returns the line that a nudge's `body` was made from, and the values that it states. */
export function parseNudge(body: string, characterId: CharacterId = 'default'): ParsedNudge {
  const line = LINES.find(
    (candidate) => candidate.characterId === characterId && candidate.pattern.test(body),
  );
  if (line === undefined) throw new Error(`body must be a filled line of ${characterId}; received "${body}"`);
  const { listName, text, pattern } = line;
  const [, ...captures] = pattern.exec(body)!;
  const entries = Array.from(text.matchAll(/\{\{(\w+)\}\}/g), ([, name], index) => [name, captures[index]]);
  const isSituational = listName in CHARACTER_SCRIPTS[characterId].situations;
  return { listName, isSituational, text, values: Object.fromEntries(entries) };
}
