import { useState } from 'react';

import { getErrorMessage } from '../api/errors';
import { useRequest } from '../api/useRequest';
import { deleteAccount } from '../auth/session';
import { Banner } from '../design/Banner';
import { ConfirmSheet } from '../design/ConfirmSheet';
import { Row } from '../design/Row';
import { useAppDispatch } from '../state/hooks';

interface DeleteAccountRowProps {
  disabled: boolean;
}

export function DeleteAccountRow({ disabled }: DeleteAccountRowProps) {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const { runRequest, clearError, isLoading, error } = useRequest();
  return (
    <>
      <Row
        title="Delete account"
        color="danger"
        disabled={disabled}
        onPress={() => {
          clearError();
          setIsConfirming(true);
        }}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Delete your account?"
        message="The boards you own are deleted for everyone, with their photos. Your comments and chats go too, and you leave every shared board. This can’t be undone."
        confirmLabel="Delete my account"
        cancelLabel="Keep my account"
        error={error && getErrorMessage(error)}
        isDestructive
        isLoading={isLoading}
        onConfirm={() => runRequest(() => dispatch(deleteAccount()))}
        onClose={() => setIsConfirming(false)}
      >
        <Banner
          icon="credit-card-outline"
          message="If you subscribe, billing continues until you cancel in your app store."
        />
      </ConfirmSheet>
    </>
  );
}
