export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  condensed: 'BarlowCondensed_600SemiBold',
} as const;

export const typography = {
  title: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  bodyStrong: {
    fontFamily: fontFamilies.semibold,
    fontSize: 16,
    lineHeight: 22,
    letterSpacing: -0.2,
  },
  bodyMedium: {
    fontFamily: fontFamilies.medium,
    fontSize: 16,
    lineHeight: 22,
    letterSpacing: -0.2,
  },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  label: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  captionMedium: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  tabLabel: { fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 14 },
  figureLarge: { fontFamily: fontFamilies.condensed, fontSize: 44, lineHeight: 52 },
  figure: { fontFamily: fontFamilies.condensed, fontSize: 24, lineHeight: 28 },
} as const;

export type TextVariant = keyof typeof typography;
