import { selectAccount } from '../auth/sessionSlice';
import { useAppSelector } from '../state/hooks';
import { getRemainingCount, type MeteredAction } from './quota';

/** `Infinity` for a subscriber. */
export function useRemainingCount(action: MeteredAction): number {
  return useAppSelector(state => getRemainingCount(selectAccount(state), action));
}
