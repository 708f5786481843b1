import { StyleSheet, View } from 'react-native';

import { LIMITS } from '../../api/generated/limits';
import { formatRemainingCount } from '../../billing/quota';
import { useRemainingCount } from '../../billing/useRemainingCount';
import { IconButton } from '../../design/IconButton';
import { screenContentStyle } from '../../design/Screen';
import { Text } from '../../design/Text';
import { TextField } from '../../design/TextField';
import { spacing } from '../../design/tokens';
import { useHasLargeText } from '../../design/useHasLargeText';
import { useIsOnline } from '../../sync/hooks';
import { OfflineBanner } from '../OfflineBanner';

interface ChatComposerProps {
  text: string;
  isBusy: boolean;
  onChangeText: (text: string) => void;
  onAsk: (question: string) => void;
}

export function ChatComposer({ text, isBusy, onChangeText, onAsk }: ChatComposerProps) {
  const isOnline = useIsOnline();
  const hasLargeText = useHasLargeText();
  const remainingLabel = formatRemainingCount(useRemainingCount('chat'), 'question');
  const canSend = isOnline && !isBusy && text.trim() !== '';

  function sendQuestion() {
    if (canSend) {
      onAsk(text.trim());
    }
  }

  return (
    <View style={styles.composer}>
      {!isOnline && <OfflineBanner />}
      {isOnline && remainingLabel !== undefined && (
        <Text variant="caption" color="textMuted" align="center">
          {remainingLabel}
        </Text>
      )}
      <TextField
        label="Ask about this board"
        placeholder={hasLargeText ? 'Your question' : 'Ask about this board'}
        multiline
        returnKeyType="send"
        submitBehavior="submit"
        readOnly={!isOnline}
        value={text}
        maxLength={LIMITS.maxChatQuestionLength}
        style={styles.input}
        onChangeText={onChangeText}
        onSubmitEditing={sendQuestion}
        trailing={
          <IconButton
            icon="arrow-up"
            label="Send question"
            variant="primary"
            disabled={!canSend}
            onPress={sendQuestion}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    ...screenContentStyle,
    flexGrow: 0,
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  input: { maxHeight: 140 },
});
