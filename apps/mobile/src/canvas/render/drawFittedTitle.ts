import type { SkCanvas } from '@shopify/react-native-skia';

import { fonts } from '../../design/tokens';
import { clamp, type Rect } from '../geometry';
import type { RenderContext } from './renderContext';
import { drawText, layoutText, type TextBlock, type TextOptions, type TextStyle } from './text';

type FittedTitleOptions = Pick<TextOptions, 'style' | 'color' | 'isCentered' | 'isStruckThrough'>;

/** Few distinct sizes keep the glyph atlas small. */
const FONT_SIZES = [25, 22, 19];
const MAX_LINE_COUNT = 8;
const LINE_HEIGHT_EM = 1.18;
const AVERAGE_GLYPH_WIDTH_EM = 0.54;
const AVERAGE_ITALIC_GLYPH_WIDTH_EM = 0.48;
const CAPITAL_EXTRA_WIDTH_EM = 0.14;
const FULL_WIDTH_GLYPHS = /[\u2E80-\uD7AF]/g;

function estimateWidthEm(word: string, { fontFamily }: TextStyle): number {
  const fullWidthCount = word.match(FULL_WIDTH_GLYPHS)?.length ?? 0;
  const glyphWidthEm =
    fontFamily === fonts.assistant ? AVERAGE_ITALIC_GLYPH_WIDTH_EM : AVERAGE_GLYPH_WIDTH_EM;
  const capitalCount = [...word].filter(letter => letter !== letter.toLowerCase()).length;
  return (
    fullWidthCount +
    (word.length - fullWidthCount) * glyphWidthEm +
    capitalCount * CAPITAL_EXTRA_WIDTH_EM
  );
}

/** Returns Infinity if a word would have to be broken. */
function estimateLineCount(
  words: readonly string[],
  style: TextStyle,
  lineWidthEm: number
): number {
  let lineCount = 1;
  let usedWidthEm = 0;
  for (const word of words) {
    const widthEm = estimateWidthEm(word, style);
    if (widthEm > lineWidthEm) {
      return Infinity;
    }
    if (usedWidthEm + widthEm > lineWidthEm) {
      lineCount += 1;
      usedWidthEm = 0;
    }
    usedWidthEm += widthEm + (/^[\u2E80-\u9FFF]$/.test(word) ? 0 : 0.25);
  }
  return lineCount;
}

/** Largest first. An estimate picks them, because each trial layout shapes the text again. */
function listCandidateStyles(title: string, rect: Rect, baseStyle: TextStyle): TextStyle[] {
  const words = title.match(/[\u2E80-\u9FFF]|[^\s\u2E80-\u9FFF]+/g) ?? [];
  return FONT_SIZES.map(fontSize => ({
    ...baseStyle,
    fontSize,
    lineHeight: Math.floor(fontSize * LINE_HEIGHT_EM),
  })).filter(
    style =>
      estimateLineCount(words, style, rect.width / style.fontSize) * style.lineHeight <= rect.height
  );
}

function layoutFittedTitle(
  context: RenderContext,
  title: string,
  rect: Rect,
  options: FittedTitleOptions
): TextBlock {
  const layoutTitle = (style: TextStyle, extraLineCount: number) => {
    const lineCount = clamp(Math.floor(rect.height / style.lineHeight), 1, MAX_LINE_COUNT);
    const maxLines = lineCount + extraLineCount;
    return layoutText(context, title, { ...options, style, maxWidth: rect.width, maxLines });
  };
  for (const style of listCandidateStyles(title, rect, options.style)) {
    // The extra line reveals an estimate that was too low.
    const block = layoutTitle(style, 1);
    if (block.height <= rect.height) {
      return block;
    }
  }
  return layoutTitle(options.style, 0);
}

/** Draws `title` vertically centred in `rect`, as large as fits and no smaller than `style`. */
export function drawFittedTitle(
  canvas: SkCanvas,
  context: RenderContext,
  title: string,
  rect: Rect,
  options: FittedTitleOptions
): void {
  const block = layoutFittedTitle(context, title, rect, options);
  drawText(canvas, block, rect.x, rect.y + (rect.height - block.height) / 2);
}
