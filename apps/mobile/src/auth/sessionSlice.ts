import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type SessionEndReason = 'signedOut' | 'refused' | 'accountDeleted';

interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  userId: string | null;
  endReason: SessionEndReason | null;
}

const initialState: SessionState = { status: 'restoring', userId: null, endReason: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, action: PayloadAction<string>): SessionState => ({
      status: 'signedIn',
      userId: action.payload,
      endReason: null,
    }),
    sessionEnded: (_state, action: PayloadAction<SessionEndReason>): SessionState => ({
      status: 'signedOut',
      userId: null,
      endReason: action.payload,
    }),
  },
});

export const { sessionStarted, sessionEnded } = sessionSlice.actions;
