import type { TextStyle } from 'react-native';

/** One family per weight: Android ignores `fontWeight` for fonts that are loaded at run time. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} as const;

const { regular, semiBold, bold, extraBold } = fontFamilies;

export const typography = {
  display: { fontFamily: extraBold, fontSize: 40, lineHeight: 48, letterSpacing: 3 },
  title: { fontFamily: extraBold, fontSize: 30, lineHeight: 38, letterSpacing: -0.6 },
  heading: { fontFamily: bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  rowTitle: { fontFamily: semiBold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: semiBold, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: semiBold, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  detailStrong: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: bold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

const MAX_FONT_SCALE = 2;
const MAX_SCALED_FONT_SIZE = 44;

/** Text scales to 200%. Large variants stop earlier, so one word still fits a 320-point screen. */
export function getMaxFontScale(variant: TextVariant): number {
  return Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / typography[variant].fontSize);
}
