import fc from 'fast-check';

import { computeLayout } from '../../src/canvas/forceLayout/computeLayout';
import { getCenter, getDistance, intersectsRect, type Rect } from '../../src/canvas/geometry';
import type { Card, Connection } from '../../src/records/types';
import { createCard, createConnection, createRecords } from '../render/renderSupport';

interface TestBoard {
  cards: Card[];
  connections: Connection[];
}

const PROPERTY_OPTIONS = { seed: 7, numRuns: 60, endOnFailure: true };

function getRect({ x, y, w, h }: Card): Rect {
  return { x, y, width: w, height: h };
}

function runLayout(
  { cards, connections }: TestBoard,
  cardIds = cards.map(card => card.id)
): Card[] {
  const rects = new Map(cards.map(card => [card.id, getRect(card)]));
  const steps = computeLayout(
    createRecords({ cards, connections }),
    {
      getCardRect: id => rects.get(id),
      findCardIds: area =>
        [...rects].flatMap(([id, rect]) => (intersectsRect(rect, area) ? id : [])),
    },
    cardIds
  );
  let step = steps.next();
  while (!step.done) step = steps.next();
  const positions = step.value;
  return cards.map(card => ({ ...card, ...positions.get(card.id) }));
}

function listOverlappingIds(cards: Card[], card: Card): string[] {
  return cards
    .filter(other => other !== card && intersectsRect(getRect(other), getRect(card)))
    .map(other => other.id);
}

function createStar(childCount: number, radius: number): TestBoard {
  const children = Array.from({ length: childCount }, (_, index) =>
    createCard({ id: `child-${index}`, x: radius * Math.cos(index), y: radius * Math.sin(index) })
  );
  return {
    cards: [createCard({ id: 'cluster', kind: 'cluster', w: 140, h: 48 }), ...children],
    connections: children.map(child => createConnection('cluster', child.id)),
  };
}

const coordinate = fc.oneof(fc.constant(0), fc.integer({ min: -3000, max: 3000 }));
const boardArbitrary: fc.Arbitrary<TestBoard> = fc
  .array(
    fc.record({
      kind: fc.constantFrom<Card['kind']>('idea', 'idea', 'idea', 'sticky', 'cluster'),
      x: coordinate,
      y: coordinate,
      w: fc.integer({ min: 96, max: 260 }),
      h: fc.integer({ min: 48, max: 260 }),
      isPinned: fc.constantFrom(false, false, false, true),
      parentIndexes: fc.uniqueArray(fc.nat(24), { maxLength: 2 }),
    }),
    { minLength: 2, maxLength: 25, size: 'max' }
  )
  .map(specifications => ({
    cards: specifications.map(({ parentIndexes: _, ...fields }, index) =>
      createCard({ id: `card-${index}`, ...fields })
    ),
    connections: specifications.flatMap(({ parentIndexes }, index) =>
      parentIndexes
        .filter(parentIndex => parentIndex !== index && parentIndex < specifications.length)
        .map(parentIndex => createConnection(`card-${parentIndex}`, `card-${index}`))
    ),
  }));

it('never moves a card onto another', () => {
  fc.assert(
    fc.property(boardArbitrary, board => {
      const cards = runLayout(board);
      const movedCards = cards.filter(
        (card, index) => getDistance(card, board.cards[index]!) !== 0
      );
      expect(movedCards.flatMap(card => listOverlappingIds(cards, card))).toEqual([]);
    }),
    PROPERTY_OPTIONS
  );
});

it('leaves clusters, pinned cards and unconnected cards in place', () => {
  fc.assert(
    fc.property(boardArbitrary, board => {
      const connectedIds = board.connections.flatMap(item => [item.fromCardId, item.toCardId]);
      const isFixed = (card: Card) =>
        card.kind === 'cluster' || card.isPinned || !connectedIds.includes(card.id);
      expect(runLayout(board).filter(isFixed)).toEqual(board.cards.filter(isFixed));
    }),
    PROPERTY_OPTIONS
  );
});

it('gathers distant cards around their cluster', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 12 }),
      fc.integer({ min: 0, max: 50_000 }),
      (count, radius) => {
        const cards = runLayout(createStar(count, radius));
        const [center, ...childCenters] = cards.map(card => getCenter(getRect(card)));
        expect(Math.max(...childCenters.map(point => getDistance(point, center!)))).toBeLessThan(
          600
        );
        expect(cards.flatMap(card => listOverlappingIds(cards, card))).toEqual([]);
      }
    ),
    PROPERTY_OPTIONS
  );
});

it('comes to rest', () => {
  fc.assert(
    fc.property(boardArbitrary, board => {
      const cards = runLayout(board);
      expect(runLayout({ ...board, cards })).toEqual(cards);
    }),
    PROPERTY_OPTIONS
  );
});

it('moves only the group of the given card', () => {
  const star = createStar(1, 2000);
  const otherCards = [createCard({ id: 'top', y: 5000 }), createCard({ id: 'leaf', y: 9000 })];
  const connections = [...star.connections, createConnection('top', 'leaf')];

  const cards = runLayout({ cards: [...star.cards, ...otherCards], connections }, ['child-0']);

  expect(cards[1]!.x).toBeLessThan(300);
  expect(cards.slice(2)).toEqual(otherCards);
});

it('separates a cluster that is larger than one simulation', () => {
  const cards = runLayout(createStar(150, 0));

  expect(cards.flatMap(card => listOverlappingIds(cards, card))).toEqual([]);
});
