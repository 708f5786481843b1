import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Runs `effect` on mount, when `key` changes, and each time the app returns to the foreground. */
export function useForegroundEffect(effect: () => void, key?: string | boolean): void {
  const runEffect = useEffectEvent(effect);
  useEffect(() => {
    runEffect();
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') {
        runEffect();
      }
    });
    return () => subscription.remove();
  }, [key]);
}
