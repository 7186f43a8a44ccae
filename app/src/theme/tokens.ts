import type { TextStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export type SpacingName = keyof typeof SPACING;

export const RADIUS = { small: 8, card: 14, sheet: 18, pill: 999 };

export const MIN_TOUCH_SIZE = 44;
export const MAX_FONT_SCALE = 1.5;

/** Maximum widths of a screen's content: a form, a column of cards, and a grid. */
export const CONTENT_WIDTHS = { narrow: 520, regular: 760, wide: 1200 };

// Each weight is a family of its own, so no style sets fontWeight.
export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
};

export const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.extrabold, fontSize: 42, lineHeight: 50, letterSpacing: -1 },
  title: { fontFamily: FONTS.extrabold, fontSize: 30, lineHeight: 37, letterSpacing: -0.7 },
  headline: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 32, letterSpacing: -0.4 },
  section: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  row: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: FONTS.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  micro: { fontFamily: FONTS.semibold, fontSize: 11, lineHeight: 15 },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TEXT_VARIANTS;
