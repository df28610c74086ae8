import { countGraphemes } from 'unicode-segmenter/grapheme';

/** In grapheme clusters. */
export const MAX_TITLE_LENGTH = 40;

/** One cluster can hold any number of combining marks, and normalizing them takes quadratic time. */
const MAX_TITLE_CODE_UNITS = 1000;

/** Control characters, zero-width characters, fillers and the blank Braille pattern. */
const INVISIBLE_CHARACTER_PATTERN = /[\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/gu;

export type TitleResult =
  { status: 'valid'; title: string; length: number } | { status: 'empty' | 'tooLong'; length: number };

function collapseSpaces(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Returns a key that is equal for titles that differ only in case, spacing, quotes or invisible characters. */
export function getTitleKey(title: string): string {
  const spacedTitle = collapseSpaces(title.slice(0, MAX_TITLE_CODE_UNITS));
  return collapseSpaces(spacedTitle.replace(INVISIBLE_CHARACTER_PATTERN, ''))
    .normalize('NFKC')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .toLowerCase();
}

/** The rule for every field that takes a goal's title. */
export function parseTitle(input: string): TitleResult {
  const text = collapseSpaces(input);
  if (text.length > MAX_TITLE_CODE_UNITS) return { status: 'tooLong', length: text.length };
  if (getTitleKey(text) === '') return { status: 'empty', length: 0 };
  const title = text.normalize('NFC');
  const length = countGraphemes(title);
  return length > MAX_TITLE_LENGTH ? { status: 'tooLong', length } : { status: 'valid', title, length };
}
