import { useCallback, useEffect } from 'react';

import { getErrorMessage } from '../api/errors';
import { LIMITS } from '../api/generated/limits';
import { useRequest } from '../api/useRequest';
import { Button } from '../design/Button';
import { useAppDispatch } from '../state/hooks';
import { signIn } from './session';
import { SignInLayout } from './SignInLayout';

interface LinkStepProps {
  token: string;
  onCancel: () => void;
}

export function LinkStep({ token, onCancel }: LinkStepProps) {
  const dispatch = useAppDispatch();
  const { runRequest, error } = useRequest();
  const submitToken = useCallback(
    () => void runRequest(() => dispatch(signIn('email/link', { token }))),
    [dispatch, runRequest, token]
  );

  useEffect(submitToken, [submitToken]);

  if (error === null) {
    return <SignInLayout title="Signing you in" message="One moment." expression="thinking" />;
  }
  if (error.code === 'invalid_credentials' || error.code === 'invalid_request') {
    return (
      <SignInLayout
        title="That link has expired"
        message={`A sign-in link works once, for ${LIMITS.signInExpiryMinutes} minutes.`}
        messageVariant="body"
        expression="asleep"
      >
        <Button label="Get a new link" onPress={onCancel} />
      </SignInLayout>
    );
  }
  return (
    <SignInLayout
      title="Couldn’t sign you in"
      message={getErrorMessage(error)}
      messageVariant="body"
      expression="asleep"
    >
      <Button label="Try again" icon="refresh" onPress={submitToken} />
      <Button label="Back to sign-in" variant="ghost" onPress={onCancel} />
    </SignInLayout>
  );
}
