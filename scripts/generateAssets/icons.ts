import { buildCharacterSvg } from '@/theme/characterArt';
import { INK_COLOR, WHITE_COLOR } from '@/theme/characterArt/shapes';
import { BRAND_COLORS, DARK_PALETTE, LIGHT_PALETTE } from '@/theme/colors';

/** Android's adaptive icon layers are 108 dp square, so every icon uses that viewBox. */
const CANVAS_SIZE = 108;
const CANVAS_CENTER = CANVAS_SIZE / 2;

/** The vertical extent of the Default character in its own viewBox, from the crown to the chin. */
const MASCOT_TOP = 12;
const MASCOT_BOTTOM = 106;
const MASCOT_CENTER_X = 60;

/** Mascot heights in canvas units. */
const APP_ICON_HEIGHT = 82;
/** Inside the 66 dp circle that no launcher mask clips. */
const ADAPTIVE_ICON_HEIGHT = 54;
/** 22 of a notification icon's 24 dp. */
const NOTIFICATION_ICON_HEIGHT = 99;
const SPLASH_HEIGHT = 72;

const MASCOT_SVG = buildCharacterSvg('default', 'nagging');

function drawMascot(height: number, mascotSvg: string = MASCOT_SVG): string {
  const scale = height / (MASCOT_BOTTOM - MASCOT_TOP);
  const x = CANVAS_CENTER - MASCOT_CENTER_X * scale;
  const y = CANVAS_CENTER - ((MASCOT_TOP + MASCOT_BOTTOM) / 2) * scale;
  return `<svg x="${x}" y="${y}" width="${120 * scale}" height="${120 * scale}">${mascotSvg}</svg>`;
}

function drawBackground(fill: string): string {
  return `<rect width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" fill="${fill}"/>`;
}

/** Android reads only the alpha channel of these icons, so the facial features are transparent. */
function drawSilhouette(height: number): string {
  const maskSvg = MASCOT_SVG.replace(/#[0-9A-F]{6}/g, (color) =>
    color === INK_COLOR ? '#000000' : WHITE_COLOR,
  );
  return `<mask id="silhouette">${drawMascot(height, maskSvg)}</mask><g mask="url(#silhouette)">${drawBackground(WHITE_COLOR)}</g>`;
}

function drawGrayscale(content: string): string {
  return `<filter id="grayscale"><feColorMatrix type="saturate" values="0"/></filter><g filter="url(#grayscale)">${content}</g>`;
}

function drawDisc(fill: string): string {
  return `<circle cx="${CANVAS_CENTER}" cy="${CANVAS_CENTER}" r="${CANVAS_CENTER}" fill="${fill}"/>`;
}

function buildIconSvg(...layers: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">${layers.join('')}</svg>`;
}

/** SVG sources by output file name. */
export const ICON_SVGS: Record<string, string> = {
  'app.png': buildIconSvg(drawBackground(BRAND_COLORS.deepTeal), drawMascot(APP_ICON_HEIGHT)),
  // iOS paints its own background behind the dark icon.
  'app-dark.png': buildIconSvg(drawMascot(APP_ICON_HEIGHT)),
  'app-tinted.png': buildIconSvg(drawBackground('#000000'), drawGrayscale(drawMascot(APP_ICON_HEIGHT))),
  'adaptive-foreground.png': buildIconSvg(drawMascot(ADAPTIVE_ICON_HEIGHT)),
  'adaptive-monochrome.png': buildIconSvg(drawSilhouette(ADAPTIVE_ICON_HEIGHT)),
  'notification.png': buildIconSvg(drawSilhouette(NOTIFICATION_ICON_HEIGHT)),
  'splash-light.png': buildIconSvg(
    drawDisc(LIGHT_PALETTE.characterSurfaces.default),
    drawMascot(SPLASH_HEIGHT),
  ),
  'splash-dark.png': buildIconSvg(
    drawDisc(DARK_PALETTE.characterSurfaces.default),
    drawMascot(SPLASH_HEIGHT),
  ),
};
