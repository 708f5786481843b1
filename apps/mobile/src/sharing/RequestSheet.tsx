import type { ComponentProps } from 'react';

import { getErrorMessage } from '../api/errors';
import { useRequest } from '../api/useRequest';
import { ConfirmSheet } from '../design/ConfirmSheet';
import type { SheetHandle } from '../design/RouteSheet';
import { showToast } from '../design/toast';
import { useSheet } from '../design/useSheet';

type SheetText = Pick<
  ComponentProps<typeof ConfirmSheet>,
  'title' | 'message' | 'confirmLabel' | 'cancelLabel'
>;

interface RequestSheetProps extends SheetText {
  /** The sheet stays open and shows the error when this rejects. */
  onConfirm: (closeSheet: SheetHandle['close']) => Promise<void>;
  onClose: () => void;
}

/** Confirms a request that takes someone's access away. */
export function RequestSheet({ onConfirm, ...props }: RequestSheetProps) {
  const { sheetRef, closeSheet } = useSheet();
  const { runRequest, isLoading, error } = useRequest();

  async function sendRequest() {
    try {
      await onConfirm(closeSheet);
    } catch (cause) {
      const isDismissed = sheetRef.current === null;
      if (isDismissed) {
        showToast({ message: getErrorMessage(cause), isError: true });
      }
      throw cause;
    }
  }

  return (
    <ConfirmSheet
      ref={sheetRef}
      isOpen
      isDestructive
      isLoading={isLoading}
      onConfirm={() => void runRequest(sendRequest)}
      error={error && getErrorMessage(error)}
      {...props}
    />
  );
}
