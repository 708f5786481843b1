import { buildChecklistItemUpdate } from '../../records/operations/checklistOperations';
import {
  buildSuggestionAccept,
  buildSuggestionDismiss,
} from '../../records/operations/suggestionOperations';
import { getRecord } from '../../records/recordTable';
import { selectCanEdit } from '../../records/selectors';
import type { OperationDraft } from '../../records/types';
import { applyEdit } from '../../sync/edits';
import type { Point } from '../geometry';
import type { HitTarget } from '../gestures/hitTest';
import { addCard } from '../placement/addCard';
import { findConnectionAt, findStrokesAlong } from '../scene/sceneQueries';
import { chooseConnectionCard } from './connectCards';
import { resetEditorState, selectEditorState, setEditorState, type Selection } from './editorSlice';
import { markHintSeen } from './seenHints';
import { selectSelectedCount } from './selectionEdits';
import type { ToolContext } from './toolContext';

/** Screen points within which a tap reaches a connection or a stroke. */
const LINE_TOLERANCE = 18;

function toggleId(ids: readonly string[], id: string): string[] {
  return ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id];
}

function setSelection({ store, boardId }: ToolContext, selection: Selection): void {
  store.dispatch(setEditorState({ boardId, selection }));
}

function getTolerance({ cameraController }: ToolContext): number {
  return LINE_TOLERANCE / cameraController.camera.zoom;
}

function findStrokeAt(context: ToolContext, point: Point): string | undefined {
  return findStrokesAlong(context.layout, point, point, getTolerance(context))[0];
}

/** The card that a target is, or is part of. */
export function getTargetCardId({ layout }: ToolContext, target: HitTarget | null) {
  if (target?.kind === 'checkbox') {
    return getRecord(layout.records.checklistItems, target.id)?.cardId;
  }
  return target?.kind === 'card' ? target.id : undefined;
}

export function addConnectedIdea(context: ToolContext, parentCardId: string, center?: Point): void {
  const { store, boardId, navigation } = context;
  store.dispatch(resetEditorState(boardId));
  store.dispatch(markHintSeen('addHandle'));
  const cardId = store.dispatch(addCard(boardId, { kind: 'idea', parentCardId, center }));
  if (cardId) navigation.navigate('IdeaCard', { boardId, cardId, isNew: true });
}

function buildButtonOperation({ layout }: ToolContext, target: HitTarget): OperationDraft | null {
  if (target.kind === 'checkbox') {
    const item = getRecord(layout.records.checklistItems, target.id);
    return item ? buildChecklistItemUpdate(item.id, { done: !item.done }) : null;
  }
  const item = layout.getSuggestion(target.id);
  if (item?.suggestion.state !== 'pending') return null;
  return target.kind === 'acceptButton'
    ? buildSuggestionAccept(item.suggestion, item.anchor.card)
    : buildSuggestionDismiss(target.id);
}

function activateTarget(context: ToolContext, target: HitTarget): void {
  const { store, boardId, layout, navigation } = context;
  switch (target.kind) {
    case 'card': {
      const isPhoto = getRecord(layout.records.cards, target.id)?.kind === 'photo';
      return navigation.navigate(isPhoto ? 'Photo' : 'IdeaCard', { boardId, cardId: target.id });
    }
    case 'suggestion':
      return navigation.navigate('Suggestion', { boardId, suggestionId: target.id });
    case 'addHandle':
      return addConnectedIdea(context, target.id);
    case 'checkbox':
    case 'acceptButton':
    case 'dismissButton': {
      const operation = buildButtonOperation(context, target);
      if (operation) store.dispatch(applyEdit(boardId, [operation]));
    }
  }
}

/** With a selection, a tap adds or removes an item, and a tap on the paper clears it. */
function tapWhileSelecting(
  context: ToolContext,
  selection: Selection,
  cardId: string | undefined,
  point: Point
): void {
  const strokeId = cardId ? undefined : findStrokeAt(context, point);
  if (cardId) {
    setSelection(context, { ...selection, cardIds: toggleId(selection.cardIds, cardId) });
  } else if (strokeId) {
    setSelection(context, { ...selection, strokeIds: toggleId(selection.strokeIds, strokeId) });
  } else {
    context.store.dispatch(resetEditorState(context.boardId));
  }
}

export function handleTap(context: ToolContext, target: HitTarget | null, point: Point): void {
  const { store, boardId, layout } = context;
  const { tool, selection } = selectEditorState(store.getState(), boardId);
  const cardId = getTargetCardId(context, target);
  const isItemTarget = cardId !== undefined || !target || target.kind === 'selection';

  if (tool === 'connect' && cardId) {
    store.dispatch(chooseConnectionCard(boardId, cardId));
  } else if (
    tool === 'select' &&
    selectSelectedCount(store.getState(), boardId) > 0 &&
    isItemTarget
  ) {
    tapWhileSelecting(context, selection, cardId, point);
  } else if (target) {
    activateTarget(context, target);
  } else if (selectCanEdit(store.getState(), boardId)) {
    const selectedConnectionId = findConnectionAt(layout, point, getTolerance(context));
    if (selectedConnectionId) {
      store.dispatch(setEditorState({ boardId, selectedConnectionId }));
    } else if (tool !== 'connect') {
      store.dispatch(resetEditorState(boardId));
    }
  }
}

export function addToSelection(context: ToolContext, items: Selection): void {
  const { selection } = selectEditorState(context.store.getState(), context.boardId);
  setSelection(context, {
    cardIds: [...new Set([...selection.cardIds, ...items.cardIds])],
    strokeIds: [...new Set([...selection.strokeIds, ...items.strokeIds])],
  });
}

export function handleLongPress(
  context: ToolContext,
  target: HitTarget | null,
  point: Point
): void {
  const cardId = getTargetCardId(context, target);
  const strokeId = cardId ? undefined : findStrokeAt(context, point);
  addToSelection(context, {
    cardIds: cardId ? [cardId] : [],
    strokeIds: strokeId ? [strokeId] : [],
  });
}
