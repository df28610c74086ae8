import { DARK_PALETTE, LIGHT_PALETTE } from '@/theme/colors';

import { getWidgetColors, type WidgetColors } from '../widgetColors';
import type { WidgetContent } from '../widgetContent';
import { HOME_URL } from '../widgetIdentifiers';

/** Stored in `UserDefaults`, which rejects null values. */
export interface StreakWidgetProps extends WidgetContent {
  url: string;
  characterImageUri: string;
  lightColors: WidgetColors;
  darkColors: WidgetColors;
}

export function buildStreakWidgetProps(content: WidgetContent, characterImageUri: string): StreakWidgetProps {
  return {
    ...content,
    url: HOME_URL,
    characterImageUri,
    lightColors: getWidgetColors(LIGHT_PALETTE, content),
    darkColors: getWidgetColors(DARK_PALETTE, content),
  };
}
