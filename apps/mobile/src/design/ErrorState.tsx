import type { ReactNode } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry?: () => void;
  isOffline?: boolean;
  /** Further actions, shown below the retry button. */
  children?: ReactNode;
}

export function ErrorState({ title, message, onRetry, isOffline, children }: ErrorStateProps) {
  return (
    <EmptyState
      isPlain
      title={title ?? (isOffline ? 'Needs a connection' : 'That didn’t work')}
      message={message}
      expression={isOffline ? 'asleep' : 'thinking'}
    >
      {onRetry && <Button label="Try again" icon="refresh" onPress={onRetry} />}
      {children}
    </EmptyState>
  );
}
