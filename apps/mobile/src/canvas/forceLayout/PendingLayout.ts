import RBush, { type BBox } from 'rbush';

import { EMPTY_RECT, intersectsRect, type Point, type Rect } from '../geometry';
import { getItemRect, toBox } from '../scene/SceneIndex';

export interface CardGeometry {
  getCardRect(cardId: string): Rect | undefined;
  /** May include cards that only lie near `area`. */
  findCardIds(area: Rect): string[];
}

/** The board's cards, with the moves that are not committed yet. */
export class PendingLayout {
  private readonly movedCards = new Map<string, BBox & { id: string }>();
  private readonly tree = new RBush<BBox & { id: string }>();

  constructor(private readonly geometry: CardGeometry) {}

  getRect(cardId: string): Rect {
    const movedCard = this.movedCards.get(cardId);
    // A card that is deleted while the layout runs has no size.
    return movedCard ? getItemRect(movedCard) : (this.geometry.getCardRect(cardId) ?? EMPTY_RECT);
  }

  /** The rectangles that intersect `area`, without those of `excludedIds`. */
  findRects(area: Rect, excludedIds: ReadonlySet<string>): Rect[] {
    const unmovedIds = this.geometry.findCardIds(area).filter(id => !this.movedCards.has(id));
    const movedIds = this.tree.search(toBox(area)).map(({ id }) => id);
    return [...unmovedIds, ...movedIds]
      .filter(id => !excludedIds.has(id))
      .map(id => this.getRect(id))
      .filter(rect => intersectsRect(rect, area));
  }

  moveCard(id: string, rect: Rect): void {
    const previous = this.movedCards.get(id);
    if (previous) {
      this.tree.remove(previous);
    }
    const movedCard = { id, ...toBox(rect) };
    this.movedCards.set(id, movedCard);
    this.tree.insert(movedCard);
  }

  /** The new top-left corner of each moved card. */
  getPositions(): Map<string, Point> {
    return new Map(Array.from(this.movedCards, ([id, box]) => [id, { x: box.minX, y: box.minY }]));
  }
}
