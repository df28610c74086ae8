import { CHARACTER_IDS, MOODS } from '@/domain/characters/characters';
import { LIGHT_PALETTE } from '@/theme/colors';

import { writeBadges } from './badges';
import { ICON_SVGS } from './icons';
import { writeAsset } from './output';
import { buildPortraitSvg } from './portraits';
import { renderPng } from './rasterizer';
import { writeScenes } from './scenes';
import { buildCompletionSound, buildNudgeSound } from './sounds';

/** Prebuild scales the icons down for each density. */
const ICON_SIZE_PX = 1024;
/** For widgets, the Live Activity and notifications. 56 pt at 3x. */
const NATIVE_PORTRAIT_SIZE_PX = 168;

async function generateAssets(): Promise<void> {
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

  await writeScenes();
  await writeBadges();
}

void generateAssets();
