// Draws the images that Android's widget picker and Settings show in place of the real widgets.
import { Resvg } from '@resvg/resvg-js';

import type { Mood } from '@/domain/characters/characters';
import type { GridLevel } from '@/domain/progress/grid';
import { widgetText } from '@/locales/widgetText';
import { LIGHT_PALETTE } from '@/theme/colors';
import { RADIUS } from '@/theme/layout';
import { buildCheckSvg, buildFlameSvg } from '@/widgets/android/iconSvg';
import { ANDROID_WIDGET_PLUGIN_OPTIONS } from '@/widgets/pluginConfig';
import { getWidgetColors } from '@/widgets/widgetColors';

import { writeAsset } from './generateAssets/output';
import { buildPortraitSvg } from './generateAssets/portraits';
import { buildSvg } from './generateAssets/svg';

const PIXELS_PER_DP = 3;
const HEIGHT = 160;
const PORTRAIT_SIZE = 66;
const CELL_SIZE = 23;
const CELL_PITCH = 27;

const SAMPLE_WEEKS: GridLevel[][] = [
  [0, 2, 0, 1, 3, 0, 2],
  [4, 0, 0, 2, 0, 1, 3],
  [0, 2, 4, 0, 0, 2, 0],
  [2, 1, 0, 2, 4, 0, 0],
  [0, 4, 3, 2, 1, 4, 3],
];

function drawSvg(svg: string, x: number, y: number, size: number): string {
  return `<svg x="${x}" y="${y}" width="${size}" height="${size}">${svg}</svg>`;
}

function drawPortrait(mood: Mood, x: number, y: number, borderColor: string): string {
  const svg = buildPortraitSvg('default', mood, LIGHT_PALETTE.characterSurfaces.default);
  const radius = PORTRAIT_SIZE / 2;
  return (
    `<circle cx="${x + radius}" cy="${y + radius}" r="${radius + 3}" fill="${borderColor}"/>` +
    drawSvg(svg, x, y, PORTRAIT_SIZE)
  );
}

function drawStreak(streak: number, flameColor: string): string {
  return (
    drawSvg(buildFlameSvg(flameColor), 14, 20, 24) +
    `<text x="42" y="42" font-family="Fredoka" font-weight="600" font-size="28" fill="${LIGHT_PALETTE.text}">${streak}</text>`
  );
}

function drawStatus(text: string, x: number, color: string): string {
  return `<text x="${x}" y="65" font-family="Poppins" font-weight="500" font-size="13" fill="${color}">${text}</text>`;
}

function drawGrid(x: number, y: number): string {
  const drawCell = (weekIndex: number, dayIndex: number, paint: string): string =>
    `<rect x="${x + dayIndex * CELL_PITCH}" y="${y + weekIndex * CELL_PITCH}" width="${CELL_SIZE}" height="${CELL_SIZE}" rx="6" ${paint}/>`;
  const cells = SAMPLE_WEEKS.flatMap((levels, weekIndex) =>
    levels.map((level, dayIndex) =>
      drawCell(weekIndex, dayIndex, `fill="${LIGHT_PALETTE.gridLevels[level]}"`),
    ),
  );
  return cells.join('') + drawCell(4, 6, `fill="none" stroke="${LIGHT_PALETTE.accent}" stroke-width="2"`);
}

function writePreview(fileName: string, width: number, backgroundColor: string, layers: string[]): void {
  const background = `<rect width="${width}" height="${HEIGHT}" rx="${RADIUS.lg}" fill="${backgroundColor}"/>`;
  const svg = buildSvg({ x: 0, y: 0, width, height: HEIGHT }, background, ...layers);
  const renderer = new Resvg(svg, {
    fitTo: { mode: 'zoom', value: PIXELS_PER_DP },
    font: { loadSystemFonts: false, fontFiles: ANDROID_WIDGET_PLUGIN_OPTIONS.fonts },
  });
  writeAsset(`widgets/${fileName}`, renderer.render().asPng());
}

const pendingColors = getWidgetColors(LIGHT_PALETTE, { characterId: 'default', status: 'pending' });
writePreview('small-preview.png', HEIGHT, pendingColors.smallBackground, [
  drawStreak(5, pendingColors.flame),
  drawStatus(widgetText.status.pending, 14, pendingColors.status),
  drawPortrait('nagging', 77, 77, pendingColors.portraitBorder),
]);

const doneColors = getWidgetColors(LIGHT_PALETTE, { characterId: 'default', status: 'done' });
writePreview('medium-preview.png', 338, doneColors.mediumBackground, [
  drawStreak(6, doneColors.flame),
  drawSvg(buildCheckSvg(doneColors.status), 14, 53, 14),
  drawStatus(widgetText.status.done, 32, doneColors.status),
  drawPortrait('proud', 17, 77, doneColors.portraitBorder),
  drawGrid(139, 14.5),
]);
