import type { Schemas } from '../api/types';
import type { RecordTable } from './recordTable';

export type Board = Schemas['Board'];
export type Member = Schemas['Member'];
export type Role = Member['role'];
export type Category = Schemas['Category'];
export type Card = Schemas['Card'];
export type CardKind = Card['kind'];
export type CardStatus = Card['status'];
export type ChecklistItem = Schemas['ChecklistItem'];
export type Connection = Schemas['Connection'];
export type Stroke = Schemas['Stroke'];
export type StrokePoint = Schemas['StrokePoint'];
export type Suggestion = Schemas['Suggestion'];
export type Decision = Schemas['Decision'];
export type Comment = Schemas['Comment'];
export type Reaction = Schemas['Reaction'];
export type ConflictingValue = Schemas['ConflictingValue'];
export type Point = Schemas['Point'];
export type ChangeSet = Schemas['ChangeSet'];

/** A change set that holds the whole board. */
export type BoardSnapshot = ChangeSet & { board: Board };

export interface RecordTypes {
  categories: Category;
  cards: Card;
  checklistItems: ChecklistItem;
  connections: Connection;
  strokes: Stroke;
  suggestions: Suggestion;
  decisions: Decision;
  comments: Comment;
  reactions: Reaction;
  conflictingValues: ConflictingValue;
}

export type TableName = keyof RecordTypes;
export type AnyRecord = RecordTypes[TableName];
export type Tables = { readonly [Name in TableName]: RecordTable<RecordTypes[Name]> };
export type RecordLists = Pick<ChangeSet, TableName>;

export interface RecordReference {
  table: TableName;
  id: string;
}

export interface RecordReader {
  getRecord<Name extends TableName>(table: Name, id: string): RecordTypes[Name] | undefined;
}

/** The visible records that belong to the card `id`. Read them through `lookups.ts`. */
export interface CardRelations {
  id: string;
  connections: readonly Connection[];
  checklistItems: readonly ChecklistItem[];
  comments: readonly Comment[];
  reactions: readonly Reaction[];
  suggestions: readonly Suggestion[];
  conflictingValues: readonly ConflictingValue[];
}

/** What the screen shows. A table or record that did not change keeps its identity. */
export interface BoardRecords extends Tables {
  readonly board: Board;
  readonly members: RecordTable<Member>;
  readonly cardRelations: RecordTable<CardRelations>;
}

export type OperationType = Schemas['OperationsRequest']['operations'][number]['type'];

export type Fields = Readonly<Record<string, unknown>>;

/** Made by the builders in `operations/`, which type the fields of each operation type. */
export interface OperationDraft {
  type: OperationType;
  recordId: string;
  fields: Fields;
}

export interface Operation extends OperationDraft {
  id: string;
  editedAt: string;
  /** The values that the edit replaced. Absent for a creation. */
  previousFields?: Fields;
  isUndo: boolean;
}
