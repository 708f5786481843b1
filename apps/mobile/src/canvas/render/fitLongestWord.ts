import type { RenderContext } from './renderContext';
import { layoutText, type TextOptions } from './text';

/** Shorter words fit every card, so most titles need no measuring. Excludes unspaced scripts. */
const LONG_WORDS = /[A-Za-z\u00C0-\u052F]{14,}/g;
const MIN_FONT_SIZE = 12;
const UNWRAPPED_WIDTH = 1000;

/** Reduces the font size if that keeps the longest word of `text` on one line. */
export function fitLongestWord(
  context: RenderContext,
  text: string,
  options: TextOptions
): TextOptions {
  const words = text.match(LONG_WORDS);
  if (!words) return options;
  const { style, maxWidth } = options;
  const unwrappedOptions = { ...options, maxWidth: UNWRAPPED_WIDTH, maxLines: 1 };
  const wordWidth = Math.max(
    ...words.map(word => layoutText(context, word, unwrappedOptions).width)
  );
  const fontSize = Math.floor((style.fontSize * maxWidth) / wordWidth);
  const isReduced = fontSize < style.fontSize && fontSize >= MIN_FONT_SIZE;
  return isReduced ? { ...options, style: { ...style, fontSize } } : options;
}
