import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

import { CHARACTER_IDS } from '@/domain/characters/characters';
import type { CharacterScript } from '@/domain/characters/script';

import { CHARACTER_SCRIPTS } from '../index';

const GOAL_PLACEHOLDER = '{{goal}}';
const MAX_LINE_LENGTH = 90;
const CLOCK_TIME_PATTERN = /\b\d{1,2}:\d{2}\b|\b\d{1,2} ?[ap]\.?m\b|o’clock|\b(noon|midnight)\b/i;
const WEEKDAY_PATTERN = /\b(mon|tues|wednes|thurs|fri|satur|sun)days?\b|\bweekends?\b/i;

const profanityMatcher = new RegExpMatcher({ ...englishDataset.build(), ...englishRecommendedTransformers });

function getNudgeLines(script: CharacterScript) {
  return [...Object.values(script.nudges).flat(), ...script.finalNudges];
}

function getNotificationLines(script: CharacterScript) {
  return [...getNudgeLines(script), ...script.completionAlerts];
}

function getAllLines(script: CharacterScript) {
  return [script.sample, ...getNotificationLines(script), ...Object.values(script.moments).flat()];
}

function hasGoalPlaceholder(line: string) {
  return line.includes(GOAL_PLACEHOLDER);
}

test('no text occurs twice across all characters', () => {
  const lines = Object.values(CHARACTER_SCRIPTS).flatMap(getAllLines);

  expect(lines.filter((line, index) => lines.indexOf(line) !== index)).toEqual([]);
});

describe.each(CHARACTER_IDS)('the %s script', (characterId) => {
  const script = CHARACTER_SCRIPTS[characterId];

  test.each([
    [36, 'any'],
    [12, 'morning'],
    [12, 'evening'],
  ] as const)('has at least %i nudges with the tone %s', (minimumCount, tone) => {
    expect(script.nudges[tone].length).toBeGreaterThanOrEqual(minimumCount);
  });

  test.each(['running', 'paused', 'giveUp', 'completion', 'todayDone', 'streakBroken', 'newRank'] as const)(
    'has at least 4 %s lines that need no goal',
    (moment) => {
      const goalFreeLines = script.moments[moment].filter((line) => !hasGoalPlaceholder(line));

      expect(goalFreeLines.length).toBeGreaterThanOrEqual(4);
    },
  );

  test('names the goal in every goalPending line', () => {
    expect(script.moments.goalPending.filter((line) => !hasGoalPlaceholder(line))).toEqual([]);
  });

  test(`keeps every line within ${MAX_LINE_LENGTH} characters`, () => {
    expect(getAllLines(script).filter((line) => line.length > MAX_LINE_LENGTH)).toEqual([]);
  });

  test('contains no profanity', () => {
    expect(getAllLines(script).filter((line) => profanityMatcher.hasMatch(line))).toEqual([]);
  });

  test('never names the goal in a notification', () => {
    expect(getNotificationLines(script).filter(hasGoalPlaceholder)).toEqual([]);
  });

  test('states no clock time in a nudge', () => {
    expect(getNudgeLines(script).filter((line) => CLOCK_TIME_PATTERN.test(line))).toEqual([]);
  });

  test('states no weekday in a nudge', () => {
    expect(getNudgeLines(script).filter((line) => WEEKDAY_PATTERN.test(line))).toEqual([]);
  });
});
