import { Linking, Platform, StyleSheet, View } from 'react-native';

import type { Account } from '../api/accountApi';
import { useRestorePurchases } from '../billing/useRestorePurchases';
import { AssistantAvatar } from '../design/AssistantAvatar';
import { Button } from '../design/Button';
import { Panel } from '../design/Panel';
import { Row } from '../design/Row';
import { SectionHeader } from '../design/SectionHeader';
import { formatDate } from '../design/time';
import { spacing } from '../design/tokens';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { QuotaMeter } from './QuotaMeter';

const SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

interface PlanSectionProps {
  account: Account;
  disabled: boolean;
}

export function PlanSection({ account, disabled }: PlanSectionProps) {
  const { plan, planExpiresAt, quota } = account;
  const navigation = useAppNavigation();
  const { restorePurchases, isRestoring } = useRestorePurchases();

  if (plan === 'paid') {
    return (
      <>
        <SectionHeader title="Your plan" />
        <Panel>
          <Row
            title="Unlimited Quibble"
            subtitle={planExpiresAt ? `Paid until ${formatDate(planExpiresAt)}` : 'No end date'}
            leading={<AssistantAvatar size={40} />}
          />
          <Row
            role="link"
            title="Manage subscription"
            hasChevron
            onPress={() => Linking.openURL(SUBSCRIPTIONS_URL)}
          />
        </Panel>
      </>
    );
  }
  return (
    <>
      <SectionHeader title="Free plan" />
      <Panel isPadded>
        <QuotaMeter label="Board drafts" allowance={quota.drafts} />
        <QuotaMeter label="Suggestions" allowance={quota.suggestions} />
        <QuotaMeter label="Questions" allowance={quota.questions} />
        <View style={styles.actions}>
          <Button
            label="Upgrade"
            disabled={disabled}
            style={styles.action}
            onPress={() => navigation.navigate('Paywall', { reason: 'upgrade' })}
          />
          <Button
            label="Restore"
            variant="secondary"
            disabled={disabled}
            isLoading={isRestoring}
            style={styles.action}
            onPress={() => restorePurchases()}
          />
        </View>
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  action: { flexGrow: 1, minHeight: 44 },
});
