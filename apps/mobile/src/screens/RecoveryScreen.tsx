import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { getErrorCode, getErrorMessage } from '../api/errors';
import { ErrorState } from '../design/ErrorState';
import { Screen } from '../design/Screen';

interface RecoveryScreenProps extends FallbackProps {
  title: string;
  /** A way out for an error that a retry does not clear. */
  children: ReactNode;
}

export function RecoveryScreen({
  error,
  resetErrorBoundary,
  title,
  children,
}: RecoveryScreenProps) {
  const isOffline = getErrorCode(error) === 'network';
  return (
    <Screen header={null}>
      <ErrorState
        isOffline={isOffline}
        title={title}
        message={isOffline ? getErrorMessage(error) : 'Your boards and your changes are safe.'}
        onRetry={() => resetErrorBoundary()}
      >
        {children}
      </ErrorState>
    </Screen>
  );
}
