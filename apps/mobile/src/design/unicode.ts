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

/** `formatCount(3, 'card')` is "3 cards". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en')} ${count === 1 ? singular : plural}`;
}

/** The server refuses text with NUL or an unpaired surrogate, either of which a paste can bring. */
function removeInvalidCodePoints(text: string): string {
  return text
    .replaceAll('\0', '')
    .replace(/([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g, '$1');
}

/**
 * Applies a text field's edit within `maxLength` code points. Only the inserted part is shortened,
 * so text after the caret is never pushed out.
 */
export function limitTextEdit(previousText: string, typedText: string, maxLength: number): string {
  const nextText = removeInvalidCodePoints(typedText);
  if (nextText.length <= maxLength || countCodePoints(nextText) <= maxLength) {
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
