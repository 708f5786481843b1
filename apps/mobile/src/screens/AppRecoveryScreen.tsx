import type { FallbackProps } from 'react-error-boundary';

import { endSession } from '../auth/session';
import { Button } from '../design/Button';
import { useAppDispatch } from '../state/hooks';
import { RecoveryScreen } from './RecoveryScreen';

/** Shown for an error outside any screen, such as a session that cannot be restored. */
export function AppRecoveryScreen(props: FallbackProps) {
  const dispatch = useAppDispatch();
  return (
    <RecoveryScreen {...props} title="Holt couldn’t open">
      <Button
        label="Sign in again"
        variant="ghost"
        onPress={() => dispatch(endSession('signedOut')).finally(props.resetErrorBoundary)}
      />
    </RecoveryScreen>
  );
}
