import { useState } from 'react';

import { getErrorMessage } from '../api/errors';
import { showToast } from '../design/toast';
import { useAppDispatch } from '../state/hooks';
import { submitRestoredReceipts } from './receipts';

export function useRestorePurchases() {
  const dispatch = useAppDispatch();
  const [isRestoring, setIsRestoring] = useState(false);

  async function restorePurchases() {
    setIsRestoring(true);
    try {
      const isPaid = await dispatch(submitRestoredReceipts());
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
