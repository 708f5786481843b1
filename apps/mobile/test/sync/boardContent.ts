import { listAllRecords, TABLE_NAMES } from '../../src/records/tables';
import type { AnyRecord, BoardRecords, ChangeSet, RecordLists } from '../../src/records/types';

function sortRecords(
  lists: RecordLists,
  isIncluded: (record: AnyRecord, table: string) => boolean
) {
  return Object.fromEntries(
    TABLE_NAMES.map(name => [
      name,
      (lists[name] as AnyRecord[])
        .filter(record => isIncluded(record, name))
        .sort((first, second) => first.id.localeCompare(second.id)),
    ])
  );
}

/** What a device shows, in a form that can be compared with `getServerContent`. */
export function getClientContent(records: BoardRecords) {
  return { board: records.board, ...sortRecords(listAllRecords(records), () => true) };
}

/** What a device should show, derived from the whole board without the app's incremental code. */
export function getServerContent(snapshot: ChangeSet) {
  const deletedCardIds = new Set<unknown>(
    snapshot.cards.filter(card => card.deletedAt).map(card => card.id)
  );
  const isVisible = (record: Record<string, unknown>, table: string) =>
    !record.deletedAt &&
    (table === 'decisions' ||
      ['cardId', 'fromCardId', 'toCardId', 'anchorCardId'].every(
        name => !deletedCardIds.has(record[name])
      ));
  return { board: snapshot.board, ...sortRecords(snapshot, isVisible) };
}
