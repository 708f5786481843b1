import { fitLongestWord } from '../../src/canvas/render/fitLongestWord';
import { textStyles } from '../../src/canvas/render/textStyles';
import { loadRenderContext } from './renderSupport';

it.each([
  ['Park at the station', 16],
  ['Gute Arbeitsstellen', 16],
  ['Die Lebenshaltungskosten', 14],
  ['Donaudampfschifffahrtsgesellschaftskapitän', 16],
])('sets "%s" at %d pt in a width of 162', async (title, expectedFontSize) => {
  const options = { style: textStyles.title, color: '#000000', maxWidth: 162, maxLines: 4 };

  const { style } = fitLongestWord(await loadRenderContext(), title, options);

  expect(style.fontSize).toBe(expectedFontSize);
});
