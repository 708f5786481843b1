import {
  buildCardCopies,
  buildCardDelete,
  buildCardUpdate,
  type CardFields,
} from '../../records/operations/cardOperations';
import {
  buildStrokeCopy,
  buildStrokeDelete,
  buildStrokeMove,
} from '../../records/operations/strokeOperations';
import { getRecord } from '../../records/recordTable';
import { selectBoardRecords } from '../../records/selectors';
import type { BoardRecords, Card } from '../../records/types';
import type { AppThunk, RootState } from '../../state/store';
import { applyEdit } from '../../sync/edits';
import type { Point } from '../geometry';
import { resetEditorState, selectEditorState, setEditorState, type Selection } from './editorSlice';

/** Board units between a selection and its duplicate. */
const DUPLICATE_OFFSET: Point = { x: 32, y: 32 };

/** Leaves out what someone else has deleted since it was selected. */
function resolveSelection(records: BoardRecords | undefined, selection: Selection) {
  return {
    cards: selection.cardIds.flatMap(id => (records && getRecord(records.cards, id)) ?? []),
    strokes: selection.strokeIds.flatMap(id => (records && getRecord(records.strokes, id)) ?? []),
  };
}

export function selectSelectedRecords(state: RootState, boardId: string) {
  const { selection } = selectEditorState(state, boardId);
  return resolveSelection(selectBoardRecords(state, boardId), selection);
}

export function selectSelectedCount(state: RootState, boardId: string): number {
  const { cards, strokes } = selectSelectedRecords(state, boardId);
  return cards.length + strokes.length;
}

export function getMovedPosition({ x, y }: Card, offset: Point): Point {
  return { x: Math.round(x + offset.x), y: Math.round(y + offset.y) };
}

/** A moved stroke gets a new id, which replaces the old one in the selection. */
export function moveItems(boardId: string, items: Selection, offset: Point): AppThunk {
  return (dispatch, getState, { generateId }) => {
    const records = selectBoardRecords(getState(), boardId);
    const { cards, strokes } = resolveSelection(records, items);
    const pinFields = records?.board.gravityOn ? { isPinned: true } : {};
    const moves = strokes.map(stroke => ({ stroke, copyId: generateId() }));
    const isApplied = dispatch(
      applyEdit(boardId, [
        ...cards.map(card =>
          buildCardUpdate(card.id, { ...getMovedPosition(card, offset), ...pinFields })
        ),
        ...moves.flatMap(({ stroke, copyId }) => buildStrokeMove(stroke, copyId, offset)),
      ])
    );
    if (isApplied && moves.length > 0) {
      const selection = { cardIds: items.cardIds, strokeIds: moves.map(({ copyId }) => copyId) };
      dispatch(setEditorState({ boardId, selection }));
    }
  };
}

/** The copies become the selection. */
export function duplicateSelection(boardId: string): AppThunk {
  return (dispatch, getState, { generateId }) => {
    const records = selectBoardRecords(getState(), boardId);
    if (!records) return;
    const { cards, strokes } = selectSelectedRecords(getState(), boardId);
    const copyIds = new Map(cards.map(card => [card.id, generateId()]));
    const getPosition = (card: Card) => getMovedPosition(card, DUPLICATE_OFFSET);
    const strokeCopies = strokes.map(stroke =>
      buildStrokeCopy(stroke, generateId(), DUPLICATE_OFFSET)
    );
    const cardCopies = buildCardCopies(records, copyIds, getPosition, generateId);
    if (!dispatch(applyEdit(boardId, [...cardCopies, ...strokeCopies]))) return;
    const strokeIds = strokeCopies.map(({ recordId }) => recordId);
    dispatch(setEditorState({ boardId, selection: { cardIds: [...copyIds.values()], strokeIds } }));
  };
}

export function updateSelectedCards(boardId: string, fields: Partial<CardFields>): AppThunk {
  return (dispatch, getState) => {
    const { cards } = selectSelectedRecords(getState(), boardId);
    const operations = cards.map(card => buildCardUpdate(card.id, fields));
    dispatch(applyEdit(boardId, operations));
  };
}

export function deleteSelection(boardId: string): AppThunk {
  return (dispatch, getState) => {
    const { cards, strokes } = selectSelectedRecords(getState(), boardId);
    dispatch(
      applyEdit(boardId, [
        ...cards.map(card => buildCardDelete(card.id)),
        ...strokes.map(stroke => buildStrokeDelete(stroke.id)),
      ])
    );
    dispatch(resetEditorState(boardId));
  };
}
