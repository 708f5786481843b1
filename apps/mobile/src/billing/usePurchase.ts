import { useState } from 'react';

import { showToast } from '../design/toast';
import { useServices } from '../native/services';
import { toApiError, type ApiError } from '../api/errors';
import { useAppDispatch } from '../state/hooks';
import { submitReceipt } from './receipts';

export type PurchaseState =
  | { status: 'idle' | 'loading' | 'pending' | 'cancelled' | 'failed' }
  /** The store has charged, and the server has not accepted the receipt yet. */
  | { status: 'unconfirmed'; receipt: string; error: ApiError };

export function usePurchase() {
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  const [state, setState] = useState<PurchaseState>({ status: 'idle' });

  async function confirmReceipt(receipt: string) {
    setState({ status: 'loading' });
    try {
      await dispatch(submitReceipt(receipt));
      showToast({ message: 'You’re subscribed.' });
    } catch (error) {
      setState({ status: 'unconfirmed', receipt, error: toApiError(error) });
    }
  }

  async function purchaseProduct(productId: string) {
    setState({ status: 'loading' });
    const result = await billing
      .purchaseProduct(productId)
      .catch(() => ({ status: 'failed' }) as const);
    if (result.status === 'purchased') {
      await confirmReceipt(result.receipt);
    } else {
      setState({ status: result.status });
    }
  }

  return { state, purchaseProduct, confirmReceipt };
}
