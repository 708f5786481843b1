import { StyleSheet } from 'react-native';

import { LiveText } from './LiveText';
import { spacing } from './tokens';
import { countCodePoints } from './unicode';

interface LengthLimitNoticeProps {
  text: string;
  maxLength: number;
}

/** For a `TextInput`, which has no counter to show that it has cut the typed or pasted text. */
export function LengthLimitNotice({ text, maxLength }: LengthLimitNoticeProps) {
  return countCodePoints(text) < maxLength ? null : (
    <LiveText variant="caption" color="warning" style={styles.notice}>
      {`That’s the limit of ${maxLength.toLocaleString('en')} characters.`}
    </LiveText>
  );
}

const styles = StyleSheet.create({
  notice: { width: '100%', marginBottom: spacing.xs },
});
