import { StyleSheet, View } from 'react-native';

import { selectAccount } from '../auth/sessionSlice';
import { AssistantAvatar } from '../design/AssistantAvatar';
import { Button } from '../design/Button';
import { Panel } from '../design/Panel';
import { Text } from '../design/Text';
import { showToast } from '../design/toast';
import { spacing } from '../design/tokens';
import { useHasLargeText } from '../design/useHasLargeText';
import { useAppSelector } from '../state/hooks';
import { usePreference } from '../state/preferences';
import { selectBoardSummaries, selectIsOnline } from '../sync/selectors';
import { REMINDER_OFFER_ANSWERED, useReminderSettings } from './useReminderSettings';

/** Offers reminders once the user has a board, until they answer. */
export function ReminderOffer() {
  const [isAnswered, setIsAnswered] = usePreference(REMINDER_OFFER_ANSWERED);
  const { saveSettings, isSaving } = useReminderSettings();
  const hasLargeText = useHasLargeText();
  const isEligible = useAppSelector(
    state =>
      selectAccount(state)?.remindersOn === false &&
      selectIsOnline(state) &&
      selectBoardSummaries(state).length > 0
  );

  if (isAnswered || !isEligible) {
    return null;
  }

  async function acceptOffer() {
    if (await saveSettings({ remindersOn: true })) {
      showToast({ message: 'Reminders are on. You can change them in Settings.' });
    }
  }

  return (
    <Panel isPadded style={styles.panel}>
      <View style={styles.message}>
        {!hasLargeText && <AssistantAvatar expression="thinking" size={48} />}
        <View style={styles.text}>
          <Text variant="subtitle">Want a nudge now and then?</Text>
          <Text variant="small" color="textMuted">
            I’ll quote one of your open questions. Ignore me three times and I’ll stop.
          </Text>
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          label="No thanks"
          variant="ghost"
          size="small"
          onPress={() => setIsAnswered(true)}
        />
        <Button
          label="Remind me"
          variant="tonal"
          size="small"
          isLoading={isSaving}
          onPress={acceptOffer}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.md, gap: spacing.sm },
  message: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
});
