import { randomUUID } from 'node:crypto';

import { addOperations, createBoardState, type BoardState } from '../../src/records/boardState';
import { buildCardCreate } from '../../src/records/operations/cardOperations';
import { prepareOperations } from '../../src/records/prepareOperations';
import { buildEmptySnapshot, getVisibleSnapshot } from '../../src/records/snapshots';
import { buildRecordLists } from '../../src/records/tables';
import type { BoardSnapshot, ChangeSet, Operation, OperationDraft } from '../../src/records/types';

export const USER_ID = randomUUID();
const OPERATION_CONTEXT = { editedAt: '2027-01-10T09:00:00.000Z', generateId: randomUUID };

export function buildIdea(title: string): OperationDraft {
  return buildCardCreate(randomUUID(), { kind: 'idea', x: 0, y: 0, title });
}

export function applyDrafts(
  state: BoardState,
  ...drafts: OperationDraft[]
): { state: BoardState; operations: Operation[] } {
  const operations = prepareOperations(state, drafts, OPERATION_CONTEXT);
  return { state: addOperations(state, operations), operations };
}

/** A board at revision 1 that holds the result of `drafts`. */
export function buildSnapshot(drafts: OperationDraft[]): BoardSnapshot {
  const emptySnapshot = buildEmptySnapshot(
    {
      id: randomUUID(),
      ownerId: USER_ID,
      title: 'Board',
      gravityOn: false,
      createdAt: OPERATION_CONTEXT.editedAt,
    },
    { id: USER_ID, displayName: 'Owner', role: 'owner' }
  );
  const { state } = applyDrafts(createBoardState(USER_ID, emptySnapshot, []), ...drafts);
  return { ...getVisibleSnapshot(state), epoch: 'first', revision: 1 };
}

export function buildBoardState(drafts: OperationDraft[]): BoardState {
  return createBoardState(USER_ID, buildSnapshot(drafts), []);
}

/** The change set of the revision after `fromRevision`. */
export function buildChangeSet(
  boardId: string,
  fromRevision: number,
  lists: Partial<ChangeSet>
): ChangeSet {
  const header = { boardId, epoch: 'first', fromRevision, revision: fromRevision + 1 };
  return { ...buildRecordLists(() => []), ...header, board: null, members: null, ...lists };
}
