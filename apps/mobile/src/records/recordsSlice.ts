import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import { addOperations, applyChangeSet, createBoardState, type BoardState } from './boardState';
import type { BoardSnapshot, ChangeSet, Operation } from './types';
import { EMPTY_HISTORY, type UndoHistory } from './undoHistory';

export interface LoadedBoard {
  state: BoardState;
  history: UndoHistory;
}

/** The boards in memory, by id. */
export type RecordsState = Readonly<Partial<Record<string, LoadedBoard>>>;

export const boardLoaded = createAction<{
  userId: string;
  snapshot: BoardSnapshot;
  operations: readonly Operation[];
}>('records/boardLoaded');

export const boardUnloaded = createAction<{ boardId: string }>('records/boardUnloaded');

export const operationsAdded = createAction<{
  boardId: string;
  operations: readonly Operation[];
  history: UndoHistory;
}>('records/operationsAdded');

export const changesReceived = createAction<{
  changes: ChangeSet;
  settledIds: readonly string[];
}>('records/changesReceived');

/** A plain reducer: Immer would walk and freeze every record of a board that it loads. */
function reduceRecords(boards: RecordsState = {}, action: UnknownAction): RecordsState {
  if (boardLoaded.match(action)) {
    const { userId, snapshot, operations } = action.payload;
    const state = createBoardState(userId, snapshot, operations);
    return { ...boards, [snapshot.boardId]: { state, history: EMPTY_HISTORY } };
  }
  if (boardUnloaded.match(action)) {
    const entries = Object.entries(boards);
    return Object.fromEntries(entries.filter(([boardId]) => boardId !== action.payload.boardId));
  }
  if (operationsAdded.match(action)) {
    const { boardId, operations, history } = action.payload;
    const board = boards[boardId];
    return board
      ? { ...boards, [boardId]: { state: addOperations(board.state, operations), history } }
      : boards;
  }
  if (changesReceived.match(action)) {
    const { changes, settledIds } = action.payload;
    const board = boards[changes.boardId];
    const state = board && applyChangeSet(board.state, changes, settledIds);
    return state && state !== board.state
      ? { ...boards, [changes.boardId]: { ...board, state } }
      : boards;
  }
  return boards;
}

export const recordsSlice = { reducerPath: 'records' as const, reducer: reduceRecords };
