import type { TextStyle } from 'react-native';

import { fonts, fontSizes } from './tokens';

export const textVariants = {
  display: { fontFamily: fonts.heading, fontSize: fontSizes.display, lineHeight: 42 },
  heading: { fontFamily: fonts.heading, fontSize: fontSizes.heading, lineHeight: 31 },
  title: { fontFamily: fonts.heading, fontSize: fontSizes.title, lineHeight: 26 },
  subtitle: { fontFamily: fonts.heading, fontSize: 17, lineHeight: 22 },
  assistant: { fontFamily: fonts.assistant, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: fonts.regular, fontSize: fontSizes.body, lineHeight: 23 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: fontSizes.body, lineHeight: 21 },
  small: { fontFamily: fonts.regular, fontSize: fontSizes.small, lineHeight: 20 },
  smallMedium: { fontFamily: fonts.medium, fontSize: fontSizes.small, lineHeight: 20 },
  smallStrong: { fontFamily: fonts.semiBold, fontSize: fontSizes.small, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: fontSizes.caption, lineHeight: 16 },
  captionMedium: { fontFamily: fonts.medium, fontSize: fontSizes.caption, lineHeight: 16 },
  overline: {
    fontFamily: fonts.semiBold,
    fontSize: fontSizes.caption,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

/**
 * Headings start large and grow less, as the system's own do, so that their words stay whole.
 * Each still ends larger than the next smaller variant.
 */
const headingMaxFontScales: Partial<Record<TextVariant, number>> = {
  display: 1.5,
  heading: 1.6,
  title: 1.85,
};

/** For labels in a fixed row of controls, which cannot wrap and must leave the canvas its room. */
export const barMaxFontScale = 1.35;

export function getMaxFontScale(variant: TextVariant): number {
  return headingMaxFontScales[variant] ?? 2;
}
