import { CHARACTER_IDS, type CharacterId, type Mood, MOODS } from '@/domain/characters/characters';
import { TOP_RANK_INDEX } from '@/domain/progress/rank';
import { ART_FRAME, type Frame, type Point } from '@/theme/art';
import type { ColorScheme } from '@/theme/colors';

import { readArt } from './artSources';
import { buildObjectLiteral, removeDirectory, writeAsset, writeManifest } from './output';
import { buildPortraitSvg } from './portraits';
import { measureDifference, renderCroppedWebp, renderWebp } from './rasterizer';
import { drawRectangle, hideElements, mirrorContent, showElement } from './svg';

/** Covers a scene 4.8 times as wide as it is high, within the 4096 px texture limit of older GPUs. */
const WIDE_CANVAS: Frame = { ...ART_FRAME, x: -330, width: 980 };
/** Every wainscot pattern repeats at this interval. */
const WAINSCOT_PERIOD = 30;
/** 96 pt at 3x. */
const PORTRAIT_SIZE_PX = 288;

const PROP_RANK_INDEXES = Array.from({ length: TOP_RANK_INDEX }, (_, index) => index + 1);

/** Where the top rank's garland leaves the art, and how its pins are drawn. */
const GARLAND = { edgeY: 42, pinRadius: 2, pinColor: '#9AA7B1' };
/** On the garland's left half. Elsewhere the marker would seem to label the character or another prop. */
const GARLAND_MARKER_ANCHOR: Point = { x: 50, y: 48 };

interface LayerOptions {
  canvas?: Frame;
  /** The layer is cropped to the area where it differs from this content. */
  baseContent?: string;
}

/** Writes a cropped image, and returns its frame and the source code of its `Layer`. */
async function writeLayer(
  name: string,
  content: string,
  { canvas = ART_FRAME, baseContent = '' }: LayerOptions = {},
): Promise<{ frame: Frame; code: string }> {
  const frame = measureDifference(content, baseContent, canvas);
  const source = writeAsset(`scenes/${name}.webp`, await renderCroppedWebp(content, canvas, frame));
  return { frame, code: `{ source: ${source}, frame: ${JSON.stringify(frame)} }` };
}

/** Tiles the second period of `room`, since the art's edge cuts the first. */
function drawBackdrop(room: string): string {
  const tile = `<g transform="translate(${-WAINSCOT_PERIOD} 0)">${room}</g>`;
  return [
    hideElements('window', 'shelf'),
    `<pattern id="tile" patternUnits="userSpaceOnUse" width="${WAINSCOT_PERIOD}" height="${ART_FRAME.height}">${tile}</pattern>`,
    drawRectangle(WIDE_CANVAS, 'url(#tile)'),
  ].join('');
}

/** Pins `garland` just outside each edge of the art, and continues it with the mirror image of the nearer half. */
function extendGarland(garland: string): string {
  const { edgeY, pinRadius, pinColor } = GARLAND;
  const extensions = [-pinRadius, ART_FRAME.width + pinRadius].map(
    (pinX) =>
      `${mirrorContent(garland, pinX)}<circle cx="${pinX}" cy="${edgeY}" r="${pinRadius}" fill="${pinColor}"/>`,
  );
  const clipFrame = { ...ART_FRAME, x: -ART_FRAME.width / 2, width: 2 * ART_FRAME.width };
  return `<clipPath id="garland">${drawRectangle(clipFrame, 'black')}</clipPath><g clip-path="url(#garland)">${garland}${extensions.join('')}</g>`;
}

/** Returns the source code of a `RoomArt`. */
async function writeRoom(characterId: CharacterId, scheme: ColorScheme): Promise<string> {
  const room = readArt(characterId, `room-${scheme}`);
  const name = `${characterId}/${scheme}`;
  const backdrop = await writeLayer(`${name}-backdrop`, drawBackdrop(room), { canvas: WIDE_CANVAS });
  const fixtures = await writeLayer(`${name}-fixtures`, hideElements('wall', 'desk') + room);
  return `{ backdrop: ${backdrop.code}, fixtures: ${fixtures.code} }`;
}

