import { StyleSheet, View } from 'react-native';

import { LIMITS } from '../api/generated/limits';
import { LegalLinks } from '../auth/LegalLinks';
import { Button } from '../design/Button';
import { Text } from '../design/Text';
import { spacing } from '../design/tokens';
import { useHasLargeText } from '../design/useHasLargeText';
import { useIsOnline } from '../sync/hooks';
import { useRestorePurchases } from './useRestorePurchases';

const RENEWAL_TERMS = `Renews until cancelled. Fair use: ${LIMITS.fairUseRequestsPerHour} requests an hour.`;

interface PaywallTermsProps {
  hasProducts: boolean;
}

export function PaywallTerms({ hasProducts }: PaywallTermsProps) {
  const isOnline = useIsOnline();
  const hasLargeText = useHasLargeText();
  const { restorePurchases, isRestoring } = useRestorePurchases();
  return (
    <View>
      <Text variant="caption" color="textMuted" align="center">
        {hasProducts && `${RENEWAL_TERMS} `}Boards, sketches and sharing stay free.
      </Text>
      <View style={!hasLargeText && styles.linkRow}>
        <Button
          label="Restore"
          variant="link"
          size="small"
          isLoading={isRestoring}
          disabled={!isOnline}
          style={styles.restoreButton}
          onPress={restorePurchases}
        />
        {!hasLargeText && (
          <Text aria-hidden variant="caption" color="textMuted">
            ·
          </Text>
        )}
        <LegalLinks isProminent />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  linkRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
  },
  restoreButton: { paddingHorizontal: spacing.sm },
});
