import { getMaxFontScale, type TextVariant, textVariants } from '../../src/design/typography';

function getLargestFontSize(variant: TextVariant): number {
  return textVariants[variant].fontSize * getMaxFontScale(variant);
}

it.each<[TextVariant, TextVariant]>([
  ['display', 'heading'],
  ['heading', 'title'],
  ['title', 'subtitle'],
  ['subtitle', 'body'],
])('keeps %s larger than %s at the largest text size', (largerVariant, smallerVariant) => {
  expect(getLargestFontSize(largerVariant)).toBeGreaterThan(getLargestFontSize(smallerVariant));
});
