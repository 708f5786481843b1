import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type PreferencesState = Record<string, unknown>;

const initialState: PreferencesState = {};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, action: PayloadAction<PreferencesState>) => {
      Object.assign(state, action.payload);
    },
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
