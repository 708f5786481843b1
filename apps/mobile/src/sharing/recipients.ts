import type { RecipientRequest, Sharing } from '../api/sharingApi';
import type { Schemas } from '../api/types';

/** Someone a board is shared with: a member, or an address with a pending invitation. */
export interface Recipient extends Omit<RecipientRequest, 'boardId'> {
  name: string;
  role: Schemas['Role'];
  /** A member's address, which only the owner receives. An invitation's is its `name`. */
  email?: string | null;
  isFromLink?: boolean;
}

export function buildMemberRecipient({ id, displayName, role }: Schemas['Member']): Recipient {
  // The name is empty between a first sign-in and the question that asks for it.
  return { collection: 'members', id, name: displayName || 'New member', role };
}

export function listRecipients({ members, invitations }: Sharing): Recipient[] {
  return [
    ...members.map(member => ({
      ...buildMemberRecipient(member),
      email: member.email,
      isFromLink: member.isFromLink,
    })),
    ...invitations.map(({ id, email, role }) => ({
      collection: 'invitations' as const,
      id,
      name: email,
      role,
    })),
  ];
}
