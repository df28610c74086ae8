import { createContext, use } from 'react';

import { LIGHT_PALETTE, type Palette } from '@/theme/colors';

/** `App` provides the system theme's palette. A surface that is dark in both themes provides its own. */
export const PaletteContext = createContext<Palette>(LIGHT_PALETTE);

export function usePalette(): Palette {
  return use(PaletteContext);
}
