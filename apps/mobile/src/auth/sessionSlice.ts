import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { accountApi, type Account } from '../api/accountApi';
import type { RootState } from '../state/store';

export type SessionEndReason = 'signedOut' | 'refused' | 'accountDeleted';

interface SessionState {
  isRestoring: boolean;
  userId: string | null;
  /** The last account that the server sent. It is cached, so it is present offline too. */
  account: Account | null;
  endReason: SessionEndReason | null;
}

const initialState: SessionState = {
  isRestoring: true,
  userId: null,
  account: null,
  endReason: null,
};

function replaceAccount(state: SessionState, { payload: account }: { payload: Account }) {
  // A response can arrive after its session has ended.
  if (account.id === state.userId) {
    state.account = account;
  }
}

const { getAccount, updateAccount } = accountApi.endpoints;

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, { payload: account }: PayloadAction<Account>): SessionState => ({
      isRestoring: false,
      userId: account.id,
      account,
      endReason: null,
    }),
    sessionEnded: (_state, action: PayloadAction<SessionEndReason>): SessionState => ({
      ...initialState,
      isRestoring: false,
      endReason: action.payload,
    }),
    accountUpdated: (state, action: PayloadAction<Account>) => replaceAccount(state, action),
  },
  extraReducers: builder =>
    builder.addMatcher(
      isAnyOf(getAccount.matchFulfilled, updateAccount.matchFulfilled),
      replaceAccount
    ),
});

export const { sessionStarted, sessionEnded, accountUpdated } = sessionSlice.actions;

export function selectAccount(state: RootState): Account | null {
  return state.session.account;
}

export function selectSessionStatus({ session }: RootState) {
  if (session.account === null) {
    return session.isRestoring ? 'restoring' : 'signedOut';
  }
  return session.account.displayName === '' ? 'needsDisplayName' : 'signedIn';
}
