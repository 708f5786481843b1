import { getErrorMessage } from '../api/errors';
import { Banner } from '../design/Banner';
import type { PurchaseState } from './usePurchase';

interface PurchaseNoticeProps {
  state: PurchaseState;
}

export function PurchaseNotice({ state }: PurchaseNoticeProps) {
  switch (state.status) {
    case 'pending':
      return (
        <Banner
          icon="clock-outline"
          message="Your purchase is waiting for approval. Your plan starts once the store confirms it."
        />
      );
    case 'cancelled':
      return <Banner tone="neutral" message="Purchase cancelled. You weren’t charged." />;
    case 'failed':
      return (
        <Banner tone="danger" message="The store couldn’t complete the purchase. Try again." />
      );
    case 'unconfirmed':
      return (
        <Banner
          tone="danger"
          message={`Your purchase isn’t confirmed yet. ${getErrorMessage(state.error)}`}
        />
      );
    default:
      return null;
  }
}
