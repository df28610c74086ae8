import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { CHARACTER_IDS, type Mood } from '@/domain/characters/characters';
import { buildCharacterSvg } from '@/theme/characterArt';

import { ICON_SVGS } from './icons';
import { buildCompletionSound, buildNudgeSound } from './sounds';

const ASSET_DIRECTORY = path.resolve(__dirname, '../../assets');
/** Prebuild scales the icons down for each density. */
const ICON_SIZE_PX = 1024;
/** iOS widgets cannot draw SVG. 96 pt at 3x. */
const WIDGET_CHARACTER_SIZE_PX = 288;
const WIDGET_MOODS: readonly Mood[] = ['nagging', 'proud'];

function renderPng(svg: string, sizePx: number): Uint8Array {
  const options = { fitTo: { mode: 'width', value: sizePx }, font: { loadSystemFonts: false } } as const;
  return new Resvg(svg, options).render().asPng();
}

function writeAsset(relativePath: string, content: Uint8Array): void {
  const outputPath = path.join(ASSET_DIRECTORY, relativePath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, content);
  console.log(`assets/${relativePath}`);
}

writeAsset('sounds/nudge.wav', buildNudgeSound());
writeAsset('sounds/completion.wav', buildCompletionSound());

for (const characterId of CHARACTER_IDS) {
  for (const mood of WIDGET_MOODS) {
    const svg = buildCharacterSvg(characterId, mood);
    writeAsset(`characters/${characterId}-${mood}.png`, renderPng(svg, WIDGET_CHARACTER_SIZE_PX));
  }
}

for (const [fileName, svg] of Object.entries(ICON_SVGS)) {
  writeAsset(`icons/${fileName}`, renderPng(svg, ICON_SIZE_PX));
}
