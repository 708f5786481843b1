import { StyleSheet, View } from 'react-native';

import { useGetProvidersQuery } from '../api/authApi';
import { getErrorMessage } from '../api/errors';
import { useRequest } from '../api/useRequest';
import { Banner } from '../design/Banner';
import { Button } from '../design/Button';
import { Text } from '../design/Text';
import { createThemedStyles } from '../design/theme';
import { spacing } from '../design/tokens';
import type { PlatformSignIn } from '../native/platformSignIn';
import { useAppDispatch } from '../state/hooks';
import { signIn } from './session';

const PROVIDER_NAMES = { apple: 'Apple', google: 'Google' };

interface PlatformSignInButtonProps {
  platformSignIn: PlatformSignIn;
}

/** Renders nothing unless the server is configured for this platform's provider. */
export function PlatformSignInButton({ platformSignIn }: PlatformSignInButtonProps) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { data: providers } = useGetProvidersQuery();
  const { runRequest, isLoading, error } = useRequest();
  const { provider } = platformSignIn;
  const providerName = PROVIDER_NAMES[provider];
  const clientId = providers?.googleClientId ?? undefined;

  if (provider === 'apple' ? !providers?.isAppleEnabled : clientId === undefined) {
    return null;
  }

  async function signInWithProvider() {
    const credential = await platformSignIn.requestCredential(clientId);
    if (credential !== null) {
      await dispatch(signIn(provider, credential));
    }
  }

  return (
    <>
      <View style={styles.separator}>
        <View style={styles.line} />
        <Text variant="caption" color="textMuted">
          or
        </Text>
        <View style={styles.line} />
      </View>
      <Button
        label={`Continue with ${providerName}`}
        icon={provider}
        variant="inverse"
        isLoading={isLoading}
        onPress={() => runRequest(signInWithProvider)}
      />
      {error && (
        <Banner
          tone="danger"
          message={
            error.code === 'network'
              ? getErrorMessage(error)
              : `Signing in with ${providerName} didn’t work. Try again, or use your email.`
          }
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    separator: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    line: { flex: 1, height: 1, backgroundColor: colors.border },
  })
);
