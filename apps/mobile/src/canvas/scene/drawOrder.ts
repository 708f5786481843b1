import { intersectsRect } from '../geometry';
import type { CardLayout } from './BoardLayout';

/**
 * Reorders `cards`, listed bottom to top, without changing which covers which. Skia merges the
 * draw calls of cards only while each lies outside the bounds of those before it, so the cards that
 * overlap no other go column by column. They go from the bottom right, which keeps each one's
 * handle and counts above its neighbours.
 */
export function sortForBatching<Item extends Pick<CardLayout, 'rect'>>(
  cards: readonly Item[]
): Item[] {
  const sortedCards = [...cards].sort(
    (first, second) => first.rect.x - second.rect.x || first.rect.y - second.rect.y
  );
  const overlappingCards = new Set<Item>();
  sortedCards.forEach((card, index) => {
    const right = card.rect.x + card.rect.width;
    let other = sortedCards[++index];
    for (; other && other.rect.x < right; other = sortedCards[++index]) {
      if (intersectsRect(card.rect, other.rect)) overlappingCards.add(card).add(other);
    }
  });
  return [
    ...sortedCards.filter(card => !overlappingCards.has(card)).reverse(),
    ...cards.filter(card => overlappingCards.has(card)),
  ];
}