/** Returns the source code of a `PoseArt`. */
async function writePose(characterId: CharacterId, mood: Mood): Promise<string> {
  const pose = readArt(characterId, mood);
  const name = `${characterId}/${mood}`;
  const figureContent = hideElements('accent') + pose;
  const blinkContent = hideElements('eyes') + showElement('eyes-closed') + figureContent;

  const figure = await writeLayer(`${name}-figure`, figureContent);
  // A crop of the whole figure, so that glasses, hair and hands stay in front of the eyes.
  const closedEyes = pose.includes('id="eyes-closed"')
    ? await writeLayer(`${name}-closed-eyes`, blinkContent, { baseContent: figureContent })
    : null;
  const accent = pose.includes('id="accent"')
    ? await writeLayer(`${name}-accent`, hideElements('body', 'head', 'hands') + pose)
    : null;
  const portraitImage = await renderWebp(buildPortraitSvg(characterId, mood), PORTRAIT_SIZE_PX);
  return `{
    figure: ${figure.code},
    closedEyes: ${closedEyes?.code ?? null},
    accent: ${accent?.code ?? null},
    portrait: ${writeAsset(`scenes/${name}-portrait.webp`, portraitImage)},
  }`;
}

function drawProps(characterId: CharacterId, isIncluded: (rankIndex: number) => boolean): string {
  const hiddenIds = PROP_RANK_INDEXES.filter((index) => !isIncluded(index)).map((index) => `rank-${index}`);
  return hideElements(...hiddenIds) + readArt(characterId, 'props');
}

/** Returns the source code of a `PropArt`. */
async function writeProps(characterId: CharacterId, rankIndex: number): Promise<string> {
  const name = `${characterId}/rank-${rankIndex}`;
  const isGarland = rankIndex === TOP_RANK_INDEX;
  const earlierContent = drawProps(characterId, (index) => index < rankIndex);
  const newestContent = drawProps(characterId, (index) => index === rankIndex);

  const earlier = rankIndex > 1 ? await writeLayer(`${name}-earlier`, earlierContent) : null;
  const { frame, code } = isGarland
    ? await writeLayer(`${name}-newest`, extendGarland(newestContent), { canvas: WIDE_CANVAS })
    : await writeLayer(`${name}-newest`, newestContent);
  const markerAnchor = isGarland ? GARLAND_MARKER_ANCHOR : { x: frame.x + frame.width / 2, y: frame.y };
  return `{ earlier: ${earlier?.code ?? null}, newest: ${code}, markerAnchor: ${JSON.stringify(markerAnchor)} }`;
}

function getExportName(characterId: CharacterId): string {
  return `${characterId.toUpperCase()}_SCENE`;
}

async function writeScene(characterId: CharacterId): Promise<void> {
  await writeManifest(
    `${characterId}Scene`,
    `import type { SceneArt } from '../art';

    export const ${getExportName(characterId)}: SceneArt = {
      rooms: ${await buildObjectLiteral(['light', 'dark'], (scheme) => writeRoom(characterId, scheme))},
      poses: ${await buildObjectLiteral(MOODS, (mood) => writePose(characterId, mood))},
      propsByRank: ${await buildObjectLiteral(PROP_RANK_INDEXES, (index) => writeProps(characterId, index))},
    };`,
  );
}

/** Writes every character's layers and portraits, and their manifests. */
export async function writeScenes(): Promise<void> {
  removeDirectory('assets/scenes');
  for (const characterId of CHARACTER_IDS) await writeScene(characterId);

  const imports = [...CHARACTER_IDS]
    .sort()
    .map((id) => `import { ${getExportName(id)} } from './${id}Scene';`);
  await writeManifest(
    'scenes',
    `import type { CharacterId } from '@/domain/characters/characters';

    import type { SceneArt } from '../art';
    ${imports.join('\n')}

    export const SCENES: Record<CharacterId, SceneArt> = ${await buildObjectLiteral(CHARACTER_IDS, getExportName)};`,
  );
}
