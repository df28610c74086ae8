import { parse } from 'react-native-svg';

import { CHARACTER_IDS, MOODS } from '@/domain/characters/characters';

import { buildCharacterSvg } from '..';

const CASES = CHARACTER_IDS.flatMap((characterId) => MOODS.map((mood) => ({ characterId, mood })));

it.each(CASES)(
  'builds an SVG that scales to its container for $characterId, $mood',
  ({ characterId, mood }) => {
    const root = parse(buildCharacterSvg(characterId, mood));

    expect(root?.props).toEqual({ xmlns: 'http://www.w3.org/2000/svg', viewBox: '0 0 120 120' });
  },
);

it('builds a different SVG for each character and mood', () => {
  const svgs = CASES.map(({ characterId, mood }) => buildCharacterSvg(characterId, mood));

  expect(new Set(svgs).size).toBe(CASES.length);
});
