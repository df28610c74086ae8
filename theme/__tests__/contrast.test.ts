import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import {
  BRAND_COLORS,
  BRAND_PALETTE,
  type ColorName,
  DARK_PALETTE,
  LIGHT_PALETTE,
  type Palette,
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

  it('has a readable label across the primary button', () => {
    expect(getLowestRatio(palette.onPrimary, palette.primaryGradient)).toBeGreaterThanOrEqual(MIN_TEXT_RATIO);
  });

  it("has readable secondary text on each character's surface", () => {
    const surfaces = Object.values(palette.characterSurfaces);

    expect(getLowestRatio(palette.secondaryText, surfaces)).toBeGreaterThanOrEqual(MIN_TEXT_RATIO);
  });

  it('has a visible icon across the rank badge', () => {
    const surfaces = [BRAND_COLORS.highlight, ...palette.accentGradient];

    expect(getLowestRatio(palette.onAccent, surfaces)).toBeGreaterThanOrEqual(MIN_GRAPHIC_RATIO);
  });
});

describe('brand palette', () => {
  const { teal, deepTeal } = BRAND_COLORS;

  it.each<ColorName>(['text', 'secondaryText', 'warning'])(
    'has readable %s across the Celebration',
    (color) => {
      expect(getLowestRatio(BRAND_PALETTE[color], [teal, deepTeal])).toBeGreaterThanOrEqual(MIN_TEXT_RATIO);
    },
  );

  it.each<ColorName>(['text', 'secondaryText', 'mutedText'])(
    'has readable %s across the share card',
    (color) => {
      const surfaces = [deepTeal, BRAND_PALETTE.background];

      expect(getLowestRatio(BRAND_PALETTE[color], surfaces)).toBeGreaterThanOrEqual(MIN_TEXT_RATIO);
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
