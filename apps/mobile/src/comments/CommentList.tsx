import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { getMemberName } from '../cards/cardLabels';
import { sheetContentStyle, sheetScrollableStyle } from '../design/SheetScrollView';
import { spacing } from '../design/tokens';
import { getCardComments } from '../records/lookups';
import type { BoardRecords, Comment } from '../records/types';
import { CommentMenu } from './CommentMenu';
import { CommentRow } from './CommentRow';

interface CommentListProps {
  records: BoardRecords;
  cardId: string;
}

/** Every comment of a card, newest first. Only the rows near the viewport are mounted. */
export function CommentList({ records, cardId }: CommentListProps) {
  const [menuComment, setMenuComment] = useState<Comment | null>(null);
  const comments = getCardComments(records, cardId);
  const newestFirst = useMemo(() => [...comments].reverse(), [comments]);
  return (
    <>
      <BottomSheetFlatList
        data={newestFirst}
        keyExtractor={(comment: Comment) => comment.id}
        initialNumToRender={16}
        windowSize={7}
        style={sheetScrollableStyle}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }: { item: Comment }) => (
          <CommentRow
            comment={item}
            authorName={getMemberName(records, item.userId)}
            onOpenMenu={setMenuComment}
          />
        )}
      />
      {menuComment && (
        <CommentMenu
          boardId={records.board.id}
          comment={menuComment}
          onClose={() => setMenuComment(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { ...sheetContentStyle, paddingTop: spacing.xs, gap: spacing.md },
});
