import { StyleSheet, View } from 'react-native';

import type { PlanDraft } from '../../api/assistantApi';
import { Button } from '../../design/Button';
import { showToast } from '../../design/toast';
import { spacing } from '../../design/tokens';
import { useServices } from '../../native/services';

interface PlanActionsProps {
  plan: PlanDraft;
}

export function PlanActions({ plan }: PlanActionsProps) {
  const { clipboard, shareSheet } = useServices();

  function copyPlan() {
    clipboard.writeText(plan.text).then(
      () => showToast({ message: 'Plan copied' }),
      () => showToast({ message: 'The plan couldn’t be copied. Try again.', isError: true })
    );
  }

  function sharePlan() {
    shareSheet
      .shareText({ title: plan.title, text: plan.text })
      .catch(() =>
        showToast({ message: 'The plan couldn’t be shared. Try again.', isError: true })
      );
  }

  return (
    <View style={styles.actions}>
      <Button
        label="Copy"
        icon="content-copy"
        variant="secondary"
        style={styles.action}
        onPress={copyPlan}
      />
      <Button label="Share" icon="export-variant" style={styles.action} onPress={sharePlan} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  action: { flexGrow: 1 },
});
