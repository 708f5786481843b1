import { Button } from '../design/Button';
import { formatCount } from '../design/unicode';
import { getMemberName } from '../records/labels';
import { getCardComments } from '../records/lookups';
import type { BoardRecords } from '../records/types';
import { CommentRow } from './CommentRow';

const LATEST_COMMENT_COUNT = 3;

interface LatestCommentsProps {
  records: BoardRecords;
  cardId: string;
  onShowAll: () => void;
}

export function LatestComments({ records, cardId, onShowAll }: LatestCommentsProps) {
  const comments = getCardComments(records, cardId);
  return (
    <>
      {comments.length > LATEST_COMMENT_COUNT && (
        <Button
          variant="link"
          size="small"
          label={`Show all ${formatCount(comments.length, 'comment')}`}
          onPress={onShowAll}
        />
      )}
      {comments.slice(-LATEST_COMMENT_COUNT).map(comment => (
        <CommentRow
          key={comment.id}
          boardId={records.board.id}
          comment={comment}
          authorName={getMemberName(records, comment.userId)}
        />
      ))}
    </>
  );
}
