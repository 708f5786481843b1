import type { Account } from '../api/accountApi';
import { accountUpdated, selectAccount } from '../auth/sessionSlice';
import type { AppThunk, RootState } from '../state/store';

export function selectIsSubscriber(state: RootState): boolean {
  return selectAccount(state)?.plan === 'paid';
}

export function submitReceipt(receipt: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { apiClient }) => {
    const { data } = await apiClient.post<Account>('/billing/receipts', { receipt });
    dispatch(accountUpdated(data));
  };
}

/** Resolves to whether the account has the paid plan afterwards. */
export function submitRestoredReceipts(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    for (const receipt of await services.billing.restorePurchases()) {
      await dispatch(submitReceipt(receipt));
    }
    return selectIsSubscriber(getState());
  };
}

/** Tells the server of a renewal, or of a purchase that completed while the app was away. */
export function submitActiveReceipt(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const subscription = await services.billing.getStatus();
    if (subscription.status === 'active') {
      await dispatch(submitReceipt(subscription.receipt));
    }
  };
}
