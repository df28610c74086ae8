import { CHARACTER_SCRIPTS } from '@/locales/characters';
import { buildDayStats } from '@/test/support/builders';

import { getHomeMoment, listMomentTexts, selectLine } from '../characterLines';

it.each([
  ['goalPending', 'a new user', []],
  ['goalPending', 'a streak through yesterday', ['2027-02-09']],
  ['goalPending', 'only a date after today', ['2027-03-01']],
  ['streakBroken', 'a missed yesterday', ['2027-02-08']],
  ['todayDone', 'a focused today', ['2027-02-01', '2027-02-10']],
])('shows a %s line on Home for %s', (expectedMoment, _, focusedDates) => {
  expect(getHomeMoment(buildDayStats(focusedDates), '2027-02-10')).toBe(expectedMoment);
});

describe('listMomentTexts', () => {
  const script = CHARACTER_SCRIPTS.default;

  it('adds the nudges that fit the hour while today is not focused', () => {
    expect(listMomentTexts(script, 'goalPending', 'morning')).toEqual([
      ...script.moments.goalPending,
      ...script.nudges.any,
      ...script.nudges.morning,
    ]);
  });

  it('has no nudge once today is done', () => {
    expect(listMomentTexts(script, 'todayDone', 'morning')).toEqual(script.moments.todayDone);
  });
});

describe('selectLine', () => {
  const texts = ['One.', 'Two.', 'Three.', 'Start {{goal}}.'];
  const selectLines = (goalTitle: string | null) =>
    texts.map((_, lineIndex) => selectLine(texts, { seed: 'seed', lineIndex, goalTitle }));

  it('goes through every line before one repeats', () => {
    expect(selectLines('it').sort()).toEqual(['One.', 'Start it.', 'Three.', 'Two.']);
  });

  it('returns the same lines for the same arguments', () => {
    expect(selectLines('it')).toEqual(selectLines('it'));
  });

  it('leaves out the lines that name the goal when there is none', () => {
    expect(new Set(selectLines(null))).toEqual(new Set(['One.', 'Two.', 'Three.']));
  });

  it.each(['{{count}} <b>&</b> $t(x)', "$& $' $$", '{{goal}}'])(
    'inserts the title %s as typed',
    (goalTitle) => {
      expect(selectLines(goalTitle)).toContain(`Start ${goalTitle}.`);
    },
  );

  it('throws when every line needs the missing goal', () => {
    expect(() => selectLine(['{{goal}}'], { seed: 'seed', lineIndex: 0, goalTitle: null })).toThrow(
      'texts must contain a line without {{goal}}',
    );
  });
});
