import { buildGoal } from '@/test/support/builders';

import {
  addGoal,
  deleteGoal,
  findActiveGoal,
  findGoalTitle,
  type Goal,
  listArchivedGoals,
  listUnarchivedGoals,
  renameGoal,
  setGoalArchived,
} from '../goals';
import { listGoalTotals } from '../goalTotals';
import { searchGoals } from '../searchGoals';
import { parseTitle } from '../title';

const examGoal = buildGoal({ id: 'exam', title: 'Study for exam' });
const cafeGoal = buildGoal({ id: 'cafe', title: 'Write Zoë’s café menu' });
const archivedGoal = buildGoal({ id: 'spanish', title: 'Learn Spanish', archived: true });
const deletedGoal = buildGoal({ id: 'deleted', title: '', deleted: true });
const goals = [deletedGoal, archivedGoal, examGoal, cafeGoal];
const goalList = { goals, selectedGoalId: 'cafe' };

describe('parseTitle', () => {
  it.each([
    ['40 letters', 'W'.repeat(40)],
    ['40 joined emoji', '👩‍💻'.repeat(40)],
    ['an emoji with a variation selector', '❤️'],
    ['template and markup syntax', '{{count}} <b>&</b> $t(x)'],
  ])('accepts %s as typed', (_, title) => {
    expect(parseTitle(title)).toMatchObject({ status: 'valid', title });
  });

  it('rejects 41 letters, with the length', () => {
    expect(parseTitle('a'.repeat(41))).toEqual({ status: 'tooLong', length: 41 });
  });

  it.each([
    ['no text', ''],
    ['spaces', '   '],
    ['line breaks and a no-break space', '\n\t\u00A0'],
    ['zero-width characters', '\u200B \u200D'],
    ['the direction marks of copied text', '\u202A\u202C\u2066\u2069'],
    ['a soft hyphen', '\u00AD'],
    ['a blank Braille pattern', '\u2800'],
    ['a halfwidth Hangul filler', '\uFFA0'],
    ['a combining grapheme joiner', '\u034F'],
    ['a Mongolian vowel separator', '\u180E'],
    ['a Hangul filler', '\u3164'],
    ['the variation selector of a deleted emoji', '\uFE0F'],
  ])('rejects %s as empty', (_, input) => {
    expect(parseTitle(input)).toEqual({ status: 'empty', length: 0 });
  });

  it('rejects one letter with 100,000 combining marks without normalizing it', () => {
    const normalize = jest.spyOn(String.prototype, 'normalize');

    const { status } = parseTitle(`x${'\u0301\u0316'.repeat(50_000)}`);

    const normalizeCallCount = normalize.mock.calls.length;
    normalize.mockRestore();
    expect({ status, normalizeCallCount }).toEqual({ status: 'tooLong', normalizeCallCount: 0 });
  });

  it('does not count surrounding spaces', () => {
    expect(parseTitle(`  ${'a'.repeat(40)} `)).toEqual({
      status: 'valid',
      title: 'a'.repeat(40),
      length: 40,
    });
  });

  it('turns a pasted line break into one space', () => {
    expect(parseTitle('Tax \r\n return')).toEqual({ status: 'valid', title: 'Tax return', length: 10 });
  });
});

describe('findActiveGoal', () => {
  it('returns the goal last selected', () => {
    expect(findActiveGoal(goalList)).toBe(cafeGoal);
  });

  it.each([null, 'spanish', 'deleted'])(
    'returns the first unarchived goal when selectedGoalId is %s',
    (selectedGoalId) => {
      expect(findActiveGoal({ goals, selectedGoalId })).toBe(examGoal);
    },
  );

  it('returns null with no unarchived goal', () => {
    expect(findActiveGoal({ goals: [archivedGoal, deletedGoal], selectedGoalId: 'spanish' })).toBeNull();
  });
});

