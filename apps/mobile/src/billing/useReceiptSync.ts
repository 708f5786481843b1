import { useForegroundEffect } from '../native/useForegroundEffect';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { useIsOnline } from '../sync/hooks';
import { selectIsSubscriber, submitActiveReceipt } from './receipts';

/** A failure is ignored: the next visit tries again, and Restore shows the cause. */
export function useReceiptSync(): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const shouldSync = !useAppSelector(selectIsSubscriber) && isOnline;
  useForegroundEffect(() => {
    if (shouldSync) {
      dispatch(submitActiveReceipt()).catch(() => undefined);
    }
  }, shouldSync);
}
