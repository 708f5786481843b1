import { Linking, StyleSheet, View } from 'react-native';

import { Text } from '../design/Text';
import { minTouchTarget, spacing } from '../design/tokens';
import { Touchable } from '../design/Touchable';
import { useServices } from '../native/services';

interface LegalLinkProps {
  label: string;
  path: string;
}

function LegalLink({ label, path }: LegalLinkProps) {
  const { serverUrl } = useServices();
  return (
    <Touchable
      role="link"
      aria-label={label}
      style={styles.link}
      onPress={() => Linking.openURL(serverUrl + path)}
    >
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </Touchable>
  );
}

export function LegalLinks() {
  return (
    <View style={styles.row}>
      <LegalLink label="Terms" path="/terms" />
      <Text aria-hidden variant="caption" color="textMuted">
        ·
      </Text>
      <LegalLink label="Privacy" path="/privacy" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  link: { minHeight: minTouchTarget, justifyContent: 'center', paddingHorizontal: spacing.sm },
});
