import { useEffect, useEffectEvent, useRef } from 'react';

import { useIsOnline } from './hooks';

/** Runs `effect` each time the connection returns. */
export function useReconnectEffect(effect: () => void): void {
  const isOnline = useIsOnline();
  const wasOnlineRef = useRef(isOnline);
  const runEffect = useEffectEvent(effect);
  useEffect(() => {
    if (isOnline && !wasOnlineRef.current) {
      runEffect();
    }
    wasOnlineRef.current = isOnline;
  }, [isOnline]);
}
