import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AssistantFigure } from '../design/AssistantFigure';
import { Button } from '../design/Button';
import { Text } from '../design/Text';
import { TextField } from '../design/TextField';
import { spacing } from '../design/tokens';
import { useAvailableHeight } from '../design/useAvailableHeight';
import { useServices } from '../native/services';
import { findJoinToken } from './membership';

const MIN_HEIGHT_FOR_FIGURE = 480;

interface JoinFormProps {
  onSubmit: (token: string) => void;
}

export function JoinForm({ onSubmit }: JoinFormProps) {
  const { clipboard } = useServices();
  const hasRoomForFigure = useAvailableHeight() >= MIN_HEIGHT_FOR_FIGURE;
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  function changeText(nextText: string) {
    setText(nextText);
    setIsInvalid(false);
  }

  function submitLink() {
    const token = findJoinToken(text);
    if (token === null) {
      setIsInvalid(true);
    } else {
      onSubmit(token);
    }
  }

  return (
    <>
      <View style={styles.introduction}>
        {hasRoomForFigure && <AssistantFigure expression="curious" size={120} />}
        <Text color="textMuted" align="center">
          Paste the link that someone shared with you to open their board.
        </Text>
      </View>
      <TextField
        label="Board link"
        placeholder="Board link"
        icon="link-variant"
        value={text}
        error={isInvalid ? 'That isn’t a link to a Holt board. Paste the whole link.' : null}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        trailing={
          <Button
            label="Paste"
            variant="link"
            size="small"
            onPress={async () => changeText(await clipboard.readText())}
          />
        }
        onChangeText={changeText}
        onSubmitEditing={submitLink}
      />
      <Button label="Join board" onPress={submitLink} />
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.md, padding: spacing.lg },
});
