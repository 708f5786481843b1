import {
  countCodePoints,
  ellipsizeText,
  getInitial,
  limitTextEdit,
  truncateText,
} from '../../src/design/unicode';

const FAMILY_EMOJI = '👨‍👩‍👧';

it('counts an astral character once', () => {
  expect(countCodePoints('a🔥')).toBe(2);
});

it('drops an emoji sequence whole when it does not fit', () => {
  expect(truncateText(`ab${FAMILY_EMOJI}`, 6)).toBe('ab');
});

it('counts the ellipsis towards the maximum length', () => {
  expect(ellipsizeText('abcdef', 4)).toBe('abc…');
});

it('uses a whole grapheme as the initial', () => {
  expect(getInitial(` ${FAMILY_EMOJI} team`)).toBe(FAMILY_EMOJI);
});

describe('limitTextEdit', () => {
  it.each([
    ['keeps an edit within the limit', 'abc', 'abcd', 'abcd'],
    ['shortens text pasted at the end', 'abc', 'abcdefg', 'abcde'],
    ['keeps the text after an insertion', 'abc', 'aXYZbc', 'aXYbc'],
    ['ignores typing into a full field', 'abcde', 'abXcde', 'abcde'],
  ])('%s', (_name, previousText, nextText, expectedText) => {
    expect(limitTextEdit(previousText, nextText, 5)).toBe(expectedText);
  });
});

it('removes NUL and unpaired surrogates from pasted text, and keeps emoji', () => {
  expect(limitTextEdit('', 'a\0b\ud83d 🦦\udc00', 10)).toBe('ab 🦦');
});
