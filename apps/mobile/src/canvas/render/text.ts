import {
  type SkCanvas,
  Skia,
  type SkParagraph,
  type SkParagraphBuilder,
  type SkTextStyle,
  TextAlign,
  TextDecoration,
  TextDirection,
} from '@shopify/react-native-skia';
import QuickLRU from 'quick-lru';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { fonts as fontNames } from '../../design/tokens';
import { truncateText } from '../../design/unicode';
import type { CanvasFonts } from './canvasFonts';
import { parseColor, resolveColor } from './paints';
import type { RenderContext } from './renderContext';

export interface TextStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

export interface TextOptions {
  style: TextStyle;
  color: string;
  maxWidth: number;
  maxLines: number;
  isCentered?: boolean;
  isStruckThrough?: boolean;
}

/** Do not keep a `TextBlock`: its paragraph is disposed when it leaves the cache. */
export interface TextBlock {
  paragraph: SkParagraph;
  /** Width of the longest line. */
  width: number;
  height: number;
  /** Distance from the left of the layout box to the longest line. */
  offsetX: number;
}

const MIN_GLYPH_WIDTH_EM = 0.2;
/** Upper bounds for printable ASCII in the bundled fonts. */
const MAX_GLYPH_WIDTH_EM = 1.1;
const MAX_NARROW_GLYPH_WIDTH_EM = 0.68;
const NARROW_GLYPHS = /[a-ln-vx-z0-9 .,]/g;
const PLAIN_TEXT = /^[ -~]*$/;
const FIRST_LETTER = /\p{Letter}/u;
const RIGHT_TO_LEFT_LETTER = /[\u05D0-\u08C9\uFB1D-\uFDFB\uFE70-\uFEFC]/;
const EMOJI_SELECTOR = '\uFE0F';
const EMOJI_FAMILIES = ['Apple Color Emoji', 'Noto Color Emoji'];
const NON_LATIN = /[^ -\u024F]/;

const textBlocks = new QuickLRU<string, TextBlock>({
  maxSize: 1000,
  onEviction: (_key, block) => block.paragraph.dispose(),
});

// Passing a style to Skia costs half as much as shaping a title, so each style keeps a builder.
// An evicted one is left to the garbage collector: on a phone it has no `dispose`, despite its type.
const builders = new QuickLRU<string, SkParagraphBuilder>({ maxSize: 64 });
const fontsIds = new WeakMap<CanvasFonts, number>();
let lastFontsId = 0;

function getFontsId(fonts: CanvasFonts): number {
  const id = fontsIds.get(fonts) ?? ++lastFontsId;
  fontsIds.set(fonts, id);
  return id;
}

export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_LETTER.test(text.match(FIRST_LETTER)?.[0] ?? '');
}

/** Equal for all options that one builder serves. */
function getStyleKey(fonts: CanvasFonts, options: TextOptions): string {
  const { style, color, maxLines, isCentered = false, isStruckThrough = false } = options;
  return `${getFontsId(fonts)} ${style.fontFamily} ${style.fontSize} ${style.lineHeight} ${color} ${maxLines} ${isCentered} ${isStruckThrough}`;
}

function createTextStyle(options: TextOptions, fontFamilies: string[]): SkTextStyle {
  const { style, isStruckThrough } = options;
  const color = parseColor(options.color);
  return {
    color,
    fontFamilies,
    fontSize: style.fontSize,
    heightMultiplier: style.lineHeight / style.fontSize,
    halfLeading: true,
    ...(isStruckThrough && { decoration: TextDecoration.LineThrough, decorationColor: color }),
  };
}

function getBuilder(
  fonts: CanvasFonts,
  options: TextOptions,
  textDirection: TextDirection
): SkParagraphBuilder {
  const key = `${getStyleKey(fonts, options)} ${textDirection}`;
  let builder = builders.get(key);
  if (!builder) {
    // The heading font has no Greek or Cyrillic, which the body font supplies.
    const fontFamilies = [options.style.fontFamily, fontNames.medium, ...fonts.fallbackFamilies];
    builder = Skia.ParagraphBuilder.Make(
      {
        maxLines: options.maxLines,
        ellipsis: '…',
        replaceTabCharacters: true,
        textAlign: options.isCentered ? TextAlign.Center : TextAlign.Start,
        textDirection,
        textStyle: createTextStyle(options, fontFamilies),
      },
      fonts.provider
    );
    builders.set(key, builder);
  }
  return builder;
}

