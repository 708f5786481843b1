import { useState } from 'react';

import { useUpdateLinkMutation, type Sharing } from '../api/sharingApi';
import { RequestSheet } from './RequestSheet';

interface LinkOffSheetProps {
  boardId: string;
  sharing: Sharing;
  /** Someone who has just been removed, and who could use the link to return. */
  removedName?: string;
  onClose: () => void;
}

function describeConsequence({ members }: Sharing): string {
  const linkMemberCount = members.filter(member => member.isFromLink).length;
  if (linkMemberCount === 0) {
    return 'Turning it off stops this link for good.';
  }
  const people = linkMemberCount === 1 ? 'the person' : `the ${linkMemberCount} people`;
  return `Turning it off stops this link for good, and removes ${people} who joined by it.`;
}

export function LinkOffSheet({ boardId, sharing, removedName, onClose }: LinkOffSheetProps) {
  const [updateLink] = useUpdateLinkMutation();
  const warning = removedName === undefined ? '' : `${removedName} could come back with the link. `;
  // The request removes the members that this counts while the sheet is still on screen.
  const [consequence] = useState(() => describeConsequence(sharing));
  return (
    <RequestSheet
      title="Turn the link off?"
      message={warning + consequence}
      confirmLabel="Turn link off"
      cancelLabel="Keep it on"
      onConfirm={async closeSheet => {
        await updateLink({ boardId, linkAccess: 'off' }).unwrap();
        closeSheet();
      }}
      onClose={onClose}
    />
  );
}
