import { mergeTags } from '../../src/cards/tags';

it.each([
  ['strips the leading hash and spaces', ' #rain ', ['mornings', 'rain']],
  ['splits on commas', 'rain, 雨，cost', ['mornings', 'rain', '雨', 'cost']],
  ['ignores a duplicate in another case', 'Mornings', ['mornings']],
  ['ignores empty text', ' # , ', ['mornings']],
])('%s', (_name, text, expectedTags) => {
  expect(mergeTags(['mornings'], text)).toEqual(expectedTags);
});
