import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../design/Avatar';
import { IconButton } from '../design/IconButton';
import { Text } from '../design/Text';
import { formatDayAndTime } from '../design/time';
import { spacing } from '../design/tokens';
import type { Comment } from '../records/types';
import { CommentMenu } from './CommentMenu';

interface CommentRowProps {
  boardId: string;
  comment: Comment;
  authorName: string;
}

export const CommentRow = memo(function CommentRow({
  boardId,
  comment,
  authorName,
}: CommentRowProps) {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  // The server withholds a deleted comment's text until it has applied the restore.
  const isRestorePending = comment.text === '';
  return (
    <View style={styles.row}>
      <Avatar userId={comment.userId ?? ''} name={authorName} size={28} />
      <View style={styles.content}>
        <View style={styles.byline}>
          <Text variant="smallStrong" numberOfLines={1} style={styles.author}>
            {authorName}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatDayAndTime(comment.at)}
          </Text>
        </View>
        <Text variant="small" color={isRestorePending ? 'textMuted' : 'text'} selectable>
          {isRestorePending ? 'Restoring…' : comment.text}
        </Text>
      </View>
      <IconButton
        icon="dots-horizontal"
        iconSize={20}
        color="textMuted"
        label={`Options for comment by ${authorName}`}
        style={styles.menu}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <CommentMenu boardId={boardId} comment={comment} onClose={() => setIsMenuOpen(false)} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm + 2 },
  content: { flex: 1 },
  byline: { flexDirection: 'row', alignItems: 'baseline', flexWrap: 'wrap', columnGap: 6 },
  author: { flexShrink: 1 },
  menu: { marginHorizontal: -10, marginTop: -spacing.xs },
});
