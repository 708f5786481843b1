import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar, AvatarStack } from '../../design/Avatar';
import { MenuSheet } from '../../design/MenuSheet';
import { showToast } from '../../design/toast';
import { minTouchTarget, radii } from '../../design/tokens';
import { Touchable } from '../../design/Touchable';
import { ROLE_LABELS } from '../../records/labels';
import type { Member } from '../../records/types';
import { usePresenceChannel } from '../../sync/hooks';
import type { Point } from '../geometry';
import { usePresentMembers } from './usePresentMembers';

interface PresenceButtonProps {
  boardId: string;
  /** `point` is in board coordinates. */
  onJump: (point: Point) => void;
}

/** Shows who else is here. A tap jumps to the only other person, or lists them all. */
export function PresenceButton({ boardId, onJump }: PresenceButtonProps) {
  const channel = usePresenceChannel();
  const members = usePresentMembers(boardId);
  const [isListOpen, setIsListOpen] = useState(false);

  function jumpToMember({ id, displayName }: Member) {
    const point = channel.getPresences().find(({ userId }) => userId === id)?.lastPointer;
    if (point) {
      onJump(point);
    } else {
      showToast({ message: `${displayName} is here but hasn’t touched the board yet.` });
    }
  }

  const onlyMember = members.length === 1 ? members[0] : undefined;
  return (
    <>
      {members.length > 0 && (
        <Touchable
          aria-label={
            onlyMember ? `Go to ${onlyMember.displayName}` : `${members.length} others are here`
          }
          onPress={() => (onlyMember ? jumpToMember(onlyMember) : setIsListOpen(true))}
          style={styles.button}
        >
          <AvatarStack members={members} size={26} maxCount={2} />
        </Touchable>
      )}
      <MenuSheet
        isOpen={isListOpen && members.length > 0}
        title="Here now"
        subtitle="Tap someone to go to them"
        onClose={() => setIsListOpen(false)}
        items={members.map(member => ({
          label: member.displayName,
          description: ROLE_LABELS[member.role],
          leading: <Avatar userId={member.id} name={member.displayName} />,
          onPress: () => jumpToMember(member),
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: minTouchTarget,
    height: minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
