import { useEffect, useState } from 'react';

import { useServices } from '../native/services';
import { useForegroundEffect } from '../native/useForegroundEffect';
import { useAppDispatch } from '../state/hooks';
import { revokePendingTokens } from './tokenRevocation';

/** Completes the sign-outs that did not reach the server, whether or not anyone is signed in. */
export function usePendingRevocations(): void {
  const dispatch = useAppDispatch();
  const { network } = useServices();
  const [isConnected, setIsConnected] = useState(false);

  useEffect(() => network.subscribe(setIsConnected), [network]);
  useForegroundEffect(() => {
    if (isConnected) {
      void dispatch(revokePendingTokens());
    }
  }, isConnected);
}
