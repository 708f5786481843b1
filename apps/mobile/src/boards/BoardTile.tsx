import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AvatarStack } from '../design/Avatar';
import { Skeleton } from '../design/Skeleton';
import { Text } from '../design/Text';
import { createThemedStyles } from '../design/theme';
import { radii, spacing } from '../design/tokens';
import { Touchable } from '../design/Touchable';
import { formatCount } from '../design/unicode';
import { useAppSelector } from '../state/hooks';
import { selectHasRecentChanges } from '../sync/selectors';
import type { BoardSummary } from '../sync/syncSlice';
import { BoardMiniature, MINIATURE_ASPECT_RATIO } from './BoardMiniature';

const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Board options' }];

interface BoardTileProps {
  board: BoardSummary;
  updatedLabel: string;
  width: number;
  onOpen: (boardId: string) => void;
  onOpenMenu: (boardId: string) => void;
}

export const BoardTile = memo(function BoardTile({
  board,
  updatedLabel,
  width,
  onOpen,
  onOpenMenu,
}: BoardTileProps) {
  const styles = useStyles();
  const hasRecentChanges = useAppSelector(state => selectHasRecentChanges(state, board.id));
  const isShared = board.members.length > 1;
  const labelParts = [
    board.title,
    updatedLabel,
    isShared && formatCount(board.members.length, 'person', 'people'),
    hasRecentChanges && 'new changes',
  ];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      style={[styles.tile, { width }]}
      onPress={() => onOpen(board.id)}
      onLongPress={() => onOpenMenu(board.id)}
      onAccessibilityAction={() => onOpenMenu(board.id)}
    >
      <BoardMiniature miniature={board.miniature} />
      {hasRecentChanges && <View style={styles.recentChangesDot} />}
      <View style={styles.caption}>
        <Text variant="subtitle" numberOfLines={2}>
          {board.title}
        </Text>
        <View style={styles.details}>
          <Text variant="caption" color="textMuted" style={styles.time}>
            {updatedLabel}
          </Text>
          {isShared && <AvatarStack members={board.members} size={20} />}
        </View>
      </View>
    </Touchable>
  );
});

export function BoardTileSkeleton({ width }: { width: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.tile, { width }]}>
      <Skeleton height="auto" radius={radii.medium} style={styles.miniatureSkeleton} />
      <View style={styles.caption}>
        <Skeleton width="70%" height={22} />
        <View style={styles.details}>
          <Skeleton width="40%" height={12} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    tile: {
      padding: 5,
      borderRadius: radii.large,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    recentChangesDot: {
      position: 'absolute',
      top: 10,
      right: 10,
      width: 14,
      height: 14,
      borderRadius: radii.full,
      borderWidth: 2,
      borderColor: colors.background,
      backgroundColor: colors.accent,
    },
    caption: {
      flexGrow: 1,
      justifyContent: 'space-between',
      paddingHorizontal: 7,
      paddingTop: spacing.sm,
      paddingBottom: spacing.xs,
    },
    details: { minHeight: 24, flexDirection: 'row', alignItems: 'center' },
    time: { flex: 1 },
    miniatureSkeleton: { aspectRatio: MINIATURE_ASPECT_RATIO },
  })
);
