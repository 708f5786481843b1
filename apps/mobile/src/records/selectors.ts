import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '../state/store';
import type { BoardState } from './boardState';
import { getCardReactions, getChecklistItems, listCategories, NO_RECORDS } from './lookups';
import { EMPTY_TABLE, getRecord, listRecords } from './recordTable';
import type { Board, BoardRecords, Card, Member, Role, Suggestion } from './types';

export function selectUserId(state: RootState): string | null {
  return state.session.userId;
}

export function selectBoardState(state: RootState, boardId: string): BoardState | undefined {
  return state.records[boardId]?.state;
}

/** Confirmed records with pending operations applied, without deleted and hidden ones. */
export function selectBoardRecords(state: RootState, boardId: string): BoardRecords | undefined {
  return selectBoardState(state, boardId)?.visible.records;
}

export function selectBoard(state: RootState, boardId: string): Board | undefined {
  return selectBoardRecords(state, boardId)?.board;
}

export function selectCard(state: RootState, boardId: string, cardId: string): Card | undefined {
  return getRecord(selectBoardRecords(state, boardId)?.cards ?? EMPTY_TABLE, cardId);
}

export function selectSuggestion(
  state: RootState,
  boardId: string,
  suggestionId: string
): Suggestion | undefined {
  return getRecord(selectBoardRecords(state, boardId)?.suggestions ?? EMPTY_TABLE, suggestionId);
}

function selectMember(state: RootState, boardId: string, userId: string): Member | undefined {
  return getRecord(selectBoardRecords(state, boardId)?.members ?? EMPTY_TABLE, userId);
}

export function selectRole(state: RootState, boardId: string): Role | undefined {
  const userId = selectBoardState(state, boardId)?.userId;
  return userId ? selectMember(state, boardId, userId)?.role : undefined;
}

export function selectCanEdit(state: RootState, boardId: string): boolean {
  const role = selectRole(state, boardId);
  return role === 'owner' || role === 'editor';
}

export function selectCanUndo(state: RootState, boardId: string): boolean {
  return (state.records[boardId]?.history.undoSteps.length ?? 0) > 0;
}

export function selectCanRedo(state: RootState, boardId: string): boolean {
  return (state.records[boardId]?.history.redoSteps.length ?? 0) > 0;
}

/** Sorted by `order`. */
export const selectCategories = createSelector(
  (state: RootState, boardId: string) => selectBoardRecords(state, boardId)?.categories,
  categories => listCategories({ categories: categories ?? EMPTY_TABLE })
);

export const selectMembers = createSelector(
  (state: RootState, boardId: string) => selectBoardRecords(state, boardId)?.members,
  (members): Member[] => listRecords(members ?? EMPTY_TABLE)
);

function createCardSelector<T>(lookUp: (records: BoardRecords, cardId: string) => readonly T[]) {
  return (state: RootState, boardId: string, cardId: string): readonly T[] => {
    const records = selectBoardRecords(state, boardId);
    return records ? lookUp(records, cardId) : NO_RECORDS;
  };
}

export const selectChecklistItems = createCardSelector(getChecklistItems);
export const selectCardReactions = createCardSelector(getCardReactions);
