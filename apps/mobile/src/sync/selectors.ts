import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '../state/store';
import type { RecentCardChange } from './recentChanges';
import type { BoardSummary } from './syncSlice';

export type BoardStatus = 'loading' | 'ready' | 'error' | 'unavailable';

export interface SyncStatus {
  /** `storageFailed`: changes are waiting that neither the server nor the device has stored. */
  state: 'saved' | 'saving' | 'offline' | 'storageFailed';
  unsentCount: number;
}

const NO_CARD_CHANGES: Readonly<Record<string, RecentCardChange>> = {};

/** False when the device has no network or the server does not answer. */
export function selectIsOnline(state: RootState): boolean {
  return state.sync.isOnline;
}

export function selectBoardUnsentCount(state: RootState, boardId: string): number {
  return state.sync.unsentCounts[boardId] ?? 0;
}

/** For all boards. A version that waits for the user's choice counts as one change. */
export function selectUnsentCount({ sync }: RootState): number {
  const recoveryCount = Object.keys(sync.recoveries).length;
  return Object.values(sync.unsentCounts).reduce((sum, count) => sum + count, recoveryCount);
}

export function selectSyncStatus(state: RootState, boardId: string): SyncStatus {
  const unsentCount = selectBoardUnsentCount(state, boardId);
  if (state.sync.hasStorageFailure && unsentCount > 0) {
    return { state: 'storageFailed', unsentCount };
  }
  if (!state.sync.isOnline) {
    return { state: 'offline', unsentCount };
  }
  return { state: unsentCount > 0 ? 'saving' : 'saved', unsentCount };
}

export function selectBoardStatus(state: RootState, boardId: string): BoardStatus {
  return state.records[boardId] ? 'ready' : (state.sync.boardFailures[boardId] ?? 'loading');
}

/** `error` only while there is no list to show, cached or fetched. */
export function selectBoardListStatus(state: RootState): 'loading' | 'ready' | 'error' {
  return state.sync.boardListStatus;
}

/** The most recently updated first, with boards created, renamed or deleted offline. */
export const selectBoardSummaries = createSelector(
  (state: RootState) => state.sync.summaries,
  summaries =>
    Object.values(summaries).sort(
      (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt)
    )
);

export function selectBoardSummary(state: RootState, boardId: string): BoardSummary | undefined {
  return state.sync.summaries[boardId];
}

/** Whether a version of the board waits for the user's choice. */
export function selectHasRecovery(state: RootState, boardId: string): boolean {
  return Object.values(state.sync.recoveries).some(recovery => recovery.boardId === boardId);
}

/** Whether someone else has changed the board since the user last left it. */
export function selectHasRecentChanges(state: RootState, boardId: string): boolean {
  return boardId in state.sync.recentChanges;
}

/** By card id. It may name cards that have since been deleted. */
export function selectRecentCardChanges(
  state: RootState,
  boardId: string
): Readonly<Record<string, RecentCardChange>> {
  return state.sync.recentChanges[boardId]?.cards ?? NO_CARD_CHANGES;
}
