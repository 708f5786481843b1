import { buildFileName } from '../../src/exports/shareBoard';

it.each([
  ['Coffee bike', 'Coffee bike.md'],
  ['../plan: 50/50?', 'plan 50 50.md'],
  ['???', 'Board.md'],
])('names the export of "%s" "%s"', (title, expectedName) => {
  expect(buildFileName(title, 'md')).toBe(expectedName);
});
