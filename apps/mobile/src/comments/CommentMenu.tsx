import { type MenuItem, MenuSheet } from '../design/MenuSheet';
import { showToast } from '../design/toast';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { buildCommentDelete, buildCommentRestore } from '../records/operations/commentOperations';
import { selectRole, selectUserId } from '../records/selectors';
import type { Comment } from '../records/types';
import { useAppSelector } from '../state/hooks';
import { useApplyEdit } from '../sync/useApplyEdit';

interface CommentMenuProps {
  boardId: string;
  comment: Comment;
  onClose: () => void;
}

export function CommentMenu({ boardId, comment, onClose }: CommentMenuProps) {
  const navigation = useAppNavigation();
  const applyEdit = useApplyEdit(boardId);
  const isAuthor = useAppSelector(selectUserId) === comment.userId;
  const isOwner = useAppSelector(state => selectRole(state, boardId)) === 'owner';

  const reportItem: MenuItem = {
    label: 'Report comment',
    icon: 'flag-outline',
    onPress: () =>
      navigation.navigate('Report', { boardId, targetType: 'comment', targetId: comment.id }),
  };
  const deleteItem: MenuItem = {
    label: 'Delete comment',
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: () => {
      applyEdit([buildCommentDelete(comment.id)]);
      showToast({
        message: 'Comment deleted',
        action: { label: 'Undo', onPress: () => applyEdit([buildCommentRestore(comment.id)]) },
      });
    },
  };

  return (
    <MenuSheet
      isOpen
      title="Comment"
      subtitle={comment.text}
      items={[...(isAuthor ? [] : [reportItem]), ...(isAuthor || isOwner ? [deleteItem] : [])]}
      onClose={onClose}
    />
  );
}
