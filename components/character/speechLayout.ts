import { TEXT_STYLES } from '@/theme/typography';

/** Fredoka's mean advances, in em. */
const CHARACTER_WIDTH = 0.455;
const CAPITAL_EXTRA_WIDTH = 0.17;
/** What a row can lose to the word that wraps, in em. */
const WRAP_ALLOWANCE = 3;
/** The relative error of an estimated width. */
const WIDTH_TOLERANCE = 0.07;

type SpeechVariant = 'subheading' | 'smallHeading';

/** Estimates the width, in em, that `line` needs on one row and on two. The first frame needs no measuring pass. */
function estimateWidths(line: string): { oneRow: number; twoRows: number } {
  const capitalCount = line.match(/[A-Z]/g)?.length ?? 0;
  const width = line.length * CHARACTER_WIDTH + capitalCount * CAPITAL_EXTRA_WIDTH;
  return { oneRow: width * (1 + WIDTH_TOLERANCE), twoRows: width / 2 + WRAP_ALLOWANCE };
}

/** Returns the larger variant if `line` fits two rows of `maxWidth` in it. */
export function getSpeechVariant(line: string, maxWidth: number): SpeechVariant {
  const fitsTwoRows = estimateWidths(line).twoRows * TEXT_STYLES.subheading.fontSize <= maxWidth;
  return fitsTwoRows ? 'subheading' : 'smallHeading';
}

/** Returns a width, at most `maxWidth`, at which the rows of `line` are similar in length. */
export function getBalancedWidth(line: string, maxWidth: number, fontSize: number): number {
  const { oneRow, twoRows } = estimateWidths(line);
  return oneRow * fontSize <= maxWidth ? maxWidth : Math.min(Math.ceil(twoRows * fontSize), maxWidth);
}
