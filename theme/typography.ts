import type { TextStyle } from 'react-native';

/** Each weight is a static font file with its own family name, so styles set no `fontWeight`. */
export const FONT_FAMILIES = {
  headingMedium: 'Fredoka_500Medium',
  headingSemiBold: 'Fredoka_600SemiBold',
  bodyRegular: 'Poppins_400Regular',
  bodyMedium: 'Poppins_500Medium',
  bodySemiBold: 'Poppins_600SemiBold',
} as const;

export const TEXT_STYLES = {
  countdown: { fontFamily: FONT_FAMILIES.headingSemiBold, fontSize: 76, lineHeight: 88 },
  display: { fontFamily: FONT_FAMILIES.headingSemiBold, fontSize: 38, lineHeight: 44 },
  title: { fontFamily: FONT_FAMILIES.headingSemiBold, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: FONT_FAMILIES.headingSemiBold, fontSize: 22, lineHeight: 28 },
  subheading: { fontFamily: FONT_FAMILIES.headingMedium, fontSize: 18, lineHeight: 23 },
  smallHeading: { fontFamily: FONT_FAMILIES.headingMedium, fontSize: 15, lineHeight: 19 },
  tag: { fontFamily: FONT_FAMILIES.headingSemiBold, fontSize: 13, lineHeight: 16 },
  button: { fontFamily: FONT_FAMILIES.headingSemiBold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: FONT_FAMILIES.bodyRegular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: FONT_FAMILIES.bodyMedium, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILIES.bodySemiBold, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: FONT_FAMILIES.bodyRegular, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: FONT_FAMILIES.bodyMedium, fontSize: 12, lineHeight: 17 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Large styles grow less with the system text size, as they do on iOS and on Android 14. */
export const MAX_FONT_SCALES: Record<TextVariant, number> = {
  countdown: 1,
  display: 1.2,
  title: 1.4,
  heading: 1.6,
  subheading: 1.7,
  smallHeading: 1.8,
  tag: 1.6,
  button: 1.7,
  body: 2,
  bodyStrong: 2,
  label: 2,
  detail: 2,
  caption: 2,
};
