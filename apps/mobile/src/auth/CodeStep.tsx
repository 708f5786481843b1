import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSendSignInEmailMutation } from '../api/authApi';
import { getErrorMessage, type ApiError } from '../api/errors';
import { LIMITS } from '../api/generated/limits';
import { useRequest } from '../api/useRequest';
import { Button } from '../design/Button';
import { TextField } from '../design/TextField';
import { showToast } from '../design/toast';
import { fonts, fontSizes } from '../design/tokens';
import { useBackButton } from '../navigation/useBackButton';
import { useAppDispatch } from '../state/hooks';
import { signIn } from './session';
import { SignInLayout } from './SignInLayout';

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
}

function describeCodeError(error: ApiError): string {
  return error.code === 'invalid_credentials'
    ? 'That code is wrong or has expired. Check it, or send a new one.'
    : getErrorMessage(error);
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps) {
  const dispatch = useAppDispatch();
  const [code, setCode] = useState('');
  const { runRequest, clearError, isLoading, error } = useRequest();
  const [sendEmail, { isLoading: isResending }] = useSendSignInEmailMutation();
  useBackButton(onChangeEmail);

  function submitCode(digits: string) {
    if (digits.length === LIMITS.signInCodeLength && !isLoading) {
      void runRequest(() => dispatch(signIn('email/code', { email, code: digits })));
    }
  }

  function changeCode(text: string) {
    const digits = text.replace(/\D/g, '').slice(0, LIMITS.signInCodeLength);
    if (digits !== code) {
      setCode(digits);
      clearError();
      submitCode(digits);
    }
  }

  async function resendEmail() {
    const result = await sendEmail(email);
    if (result.error) {
      showToast({ message: getErrorMessage(result.error), isError: true });
    } else {
      changeCode('');
      showToast({ message: 'A new email is on its way.' });
    }
  }

  return (
    <SignInLayout
      title="Check your email"
      message={`Open the link sent to ${email}, or type its code here. Both last ${LIMITS.signInExpiryMinutes} minutes.`}
      messageVariant="body"
      expression="thinking"
    >
      <TextField
        label="Six-digit code"
        placeholder="······"
        value={code}
        error={error && describeCodeError(error)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
        onChangeText={changeCode}
        onSubmitEditing={() => submitCode(code)}
      />
      <Button
        label="Sign in"
        disabled={code.length < LIMITS.signInCodeLength}
        isLoading={isLoading}
        onPress={() => submitCode(code)}
      />
      <View style={styles.alternatives}>
        <Button
          label="Send again"
          variant="link"
          size="small"
          isLoading={isResending}
          onPress={resendEmail}
        />
        <Button label="Change email" variant="link" size="small" onPress={onChangeEmail} />
      </View>
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: fonts.semiBold,
    fontSize: fontSizes.heading,
    lineHeight: 32,
    letterSpacing: 8,
    textAlign: 'center',
  },
  alternatives: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
