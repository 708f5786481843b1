import { diffTables } from '../../records/recordTable';
import type { BoardRecords } from '../../records/types';
import { containsPoint, getCenter, subtractPoints, type Point, type Rect } from '../geometry';
import type { Selection } from '../tools/editorSlice';
import type { CardLayout } from './BoardLayout';
import type { Motion } from './sceneFrame';

/** A larger change, such as a refetch, appears at once. */
const MAX_TRANSITION_COUNT = 150;

/** Whether `next` is in effect another board, as after a refetch or an import. */
export function isReplacement(previous: BoardRecords, next: BoardRecords): boolean {
  return Math.abs(next.cards.size - previous.cards.size) > MAX_TRANSITION_COUNT;
}

export interface Motions {
  cards: Map<string, Motion>;
  suggestions: Map<string, Motion>;
  strokes: Map<string, Motion>;
}

/** Knows which items are being dragged, by this user or others, and which are in a transition. */
export class MotionTracker {
  readonly drags = new Map<string, Selection>();
  private cardTransitions = new Map<string, Motion>();
  private suggestionTransitions = new Map<string, Motion>();

  /** Replaces the running transitions and returns true if the change needs any within `region`. */
  startTransitions(previous: BoardRecords, next: BoardRecords, region: Rect): boolean {
    const cards = new Map<string, Motion>();
    const suggestions = new Map<string, Motion>();
    const draggedIds = new Set([...this.drags.values()].flatMap(({ cardIds }) => cardIds));

    for (const change of diffTables(previous.suggestions, next.suggestions)) {
      const [wasPending, isPending] = [change.previous, change.next].map(
        suggestion => suggestion?.state === 'pending'
      );
      if (change.next && wasPending !== isPending) {
        suggestions.set(change.id, { kind: isPending ? 'appear' : 'fadeOut' });
      }
    }
    for (const { id, previous: before, next: after } of diffTables(previous.cards, next.cards)) {
      // An accepted suggestion shares its id with its card, and fades out to reveal it.
      if (!after || draggedIds.has(id) || suggestions.has(id)) continue;
      if (!containsPoint(region, after) && !(before && containsPoint(region, before))) continue;
      if (!before) {
        cards.set(id, { kind: 'appear' });
      } else if (before.x !== after.x || before.y !== after.y) {
        cards.set(id, { kind: 'move', startOffset: subtractPoints(before, after) });
      }
    }

    const count = cards.size + suggestions.size;
    if (count === 0 || count > MAX_TRANSITION_COUNT) return false;
    this.cardTransitions = cards;
    this.suggestionTransitions = suggestions;
    return true;
  }

  startAssembly(cards: readonly CardLayout[], origin: Point): void {
    this.cardTransitions = new Map(
      cards.map(({ card, rect }) => [
        card.id,
        { kind: 'assemble', startOffset: subtractPoints(origin, getCenter(rect)) },
      ])
    );
  }

  endTransitions(): void {
    this.cardTransitions.clear();
    this.suggestionTransitions.clear();
  }

  getMotions(): Motions {
    const cards = new Map(this.cardTransitions);
    const strokes = new Map<string, Motion>();
    this.drags.forEach(({ cardIds, strokeIds }, dragKey) => {
      const motion: Motion = { kind: 'drag', dragKey };
      cardIds.forEach(id => cards.set(id, motion));
      strokeIds.forEach(id => strokes.set(id, motion));
    });
    return { cards, suggestions: this.suggestionTransitions, strokes };
  }
}
