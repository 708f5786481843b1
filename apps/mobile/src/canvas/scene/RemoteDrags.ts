import { scheduleOnUI } from 'react-native-worklets';

import { getRecord } from '../../records/recordTable';
import type { Presence } from '../../sync/presenceChannel';
import { subtractPoints, type Point } from '../geometry';
import { setDragOffset } from '../gestures/pointerInteraction';
import type { SharedState } from '../sharedState';
import type { BoardLayout } from './BoardLayout';
import type { ScenePublisher } from './ScenePublisher';

/** A finished drag stays in place this long, since its saved position can arrive after its end. */
const COMMIT_TIMEOUT_MS = 1000;

interface RemoteDrag {
  dragKey: string;
  cardId: string;
  /** The card's stored position when the drag began. */
  origin: Point;
  commitTimer?: ReturnType<typeof setTimeout>;
}

/** Moves the cards that other people are dragging. */
export class RemoteDrags {
  private readonly dragsByUserId = new Map<string, RemoteDrag>();
  private previousPresences: readonly Presence[] = [];
  private dragCount = 0;

  constructor(
    private readonly state: SharedState,
    private readonly layout: BoardLayout,
    private readonly publisher: ScenePublisher
  ) {}

  applyPresences(presences: readonly Presence[]): void {
    const dragging = presences.filter(({ draggedCards }) => draggedCards.length > 0);
    dragging
      .filter(presence => !this.previousPresences.includes(presence))
      .forEach(presence => this.updateDrag(presence));
    this.previousPresences = presences;
    this.dragsByUserId.forEach((drag, userId) => {
      if (dragging.some(presence => presence.userId === userId)) return;
      drag.commitTimer ??= setTimeout(() => this.endDrag(userId), COMMIT_TIMEOUT_MS);
    });
  }

  /** Ends the drags whose result has been saved. Call it after the records change. */
  endCommittedDrags(): void {
    this.dragsByUserId.forEach(({ cardId, origin }, userId) => {
      const card = getRecord(this.layout.records.cards, cardId);
      if (card?.x !== origin.x || card.y !== origin.y) this.endDrag(userId);
    });
  }

  stop(): void {
    this.dragsByUserId.forEach(({ commitTimer }) => clearTimeout(commitTimer));
  }

  /** Cards dragged together share one offset, so the first one determines it. */
  private updateDrag({ userId, draggedCards }: Presence): void {
    const [draggedCard] = draggedCards;
    const card = draggedCard && getRecord(this.layout.records.cards, draggedCard.id);
    if (!card) return;

    let drag = this.dragsByUserId.get(userId);
    if (drag?.cardId !== card.id || drag.commitTimer !== undefined) {
      this.endDrag(userId);
      drag = { dragKey: `remote:${++this.dragCount}`, cardId: card.id, origin: card };
      this.dragsByUserId.set(userId, drag);
      const cardIds = draggedCards.map(({ id }) => id);
      this.publisher.motions.drags.set(drag.dragKey, { cardIds, strokeIds: [] });
      this.publisher.requestFrame();
    }
    scheduleOnUI(setDragOffset, this.state, drag.dragKey, subtractPoints(draggedCard, card));
  }

  private endDrag(userId: string): void {
    const drag = this.dragsByUserId.get(userId);
    if (!drag) return;
    clearTimeout(drag.commitTimer);
    this.dragsByUserId.delete(userId);
    this.publisher.motions.drags.delete(drag.dragKey);
    this.publisher.requestFrame();
  }
}