function buildTextBlock(fonts: CanvasFonts, text: string, options: TextOptions): TextBlock {
  const { style, maxWidth, isCentered } = options;
  const isReversed = isRightToLeft(text);
  const builder = getBuilder(fonts, options, isReversed ? TextDirection.RTL : TextDirection.LTR);
  builder.reset();
  // The bundled fonts have monochrome glyphs for a few emoji, such as the heart.
  for (const run of text.includes(EMOJI_SELECTOR) ? splitGraphemes(text) : [text]) {
    if (run.includes(EMOJI_SELECTOR)) {
      const emojiStyle = createTextStyle(options, [...EMOJI_FAMILIES, ...fonts.fallbackFamilies]);
      builder.pushStyle(emojiStyle).addText(run).pop();
    } else {
      builder.addText(run);
    }
  }
  const paragraph = builder.build();
  paragraph.layout(maxWidth);

  const width = Math.min(Math.max(0, paragraph.getLongestLine()), maxWidth);
  // Fallback fonts make a line slightly taller. Whole lines keep sizes equal across devices.
  const lineCount = Math.round(paragraph.getHeight() / style.lineHeight);
  const height = Math.min(Math.max(1, lineCount), options.maxLines) * style.lineHeight;
  const alignment = isCentered ? 0.5 : Number(isReversed);
  return { paragraph, width, height, offsetX: (maxWidth - width) * alignment };
}

/** Wraps `text` and truncates it with an ellipsis. Results are cached. */
export function layoutText(context: RenderContext, text: string, options: TextOptions): TextBlock {
  const { style, maxLines } = options;
  const maxWidth = Math.max(1, options.maxWidth);
  // Shaping costs time per character, including characters that the ellipsis replaces.
  const maxLength = Math.ceil((maxLines * maxWidth) / (style.fontSize * MIN_GLYPH_WIDTH_EM));
  const visibleText = truncateText(text.trim(), maxLength);
  const resolvedOptions = { ...options, color: resolveColor(context, options.color), maxWidth };
  const key = `${getStyleKey(context.fonts, resolvedOptions)} ${maxWidth} ${visibleText}`;

  let block = textBlocks.get(key);
  if (!block) {
    if (NON_LATIN.test(visibleText)) {
      // Without its fallback font, text is drawn with placeholder glyphs.
      context.fonts.loadFallbackFonts(visibleText).catch(() => undefined);
    }
    block = buildTextBlock(context.fonts, visibleText, resolvedOptions);
    textBlocks.set(key, block);
  }
  return block;
}

function getMaxWidthEm(plainText: string): number {
  const wideCount = plainText.replace(NARROW_GLYPHS, '').length;
  return (
    wideCount * MAX_GLYPH_WIDTH_EM + (plainText.length - wideCount) * MAX_NARROW_GLYPH_WIDTH_EM
  );
}

/**
 * The height that `layoutText` gives. Short lines of plain text fit whatever their glyphs, and so
 * need no shaping; a zoomed-out card is measured without its notes ever being drawn.
 */
export function measureTextHeight(
  context: RenderContext,
  text: string,
  options: TextOptions
): number {
  const { style, maxWidth, maxLines } = options;
  const lines = text.trim().split('\n', maxLines);
  const isFitting = (line: string) =>
    PLAIN_TEXT.test(line) && getMaxWidthEm(line) * style.fontSize <= maxWidth;
  return lines.every(isFitting)
    ? lines.length * style.lineHeight
    : layoutText(context, text, options).height;
}

/** `x` is the left of the layout box, within which the text is aligned. */
export function drawText(canvas: SkCanvas, block: TextBlock, x: number, y: number): void {
  block.paragraph.paint(canvas, x, y);
}

/** `x` is the left of the longest line, whatever the text's alignment. */
export function drawInlineText(canvas: SkCanvas, block: TextBlock, x: number, y: number): void {
  block.paragraph.paint(canvas, x - block.offsetX, y);
}
