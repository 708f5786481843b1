import { compareByOrder, NO_RECORDS } from './lookups';
import { getRecord, putRecords, updateTable, type RecordTable } from './recordTable';
import { buildTables } from './tables';
import type {
  AnyRecord,
  BoardRecords,
  CardRelations,
  RecordReader,
  RecordReference,
  RecordTypes,
  TableName,
  Tables,
} from './types';

type DependentTableName = Exclude<keyof CardRelations, 'id'>;

/** By card id: every record seen that is hidden with the card, whether visible now or not. */
export type DependentIndex = RecordTable<{ id: string; references: readonly RecordReference[] }>;

export interface VisibleState {
  records: BoardRecords;
  dependents: DependentIndex;
}

/** The cards that must all be live for `record` to be visible. Decisions outlive their cards. */
function getOwningCardIds(table: TableName, record: AnyRecord): readonly string[] {
  if ('fromCardId' in record) {
    return [record.fromCardId, record.toCardId];
  }
  if ('anchorCardId' in record) {
    return [record.anchorCardId];
  }
  return table !== 'decisions' && 'cardId' in record && record.cardId
    ? [record.cardId]
    : NO_RECORDS;
}

function isLive(record: AnyRecord | undefined): record is AnyRecord {
  return record !== undefined && !record.deletedAt;
}

function indexDependents(
  dependents: DependentIndex,
  reader: RecordReader,
  references: readonly RecordReference[]
): DependentIndex {
  const additions = new Map<string, RecordReference[]>();
  for (const { table, id } of references) {
    const record = reader.getRecord(table, id);
    for (const cardId of record ? getOwningCardIds(table, record) : NO_RECORDS) {
      const cardAdditions = additions.get(cardId) ?? [];
      cardAdditions.push({ table, id });
      additions.set(cardId, cardAdditions);
    }
  }
  const entries = Array.from(additions, ([id, added]) => {
    const all = [...(getRecord(dependents, id)?.references ?? NO_RECORDS), ...added];
    const unique = all.length > 1 ? [...new Map(all.map(item => [item.id, item])).values()] : all;
    return { id, references: unique };
  });
  return putRecords(dependents, entries);
}

function compareByTime(first: string, second: string): number {
  return Date.parse(first) - Date.parse(second);
}

function buildRelations(
  cardId: string,
  references: readonly RecordReference[],
  tables: Tables,
  previous: CardRelations | undefined
): CardRelations {
  function collect<Name extends DependentTableName>(
    name: Name,
    compare?: (first: RecordTypes[Name], second: RecordTypes[Name]) => number
  ): readonly RecordTypes[Name][] {
    const records: RecordTypes[Name][] = [];
    for (const { table, id } of references) {
      const record = table === name ? getRecord(tables[name], id) : undefined;
      if (record) {
        records.push(record);
      }
    }
    if (records.length === 0) {
      return NO_RECORDS;
    }
    if (compare) {
      records.sort(compare);
    }
    // An unchanged list keeps its identity, so that its subscribers do not render.
    const previousRecords = (previous?.[name] ?? NO_RECORDS) as readonly RecordTypes[Name][];
    const isUnchanged =
      previousRecords.length === records.length &&
      records.every((record, index) => record === previousRecords[index]);
    return isUnchanged ? previousRecords : records;
  }

  return {
    id: cardId,
    connections: collect('connections'),
    checklistItems: collect('checklistItems', compareByOrder),
    comments: collect('comments', (first, second) => compareByTime(first.at, second.at)),
    reactions: collect('reactions'),
    suggestions: collect('suggestions', (first, second) =>
      compareByTime(first.createdAt, second.createdAt)
    ),
    conflictingValues: collect('conflictingValues'),
  };
}

/** Re-reads `changedReferences`, and the dependents of cards that appeared or disappeared. */
export function updateVisibleState(
  previous: VisibleState,
  reader: RecordReader,
  changedReferences: readonly RecordReference[]
): VisibleState {
  const dependents = indexDependents(previous.dependents, reader, changedReferences);
  const updates = new Map<TableName, [string, AnyRecord | undefined][]>();
  const affectedCardIds = new Set<string>();

  function refreshRecord({ table, id }: RecordReference): void {
    const record = reader.getRecord(table, id);
    const knownRecord = record ?? getRecord<AnyRecord>(previous.records[table], id);
    const cardIds = knownRecord ? getOwningCardIds(table, knownRecord) : NO_RECORDS;
    const isVisible =
      isLive(record) && cardIds.every(cardId => isLive(reader.getRecord('cards', cardId)));
    const tableUpdates = updates.get(table) ?? [];
    tableUpdates.push([id, isVisible ? record : undefined]);
    updates.set(table, tableUpdates);
    cardIds.forEach(cardId => affectedCardIds.add(cardId));
  }

  for (const reference of changedReferences) {
    refreshRecord(reference);
    const { table, id } = reference;
    const wasVisible = table === 'cards' && getRecord(previous.records.cards, id) !== undefined;
    if (table === 'cards' && wasVisible !== isLive(reader.getRecord(table, id))) {
      getRecord(previous.dependents, id)?.references.forEach(refreshRecord);
    }
  }

  const tables = buildTables(name =>
    updateTable<AnyRecord>(previous.records[name], updates.get(name) ?? NO_RECORDS)
  );
  const relations = Array.from(affectedCardIds, cardId =>
    buildRelations(
      cardId,
      getRecord(dependents, cardId)?.references ?? NO_RECORDS,
      tables,
      getRecord(previous.records.cardRelations, cardId)
    )
  );
  const cardRelations = putRecords(previous.records.cardRelations, relations);
  return { records: { ...previous.records, ...tables, cardRelations }, dependents };
}
