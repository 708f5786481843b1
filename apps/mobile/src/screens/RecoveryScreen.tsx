import type { FallbackProps } from 'react-error-boundary';

import { getErrorCode, getErrorMessage } from '../api/errors';
import { Button } from '../design/Button';
import { ErrorState } from '../design/ErrorState';
import { Screen } from '../design/Screen';

interface RecoveryScreenProps extends FallbackProps {
  onGoBack?: () => void;
}

export function RecoveryScreen({ error, resetErrorBoundary, onGoBack }: RecoveryScreenProps) {
  const isOffline = getErrorCode(error) === 'network';
  return (
    <Screen header={null}>
      <ErrorState
        isOffline={isOffline}
        title={isOffline ? undefined : 'This screen stopped working'}
        message={isOffline ? getErrorMessage(error) : 'Your boards and your changes are safe.'}
        onRetry={() => resetErrorBoundary()}
      >
        {onGoBack && <Button label="Go back" variant="ghost" onPress={onGoBack} />}
      </ErrorState>
    </Screen>
  );
}
