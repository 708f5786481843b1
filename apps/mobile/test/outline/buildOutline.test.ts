import { buildOutline } from '../../src/outline/buildOutline';
import { createCard, createConnection, createRecords } from '../render/renderSupport';

/** Each card's id is its title; capitalised ones are clusters. Cards are stacked in list order. */
function describeOutline(titles: string[], edges: [string, string][]) {
  const records = createRecords({
    cards: titles.map((title, y) =>
      createCard({ id: title, title, y, kind: /^[A-Z]/.test(title) ? 'cluster' : 'idea' })
    ),
    connections: edges.map(([from, to]) => createConnection(from, to)),
  });
  return buildOutline(records).map(({ cluster, entries }) => [
    cluster?.title ?? null,
    ...entries.map(({ card, depth }) => `${depth}:${card.title}`),
  ]);
}

it('nests connected cards under their cluster', () => {
  const outline = describeOutline(
    ['Menu', 'tea', 'green', 'cake'],
    [
      ['Menu', 'cake'],
      ['Menu', 'tea'],
      ['tea', 'green'],
    ]
  );

  expect(outline).toEqual([['Menu', '0:tea', '1:green', '0:cake']]);
});

it('lists a card under the cluster nearest to it', () => {
  const outline = describeOutline(
    ['Menu', 'Rent', 'tea', 'deposit'],
    [
      ['Menu', 'tea'],
      ['tea', 'deposit'],
      ['Rent', 'deposit'],
    ]
  );

  expect(outline).toEqual([
    ['Menu', '0:tea'],
    ['Rent', '0:deposit'],
  ]);
});

it('lists each card of a cycle once', () => {
  const outline = describeOutline(
    ['a', 'b', 'c'],
    [
      ['a', 'b'],
      ['b', 'c'],
      ['c', 'a'],
    ]
  );

  expect(outline).toEqual([[null, '0:a', '1:b', '1:c']]);
});

it('starts a loose tree at the card that nothing points to', () => {
  expect(describeOutline(['leaf', 'root'], [['root', 'leaf']])).toEqual([
    [null, '0:root', '1:leaf'],
  ]);
});

it('lists a chain of 10,000 cards', () => {
  const titles = Array.from({ length: 10_000 }, (_, index) => `card ${index}`);
  const edges = titles.slice(1).map((title, index) => [titles[index], title] as [string, string]);

  expect(describeOutline(titles, edges)[0].at(-1)).toBe('9999:card 9999');
});
