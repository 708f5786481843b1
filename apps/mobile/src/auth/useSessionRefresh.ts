import { useEffect } from 'react';

import { useGetAccountQuery } from '../api/accountApi';
import { useServices } from '../native/services';
import { useForegroundEffect } from '../native/useForegroundEffect';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { writeCachedAccount } from './accountCache';
import { refreshAccount, renewToken } from './session';
import { selectAccount } from './sessionSlice';

/** Keeps the token, the account and its cached copy current while a session lasts. */
export function useSessionRefresh(): void {
  const dispatch = useAppDispatch();
  const { keyValueStorage } = useServices();
  const account = useAppSelector(selectAccount);

  // The subscription makes every invalidation of the Account tag refetch.
  useGetAccountQuery();

  useForegroundEffect(() => {
    void dispatch(renewToken());
    void dispatch(refreshAccount());
  });

  useEffect(() => {
    if (account !== null) {
      writeCachedAccount(keyValueStorage, account).catch((error: unknown) =>
        console.warn(`account ${account.id} was not cached`, error)
      );
    }
  }, [account, keyValueStorage]);
}
