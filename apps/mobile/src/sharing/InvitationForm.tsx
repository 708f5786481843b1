import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import type { ErrorCode } from '../api/errorMessages';
import { getErrorCode, getErrorMessage } from '../api/errors';
import { useSendInvitationMutation, type AssignableRole } from '../api/sharingApi';
import { Button } from '../design/Button';
import { MenuSheet } from '../design/MenuSheet';
import { TextField } from '../design/TextField';
import { showToast } from '../design/toast';
import { spacing } from '../design/tokens';
import { RoleChip } from './RoleChip';
import { buildRoleItems } from './roles';

const REFUSAL_MESSAGES: Partial<Record<ErrorCode, string>> = {
  invalid_request: 'Enter an email address like name@example.com.',
  conflict: 'They’re already on this board.',
  limit_exceeded: 'Too many invitations are waiting. Withdraw one, or share the link.',
  rate_limited: 'That’s a lot of invitations. Try again later, or share the link.',
};

interface InvitationFormProps {
  boardId: string;
  disabled: boolean;
}

export function InvitationForm({ boardId, disabled }: InvitationFormProps) {
  const [email, setEmail] = useState('');
  const [role, setRole] = useState<AssignableRole>('editor');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [sendInvitation, { isLoading, error, reset }] = useSendInvitationMutation();

  async function submitInvitation() {
    if (disabled || isLoading || (await sendInvitation({ boardId, email, role })).error) {
      return;
    }
    // The next address may already be in the field.
    setEmail(currentEmail => (currentEmail === email ? '' : currentEmail));
    showToast({ message: `Invitation sent to ${email.trim()}` });
  }

  return (
    <>
      <TextField
        label="Email address"
        placeholder="Their email"
        value={email}
        error={error && (REFUSAL_MESSAGES[getErrorCode(error)] ?? getErrorMessage(error))}
        inputMode="email"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        trailing={
          <RoleChip
            role={role}
            subject="the invitation"
            disabled={disabled}
            style={styles.roleChip}
            onPress={() => {
              Keyboard.dismiss();
              setIsMenuOpen(true);
            }}
          />
        }
        onChangeText={text => {
          setEmail(text);
          if (error) {
            reset();
          }
        }}
        onSubmitEditing={submitInvitation}
      />
      <Button
        label="Send invitation"
        isLoading={isLoading}
        disabled={disabled}
        onPress={submitInvitation}
      />
      <MenuSheet
        isOpen={isMenuOpen}
        title="Invite as"
        items={buildRoleItems(role, setRole)}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  roleChip: { marginRight: spacing.xs },
});
