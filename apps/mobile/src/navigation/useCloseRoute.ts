import { CommonActions } from '@react-navigation/native';

import { useAppNavigation } from './useAppNavigation';

/**
 * Removes the caller's own route. `navigation.goBack` removes the top one, which differs when sync
 * opens a route during a sheet's exit animation.
 */
export function useCloseRoute(): () => void {
  const navigation = useAppNavigation();
  return () =>
    navigation.dispatch({ ...CommonActions.goBack(), target: navigation.getState().key });
}
