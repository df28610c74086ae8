import { canFillLine, fillLine, findLeastRecentLine, getLineId, recordShownLine } from '../lines';

const TEXTS = ['One.', 'Two.', 'Three.', 'Four.', 'Five.'];

function showLines(texts: string[], lineCount: number, seed = 'seed') {
  let shownLineIds: string[] = [];
  return Array.from({ length: lineCount }, () => {
    const text = findLeastRecentLine(texts, shownLineIds, seed);
    shownLineIds = recordShownLine(shownLineIds, text);
    return text;
  });
}

describe('findLeastRecentLine', () => {
  it('goes through every line before one repeats', () => {
    expect(showLines(TEXTS, 5).sort()).toEqual([...TEXTS].sort());
  });

  it('then repeats the lines from the oldest on', () => {
    expect(showLines(TEXTS, 10).slice(5)).toEqual(showLines(TEXTS, 5));
  });

  it('returns the same lines when the list is reordered', () => {
    expect(showLines([...TEXTS].reverse(), 5)).toEqual(showLines(TEXTS, 5));
  });

  it('orders unused lines by the seed', () => {
    expect(showLines(TEXTS, 5, 'first')).not.toEqual(showLines(TEXTS, 5, 'second'));
  });

  it('throws for an empty list', () => {
    expect(() => findLeastRecentLine([], [], 'seed')).toThrow('texts must contain at least one line');
  });
});

describe('recordShownLine', () => {
  it('moves a line that was shown before to the end', () => {
    expect(recordShownLine(['One.', 'Two.'].map(getLineId), 'One.')).toEqual(['Two.', 'One.'].map(getLineId));
  });

  it('keeps the latest 500 ids', () => {
    const lineIds = Array.from({ length: 500 }, (_, index) => `line-${index}`);

    expect(recordShownLine(lineIds, 'One.')).toEqual([...lineIds.slice(1), getLineId('One.')]);
  });
});

it.each([
  ['One.', { goal: null }, true],
  ['Start {{goal}}.', { goal: 'it' }, true],
  ['Start {{goal}}.', { goal: null }, false],
  ['{{goal}} at {{time}}.', { goal: 'it' }, false],
])('canFillLine of "%s" with %j is %s', (text, values, expectedResult) => {
  expect(canFillLine(text, values)).toBe(expectedResult);
});

describe('fillLine', () => {
  it('fills every placeholder', () => {
    expect(fillLine('{{streak}} days. {{streak}}! {{time}}.', { streak: '9', time: '20:00' })).toBe(
      '9 days. 9! 20:00.',
    );
  });

  it.each(['{{count}} <b>&</b> $t(x)', "$& $' $$", '{{goal}}'])('inserts the title %s as typed', (goal) => {
    expect(fillLine('Start {{goal}}.', { goal })).toBe(`Start ${goal}.`);
  });

  it('throws for a missing value', () => {
    expect(() => fillLine('Start {{goal}}.', {})).toThrow('values must contain goal');
  });
});
