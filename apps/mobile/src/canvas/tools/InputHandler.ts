import { buildCardUpdate } from '../../records/operations/cardOperations';
import { buildStrokeAppend, buildStrokeDelete } from '../../records/operations/strokeOperations';
import type { OperationDraft } from '../../records/types';
import { savePreference, selectPreference } from '../../state/preferences';
import { applyEdit, generateRecordId } from '../../sync/edits';
import type { Point } from '../geometry';
import type { InputEvent, PointerMoveEvent, StrokePoint } from '../gestures/canvasEvents';
import type { HitTarget } from '../gestures/hitTest';
import { findItemsInPolygon, findStrokesAlong, listStrokes } from '../scene/sceneQueries';
import { connectCards } from './connectCards';
import { selectEditorState, setEditorState, type Selection } from './editorSlice';
import {
  addConnectedIdea,
  addToSelection,
  getTargetCardId,
  handleLongPress,
  handleTap,
} from './handleTap';
import { PEN_SETTINGS } from './penSettings';
import { markHintSeen } from './seenHints';
import { getMovedPosition, moveItems } from './selectionEdits';
import type { ToolContext } from './toolContext';

/** Turns the UI thread's input events into edits, navigation and presence. */
export class InputHandler {
  private drag: { dragKey: string; items: Selection } | null = null;
  /** Presence and the saved stroke share this id, so that others can swap one for the other. */
  private strokeId: string | null = null;

  constructor(private readonly context: ToolContext) {}

  handleEvent(event: InputEvent | PointerMoveEvent): void {
    const { context } = this;
    switch (event.type) {
      case 'pointerMove':
        return this.sendPresence(event);
      case 'tap':
        return handleTap(context, event.target, event.point);
      case 'longPress':
        return handleLongPress(context, event.target, event.point);
      case 'lassoEnd':
        context.store.dispatch(markHintSeen('lasso'));
        return addToSelection(context, findItemsInPolygon(context.layout, event.polygon));
      case 'dragStart':
        return this.startDrag(event.target, event.dragKey);
      case 'dragEnd':
        return this.commitDrag(event.offset);
      case 'resizeEnd': {
        const { width, height } = event.size;
        return this.applyOperations([buildCardUpdate(event.cardId, { w: width, h: height })]);
      }
      case 'connectEnd':
        return this.commitConnection(event.source, event.toCardId, event.point);
      case 'strokeEnd':
        this.recordPointerType(event.isStylus);
        this.activatePen();
        return this.commitStroke(event.points, event.sequenceNumber);
      case 'erase':
        this.recordPointerType(event.isStylus);
        return this.hideStrokes(
          findStrokesAlong(context.layout, event.start, event.end, event.radius)
        );
      case 'eraseEnd':
        return this.commitErasure();
      case 'cancel':
        return this.endGesture();
    }
  }

  private applyOperations(operations: OperationDraft[]): void {
    const { store, boardId } = this.context;
    if (operations.length > 0) store.dispatch(applyEdit(boardId, operations));
  }

  private getPenSettings() {
    return selectPreference(this.context.store.getState(), PEN_SETTINGS);
  }

  private getStrokeId(): string {
    this.strokeId ??= this.context.store.dispatch(generateRecordId());
    return this.strokeId;
  }

  private recordPointerType(isStylus: boolean): void {
    const settings = this.getPenSettings();
    if (!isStylus || settings.isStylusOnly || settings.hasInputChoice) return;
    this.context.store.dispatch(savePreference(PEN_SETTINGS, { ...settings, isStylusOnly: true }));
  }

  /** A stylus can start a stroke with no tool active; the strokes that follow may start on a card. */
  private activatePen(): void {
    const { store, boardId } = this.context;
    if (selectEditorState(store.getState(), boardId).tool === 'select') {
      store.dispatch(setEditorState({ boardId, tool: 'pen' }));
    }
  }

  private sendPresence({ point, dragOffset, strokePoints }: PointerMoveEvent): void {
    const { presence, layout } = this.context;
    if (this.drag && dragOffset) {
      const cards = layout.getCards(this.drag.items.cardIds);
      presence.setDraggedCards(
        cards.map(({ card }) => ({ id: card.id, ...getMovedPosition(card, dragOffset) }))
      );
    }
    if (strokePoints.length > 0) {
      const { color, width } = this.getPenSettings();
      presence.appendStrokePoints({ id: this.getStrokeId(), color, width }, strokePoints);
    }
    presence.setPointer(point);
  }

  /** A selected card takes the whole selection with it. */
  private startDrag(target: HitTarget, dragKey: string): void {
    const { store, boardId, publisher } = this.context;
    const { selection } = selectEditorState(store.getState(), boardId);
    const cardId = getTargetCardId(this.context, target);
    const items =
      cardId && !selection.cardIds.includes(cardId)
        ? { cardIds: [cardId], strokeIds: [] }
        : selection;
    this.drag = { dragKey, items };
    publisher.motions.drags.set(dragKey, items);
    publisher.requestFrame();
  }

  private commitDrag(offset: Point): void {
    const { store, boardId } = this.context;
    if (this.drag) store.dispatch(moveItems(boardId, this.drag.items, offset));
    this.endGesture();
  }

  /** A line from a "+" handle that ends on the paper adds the new idea there. */
  private commitConnection(source: HitTarget, toCardId: string | null, point: Point): void {
    const { store, boardId } = this.context;
    if (toCardId) {
      store.dispatch(connectCards(boardId, source.id, toCardId));
    } else if (source.kind === 'addHandle') {
      addConnectedIdea(this.context, source.id, point);
    }
  }

  /** The UI thread splits strokes at the point limit, so `points` needs exactly one id. */
  private commitStroke(points: StrokePoint[], sequenceNumber: number): void {
    const { color, width } = this.getPenSettings();
    this.applyOperations(buildStrokeAppend({ points, color, width }, () => this.getStrokeId()));
    this.context.publisher.strokeSequenceNumber = sequenceNumber;
    this.endGesture();
  }

  private hideStrokes(strokeIds: readonly string[]): void {
    const { publisher } = this.context;
    const previousCount = publisher.hiddenStrokeIds.size;
    strokeIds.forEach(id => publisher.hiddenStrokeIds.add(id));
    if (publisher.hiddenStrokeIds.size > previousCount) publisher.requestFrame();
  }

  private commitErasure(): void {
    const { layout, publisher } = this.context;
    const strokes = listStrokes(layout, [...publisher.hiddenStrokeIds]);
    this.applyOperations(strokes.map(({ id }) => buildStrokeDelete(id)));
    this.endGesture();
  }

  private endGesture(): void {
    const { presence, publisher } = this.context;
    if (this.drag) {
      publisher.motions.drags.delete(this.drag.dragKey);
      presence.setDraggedCards([]);
    }
    if (this.strokeId) presence.endStroke();
    this.drag = null;
    this.strokeId = null;
    publisher.hiddenStrokeIds.clear();
    publisher.requestFrame();
  }
}
