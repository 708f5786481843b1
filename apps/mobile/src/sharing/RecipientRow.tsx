import { StyleSheet, View } from 'react-native';

import { Avatar } from '../design/Avatar';
import { Text } from '../design/Text';
import { spacing } from '../design/tokens';
import { useFontScale } from '../design/useFontScale';
import { ROLE_LABELS } from '../records/labels';
import { selectUserId } from '../records/selectors';
import { useAppSelector } from '../state/hooks';
import type { Recipient } from './recipients';
import { RoleChip } from './RoleChip';

/** With less room for the name, the role moves below it. */
const MIN_TEXT_WIDTH = 100;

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
  const fontScale = useFontScale();
  const details = [
    email,
    isFromLink && 'Joined by link',
    collection === 'invitations' && 'Invited',
  ];
  return (
    <View style={styles.row}>
      <Avatar userId={id} name={name} />
      <View style={styles.content}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  text: { flexGrow: 1, flexShrink: 1, minWidth: 0, paddingVertical: spacing.xs },
  role: { paddingRight: spacing.xs },
});
