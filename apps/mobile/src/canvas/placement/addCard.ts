import {
  buildCardCreate,
  buildConnectedCardCreate,
  buildQuestionAnswer,
  DEFAULT_CARD_SIZES,
  type CardFields,
} from '../../records/operations/cardOperations';
import { getRecord } from '../../records/recordTable';
import { selectBoardRecords } from '../../records/selectors';
import type { BoardRecords, Card } from '../../records/types';
import type { AppThunk } from '../../state/store';
import { applyEdit } from '../../sync/edits';
import { getCenter, ORIGIN, type Point, type Rect, type Size } from '../geometry';
import { openCanvases, type OpenCanvas } from '../openCanvases';
import { getMaxCardRect, SceneIndex } from '../scene/SceneIndex';
import { hasContentIn, isContent } from '../scene/sceneQueries';
import { trackBlankCard } from './blankCards';
import { findFreeRect } from './findFreeRect';

/** Board units reserved for a card that grows with its text. */
const MIN_RESERVED_HEIGHT = 130;

export interface AddCardOptions {
  kind: Card['kind'];
  fields?: Partial<Omit<CardFields, 'kind' | 'x' | 'y'>>;
  /** The new card is connected to this one and placed near it. */
  parentCardId?: string;
  /** The preferred centre, in board coordinates. The card lands in the nearest free space. */
  center?: Point;
  /** Marks the parent, an open question, as decided in the same undo step. */
  isAnswer?: boolean;
}

function findRectOnCanvas(canvas: OpenCanvas, size: Size, center: Point | undefined): Rect {
  const contentRect = canvas.cameraController.getContentRect();
  return findFreeRect({
    size,
    center: center ?? getCenter(contentRect),
    preferredArea: center ? null : contentRect,
    isOccupied: area => hasContentIn(canvas.layout, area),
  });
}

/** Without a canvas there are no fonts to measure with, so cards count at their maximum size. */
function findRectInRecords(records: BoardRecords, size: Size, center: Point | undefined): Rect {
  const index = new SceneIndex(records);
  return findFreeRect({
    size,
    center: center ?? ORIGIN,
    preferredArea: null,
    isOccupied: area => index.search(area).some(isContent),
  });
}

/** Adds a card in free space and brings it into view. Returns its id, or null if it is refused. */
export function addCard(boardId: string, options: AddCardOptions): AppThunk<string | null> {
  return (dispatch, getState, { generateId }) => {
    const records = selectBoardRecords(getState(), boardId);
    if (!records) return null;
    const { kind, fields, parentCardId, isAnswer } = options;
    const canvas = openCanvases.get(boardId);
    const parent = parentCardId ? getRecord(records.cards, parentCardId) : undefined;
    const parentRect =
      parent && (canvas?.layout.getCard(parent.id)?.rect ?? getMaxCardRect(records, parent));

    const { w, h } = { ...DEFAULT_CARD_SIZES[kind], ...fields };
    const size = { width: w, height: Math.max(h, MIN_RESERVED_HEIGHT) };
    const center = options.center ?? (parentRect && getCenter(parentRect));
    const { x, y } = canvas
      ? findRectOnCanvas(canvas, size, center)
      : findRectInRecords(records, size, center);

    const cardId = generateId();
    const newFields = { ...fields, kind, x, y };
    const buildChildCard = isAnswer ? buildQuestionAnswer : buildConnectedCardCreate;
    const operations = parent
      ? buildChildCard(parent, cardId, newFields)
      : [buildCardCreate(cardId, newFields)];
    if (!dispatch(applyEdit(boardId, operations))) return null;
    if (kind !== 'photo' && !fields?.title) {
      const questionCardId = isAnswer ? parentCardId : undefined;
      dispatch(trackBlankCard(boardId, { cardId, questionCardId }));
    }
    canvas?.cameraController.revealRect({ x, y, ...size });
    return cardId;
  };
}
