import { useState } from 'react';

import { useSendSignInEmailMutation } from '../api/authApi';
import { getErrorCode, getErrorMessage } from '../api/errors';
import { Banner } from '../design/Banner';
import { Button } from '../design/Button';
import { TextField } from '../design/TextField';
import { useServices } from '../native/services';
import { LegalLinks } from './LegalLinks';
import { PlatformSignInButton } from './PlatformSignInButton';
import { SignInLayout } from './SignInLayout';

interface EmailStepProps {
  initialEmail: string;
  /** Why the user is here again, when it was not their choice. */
  notice: string | null;
  onSent: (email: string) => void;
}

function describeSendError(error: unknown): string {
  return getErrorCode(error) === 'invalid_request'
    ? 'Enter an email address like you@example.com.'
    : getErrorMessage(error);
}

export function EmailStep({ initialEmail, notice, onSent }: EmailStepProps) {
  const { platformSignIn } = useServices();
  const [email, setEmail] = useState(initialEmail);
  const [sendEmail, { isLoading, error, reset }] = useSendSignInEmailMutation();

  async function submitEmail() {
    const address = email.trim();
    if (!isLoading && !(await sendEmail(address)).error) {
      onSent(address);
    }
  }

  return (
    <SignInLayout
      title="Holt"
      isWordmark
      message={'A board for your ideas,\nand an otter who argues back.'}
    >
      {notice !== null && <Banner icon="information-outline" message={notice} />}
      <TextField
        label="Email address"
        placeholder="you@example.com"
        value={email}
        error={error ? describeSendError(error) : null}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={text => {
          setEmail(text);
          reset();
        }}
        onSubmitEditing={submitEmail}
      />
      <Button label="Email me a sign-in link" isLoading={isLoading} onPress={submitEmail} />
      {platformSignIn && <PlatformSignInButton platformSignIn={platformSignIn} />}
      <LegalLinks />
    </SignInLayout>
  );
}
