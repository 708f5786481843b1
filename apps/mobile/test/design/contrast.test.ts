import { type ColorName, darkColors, lightColors, memberColors } from '../../src/design/tokens';

const MIN_CONTRAST = 4.5;

const TEXT_PAIRS: [foreground: ColorName, background: ColorName][] = [
  ['text', 'background'],
  ['textMuted', 'background'],
  ['textMuted', 'surface'],
  ['textMuted', 'surfaceMuted'],
  ['accent', 'accentMuted'],
  ['accentMuted', 'text'],
  ['onAccent', 'accent'],
  ['onAccent', 'danger'],
  ['onSticky', 'sticky'],
  ['warning', 'warningMuted'],
  ['danger', 'dangerMuted'],
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrast(...colors: [string, string]): number {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_name, colors) => {
  it.each(TEXT_PAIRS)('keeps %s readable on %s', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThan(MIN_CONTRAST);
  });
});

it.each(memberColors)('keeps an initial readable on member colour %s', color => {
  expect(getContrast(lightColors.onSwatch, color)).toBeGreaterThan(MIN_CONTRAST);
});
