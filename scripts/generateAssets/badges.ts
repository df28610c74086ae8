import { type RankId, RANKS } from '@/domain/progress/rank';
import { BADGE_FRAME, type Frame } from '@/theme/art';
import {
  DARK_PALETTE,
  type Gradient,
  LIGHT_PALETTE,
  type Palette,
  RANK_GLYPH_COLOR,
  RANK_GRADIENTS,
} from '@/theme/colors';

import { readBadgeGlyph } from './artSources';
import { buildObjectLiteral, removeDirectory, writeAsset, writeManifest } from './output';
import { renderWebp } from './rasterizer';
import { buildSvg, fitContent, mirrorContent } from './svg';

/** Makes the hexagon 525 px high: 175 pt at 3x. */
const PIXELS_PER_UNIT = 5.25;

const ORNAMENTS: Partial<Record<RankId, { wingPairCount: number; hasCrown?: boolean }>> = {
  enteringOrbit: { wingPairCount: 1 },
  actionMuscle: { wingPairCount: 2 },
  routineMonster: { wingPairCount: 3 },
  actionItself: { wingPairCount: 3, hasCrown: true },
};

/** A round stroke of 10 units extends this to the hexagon's full height. */
const HEXAGON_PATH = 'M0 5l39 22.5v45L0 95l-39-22.5v-45z';
const INLAY_PATH = 'M0 11.5l33.3 19.25v38.5L0 88.5l-33.3-19.25v-38.5z';
const CROWN_PATH = 'M-18 14l-4-19 12 7L0-11 10 2l12-7-4 19z';
/** Segments of length 0, which a round stroke turns into a ball on each point of the crown. */
const CROWN_BALLS_PATH = 'M-22.5-6h0M0-11.5h0M22.5-6h0';
const WING_PATH = 'M40 31q16-1 24-14 1 21-24 25.5z';
/** The offset of each wing from the one above it. */
const WING_STEP = { x: -1.5, y: 17 };

const GLYPH_VIEW_BOX: Frame = { x: 0, y: 0, width: 256, height: 256 };
const GLYPH_FRAME: Frame = { x: -23, y: 27, width: 46, height: 46 };

interface BadgeColors {
  gradient: Gradient;
  inlay: string;
  glyph: string;
}

function drawRoundedShape(path: string, color: string, strokeWidth: number): string {
  return `<path d="${path}" fill="${color}" stroke="${color}" stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

function drawWings(pairCount: number, color: string): string {
  const wing = drawRoundedShape(WING_PATH, color, 1.5);
  const rightWings = Array.from(
    { length: pairCount },
    (_, index) => `<g transform="translate(${index * WING_STEP.x} ${index * WING_STEP.y})">${wing}</g>`,
  ).join('');
  return rightWings + mirrorContent(rightWings, 0);
}

function drawCrown(color: string): string {
  return drawRoundedShape(CROWN_PATH, color, 2) + drawRoundedShape(CROWN_BALLS_PATH, color, 7);
}

function buildBadgeSvg(rankId: RankId, colors: BadgeColors): string {
  const [lightColor, darkColor] = colors.gradient;
  const { wingPairCount = 0, hasCrown = false } = ORNAMENTS[rankId] ?? {};
  return buildSvg(
    BADGE_FRAME,
    `<linearGradient id="face" x2="1" y2="1"><stop stop-color="${lightColor}"/><stop offset="1" stop-color="${darkColor}"/></linearGradient>`,
    drawWings(wingPairCount, darkColor),
    hasCrown ? drawCrown(darkColor) : '',
    drawRoundedShape(HEXAGON_PATH, 'url(#face)', 10),
    `<path d="${INLAY_PATH}" fill="none" stroke="${colors.inlay}" stroke-opacity="0.6" stroke-width="2.5" stroke-linejoin="round"/>`,
    `<g fill="${colors.glyph}">${fitContent(readBadgeGlyph(rankId), GLYPH_VIEW_BOX, GLYPH_FRAME)}</g>`,
  );
}

function getUnreachedColors({ border, controlBorder, mutedText }: Palette): BadgeColors {
  return { gradient: [border, border], inlay: controlBorder, glyph: mutedText };
}

/** Returns the source code of a `BadgeArt`. */
async function writeBadge(rankId: RankId): Promise<string> {
  async function writeVariant(variant: string, colors: BadgeColors): Promise<string> {
    const image = await renderWebp(buildBadgeSvg(rankId, colors), BADGE_FRAME.width * PIXELS_PER_UNIT);
    return writeAsset(`badges/${rankId}-${variant}.webp`, image);
  }

  const reachedColors = { gradient: RANK_GRADIENTS[rankId], inlay: 'white', glyph: RANK_GLYPH_COLOR };
  return `{
    reached: ${await writeVariant('reached', reachedColors)},
    unreached: {
      light: ${await writeVariant('unreached-light', getUnreachedColors(LIGHT_PALETTE))},
      dark: ${await writeVariant('unreached-dark', getUnreachedColors(DARK_PALETTE))},
    },
  }`;
}

/** Writes every rank's badges and their manifest. */
export async function writeBadges(): Promise<void> {
  removeDirectory('assets/badges');
  const rankIds = RANKS.map((rank) => rank.id);
  await writeManifest(
    'badges',
    `import type { RankId } from '@/domain/progress/rank';

    import type { BadgeArt } from '../art';

    export const BADGES: Record<RankId, BadgeArt> = ${await buildObjectLiteral(rankIds, writeBadge)};`,
  );
}
