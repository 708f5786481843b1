import { getCardComments, listCategories } from '../lookups';
import { listRecords } from '../recordTable';
import type { BoardRecords, Card, OperationDraft } from '../types';
import { buildCardCopies, type CardFields } from './cardOperations';
import { buildCategoryCreate } from './categoryOperations';
import { buildCommentAdd } from './commentOperations';
import { buildStrokeCopy } from './strokeOperations';

function getPhotoFields(photoKey: string | undefined): Partial<CardFields> {
  return photoKey ? { photoKey } : { kind: 'idea', photoKey: null };
}

/**
 * Recreates a board's content under new ids. Comments are copied only for `userId`, since the
 * server sets their author. A photo belongs to its board, so a photo card keeps only its text
 * unless `photoKeys` maps its key to one on the new board.
 */
export function buildBoardCopy(
  records: BoardRecords,
  userId: string,
  generateId: () => string,
  photoKeys?: ReadonlyMap<string | null, string>
): OperationDraft[] {
  const categoryIds = new Map<string | null, string>();
  const categories = listCategories(records).map(({ id, name, color, order }) => {
    const copyId = generateId();
    categoryIds.set(id, copyId);
    return buildCategoryCreate(copyId, { name, color, order });
  });
  const getChangedFields = (card: Card): Partial<CardFields> => ({
    categoryId: categoryIds.get(card.categoryId) ?? null,
    ...(card.kind === 'photo' && getPhotoFields(photoKeys?.get(card.photoKey))),
  });
  const cardIds = new Map(listRecords(records.cards).map(({ id }) => [id, generateId()]));
  const comments = Array.from(cardIds).flatMap(([cardId, copyId]) =>
    getCardComments(records, cardId)
      .filter(comment => comment.userId === userId)
      // A comment has no text while its restore is pending.
      .filter(comment => comment.text !== '')
      .map(comment => buildCommentAdd(generateId(), copyId, comment.text))
  );
  const strokes = listRecords(records.strokes).map(stroke =>
    buildStrokeCopy(stroke, generateId(), { x: 0, y: 0 })
  );
  const cards = buildCardCopies(records, cardIds, getChangedFields, generateId);
  return [...categories, ...cards, ...comments, ...strokes];
}
