import { GRID_LEVELS } from '@/domain/progress/grid';
import type { Palette } from '@/theme/colors';

import type { WidgetContent } from './widgetContent';

type HexColor = `#${string}`;

export interface WidgetColors {
  smallBackground: HexColor;
  mediumBackground: HexColor;
  headline: HexColor;
  status: HexColor;
  accent: HexColor;
  /** Indexed by grid level. */
  gridLevels: HexColor[];
}

export function getWidgetColors(palette: Palette, { characterId, status }: WidgetContent): WidgetColors {
  // The palette holds only hex colors, but types them as `string`.
  return {
    smallBackground: palette.characterSurfaces[characterId],
    mediumBackground: palette.card,
    headline: palette.text,
    // `primary` has less than 4.5:1 contrast on three of the light character surfaces.
    status: status === 'done' ? palette.primaryGradient[0] : palette.secondaryText,
    accent: palette.accent,
    gridLevels: GRID_LEVELS.map((level) => palette.gridLevels[level]),
  } as WidgetColors;
}
