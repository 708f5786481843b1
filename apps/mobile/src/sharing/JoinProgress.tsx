import { useCallback, useEffect, useState } from 'react';

import { getErrorMessage } from '../api/errors';
import { useRequest } from '../api/useRequest';
import { Button } from '../design/Button';
import { EmptyState } from '../design/EmptyState';
import { ErrorState } from '../design/ErrorState';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useAppDispatch } from '../state/hooks';
import { joinBoard } from './membership';

interface JoinProgressProps {
  token: string;
  onCancel: () => void;
}

export function JoinProgress({ token, onCancel }: JoinProgressProps) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { runRequest, error } = useRequest();
  const [boardId, setBoardId] = useState<string | null>(null);
  const submitToken = useCallback(
    () => void runRequest(async () => setBoardId(await dispatch(joinBoard(token)))),
    [dispatch, runRequest, token]
  );

  useEffect(submitToken, [submitToken]);

  // An effect, so that a reply which arrives after the user has gone back does not navigate.
  useEffect(() => {
    if (boardId !== null) {
      navigation.replace('Board', { boardId });
    }
  }, [boardId, navigation]);

  if (error === null) {
    return <EmptyState title="Opening the board" message="One moment." expression="thinking" />;
  }
  if (error.code === 'not_found' || error.code === 'invalid_request') {
    return (
      <ErrorState
        title="This link no longer works"
        message="It was turned off or already used. Ask the board’s owner for a new one."
      >
        <Button label="Try another link" onPress={onCancel} />
      </ErrorState>
    );
  }
  return (
    <ErrorState
      title="Couldn’t open the board"
      message={getErrorMessage(error)}
      isOffline={error.code === 'network'}
      onRetry={submitToken}
    />
  );
}
