export const lightColors = {
  background: '#F7F3EA',
  surface: '#FFFDF8',
  surfaceMuted: '#EFE9DB',
  border: '#DED6C4',
  grid: '#D9D0BB',
  connection: '#8C8B7D',
  text: '#1F2A28',
  textMuted: '#5A6562',
  accent: '#0B6B52',
  accentMuted: '#DDEDE3',
  onAccent: '#FFFDF8',
  sticky: '#FBE9A6',
  onSticky: '#40340C',
  warning: '#7D5400',
  warningMuted: '#FAEDCB',
  danger: '#AB3A29',
  dangerMuted: '#F8E1DA',
  /** Foreground on `categoryColors` and `memberColors`, which do not change with the theme. */
  onSwatch: '#FFFDF8',
  backdrop: '#1F2A2873',
  shadow: '#1F2A2824',
  pressed: '#1F2A280F',
  transparent: '#00000000',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  background: '#131A19',
  surface: '#1D2625',
  surfaceMuted: '#273230',
  border: '#35423F',
  grid: '#2B3735',
  connection: '#74837F',
  text: '#EFEDE4',
  textMuted: '#A4B1AD',
  accent: '#6FD3AC',
  accentMuted: '#1B3A31',
  onAccent: '#08241B',
  sticky: '#E3CD7E',
  onSticky: '#33290A',
  warning: '#F0C767',
  warningMuted: '#3A3117',
  danger: '#F2937F',
  dangerMuted: '#40241F',
  onSwatch: '#FFFDF8',
  backdrop: '#000000A0',
  shadow: '#00000066',
  pressed: '#EFEDE414',
  transparent: '#00000000',
};

export const namedCategoryColors = {
  Red: '#C8553D',
  Orange: '#D9822B',
  Yellow: '#C9A227',
  Olive: '#8A9A3B',
  Green: '#3F9463',
  Teal: '#2A9D94',
  Sky: '#3E8FB8',
  Blue: '#4F6FB5',
  Violet: '#7B66B5',
  Plum: '#AD5FA3',
  Pink: '#CF6682',
  Stone: '#857A6C',
} as const;

export const categoryColors: readonly string[] = Object.values(namedCategoryColors);

/** Avatar and cursor colours. Each has a contrast of at least 4.5 with `onSwatch`. */
export const memberColors = [
  '#A44432',
  '#405A94',
  '#2F7049',
  '#8C4783',
  '#96560F',
  '#1C6F69',
  '#62509A',
  '#6B6256',
] as const;

/** Each family name equals the name of its file in assets/fonts. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  heading: 'Fraunces-SemiBold',
  assistant: 'Fraunces-Italic',
} as const;

export const fontSizes = {
  caption: 12,
  small: 14,
  body: 16,
  title: 20,
  heading: 26,
  display: 34,
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radii = { small: 6, medium: 10, large: 14, sheet: 22, full: 999 } as const;

export const durationsMs = { fast: 120, base: 200, slow: 320 } as const;

/** Control points of the cubic Bézier curve that all motion uses. */
export const easingPoints = [0.22, 1, 0.36, 1] as const;

export const minTouchTarget = 44;

/** Horizontal padding of a screen's content. */
export const screenPadding = 20;

/** Maximum width of lists and forms. */
export const readableWidth = 600;

export const tabletMinWidth = 768;
