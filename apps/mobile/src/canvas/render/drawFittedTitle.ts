import type { SkCanvas } from '@shopify/react-native-skia';

import { fonts } from '../../design/tokens';
import type { Rect } from '../geometry';
import type { RenderContext } from './renderContext';
import { drawText, layoutText, type TextOptions, type TextStyle } from './text';

type FittedTitleOptions = Pick<TextOptions, 'style' | 'color' | 'isCentered' | 'isStruckThrough'>;

/** Few distinct sizes keep the glyph atlas small. */
const FONT_SIZES = [28, 24, 21, 18];
const LINE_HEIGHT_EM = 1.18;
const AVERAGE_GLYPH_WIDTH_EM = 0.56;
const AVERAGE_ITALIC_GLYPH_WIDTH_EM = 0.48;
const FULL_WIDTH_GLYPHS = /[\u2E80-\uD7AF]/g;

function estimateWidthEm(word: string, { fontFamily }: TextStyle): number {
  const fullWidthCount = word.match(FULL_WIDTH_GLYPHS)?.length ?? 0;
  const glyphWidthEm =
    fontFamily === fonts.assistant ? AVERAGE_ITALIC_GLYPH_WIDTH_EM : AVERAGE_GLYPH_WIDTH_EM;
  return fullWidthCount + (word.length - fullWidthCount) * glyphWidthEm;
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

/** Estimates instead of measuring, because each trial layout would shape the text again. */
function selectTextStyle(title: string, rect: Rect, baseStyle: TextStyle): TextStyle {
  const words = title.match(/[\u2E80-\u9FFF]|[^\s\u2E80-\u9FFF]+/g) ?? [];
  const fontSize = FONT_SIZES.find(
    size =>
      estimateLineCount(words, baseStyle, rect.width / size) * size * LINE_HEIGHT_EM <= rect.height
  );
  return fontSize === undefined
    ? baseStyle
    : { ...baseStyle, fontSize, lineHeight: Math.floor(fontSize * LINE_HEIGHT_EM) };
}

/** Draws `title` vertically centred in `rect`, as large as fits and no smaller than `style`. */
export function drawFittedTitle(
  canvas: SkCanvas,
  context: RenderContext,
  title: string,
  rect: Rect,
  options: FittedTitleOptions
): void {
  const style = selectTextStyle(title, rect, options.style);
  const maxLines = Math.min(8, Math.max(1, Math.floor(rect.height / style.lineHeight)));
  const block = layoutText(context, title, { ...options, style, maxWidth: rect.width, maxLines });
  drawText(canvas, block, rect.x, rect.y + (rect.height - block.height) / 2);
}
