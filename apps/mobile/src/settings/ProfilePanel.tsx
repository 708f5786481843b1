import { useState } from 'react';

import type { Account } from '../api/accountApi';
import { DisplayNameForm } from '../auth/DisplayNameForm';
import { Avatar } from '../design/Avatar';
import { Panel } from '../design/Panel';
import { Row } from '../design/Row';
import { Sheet } from '../design/Sheet';
import { useSheet } from '../design/useSheet';

interface ProfilePanelProps {
  account: Account;
}

export function ProfilePanel({ account }: ProfilePanelProps) {
  const [isEditing, setIsEditing] = useState(false);
  const { sheetRef, closeSheet } = useSheet();
  return (
    <>
      <Panel>
        <Row
          title={account.displayName}
          subtitle={account.email ?? undefined}
          accessibilityHint="Changes your name"
          leading={<Avatar userId={account.id} name={account.displayName} size={40} />}
          hasChevron
          isSingleLine
          onPress={() => setIsEditing(true)}
        />
      </Panel>
      <Sheet
        ref={sheetRef}
        isOpen={isEditing}
        title="Change your name"
        subtitle="People you share a board with see it."
        onClose={() => setIsEditing(false)}
      >
        <DisplayNameForm
          initialName={account.displayName}
          submitLabel="Save"
          isRecessed
          onSaved={closeSheet}
        />
      </Sheet>
    </>
  );
}