describe('addGoal', () => {
  it('selects the new goal', () => {
    const result = addGoal(goalList, { id: 'taxes', title: 'Tax return' }, new Date(0));

    expect(findActiveGoal(result)).toMatchObject({ id: 'taxes', title: 'Tax return' });
  });

  it('restores an archived goal with the same title instead of adding a second one', () => {
    const result = addGoal(goalList, { id: 'new', title: 'learn spanish' }, new Date(0));

    expect(result.goals).toHaveLength(goals.length);
    expect(findActiveGoal(result)?.id).toBe('spanish');
  });
});

describe('editing a goal', () => {
  it('renames only that goal', () => {
    const titles = listUnarchivedGoals(renameGoal(goalList, 'exam', 'Revise').goals).map(
      (goal) => goal.title,
    );

    expect(titles).toEqual(['Revise', cafeGoal.title]);
  });

  it('lists it as archived after archiving', () => {
    const result = setGoalArchived(goalList, 'exam', true);

    expect(listArchivedGoals(result.goals).map((goal) => goal.id)).toEqual(['spanish', 'exam']);
  });

  it('undoes archiving', () => {
    expect(setGoalArchived(setGoalArchived(goalList, 'exam', true), 'exam', false)).toEqual(goalList);
  });

  it('keeps the record of a deleted goal without its title', () => {
    expect(deleteGoal(goalList, 'exam').goals).toContainEqual({ ...examGoal, title: '', deleted: true });
  });

  it('gives a deleted goal no new title', () => {
    expect(renameGoal(goalList, 'deleted', 'Back again')).toEqual(goalList);
  });
});

it.each([
  ['spanish', 'Learn Spanish'],
  ['deleted', null],
  ['unknown', null],
])('finds the title of goal %s as %s', (goalId, expectedTitle) => {
  expect(findGoalTitle(goals, goalId)).toBe(expectedTitle);
});

it.each([
  ['EXAM', [examGoal]],
  ["zoe's cafe", [cafeGoal]],
  [' for   exam ', [examGoal]],
  ['.*', []],
  ['', [examGoal, cafeGoal]],
])('searches titles for "%s"', (query, expectedGoals) => {
  expect(searchGoals([examGoal, cafeGoal], query)).toEqual(expectedGoals);
});

it('sorts goal totals by minutes, with deleted and unknown goals as one entry', () => {
  expect(listGoalTotals(goals, { exam: 25, deleted: 30, unknown: 15, spanish: 60 })).toEqual([
    { goal: archivedGoal, minutes: 60 },
    { goal: null, minutes: 45 },
    { goal: examGoal, minutes: 25 },
    { goal: cafeGoal, minutes: 0 },
  ]);
});

it.each(['Study for exam', 'STUDY for\u200B exam', 'Learn Spanish'])(
  'rejects a rename to "%s", which another goal has',
  (title) => {
    expect(renameGoal(goalList, 'cafe', title)).toBe(goalList);
  },
);

describe("a new goal's color", () => {
  function getNewColorIndex(goalFields: Partial<Goal>[]) {
    const { goals } = addGoal(
      { goals: goalFields.map(buildGoal), selectedGoalId: null },
      { id: 'new', title: 'New' },
      new Date(0),
    );
    return goals.at(-1)!.colorIndex;
  }

  it.each([
    [[], 0],
    [[0, 1, 3], 2],
    [[0, 1, 2, 3, 4, 5, 6, 7, 0], 1],
  ])('is the least used beside %j', (colorIndexes, expectedIndex) => {
    expect(getNewColorIndex(colorIndexes.map((colorIndex) => ({ colorIndex })))).toBe(expectedIndex);
  });

  it("may be a deleted goal's, and not an archived goal's", () => {
    expect(
      getNewColorIndex([
        { colorIndex: 0, archived: true },
        { colorIndex: 1, deleted: true },
      ]),
    ).toBe(1);
  });
});
