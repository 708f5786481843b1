import { getErrorMessage } from '../api/errors';
import { LIMITS } from '../api/generated/limits';
import { ConfirmSheet } from '../design/ConfirmSheet';
import { type MenuItem, MenuSheet } from '../design/MenuSheet';
import { showToast } from '../design/toast';
import { truncateText } from '../design/unicode';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useAppDispatch } from '../state/hooks';
import { deleteBoard, duplicateBoard } from '../sync/boardCommands';
import type { BoardSummary } from '../sync/syncSlice';
import { RenameBoardSheet } from './RenameBoardSheet';

const COPY_SUFFIX = ' copy';

function getCopyTitle(title: string): string {
  return truncateText(title, LIMITS.maxBoardTitleLength - COPY_SUFFIX.length) + COPY_SUFFIX;
}

export type BoardMenuStep = 'menu' | 'rename' | 'delete';

interface BoardMenuProps {
  board: BoardSummary;
  step: BoardMenuStep;
  onStepChange: (step: BoardMenuStep) => void;
  onClose: () => void;
}

export function BoardMenu({ board, step, onStepChange, onClose }: BoardMenuProps) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isOwner = board.role === 'owner';
  const ownerName = board.members.find(member => member.role === 'owner')?.displayName;

  function runCommand(command: Promise<unknown>, successMessage: string) {
    onClose();
    command.then(
      () => showToast({ message: successMessage }),
      (error: unknown) => showToast({ message: getErrorMessage(error), isError: true })
    );
  }

  if (step === 'rename') {
    return <RenameBoardSheet boardId={board.id} title={board.title} onClose={onClose} />;
  }

  if (step === 'delete') {
    const audience = board.members.length > 1 ? ' for everyone on it' : '';
    return (
      <ConfirmSheet
        isOpen
        isDestructive
        title={`Delete “${board.title}”?`}
        message={`Its cards, sketches and photos are deleted${audience}. This can’t be undone.`}
        confirmLabel="Delete board"
        onConfirm={() => runCommand(dispatch(deleteBoard(board.id)), 'Board deleted')}
        onClose={onClose}
      />
    );
  }

  const ownerItems: MenuItem[] = [
    { label: 'Rename', icon: 'pencil-outline', onPress: () => onStepChange('rename') },
    {
      label: 'Duplicate',
      icon: 'content-copy',
      onPress: () =>
        runCommand(
          dispatch(duplicateBoard(board.id, getCopyTitle(board.title))),
          'Board duplicated'
        ),
    },
    {
      label: 'Delete',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => onStepChange('delete'),
    },
  ];
  const memberItem: MenuItem = {
    label: 'See people or leave',
    icon: 'account-multiple-outline',
    onPress: () => navigation.navigate('Share', { boardId: board.id }),
  };

  return (
    <MenuSheet
      isOpen
      title={board.title}
      subtitle={isOwner ? undefined : `Shared by ${ownerName ?? 'its owner'}`}
      items={isOwner ? ownerItems : [memberItem]}
      onClose={onClose}
    />
  );
}
