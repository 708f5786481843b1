import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Avatar } from '../design/Avatar';
import { PanelItem } from '../design/Panel';
import { Row } from '../design/Row';
import { screenContentStyle } from '../design/Screen';
import { SectionHeader } from '../design/SectionHeader';
import { spacing } from '../design/tokens';
import { selectUserId } from '../records/selectors';
import { useAppSelector } from '../state/hooks';
import type { Recipient } from './recipients';
import { RoleChip } from './RoleChip';
import { ROLE_LABELS } from './roles';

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
  const userId = useAppSelector(selectUserId);
  return (
    <FlatList
      data={recipients}
      contentContainerStyle={screenContentStyle}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <SectionHeader title="People" />
        </View>
      }
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
      renderItem={({ item, index }) => {
        const isChangeable = onSelect !== undefined && item.role !== 'owner';
        return (
          <PanelItem isFirst={index === 0} isLast={index === recipients.length - 1}>
            <Row
              title={item.id === userId ? `${item.name} (you)` : item.name}
              subtitle={item.detail}
              leading={<Avatar userId={item.id} name={item.name} />}
              value={isChangeable ? undefined : ROLE_LABELS[item.role]}
              trailing={
                isChangeable && (
                  <RoleChip
                    role={item.role}
                    subject={item.name}
                    disabled={disabled}
                    onPress={() => onSelect(item)}
                  />
                )
              }
            />
          </PanelItem>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { paddingTop: spacing.xl },
});
