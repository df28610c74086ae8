import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

import { CHARACTER_IDS } from '@/domain/characters/characters';
import { canFillLine, fillLine, getLineId } from '@/domain/characters/lines';
import type { CharacterScript } from '@/domain/characters/script';
import { MAX_TITLE_LENGTH } from '@/domain/goals/title';

import { CHARACTER_SCRIPTS } from '../index';
import { type ListRule, MOMENT_RULES, SITUATION_RULES, TONE_RULES, TOP_LEVEL_RULES } from './lineRules';

const MAX_LINE_LENGTH = 90;
const MAX_SAMPLE_LENGTH = 48;
const LONGEST_VALUES = {
  goal: 'g'.repeat(MAX_TITLE_LENGTH),
  streak: '10000',
  days: '10000',
  focusedDays: '10000',
  time: '10:30 PM',
  rank: 'Three-Day Quitter',
};
const CLOCK_TIME_PATTERN = /\b\d{1,2}:\d{2}\b|\b\d{1,2} ?[ap]\.?m\b|o’clock|\b(noon|midnight)\b/i;
const WEEKDAY_PATTERN = /\b(mon|tues|wednes|thurs|fri|satur|sun)days?\b|\bweekends?\b/i;

const profanityMatcher = new RegExpMatcher({ ...englishDataset.build(), ...englishRecommendedTransformers });

function attachRules<Name extends string>(
  prefix: string,
  rules: Record<Name, ListRule>,
  linesByName: Record<NoInfer<Name>, readonly string[]>,
) {
  return (Object.keys(rules) as Name[]).map((name) => ({
    path: `${prefix}${name}`,
    lines: linesByName[name],
    ...rules[name],
  }));
}

function getLists(script: CharacterScript) {
  return [
    ...attachRules('nudges.', TONE_RULES, script.nudges),
    ...attachRules('situations.', SITUATION_RULES, script.situations),
    ...attachRules('moments.', MOMENT_RULES, script.moments),
    ...attachRules('', TOP_LEVEL_RULES, { ...script, sample: [script.sample] }),
  ];
}

function getAllLines(script: CharacterScript) {
  return getLists(script).flatMap(({ lines }) => lines);
}

function findDuplicates(values: string[]) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

/** A contraction counts as its first word ("You’re" is "you"), and a placeholder as its name. */
function getOpeningWord(line: string) {
  return line.toLowerCase().match(/\p{L}+/u)?.[0];
}

test('no text occurs twice across all characters', () => {
  const lines = Object.values(CHARACTER_SCRIPTS).flatMap(getAllLines);

  expect(findDuplicates(lines)).toEqual([]);
});

test('no two texts have the same line id', () => {
  const texts = new Set(Object.values(CHARACTER_SCRIPTS).flatMap(getAllLines));

  expect(findDuplicates([...texts].map(getLineId))).toEqual([]);
});

describe.each(CHARACTER_IDS)('the %s script', (characterId) => {
  const script = CHARACTER_SCRIPTS[characterId];
  const lists = getLists(script);
  const allLines = getAllLines(script);
  const nudgeLines = [...Object.values(script.nudges), ...Object.values(script.situations)].flat();
  const notificationLines = [
    ...nudgeLines,
    ...script.finalNudges,
    ...script.completionAlerts,
    ...script.breakAlerts,
  ];

  test('has the minimum line count in every list', () => {
    const shortLists = lists.filter(({ lines, minCount }) => lines.length < minCount);

    expect(shortLists.map(({ path }) => path)).toEqual([]);
  });

  test('has the required placeholders of a list in each of its lines', () => {
    const invalidLines = lists.flatMap(({ lines, required = [] }) =>
      lines.filter((line) => required.some((name) => !line.includes(`{{${name}}}`))),
    );

    expect(invalidLines).toEqual([]);
  });

  test('uses only the placeholders that a list allows', () => {
    const invalidLines = lists.flatMap(({ lines, required = [], optional = [] }) => {
      const values = Object.fromEntries(
        [...required, ...optional].map((name) => [name, LONGEST_VALUES[name]]),
      );
      return lines.filter((line) => !canFillLine(line, values));
    });

    expect(invalidLines).toEqual([]);
  });

  test.each(['running', 'paused', 'completion'] as const)(
    'has at least 4 %s lines that need no goal',
    (moment) => {
      const goalFreeLines = script.moments[moment].filter((line) => canFillLine(line, {}));

      expect(goalFreeLines.length).toBeGreaterThanOrEqual(4);
    },
  );

  test(`keeps every line within ${MAX_LINE_LENGTH} characters with the longest values filled in`, () => {
    expect(allLines.filter((line) => fillLine(line, LONGEST_VALUES).length > MAX_LINE_LENGTH)).toEqual([]);
  });

  test(`keeps the sample within ${MAX_SAMPLE_LENGTH} characters`, () => {
    expect(script.sample.length).toBeLessThanOrEqual(MAX_SAMPLE_LENGTH);
  });

  test('contains no profanity', () => {
    expect(allLines.filter((line) => profanityMatcher.hasMatch(line))).toEqual([]);
  });

  test('puts no indefinite article before a placeholder', () => {
    expect(allLines.filter((line) => /\ban? “?\{\{/i.test(line))).toEqual([]);
  });

  test('says "streak" in every streakEnding line', () => {
    const texts = script.situations.streakEnding.map((line) => fillLine(line, LONGEST_VALUES));

    expect(texts.filter((text) => !/streak/i.test(text))).toEqual([]);
  });

  test('says "rank" or "promotion" in every rankNear line', () => {
    const texts = script.situations.rankNear.map((line) => fillLine(line, LONGEST_VALUES));

    expect(texts.filter((text) => !/rank|promotion/i.test(text))).toEqual([]);
  });

  test('never names the goal in a notification', () => {
    expect(notificationLines.filter((line) => line.includes('{{goal}}'))).toEqual([]);
  });

  test('states no clock time in a notification', () => {
    expect(notificationLines.filter((line) => CLOCK_TIME_PATTERN.test(line))).toEqual([]);
  });

  test('states no weekday in a notification', () => {
    expect(notificationLines.filter((line) => WEEKDAY_PATTERN.test(line))).toEqual([]);
  });

  test('opens at most a fifth of the nudges with the same word', () => {
    const openingWords = nudgeLines.map(getOpeningWord);
    const shares = [...new Set(openingWords)].map((word) => ({
      word,
      share: openingWords.filter((openingWord) => openingWord === word).length / nudgeLines.length,
    }));

    expect(shares.filter(({ share }) => share > 1 / 5)).toEqual([]);
  });
});
