import type { ComponentProps } from 'react';

import { getErrorMessage } from '../api/errors';
import { useRequest } from '../api/useRequest';
import { ConfirmSheet } from '../design/ConfirmSheet';

type SheetText = Pick<
  ComponentProps<typeof ConfirmSheet>,
  'title' | 'message' | 'confirmLabel' | 'cancelLabel'
>;

interface RequestSheetProps extends SheetText {
  /** The sheet stays open and shows the error when this rejects. */
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

/** Confirms a request that takes someone's access away. */
export function RequestSheet({ onConfirm, ...props }: RequestSheetProps) {
  const { runRequest, isLoading, error } = useRequest();
  return (
    <ConfirmSheet
      isOpen
      isDestructive
      isLoading={isLoading}
      onConfirm={() => void runRequest(onConfirm)}
      error={error && getErrorMessage(error)}
      {...props}
    />
  );
}
