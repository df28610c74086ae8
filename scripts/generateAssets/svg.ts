import type { Frame } from '@/theme/art';

function formatViewBox({ x, y, width, height }: Frame): string {
  return `${x} ${y} ${width} ${height}`;
}

function formatFrameAttributes({ x, y, width, height }: Frame): string {
  return `x="${x}" y="${y}" width="${width}" height="${height}"`;
}

export function buildSvg(viewBox: Frame, ...elements: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${formatViewBox(viewBox)}">${elements.join('')}</svg>`;
}

export function drawRectangle(frame: Frame, fill: string): string {
  return `<rect ${formatFrameAttributes(frame)} fill="${fill}"/>`;
}

/** Draws the circle inscribed in the square `frame`. */
export function drawCircle(frame: Frame, fill: string): string {
  return `<rect ${formatFrameAttributes(frame)} rx="${frame.width / 2}" fill="${fill}"/>`;
}

/** Scales and moves `content` so that its `sourceFrame` is centered in `targetFrame`, without clipping. */
export function fitContent(content: string, sourceFrame: Frame, targetFrame: Frame): string {
  return `<svg ${formatFrameAttributes(targetFrame)} viewBox="${formatViewBox(sourceFrame)}" overflow="visible">${content}</svg>`;
}

/** Builds a style sheet that hides the elements with the given ids. */
export function hideElements(...ids: string[]): string {
  return `<style>${ids.map((id) => `#${id} { display: none }`).join(' ')}</style>`;
}

/** Builds a style sheet that overrides the `display="none"` attribute of the element with the given id. */
export function showElement(id: string): string {
  return `<style>#${id} { display: inline }</style>`;
}

/** Reflects `content` in the vertical line at `axisX`. */
export function mirrorContent(content: string, axisX: number): string {
  return `<g transform="translate(${2 * axisX} 0) scale(-1 1)">${content}</g>`;
}
