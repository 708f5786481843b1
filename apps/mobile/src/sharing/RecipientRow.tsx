import { StyleSheet, View } from 'react-native';

import { Avatar } from '../design/Avatar';
import { Text } from '../design/Text';
import { spacing } from '../design/tokens';
import { selectUserId } from '../records/selectors';
import { useAppSelector } from '../state/hooks';
import type { Recipient } from './recipients';
import { RoleChip } from './RoleChip';
import { ROLE_LABELS } from './roles';

interface RecipientRowProps {
  recipient: Recipient;
  disabled: boolean;
  /** Without it, the role is plain text. */
  onSelect?: (recipient: Recipient) => void;
}

/** An address has no spaces to wrap at, so each line is cut; the role menu shows it in full. */
export function RecipientRow({ recipient, disabled, onSelect }: RecipientRowProps) {
  const { id, name, email, role, collection, isFromLink } = recipient;
  const isCurrentUser = useAppSelector(selectUserId) === id;
  const details = [
    email,
    isFromLink && 'Joined by link',
    collection === 'invitations' && 'Invited',
  ];
  return (
    <View style={styles.row}>
      <Avatar userId={id} name={name} />
      <View style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
          {isCurrentUser ? `${name} (you)` : name}
        </Text>
        {details.filter(Boolean).map((detail, index) => (
          <Text
            key={index}
            variant="small"
            color="textMuted"
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {detail}
          </Text>
        ))}
      </View>
      {onSelect && role !== 'owner' ? (
        <RoleChip
          role={role}
          subject={name}
          disabled={disabled}
          onPress={() => onSelect(recipient)}
        />
      ) : (
        <Text variant="small" color="textMuted" style={styles.role}>
          {ROLE_LABELS[role]}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  text: { flex: 1, paddingVertical: spacing.md, paddingLeft: spacing.xs },
  role: { paddingRight: spacing.xs },
});
