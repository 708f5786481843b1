import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { sheetContentStyle, sheetScrollableStyle } from '../design/SheetScrollView';
import { spacing } from '../design/tokens';
import { getMemberName } from '../records/labels';
import { getCardComments } from '../records/lookups';
import type { BoardRecords, Comment } from '../records/types';
import { CommentRow } from './CommentRow';

interface CommentListProps {
  records: BoardRecords;
  cardId: string;
}

/** Every comment of a card, newest first. Only the rows near the viewport are mounted. */
export function CommentList({ records, cardId }: CommentListProps) {
  const comments = getCardComments(records, cardId);
  const newestFirst = useMemo(() => [...comments].reverse(), [comments]);
  return (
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
          boardId={records.board.id}
          comment={item}
          authorName={getMemberName(records, item.userId)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...sheetContentStyle, paddingTop: spacing.xs, gap: spacing.md },
});
