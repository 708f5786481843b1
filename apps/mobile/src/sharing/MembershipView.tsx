import { useState } from 'react';

import { OFFLINE_NOTICE } from '../api/errorMessages';
import { Banner } from '../design/Banner';
import { Panel } from '../design/Panel';
import { Row } from '../design/Row';
import { showToast } from '../design/toast';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { selectPendingPhotoCount } from '../photos/photoUploadsSlice';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { removeBoardFromDevice } from '../sync/boardCommands';
import { useIsOnline } from '../sync/hooks';
import { selectBoardUnsentCount } from '../sync/selectors';
import type { BoardSummary } from '../sync/syncSlice';
import { leaveBoard } from './membership';
import { RecipientList } from './RecipientList';
import { buildMemberRecipient } from './recipients';
import { RequestSheet } from './RequestSheet';

interface MembershipViewProps {
  board: BoardSummary;
}

/** What an editor or viewer sees in place of the owner's controls. */
export function MembershipView({ board }: MembershipViewProps) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const hasUnsentChanges = useAppSelector(
    state => selectBoardUnsentCount(state, board.id) + selectPendingPhotoCount(state, board.id) > 0
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const ownerName = board.members.find(member => member.role === 'owner')?.displayName;
  const consequence = hasUnsentChanges
    ? 'Some of your changes haven’t been sent yet, and could be lost.'
    : 'What you added stays on the board.';

  // No exit animation: losing access can unmount this view before it ends.
  async function confirmLeave() {
    await dispatch(leaveBoard(board.id));
    navigation.popTo('Boards');
    showToast({ message: `You left “${board.title}”` });
    await dispatch(removeBoardFromDevice(board.id));
  }

  return (
    <>
      <RecipientList
        recipients={board.members.map(buildMemberRecipient)}
        header={
          <Banner
            tone="neutral"
            icon="information-outline"
            message={`Only ${ownerName || 'the owner'} can invite people or change roles.`}
          />
        }
        footer={
          <Panel>
            <Row
              title="Leave board"
              subtitle={isOnline ? undefined : OFFLINE_NOTICE}
              icon="exit-to-app"
              color="danger"
              disabled={!isOnline}
              onPress={() => setIsConfirming(true)}
            />
          </Panel>
        }
      />
      {isConfirming && (
        <RequestSheet
          title={`Leave “${board.title}”?`}
          message={`${consequence} You’ll need a link or a new invitation to come back.`}
          confirmLabel="Leave"
          onConfirm={confirmLeave}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
