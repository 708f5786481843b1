import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Schemas } from '../api/types';
import type { BoardLimitName } from '../records/editLimits';
import type { RecentChanges } from './recentChanges';

export type BoardSummary = Schemas['BoardSummary'];

export type RecoveryReason = 'boardUnavailable' | 'forbidden' | 'refused' | 'backupRestored';

/** This device's version of a board, kept until the user saves it as a new board or discards it. */
export interface Recovery {
  id: string;
  boardId: string;
  title: string;
  reason: RecoveryReason;
  createdAt: string;
}

export type SyncNotice =
  | { kind: 'deletedCardEdited'; boardId: string; cardIds: string[]; title: string }
  | { kind: 'limitReached'; limitName: BoardLimitName }
  | { kind: 'photosNotCopied'; count: number }
  | { kind: 'suggestionAlreadyDecided' }
  | { kind: 'editRefused' };

/** The parts of the state that are kept in device storage, each by id. */
export interface StoredSyncState {
  summaries: Record<string, BoardSummary>;
  recoveries: Record<string, Recovery>;
  recentChanges: Record<string, RecentChanges>;
}

interface SyncState extends StoredSyncState {
  isOnline: boolean;
  hasStorageFailure: boolean;
  boardListStatus: 'loading' | 'ready' | 'error';
  /** By board id; a board with nothing to send has no entry. */
  unsentCounts: Record<string, number>;
  /** Why a board that is not in memory cannot be shown. */
  boardFailures: Record<string, 'error' | 'unavailable'>;
  notices: SyncNotice[];
}

const initialState: SyncState = {
  isOnline: true,
  hasStorageFailure: false,
  boardListStatus: 'loading',
  summaries: {},
  recoveries: {},
  recentChanges: {},
  unsentCounts: {},
  boardFailures: {},
  notices: [],
};

type MapName = keyof StoredSyncState | 'unsentCounts' | 'boardFailures';

/** A reducer that sets one entry of the map `name`, or removes it for null. */
function createEntryReducer<Name extends MapName>(name: Name) {
  type Value = SyncState[Name][string];
  return (state: SyncState, { payload }: PayloadAction<{ id: string; value: Value | null }>) => {
    const entries = state[name] as Record<string, Value>;
    if (payload.value === null) {
      delete entries[payload.id];
    } else {
      entries[payload.id] = payload.value;
    }
  };
}

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStateChanged: (state, action: PayloadAction<Partial<SyncState>>) => {
      Object.assign(state, action.payload);
    },
    summaryChanged: createEntryReducer('summaries'),
    recoveryChanged: createEntryReducer('recoveries'),
    recentChangesChanged: createEntryReducer('recentChanges'),
    unsentCountChanged: createEntryReducer('unsentCounts'),
    boardFailureChanged: createEntryReducer('boardFailures'),
    noticeAdded: (state, action: PayloadAction<SyncNotice>) => {
      state.notices.push(action.payload);
    },
    noticeRemoved: state => {
      state.notices.shift();
    },
  },
});

export const {
  syncStateChanged,
  summaryChanged,
  recoveryChanged,
  recentChangesChanged,
  unsentCountChanged,
  boardFailureChanged,
  noticeAdded,
  noticeRemoved,
} = syncSlice.actions;
