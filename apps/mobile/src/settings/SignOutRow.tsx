import { useState } from 'react';

import { signOut } from '../auth/session';
import { ConfirmSheet } from '../design/ConfirmSheet';
import { Row } from '../design/Row';
import { formatCount } from '../design/unicode';
import { selectUnsentPhotoCount } from '../photos/obsoleteUploads';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { selectUnsentCount } from '../sync/selectors';

export function SignOutRow() {
  const dispatch = useAppDispatch();
  const unsentCount = useAppSelector(
    state => selectUnsentCount(state) + selectUnsentPhotoCount(state)
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const hasUnsentChanges = unsentCount > 0;
  return (
    <>
      <Row title="Sign out" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isOpen={isConfirming}
        title={hasUnsentChanges ? formatCount(unsentCount, 'unsent change') : 'Sign out?'}
        message={
          hasUnsentChanges
            ? 'Signing out now deletes work that exists only on this device. Stay signed in and it will be saved once you’re connected.'
            : 'Everything is saved. Your boards leave this device until you sign in again.'
        }
        confirmLabel={hasUnsentChanges ? 'Delete and sign out' : 'Sign out'}
        cancelLabel="Stay signed in"
        isDestructive={hasUnsentChanges}
        onConfirm={() => {
          setIsConfirming(false);
          void dispatch(signOut());
        }}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
