import { normalizeSearchText } from './searchText';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Splits `text` into the runs that match one of the normalized `terms` and the runs between. */
export function splitByMatches(text: string, terms: readonly string[]): TextSegment[] {
  const characters = [...text];
  const normalizedCharacters = characters.map(normalizeSearchText);
  const normalizedText = normalizedCharacters.join('');
  const isMatchAt = new Array<boolean>(normalizedText.length).fill(false);
  for (const term of terms) {
    let index = normalizedText.indexOf(term);
    while (index !== -1) {
      isMatchAt.fill(true, index, index + term.length);
      index = normalizedText.indexOf(term, index + term.length);
    }
  }

  const segments: TextSegment[] = [];
  let offset = 0;
  characters.forEach((character, index) => {
    const length = normalizedCharacters[index]?.length ?? 0;
    const previous = segments.at(-1);
    const isMatch = isMatchAt.slice(offset, offset + length).includes(true);
    offset += length;
    // A combining mark normalizes to nothing, and stays with its letter.
    if (previous && (length === 0 || previous.isMatch === isMatch)) {
      previous.text += character;
    } else {
      segments.push({ text: character, isMatch });
    }
  });
  return segments;
}
