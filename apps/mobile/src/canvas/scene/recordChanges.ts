import { diffTables } from '../../records/recordTable';
import { TABLE_NAMES } from '../../records/tables';
import type { AnyRecord, BoardRecords } from '../../records/types';

/** The server sets these when it acknowledges an edit. */
const METADATA_FIELDS = new Set(['revision', 'updatedAt', 'updatedBy']);

function isSameContent(first: object | undefined, second: object | undefined): boolean {
  if (!first || !second) return false;
  return Object.entries(second).every(
    ([field, value]) =>
      METADATA_FIELDS.has(field) ||
      JSON.stringify(value) === JSON.stringify(first[field as keyof typeof first])
  );
}

/** False for an acknowledgement that confirms what is already on screen. */
export function hasContentChange(previous: BoardRecords, next: BoardRecords): boolean {
  return (
    previous.board.gravityOn !== next.board.gravityOn ||
    TABLE_NAMES.some(name => previous[name].size !== next[name].size) ||
    TABLE_NAMES.some(name =>
      diffTables<AnyRecord>(previous[name], next[name]).some(
        change => !isSameContent(change.previous, change.next)
      )
    )
  );
}

/** Whether any connection can have changed its colour, which comes from its cluster's category. */
export function hasClusterChange(previous: BoardRecords, next: BoardRecords): boolean {
  return (
    previous.connections !== next.connections ||
    previous.categories !== next.categories ||
    diffTables(previous.cards, next.cards).some(
      change => change.previous?.kind === 'cluster' || change.next?.kind === 'cluster'
    )
  );
}
