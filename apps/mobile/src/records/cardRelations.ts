import { compareByOrder, NO_RECORDS } from './lookups';
import { getRecord, type RecordTable, TableWriter } from './recordTable';
import type { AnyRecord, CardRelations, RecordReference, RecordTypes, TableName } from './types';

type RelationName = Exclude<keyof CardRelations, 'id'>;
type Comparator<T> = (first: T, second: T) => number;
type RelationsDraft = { id: string } & Record<RelationName, readonly AnyRecord[]>;

function compareByTime(first: string, second: string): number {
  return Date.parse(first) - Date.parse(second);
}

/** Null keeps the order in which the records arrived. */
const COMPARATORS: { [Name in RelationName]: Comparator<RecordTypes[Name]> | null } = {
  connections: null,
  checklistItems: compareByOrder,
  comments: (first, second) => compareByTime(first.at, second.at),
  reactions: null,
  suggestions: (first, second) => compareByTime(first.createdAt, second.createdAt),
  conflictingValues: null,
};
const RELATION_NAMES = Object.keys(COMPARATORS) as RelationName[];

const NO_RELATIONS: CardRelations = {
  id: '',
  connections: NO_RECORDS,
  checklistItems: NO_RECORDS,
  comments: NO_RECORDS,
  reactions: NO_RECORDS,
  suggestions: NO_RECORDS,
  conflictingValues: NO_RECORDS,
};

/** The cards that must all be live for `record` to be visible. Decisions outlive their cards. */
export function getOwningCardIds(
  table: TableName,
  record: AnyRecord | undefined
): readonly string[] {
  if (!record || !(table in COMPARATORS)) {
    return NO_RECORDS;
  }
  if ('fromCardId' in record) {
    return [record.fromCardId, record.toCardId];
  }
  if ('anchorCardId' in record) {
    return [record.anchorCardId];
  }
  return 'cardId' in record && record.cardId ? [record.cardId] : NO_RECORDS;
}

export function listRelatedReferences(relations = NO_RELATIONS): RecordReference[] {
  return RELATION_NAMES.flatMap(table => relations[table].map(({ id }) => ({ table, id })));
}

/** Stages changes to the cards' relations. An unchanged list keeps its identity. */
export class RelationsWriter {
  private readonly drafts = new Map<string, RelationsDraft>();
  private readonly copiedLists = new Map<readonly AnyRecord[], RelationName>();

  constructor(private readonly relations: RecordTable<CardRelations>) {}

  /** `previous` is undefined for a record that appears, and `next` for one that disappears. */
  replaceRecord(
    table: TableName,
    previous: AnyRecord | undefined,
    next: AnyRecord | undefined
  ): void {
    for (const cardId of getOwningCardIds(table, previous ?? next)) {
      const list = this.getWritableList(cardId, table as RelationName);
      const index = previous ? list.indexOf(previous) : list.length;
      if (next) {
        list[index] = next;
      } else {
        list.splice(index, 1);
      }
    }
  }

  commit(): RecordTable<CardRelations> {
    this.copiedLists.forEach((name, list) => {
      const compare = COMPARATORS[name] as Comparator<AnyRecord> | null;
      if (compare) {
        (list as AnyRecord[]).sort(compare);
      }
    });
    const writer = new TableWriter(this.relations);
    this.drafts.forEach((draft, cardId) => writer.setRecord(cardId, draft as CardRelations));
    return writer.commit();
  }

  private getWritableList(cardId: string, name: RelationName): AnyRecord[] {
    let draft = this.drafts.get(cardId);
    if (!draft) {
      draft = { ...(getRecord(this.relations, cardId) ?? NO_RELATIONS), id: cardId };
      this.drafts.set(cardId, draft);
    }
    if (!this.copiedLists.has(draft[name])) {
      draft[name] = draft[name].slice();
      this.copiedLists.set(draft[name], name);
    }
    return draft[name] as AnyRecord[];
  }
}
