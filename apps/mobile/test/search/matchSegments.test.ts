import { splitByMatches } from '../../src/search/matchSegments';

it.each([
  ['Saturday market', ['ar'], 'Saturday m[ar]ket'],
  ['Market to market', ['market'], '[Market] to [market]'],
  ['East station exit', ['exit', 'east'], '[East] station [exit]'],
  ['Große Straße', ['strasse'], 'Große [Straße]'],
  ['Cafe\u0301 🚲 bike', ['cafe', 'bike'], '[Cafe\u0301] 🚲 [bike]'],
])('marks the matches in "%s"', (text, terms, expected) => {
  const segments = splitByMatches(text, terms);

  expect(segments.map(item => (item.isMatch ? `[${item.text}]` : item.text)).join('')).toBe(
    expected
  );
});
