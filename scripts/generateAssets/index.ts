import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { CHARACTER_IDS, MOODS } from '@/domain/characters/characters';
import { LIGHT_PALETTE } from '@/theme/colors';

import { ICON_SVGS } from './icons';
import { buildPortraitSvg } from './portraits';
import { renderPng } from './rasterizer';
import { buildCompletionSound, buildNudgeSound } from './sounds';

const ASSET_DIRECTORY = path.resolve(__dirname, '../../assets');
/** Prebuild scales the icons down for each density. */
const ICON_SIZE_PX = 1024;
/** For widgets, the Live Activity and notifications. 56 pt at 3x. */
const NATIVE_PORTRAIT_SIZE_PX = 168;

function writeAsset(relativePath: string, content: Uint8Array): void {
  const outputPath = path.join(ASSET_DIRECTORY, relativePath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, content);
  console.log(`assets/${relativePath}`);
}

writeAsset('sounds/nudge.wav', buildNudgeSound());
writeAsset('sounds/completion.wav', buildCompletionSound());

for (const characterId of CHARACTER_IDS) {
  for (const mood of MOODS) {
    const svg = buildPortraitSvg(characterId, mood, LIGHT_PALETTE.characterSurfaces[characterId]);
    writeAsset(`characters/${characterId}-${mood}.png`, renderPng(svg, NATIVE_PORTRAIT_SIZE_PX));
  }
}

for (const [fileName, svg] of Object.entries(ICON_SVGS)) {
  writeAsset(`icons/${fileName}`, renderPng(svg, ICON_SIZE_PX));
}
