import { StyleSheet } from 'react-native';

import { Text } from './Text';
import { spacing } from './tokens';

interface SectionHeaderProps {
  title: string;
}

export function SectionHeader({ title }: SectionHeaderProps) {
  return (
    <Text role="heading" variant="overline" color="textMuted" style={styles.header}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.md },
});
