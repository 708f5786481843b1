import { useState } from 'react';

import type { Account } from '../api/accountApi';
import { getErrorMessage } from '../api/errors';
import { accountUpdated, selectAccount } from '../auth/sessionSlice';
import { showToast } from '../design/toast';
import { useAppDispatch } from '../state/hooks';
import type { AppThunk } from '../state/store';

/** Resolves to whether the account has the paid plan afterwards. */
function submitStoreReceipts(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services, apiClient }) => {
    for (const receipt of await services.billing.restorePurchases()) {
      const { data } = await apiClient.post<Account>('/billing/receipts', { receipt });
      dispatch(accountUpdated(data));
    }
    return selectAccount(getState())?.plan === 'paid';
  };
}

export function useRestorePurchases() {
  const dispatch = useAppDispatch();
  const [isRestoring, setIsRestoring] = useState(false);

  async function restorePurchases() {
    setIsRestoring(true);
    try {
      const isPaid = await dispatch(submitStoreReceipts());
      showToast({
        message: isPaid ? 'Your subscription is restored.' : 'No subscription to restore.',
      });
    } catch (error) {
      showToast({ message: getErrorMessage(error), isError: true });
    } finally {
      setIsRestoring(false);
    }
  }

  return { restorePurchases, isRestoring };
}
