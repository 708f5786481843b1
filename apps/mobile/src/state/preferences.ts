import { useCallback } from 'react';

import { listKeys } from '../native/keyValueStorage';
import { getAccountPrefix } from './accountStorage';
import { useAppDispatch, useAppSelector } from './hooks';
import { preferencesChanged } from './preferencesSlice';
import type { AppThunk, RootState } from './store';

/** A small JSON value kept on this device for the signed-in account. */
export interface Preference<Value> {
  key: string;
  defaultValue: Value;
}

function getKeyPrefix(userId: string): string {
  return `${getAccountPrefix(userId)}preferences/`;
}

export function selectPreference<Value>(state: RootState, preference: Preference<Value>): Value {
  return (state.preferences[preference.key] as Value | undefined) ?? preference.defaultValue;
}

/** Runs before a session starts, so that screens can read preferences synchronously. */
export function loadPreferences(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { keyValueStorage } }) => {
    const prefix = getKeyPrefix(userId);
    const keys = await listKeys(keyValueStorage, prefix);
    const entries = Object.entries(await keyValueStorage.getMany(keys)).map(
      ([key, json]): [string, unknown] => [key.slice(prefix.length), JSON.parse(json ?? 'null')]
    );
    dispatch(preferencesChanged(Object.fromEntries(entries)));
  };
}

export function savePreference<Value>(preference: Preference<Value>, value: Value): AppThunk {
  return (dispatch, getState, { services: { keyValueStorage } }) => {
    const { userId } = getState().session;
    if (userId === null) {
      return;
    }
    dispatch(preferencesChanged({ [preference.key]: value }));
    keyValueStorage
      .setItem(getKeyPrefix(userId) + preference.key, JSON.stringify(value))
      // The value still applies until the app closes, and no board content depends on it.
      .catch((error: unknown) =>
        console.warn(`preference ${preference.key} was not stored`, error)
      );
  };
}

export function usePreference<Value>(
  preference: Preference<Value>
): [Value, (value: Value) => void] {
  const dispatch = useAppDispatch();
  const value = useAppSelector(state => selectPreference(state, preference));
  const setValue = useCallback(
    (nextValue: Value) => dispatch(savePreference(preference, nextValue)),
    [dispatch, preference]
  );
  return [value, setValue];
}
