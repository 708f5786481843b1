import { Linking, StyleSheet, View } from 'react-native';

import { Text } from '../design/Text';
import { minTouchTarget, spacing } from '../design/tokens';
import { Touchable } from '../design/Touchable';
import { useServices } from '../native/services';

interface LegalLinksProps {
  /** Matches a link button beside them. */
  isProminent?: boolean;
}

interface LegalLinkProps extends LegalLinksProps {
  label: string;
  path: string;
}

function LegalLink({ label, path, isProminent }: LegalLinkProps) {
  const { serverUrl } = useServices();
  return (
    <Touchable
      role="link"
      aria-label={label}
      style={styles.link}
      onPress={() => Linking.openURL(serverUrl + path)}
    >
      <Text
        variant={isProminent ? 'smallStrong' : 'caption'}
        color={isProminent ? 'accent' : 'textMuted'}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function LegalLinks({ isProminent }: LegalLinksProps) {
  return (
    <View style={styles.row}>
      <LegalLink label="Terms" path="/terms" isProminent={isProminent} />
      <Text aria-hidden variant="caption" color="textMuted">
        ·
      </Text>
      <LegalLink label="Privacy" path="/privacy" isProminent={isProminent} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  link: { minHeight: minTouchTarget, justifyContent: 'center', paddingHorizontal: spacing.sm },
});
