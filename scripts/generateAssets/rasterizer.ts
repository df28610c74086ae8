import { type RenderedImage, Resvg } from '@resvg/resvg-js';
import sharp from 'sharp';

import type { Frame } from '@/theme/art';

import { buildSvg } from './svg';

/** The art's 320 units become 1280 px, for the 1290 px of a 430 pt screen at 3x. */
const PIXELS_PER_UNIT = 4;
const BYTES_PER_PIXEL = 4;
/** Lossy encoding shifts flat colors, which would outline the closed eyes on the face. */
const WEBP_OPTIONS = { lossless: true, effort: 5 };

function renderSvg(svg: string, widthPx: number): RenderedImage {
  const options = { fitTo: { mode: 'width', value: widthPx }, font: { loadSystemFonts: false } } as const;
  return new Resvg(svg, options).render();
}

export function renderPng(svg: string, widthPx: number): Buffer {
  return renderSvg(svg, widthPx).asPng();
}

export function renderWebp(svg: string, widthPx: number): Promise<Buffer> {
  return sharp(renderPng(svg, widthPx)).webp(WEBP_OPTIONS).toBuffer();
}

function renderContent(content: string, canvas: Frame): RenderedImage {
  return renderSvg(buildSvg(canvas, content), canvas.width * PIXELS_PER_UNIT);
}

/** Renders `content` on `canvas` and crops the result to `frame`. */
export function renderCroppedWebp(content: string, canvas: Frame, frame: Frame): Promise<Buffer> {
  const region = {
    left: (frame.x - canvas.x) * PIXELS_PER_UNIT,
    top: (frame.y - canvas.y) * PIXELS_PER_UNIT,
    width: frame.width * PIXELS_PER_UNIT,
    height: frame.height * PIXELS_PER_UNIT,
  };
  return sharp(renderContent(content, canvas).asPng()).extract(region).webp(WEBP_OPTIONS).toBuffer();
}

/** Returns the area of `canvas` where `content` differs from `baseContent`, in whole units with a margin of 1. */
export function measureDifference(content: string, baseContent: string, canvas: Frame): Frame {
  const { pixels, width: widthPx } = renderContent(content, canvas);
  const basePixels = renderContent(baseContent, canvas).pixels;
  const columns = new Set<number>();
  const rows = new Set<number>();
  for (let offset = 0; offset < pixels.length; offset += BYTES_PER_PIXEL) {
    if (pixels.readUInt32LE(offset) === basePixels.readUInt32LE(offset)) continue;
    const pixelIndex = offset / BYTES_PER_PIXEL;
    columns.add(Math.floor((pixelIndex % widthPx) / PIXELS_PER_UNIT));
    rows.add(Math.floor(pixelIndex / widthPx / PIXELS_PER_UNIT));
  }
  if (rows.size === 0) throw new Error('content and baseContent render identically; check the group ids.');

  const left = Math.max(Math.min(...columns) - 1, 0);
  const top = Math.max(Math.min(...rows) - 1, 0);
  const right = Math.min(Math.max(...columns) + 2, canvas.width);
  const bottom = Math.min(Math.max(...rows) + 2, canvas.height);
  return { x: canvas.x + left, y: canvas.y + top, width: right - left, height: bottom - top };
}
