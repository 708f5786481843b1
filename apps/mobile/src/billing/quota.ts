import type { Account } from '../api/accountApi';
import { formatCount } from '../design/unicode';
import type { PaywallReason } from '../navigation/routes';

export type MeteredAction = Exclude<PaywallReason, 'upgrade'>;

export function getRemainingCount(account: Account | null, action: MeteredAction): number {
  if (account === null) {
    return 0;
  }
  const { drafts, suggestions, questions } = account.quota;
  const freeCounts = {
    draft: drafts.remaining,
    suggestion: suggestions.remaining,
    chat: questions.remaining,
    plan: 0,
  };
  return account.plan === 'paid' ? Infinity : freeCounts[action];
}

/** "7 free suggestions left", or undefined for a subscriber. */
export function formatRemainingCount(count: number, noun: string): string | undefined {
  if (count === Infinity) {
    return undefined;
  }
  return count === 0 ? `No free ${noun}s left` : `${formatCount(count, `free ${noun}`)} left`;
}
