import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { useAppNavigation } from './useAppNavigation';

/**
 * Suspends the screen's removal while `hasUnsavedText`, and returns props for `DiscardSheet`.
 * `onBack`, when given, handles going back in place of the question.
 */
export function useDiscardGuard(hasUnsavedText: boolean, onBack?: () => void) {
  const navigation = useAppNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedText, ({ data: { action } }) => {
    if (onBack && (action.type === 'GO_BACK' || action.type === 'POP')) {
      onBack();
    } else {
      setPendingAction(action);
    }
  });

  return {
    isOpen: pendingAction !== null,
    onClose: () => setPendingAction(null),
    onConfirm() {
      setPendingAction(null);
      if (pendingAction) {
        navigation.dispatch(pendingAction);
      }
    },
  };
}
