import { getErrorMessage } from '../api/errors';
import {
  useAssignRoleMutation,
  useRemoveRecipientMutation,
  type AssignableRole,
  type Sharing,
} from '../api/sharingApi';
import { MenuSheet } from '../design/MenuSheet';
import type { SheetHandle } from '../design/RouteSheet';
import { showToast } from '../design/toast';
import { LinkOffSheet } from './LinkOffSheet';
import type { Recipient } from './recipients';
import { RequestSheet } from './RequestSheet';
import { buildRoleItems } from './roles';

export type RecipientStep = 'menu' | 'removal' | 'link';

interface RecipientMenuProps {
  boardId: string;
  sharing: Sharing;
  recipient: Recipient;
  step: RecipientStep;
  onStepChange: (step: RecipientStep) => void;
  onClose: () => void;
}

/** Steps from the role menu to removal, and then to an offer to turn the link off. */
export function RecipientMenu({
  boardId,
  sharing,
  recipient,
  step,
  onStepChange,
  onClose,
}: RecipientMenuProps) {
  const [assignRole] = useAssignRoleMutation();
  const [removeRecipient] = useRemoveRecipientMutation();
  const { collection, id, name } = recipient;
  const isMember = collection === 'members';
  const roleNote = recipient.isFromLink ? ', even with the link off' : '';
  const removalLabel = isMember ? 'Remove from board' : 'Withdraw invitation';

  async function changeRole(role: AssignableRole) {
    const { error } = await assignRole({ boardId, collection, id, role });
    if (error) {
      showToast({ message: getErrorMessage(error), isError: true });
    }
  }

  async function confirmRemoval(closeSheet: SheetHandle['close']) {
    const { linkAccess } = await removeRecipient({ boardId, collection, id }).unwrap();
    const canRejoin = isMember && linkAccess !== 'off';
    closeSheet(canRejoin ? () => onStepChange('link') : onClose);
  }

  if (step === 'link') {
    return (
      <LinkOffSheet boardId={boardId} sharing={sharing} removedName={name} onClose={onClose} />
    );
  }
  if (step === 'removal') {
    return (
      <RequestSheet
        title={isMember ? `Remove ${name}?` : 'Withdraw the invitation?'}
        message={
          isMember
            ? 'They lose access at once. What they added stays on the board.'
            : `The link sent to ${name} will stop working.`
        }
        confirmLabel={removalLabel}
        onConfirm={confirmRemoval}
        onClose={onClose}
      />
    );
  }
  return (
    <MenuSheet
      isOpen
      title={name}
      subtitle={recipient.email ?? undefined}
      items={[
        ...buildRoleItems(recipient.role, changeRole, roleNote),
        {
          label: removalLabel,
          icon: 'account-remove-outline',
          isDestructive: true,
          onPress: () => onStepChange('removal'),
        },
      ]}
      onClose={onClose}
    />
  );
}
