import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** The length that the server's limits count. */
export function countCodePoints(text: string): number {
  return [...text].length;
}

/** Returns the longest prefix of whole graphemes that has at most `maxLength` code points. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) {
    return text;
  }
  let prefix = '';
  let length = 0;
  for (const grapheme of splitGraphemes(text)) {
    length += countCodePoints(grapheme);
    if (length > maxLength) {
      break;
    }
    prefix += grapheme;
  }
  return prefix;
}

/** Like `truncateText`, with an ellipsis that counts towards `maxLength`. */
export function ellipsizeText(text: string, maxLength: number): string {
  return countCodePoints(text) <= maxLength
    ? text
    : `${truncateText(text, maxLength - 1).trimEnd()}…`;
}

export function getInitial(name: string): string {
  const [firstGrapheme = ''] = splitGraphemes(name.trim());
  return firstGrapheme.toUpperCase();
}

/** Removes case and accents, for comparison in searches. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** `formatCount(3, 'card')` is "3 cards". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en')} ${count === 1 ? singular : plural}`;
}

/**
 * Applies a text field's edit within `maxLength` code points. Only the inserted part is shortened,
 * so text after the caret is never pushed out.
 */
export function limitTextEdit(previousText: string, nextText: string, maxLength: number): string {
  if (countCodePoints(nextText) <= maxLength) {
    return nextText;
  }
  const previous = [...splitGraphemes(previousText)];
  const next = [...splitGraphemes(nextText)];
  const firstChangedIndex = previous.findIndex((grapheme, index) => grapheme !== next[index]);
  const prefixLength = firstChangedIndex === -1 ? previous.length : firstChangedIndex;
  let suffix = '';
  while (previous.length > prefixLength && previous.at(-1) === next.at(-1)) {
    suffix = `${previous.pop()}${suffix}`;
    next.pop();
  }
  return truncateText(next.join(''), Math.max(0, maxLength - countCodePoints(suffix))) + suffix;
}
