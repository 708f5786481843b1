import { getOwningCardIds, listRelatedReferences, RelationsWriter } from './cardRelations';
import { getRecord, TableWriter, type RecordTable } from './recordTable';
import { buildTables, mapTableNames } from './tables';
import type { AnyRecord, BoardRecords, RecordReader, RecordReference } from './types';

/** The live records that the deleted or unknown card `id` hides, by their own ids. */
interface HiddenRecords {
  id: string;
  references: ReadonlyMap<string, RecordReference>;
}

export interface VisibleState {
  records: BoardRecords;
  hiddenRecords: RecordTable<HiddenRecords>;
}

function isLive(record: AnyRecord | undefined): record is AnyRecord {
  return record !== undefined && !record.deletedAt;
}

/** Re-reads `changedReferences`, and the dependents of cards that appeared or disappeared. */
export function updateVisibleState(
  previous: VisibleState,
  reader: RecordReader,
  changedReferences: readonly RecordReference[]
): VisibleState {
  const tableWriters = mapTableNames(name => new TableWriter<AnyRecord>(previous.records[name]));
  const relationsWriter = new RelationsWriter(previous.records.cardRelations);
  const hiddenWriter = new TableWriter(previous.hiddenRecords);
  const copiedReferences = new Map<string, Map<string, RecordReference>>();
  const isCardAbsent = (cardId: string) => !isLive(reader.getRecord('cards', cardId));

  function hideRecord(cardId: string, { table, id }: RecordReference): void {
    const references =
      copiedReferences.get(cardId) ??
      new Map(getRecord(previous.hiddenRecords, cardId)?.references);
    copiedReferences.set(cardId, references.set(id, { table, id }));
    hiddenWriter.setRecord(cardId, { id: cardId, references });
  }

  function refreshRecord(reference: RecordReference): void {
    const { table, id } = reference;
    const record = reader.getRecord(table, id);
    const liveRecord = isLive(record) ? record : undefined;
    const absentCardId = getOwningCardIds(table, liveRecord).find(isCardAbsent);
    if (absentCardId !== undefined) {
      hideRecord(absentCardId, reference);
    }
    const after = absentCardId === undefined ? liveRecord : undefined;
    const before = tableWriters[table].setRecord(id, after);
    if (before === after) {
      return;
    }
    relationsWriter.replaceRecord(table, before, after);
    if (table === 'cards' && !before) {
      hiddenWriter.setRecord(id, undefined)?.references.forEach(refreshRecord);
    } else if (table === 'cards' && !after) {
      listRelatedReferences(getRecord(previous.records.cardRelations, id)).forEach(refreshRecord);
    }
  }

  changedReferences.forEach(refreshRecord);
  return {
    records: {
      ...previous.records,
      ...buildTables(name => tableWriters[name].commit()),
      cardRelations: relationsWriter.commit(),
    },
    hiddenRecords: hiddenWriter.commit(),
  };
}
