import { GRID_LEVELS } from '@/domain/progress/grid';
import type { Palette } from '@/theme/colors';

import type { WidgetContent, WidgetStatus } from './widgetContent';

type HexColor = `#${string}`;

export interface WidgetColors {
  smallBackground: HexColor;
  mediumBackground: HexColor;
  headline: HexColor;
  status: HexColor;
  accent: HexColor;
  flame: HexColor;
  /** Separates the portrait from a background of its own color. */
  portraitBorder: HexColor;
  /** Indexed by grid level. */
  gridLevels: HexColor[];
}

export function getWidgetColors(
  palette: Palette,
  { characterId, status }: Pick<WidgetContent, 'characterId' | 'status'>,
): WidgetColors {
  const statusColors: Partial<Record<WidgetStatus, string>> = {
    atRisk: palette.error,
    done: palette.strongPrimary,
  };
  // The palette holds only hex colors, but types them as `string`.
  return {
    smallBackground: palette.characterSurfaces[characterId],
    mediumBackground: palette.card,
    headline: palette.text,
    status: statusColors[status] ?? palette.secondaryText,
    accent: palette.accent,
    flame: status === 'done' ? palette.accent : palette.mutedText,
    portraitBorder: palette.card,
    gridLevels: GRID_LEVELS.map((level) => palette.gridLevels[level]),
  } as WidgetColors;
}
