import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { Button } from '../design/Button';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { RecoveryScreen } from './RecoveryScreen';

interface ScreenBoundaryProps {
  children: ReactNode;
}

/** Confines a render error to one screen; the store and the outbox keep running. */
export function ScreenBoundary({ children }: ScreenBoundaryProps) {
  const navigation = useAppNavigation();
  return (
    <ErrorBoundary
      fallbackRender={props => (
        <RecoveryScreen {...props} title="This screen stopped working">
          {navigation.canGoBack() && (
            <Button label="Go back" variant="ghost" onPress={() => navigation.goBack()} />
          )}
        </RecoveryScreen>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
