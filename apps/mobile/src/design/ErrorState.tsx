import type { ReactNode } from 'react';

import { OFFLINE_NOTICE } from '../api/errorMessages';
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
      title={title ?? (isOffline ? OFFLINE_NOTICE : 'That didn’t work')}
      message={message}
      expression={isOffline ? 'asleep' : 'thinking'}
    >
      {onRetry && <Button label="Try again" icon="refresh" onPress={onRetry} />}
      {children}
    </EmptyState>
  );
}
