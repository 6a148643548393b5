import type { TextStyle } from 'react-native';

/** Each weight is its own family, named like its file, so `fontWeight` is never set. */
export const FONT_FAMILY = {
  bold: 'Montserrat-Bold',
  medium: 'Montserrat-Medium',
  regular: 'Montserrat-Regular',
  semiBold: 'Montserrat-SemiBold',
} as const;

/** Android's largest system text, and what WCAG asks for. iOS goes on to over 3, where buttons leave the screen. */
export const MAX_FONT_SCALE = 2;

export const TYPOGRAPHY = {
  body: { fontFamily: FONT_FAMILY.medium, fontSize: 14, lineHeight: 20 },
  bodyLarge: { fontFamily: FONT_FAMILY.medium, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: FONT_FAMILY.medium, fontSize: 12, lineHeight: 17 },
  heading: { fontFamily: FONT_FAMILY.semiBold, fontSize: 18, lineHeight: 24 },
  label: { fontFamily: FONT_FAMILY.semiBold, fontSize: 14, lineHeight: 20 },
  subheading: { fontFamily: FONT_FAMILY.semiBold, fontSize: 16, lineHeight: 22 },
  title: { fontFamily: FONT_FAMILY.bold, fontSize: 22, lineHeight: 28 },
} as const satisfies Record<string, TextStyle>;
