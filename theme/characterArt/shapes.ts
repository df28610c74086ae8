export const INK_COLOR = '#14232A';
export const ACCESSORY_COLOR = '#F2B23D';
export const TONGUE_COLOR = '#FF8A8A';
export const WHITE_COLOR = '#FFFFFF';

interface StrokeOptions {
  color?: string;
  width?: number;
}

/** Returns an unfilled SVG path with round caps. The defaults are those of a brow or a mouth. */
export function drawStroke(pathData: string, { color = INK_COLOR, width = 3.4 }: StrokeOptions = {}): string {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

/** Returns a filled SVG path. */
export function drawShape(pathData: string, color: string): string {
  return `<path d="${pathData}" fill="${color}"/>`;
}

interface HeadOptions {
  color: string;
  shadowColor: string;
  cornerRadius: number;
}

/** Returns the head that every character shares: a rounded rectangle with a shadow along the chin. */
export function drawHead({ color, shadowColor, cornerRadius }: HeadOptions): string {
  return [
    `<rect x="21" y="32" width="78" height="74" rx="${cornerRadius}" fill="${shadowColor}"/>`,
    `<rect x="21" y="32" width="78" height="69" rx="${cornerRadius - 1}" fill="${color}"/>`,
  ].join('');
}
