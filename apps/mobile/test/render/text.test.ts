import fc from 'fast-check';

import { containsRect } from '../../src/canvas/geometry';
import { createFontStore } from '../../src/canvas/render/canvasFonts';
import {
  drawText,
  isRightToLeft,
  layoutText,
  measureTextHeight,
} from '../../src/canvas/render/text';
import type { RenderContext } from '../../src/canvas/render/renderContext';
import { textStyles } from '../../src/canvas/render/textStyles';
import { createFallbackFont, loadRenderContext, rasterize } from './renderSupport';

const OPTIONS = { style: textStyles.title, color: '#000000', maxWidth: 172, maxLines: 3 };
const FAMILY_EMOJI = '👨‍👩‍👧‍👦';
const hebrewFont = createFallbackFont('noto-sans-hebrew', 'hebrew', /[\u0590-\u05FF]/);

let context: RenderContext;

beforeAll(async () => {
  context = await loadRenderContext([
    createFallbackFont('noto-color-emoji', 'emoji', /\p{Emoji_Presentation}/u),
    createFallbackFont('noto-sans-arabic', 'arabic', /[\u0600-\u06FF]/),
    createFallbackFont('noto-sans-sc', 'chinese-simplified', /[\u4E00-\u9FFF]/),
    hebrewFont,
  ]);
});

function renderText(text: string) {
  return rasterize(canvas => drawText(canvas, layoutText(context, text, OPTIONS), 0, 0));
}

it.each([
  ['a 120-character word', 'W'.repeat(120)],
  ['emoji sequences', `${FAMILY_EMOJI}👍🏽🇯🇵`.repeat(30)],
  ['Arabic', 'مرحبا بالعالم '.repeat(20)],
  ['Hebrew', 'שלום עולם '.repeat(20)],
  ['Chinese', '在车站东口卖咖啡'.repeat(15)],
])('wraps and truncates %s inside its box', (_name, text) => {
  const bounds = renderText(text).getBounds();

  expect(layoutText(context, text, OPTIONS).height).toBe(63);
  expect(bounds.height).toBeGreaterThan(50);
  expect(containsRect({ x: -2, y: -2, width: 176, height: 70 }, bounds)).toBe(true);
});

it('draws an emoji sequence as one glyph', () => {
  const getWidth = (text: string) => layoutText(context, text, OPTIONS).width;

  expect(getWidth(FAMILY_EMOJI)).toBeCloseTo(getWidth('🔥'), 0);
});

it('draws the heart emoji in colour although the body font has a heart', () => {
  expect(renderText('❤️').countColor('#000000')).toBe(0);
  expect(renderText('❤').countColor('#000000')).toBeGreaterThan(50);
});

it('aligns right-to-left text to the right', () => {
  expect(renderText('שלום').getBounds().x).toBeGreaterThan(120);
});

it.each([
  ['3 קפה', true],
  ['🔥 قهوة', true],
  ['Coffee קפה', false],
  ['咖啡 קפה', false],
])('takes the direction of %s from its first letter', (text, expected) => {
  expect(isRightToLeft(text)).toBe(expected);
});

it('loads a fallback font only for text that needs it', async () => {
  const fontStore = createFontStore([hebrewFont]);
  const fonts = await fontStore.loadFonts();

  await fonts.loadFallbackFonts('Café');
  expect(fontStore.getFonts()?.fallbackFamilies).toEqual([]);

  await fonts.loadFallbackFonts('קפה');
  expect(fontStore.getFonts()?.fallbackFamilies).toEqual(['noto-sans-hebrew']);
});

it('measures the height that a layout has, also where it skips the layout', () => {
  const repeatedGlyph = fc
    .tuple(fc.string({ minLength: 1, maxLength: 1 }), fc.integer({ min: 8, max: 19 }))
    .map(([glyph, count]) => glyph.repeat(count));
  const lines = fc.array(fc.oneof(repeatedGlyph, fc.string()), { minLength: 1, maxLength: 4 });
  const style = fc.constantFrom(textStyles.title, textStyles.notes, textStyles.sticky);
  fc.assert(
    fc.property(lines, style, (textLines, textStyle) => {
      const [text, options] = [textLines.join('\n'), { ...OPTIONS, style: textStyle }];
      return (
        measureTextHeight(context, text, options) === layoutText(context, text, options).height
      );
    }),
    { seed: 1, numRuns: 1500 }
  );
});

it('keeps two styles apart that differ only in line height', () => {
  const heights = [20, 40].map(lineHeight => {
    const style = { ...OPTIONS.style, lineHeight };
    return layoutText(context, 'Rain\nSun', { ...OPTIONS, style }).paragraph.getHeight();
  });

  expect(heights).toEqual([40, 80]);
});
