import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import { CHARACTER_IDS } from '@/domain/characters/characters';
import { GOAL_COLOR_COUNT } from '@/domain/goals/goals';

import {
  BRAND_COLORS,
  BRAND_PALETTE,
  type ColorName,
  DARK_PALETTE,
  LIGHT_PALETTE,
  type Palette,
  RANK_GLYPH_COLOR,
  RANK_GRADIENTS,
} from '../colors';

extend([a11yPlugin]);

const MIN_TEXT_RATIO = 4.5;
const MIN_GRAPHIC_RATIO = 3;

type ColorsBySurface = Partial<Record<ColorName, ColorName[]>>;

/** The text colors that the UI draws on each surface. */
const TEXT_COLORS: ColorsBySurface = {
  background: ['text', 'secondaryText', 'mutedText', 'primary', 'warning', 'error'],
  card: ['text', 'secondaryText', 'mutedText', 'primary', 'warning', 'error'],
  mutedSurface: ['text', 'secondaryText', 'primary'],
  primarySurface: ['text', 'secondaryText', 'primary'],
  warningSurface: ['warning'],
  errorSurface: ['error'],
  primary: ['onPrimary'],
  text: ['background'],
};

/** The borders of text fields, radio marks, switches and selected options. */
const BORDER_COLORS: ColorsBySurface = {
  background: ['controlBorder', 'primary', 'error'],
  card: ['controlBorder', 'primary', 'error'],
  primarySurface: ['primary'],
};

function listPairs(colorsBySurface: ColorsBySurface) {
  return Object.entries(colorsBySurface).flatMap(([surface, colors]) =>
    colors.map((color) => ({ color, surface: surface as ColorName })),
  );
}

function getLowestRatio(color: string, surfaces: readonly string[]): number {
  return Math.min(...surfaces.map((surface) => colord(color).contrast(surface)));
}

describe.each<[string, Palette]>([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('%s palette', (_, palette) => {
  it.each(listPairs(TEXT_COLORS))('has readable $color text on $surface', ({ color, surface }) => {
    expect(getLowestRatio(palette[color], [palette[surface]])).toBeGreaterThanOrEqual(MIN_TEXT_RATIO);
  });

  it.each(listPairs(BORDER_COLORS))('has a visible $color border on $surface', ({ color, surface }) => {
    expect(getLowestRatio(palette[color], [palette[surface]])).toBeGreaterThanOrEqual(MIN_GRAPHIC_RATIO);
  });

  it('has a readable label on the primary button', () => {
    expect(getLowestRatio(palette.onPrimary, [palette.primary])).toBeGreaterThanOrEqual(MIN_TEXT_RATIO);
  });

  it.each<ColorName>(['text', 'secondaryText', 'strongPrimary'])(
    "has readable %s on each character's wall",
    (color) => {
      const surfaces = Object.values(palette.characterSurfaces);

      expect(getLowestRatio(palette[color], surfaces)).toBeGreaterThanOrEqual(MIN_TEXT_RATIO);
    },
  );

  it.each(CHARACTER_IDS)('has a readable accent for %s on its wall and on a card', (characterId) => {
    const surfaces = [palette.characterSurfaces[characterId], palette.card];
    const ratio = getLowestRatio(palette.characterAccents[characterId], surfaces);

    expect(ratio).toBeGreaterThanOrEqual(MIN_TEXT_RATIO);
  });

  it("has a readable name tag on each character's accent", () => {
    const surfaces = Object.values(palette.characterAccents);

    expect(getLowestRatio(palette.onCharacterAccent, surfaces)).toBeGreaterThanOrEqual(MIN_TEXT_RATIO);
  });

  it('has a distinct color for each colorIndex', () => {
    expect(new Set(palette.goalColors).size).toBe(GOAL_COLOR_COUNT);
  });

  it.each(palette.goalColors)('has a visible goal color %s on cards, chips and empty cells', (color) => {
    const surfaces = [
      palette.background,
      palette.card,
      palette.mutedSurface,
      palette.primarySurface,
      palette.gridLevels[0],
    ];

    expect(getLowestRatio(color, surfaces)).toBeGreaterThanOrEqual(MIN_GRAPHIC_RATIO);
  });

  it('has a visible glyph on an unreached rank badge', () => {
    expect(getLowestRatio(palette.mutedText, [palette.border])).toBeGreaterThanOrEqual(MIN_GRAPHIC_RATIO);
  });
});

it.each(Object.entries(RANK_GRADIENTS))('has a visible glyph across the %s badge', (_, gradient) => {
  expect(getLowestRatio(RANK_GLYPH_COLOR, gradient)).toBeGreaterThanOrEqual(MIN_GRAPHIC_RATIO);
});

describe('brand palette', () => {
  const { teal, deepTeal } = BRAND_COLORS;

  it.each<ColorName>(['text', 'secondaryText', 'warning'])(
    'has readable %s across the Celebration',
    (color) => {
      expect(getLowestRatio(BRAND_PALETTE[color], [teal, deepTeal])).toBeGreaterThanOrEqual(MIN_TEXT_RATIO);
    },
  );

  it.each(listPairs({ card: ['text', 'mutedText'], text: ['background'] }))(
    'has readable $color text on $surface',
    ({ color, surface }) => {
      const ratio = getLowestRatio(BRAND_PALETTE[color], [BRAND_PALETTE[surface]]);

      expect(ratio).toBeGreaterThanOrEqual(MIN_TEXT_RATIO);
    },
  );
});
