import type { Frame } from '@/theme/art';
import { BRAND_COLORS, DARK_PALETTE, LIGHT_PALETTE } from '@/theme/colors';

import { readArt } from './artSources';
import { buildSvg, drawCircle, drawRectangle, fitContent, hideElements } from './svg';

/** Android's adaptive icon layers are 108 dp square, so every icon uses that viewBox. */
const CANVAS: Frame = { x: 0, y: 0, width: 108, height: 108 };

/** Squares around the Default character's nagging pose: its head alone, and the whole figure. */
const HEAD_FRAME: Frame = { x: 87, y: 57.5, width: 138, height: 138 };
const FIGURE_FRAME: Frame = { x: 76, y: 50, width: 168, height: 168 };
const FACIAL_FEATURE_COLOR = '#14232A';

/** Mascot sizes in canvas units. */
const APP_ICON_SIZE = 84;
/** Inside the 66 dp circle that no launcher mask clips. */
const ADAPTIVE_ICON_SIZE = 56;
/** 22 of a notification icon's 24 dp. */
const NOTIFICATION_ICON_SIZE = 99;
const SPLASH_SIZE = 78;

const MASCOT = readArt('default', 'nagging');

function getCenteredFrame(size: number): Frame {
  const offset = (CANVAS.width - size) / 2;
  return { x: offset, y: offset, width: size, height: size };
}

function drawHead(size: number, mascot: string = MASCOT): string {
  return hideElements('body', 'accent') + fitContent(mascot, HEAD_FRAME, getCenteredFrame(size));
}

/** Android reads only the alpha channel of these icons, so the facial features are transparent. */
function drawSilhouette(size: number): string {
  const mask = MASCOT.replace(/#[0-9A-F]{6}/g, (color) =>
    color === FACIAL_FEATURE_COLOR ? 'black' : 'white',
  );
  return `<mask id="silhouette">${drawHead(size, mask)}</mask><g mask="url(#silhouette)">${drawRectangle(CANVAS, 'white')}</g>`;
}

function drawGrayscale(content: string): string {
  return `<filter id="grayscale"><feColorMatrix type="saturate" values="0"/></filter><g filter="url(#grayscale)">${content}</g>`;
}

function buildSplashSvg(wallColor: string): string {
  return buildSvg(
    CANVAS,
    drawCircle(CANVAS, wallColor),
    fitContent(MASCOT, FIGURE_FRAME, getCenteredFrame(SPLASH_SIZE)),
  );
}

/** SVG sources by output file name. */
export const ICON_SVGS: Record<string, string> = {
  'app.png': buildSvg(CANVAS, drawRectangle(CANVAS, BRAND_COLORS.deepTeal), drawHead(APP_ICON_SIZE)),
  // iOS paints its own background behind the dark icon.
  'app-dark.png': buildSvg(CANVAS, drawHead(APP_ICON_SIZE)),
  'app-tinted.png': buildSvg(CANVAS, drawRectangle(CANVAS, 'black'), drawGrayscale(drawHead(APP_ICON_SIZE))),
  'adaptive-foreground.png': buildSvg(CANVAS, drawHead(ADAPTIVE_ICON_SIZE)),
  'adaptive-monochrome.png': buildSvg(CANVAS, drawSilhouette(ADAPTIVE_ICON_SIZE)),
  'notification.png': buildSvg(CANVAS, drawSilhouette(NOTIFICATION_ICON_SIZE)),
  'splash-light.png': buildSplashSvg(LIGHT_PALETTE.characterSurfaces.default),
  'splash-dark.png': buildSplashSvg(DARK_PALETTE.characterSurfaces.default),
};
