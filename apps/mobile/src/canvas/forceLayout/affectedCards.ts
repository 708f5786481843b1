import { getRecord, listRecords } from '../../records/recordTable';
import type { BoardRecords, Operation } from '../../records/types';
import { intersectsRect } from '../geometry';
import type { CardGeometry } from './PendingLayout';

/** The card fields that can change a card's rectangle or its role in the layout. */
const LAYOUT_FIELDS = ['x', 'y', 'w', 'h', 'kind', 'isPinned', 'title', 'notes'];

function listOverlappedIds(geometry: CardGeometry, cardId: string): string[] {
  const rect = geometry.getCardRect(cardId);
  return rect
    ? geometry.findCardIds(rect).filter(id => {
        const otherRect = geometry.getCardRect(id);
        return otherRect && intersectsRect(rect, otherRect);
      })
    : [];
}

/** The cards whose groups need a new layout after `operation`. */
export function listAffectedCardIds(
  records: BoardRecords,
  geometry: CardGeometry,
  { type, recordId, fields }: Operation
): string[] {
  switch (type) {
    case 'board:update':
      return fields.gravityOn ? listRecords(records.cards).map(card => card.id) : [];
    case 'card:upsert':
      return LAYOUT_FIELDS.some(name => name in fields)
        ? [recordId, ...listOverlappedIds(geometry, recordId)]
        : [];
    case 'connection:upsert': {
      const connection = getRecord(records.connections, recordId);
      return connection ? [connection.toCardId, connection.fromCardId] : [];
    }
    default:
      return [];
  }
}
