import type { TextStyle } from 'react-native';

/** Each weight is its own family, named like its file, which resolves on both platforms. */
export const FONTS = {
  regular: 'NotoSans-Regular',
  medium: 'NotoSans-Medium',
  semiBold: 'NotoSans-SemiBold',
  bold: 'NotoSans-Bold',
};

export const MAX_FONT_SCALE = 2;
/** For text that is already large, or that sits in a control of fixed size. */
export const MAX_DISPLAY_FONT_SCALE = 1.3;
/** For headings and for text that does not scroll, which would displace the content. */
export const MAX_HEADER_FONT_SCALE = 1.5;

export const TEXT_STYLES = {
  title: {
    fontFamily: FONTS.bold,
    fontSize: 30,
    lineHeight: 38,
    letterSpacing: -0.6,
  },
  heading: {
    fontFamily: FONTS.bold,
    fontSize: 22,
    lineHeight: 30,
    letterSpacing: -0.3,
  },
  subheading: { fontFamily: FONTS.semiBold, fontSize: 18, lineHeight: 24 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: FONTS.bold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
