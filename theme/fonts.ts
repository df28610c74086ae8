import { Fredoka_500Medium } from '@expo-google-fonts/fredoka/500Medium';
import { Fredoka_600SemiBold } from '@expo-google-fonts/fredoka/600SemiBold';
import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';

import { FONT_FAMILIES } from './typography';

export const FONT_ASSETS = {
  [FONT_FAMILIES.headingMedium]: Fredoka_500Medium,
  [FONT_FAMILIES.headingSemiBold]: Fredoka_600SemiBold,
  [FONT_FAMILIES.bodyRegular]: Poppins_400Regular,
  [FONT_FAMILIES.bodyMedium]: Poppins_500Medium,
  [FONT_FAMILIES.bodySemiBold]: Poppins_600SemiBold,
};
