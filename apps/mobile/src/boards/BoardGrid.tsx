import { DateTime } from 'luxon';
import { type ReactElement, useEffect, useState } from 'react';
import { FlatList, RefreshControl, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScrollEdge } from '../design/ScrollEdge';
import { useTheme } from '../design/theme';
import { formatRelativeTime } from '../design/time';
import { screenPadding, spacing } from '../design/tokens';
import { useFontScale } from '../design/useFontScale';
import { useIsTablet } from '../design/useIsTablet';
import { useScrollEdges } from '../design/useScrollEdges';
import type { BoardSummary } from '../sync/syncSlice';
import { BoardTile, BoardTileSkeleton } from './BoardTile';

const GAP = spacing.md;
const MIN_TILE_WIDTHS = { phone: 130, tablet: 230 };
const MAX_PHONE_COLUMN_COUNT = 4;
const SKELETON_COUNT = 6;
const CLOCK_INTERVAL_MS = 60_000;
/** Lets the last row scroll clear of the floating button. */
const BOTTOM_PADDING = 96;

function useGridLayout() {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const contentWidth = width - insets.left - insets.right - 2 * screenPadding;
  const minTileWidth = MIN_TILE_WIDTHS[isTablet ? 'tablet' : 'phone'] * fontScale;
  const fittingCount = Math.max(1, Math.floor((contentWidth + GAP) / (minTileWidth + GAP)));
  const columnCount = isTablet ? fittingCount : Math.min(fittingCount, MAX_PHONE_COLUMN_COUNT);
  return { columnCount, tileWidth: (contentWidth + GAP) / columnCount - GAP };
}

function useCurrentTime(): DateTime {
  const [now, setNow] = useState(() => DateTime.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(DateTime.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}

interface BoardGridProps {
  boards: readonly BoardSummary[];
  emptyState: ReactElement;
  footer: ReactElement | null;
  onRefresh: () => Promise<unknown>;
  onOpen: (boardId: string) => void;
  onOpenMenu: (boardId: string) => void;
}

export function BoardGrid({ boards, emptyState, footer, onRefresh, ...handlers }: BoardGridProps) {
  const { colors } = useTheme();
  const { columnCount, tileWidth } = useGridLayout();
  const { hasContentAbove, scrollProps } = useScrollEdges();
  const now = useCurrentTime();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshBoards() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    <>
      <ScrollEdge isVisible={hasContentAbove} />
      <FlatList
        // FlatList cannot change its column count while it is mounted.
        key={columnCount}
        {...scrollProps}
        data={boards}
        numColumns={columnCount}
        initialNumToRender={5}
        maxToRenderPerBatch={4}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, boards.length > 0 && styles.buttonClearance]}
        columnWrapperStyle={columnCount > 1 ? styles.row : undefined}
        ListEmptyComponent={emptyState}
        ListFooterComponent={footer}
        ListFooterComponentStyle={{ gap: GAP, maxWidth: 2 * tileWidth + GAP }}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            tintColor={colors.textMuted}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surface}
            onRefresh={refreshBoards}
          />
        }
        renderItem={({ item }) => (
          <BoardTile
            board={item}
            updatedLabel={formatRelativeTime(item.updatedAt, now)}
            width={tileWidth}
            {...handlers}
          />
        )}
      />
    </>
  );
}

export function BoardGridSkeleton() {
  const { tileWidth } = useGridLayout();
  return (
    <View accessible role="progressbar" aria-label="Loading boards" style={styles.skeletons}>
      {Array.from({ length: SKELETON_COUNT }, (_, index) => (
        <BoardTileSkeleton key={index} width={Math.floor(tileWidth)} />
      ))}
    </View>
  );
}

const gridPadding = { gap: GAP, paddingHorizontal: screenPadding, paddingTop: spacing.xs };

const styles = StyleSheet.create({
  content: { ...gridPadding, flexGrow: 1 },
  buttonClearance: { paddingBottom: BOTTOM_PADDING },
  row: { gap: GAP },
  skeletons: {
    ...gridPadding,
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    overflow: 'hidden',
  },
});
