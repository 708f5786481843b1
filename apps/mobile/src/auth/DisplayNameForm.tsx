import { useState } from 'react';

import { useUpdateAccountMutation } from '../api/accountApi';
import { getErrorMessage } from '../api/errors';
import { LIMITS } from '../api/generated/limits';
import { Button } from '../design/Button';
import { TextField } from '../design/TextField';

interface DisplayNameFormProps {
  initialName?: string;
  submitLabel: string;
  isRecessed?: boolean;
  onSaved?: () => void;
}

export function DisplayNameForm({
  initialName = '',
  submitLabel,
  isRecessed,
  onSaved,
}: DisplayNameFormProps) {
  const [name, setName] = useState(initialName);
  const [updateAccount, { isLoading, error }] = useUpdateAccountMutation();
  const displayName = name.trim();

  async function saveName() {
    if (displayName !== '' && !(await updateAccount({ displayName })).error) {
      onSaved?.();
    }
  }

  return (
    <>
      <TextField
        label="Your name"
        placeholder="Your name"
        isRecessed={isRecessed}
        value={name}
        maxLength={LIMITS.maxDisplayNameLength}
        error={error ? getErrorMessage(error) : null}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        enterKeyHint="done"
        onChangeText={setName}
        onSubmitEditing={saveName}
      />
      <Button
        label={submitLabel}
        disabled={displayName === ''}
        isLoading={isLoading}
        onPress={saveName}
      />
    </>
  );
}
