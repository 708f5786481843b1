import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';

import { baseApi } from '../api/baseApi';
import type { Credentials } from '../api/credentials';
import { sessionEnded, sessionSlice } from '../auth/sessionSlice';
import { filterSlice } from '../canvas/filterSlice';
import { editorSlice } from '../canvas/tools/editorSlice';
import type { AppServices } from '../native/services';
import { photoUploadsSlice } from '../photos/photoUploadsSlice';
import { recordsSlice } from '../records/recordsSlice';
import type { SyncHandle } from '../sync/syncSession';
import { syncSlice } from '../sync/syncSlice';
import { preferencesSlice } from './preferencesSlice';

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
}

export interface ThunkExtra {
  services: AppServices;
  apiClient: AxiosInstance;
  credentials: Credentials;
  sync: SyncHandle;
  clock: Clock;
  generateId(): string;
}

const combinedReducer = combineSlices(
  baseApi,
  editorSlice,
  filterSlice,
  photoUploadsSlice,
  preferencesSlice,
  recordsSlice,
  sessionSlice,
  syncSlice
);

export type RootState = ReturnType<typeof combinedReducer>;

/** Ending a session resets every slice, so that the next account sees nothing of the last one. */
function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  return combinedReducer(sessionEnded.match(action) ? undefined : state, action);
}

export function createStore(extra: ThunkExtra) {
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // Both checks walk the whole state on every action, which stalls a large board.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware),
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;
