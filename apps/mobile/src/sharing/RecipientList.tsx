import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PanelItem } from '../design/Panel';
import { ScreenList } from '../design/ScreenList';
import { SectionHeader } from '../design/SectionHeader';
import { spacing } from '../design/tokens';
import type { Recipient } from './recipients';
import { RecipientRow } from './RecipientRow';

interface RecipientListProps {
  recipients: readonly Recipient[];
  header: ReactNode;
  footer?: ReactNode;
  disabled?: boolean;
  /** Without it, roles are plain text. */
  onSelect?: (recipient: Recipient) => void;
}

export function RecipientList({
  recipients,
  header,
  footer,
  disabled = false,
  onSelect,
}: RecipientListProps) {
  return (
    <ScreenList
      data={recipients}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <SectionHeader title="People" />
        </View>
      }
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
      renderItem={({ item, index }) => (
        <PanelItem isFirst={index === 0} isLast={index === recipients.length - 1}>
          <RecipientRow recipient={item} disabled={disabled} onSelect={onSelect} />
        </PanelItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { paddingTop: spacing.xl },
});
