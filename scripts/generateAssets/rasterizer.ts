import { Resvg } from '@resvg/resvg-js';

export function renderPng(svg: string, widthPx: number): Buffer {
  const options = { fitTo: { mode: 'width', value: widthPx }, font: { loadSystemFonts: false } } as const;
  return new Resvg(svg, options).render().asPng();
}
