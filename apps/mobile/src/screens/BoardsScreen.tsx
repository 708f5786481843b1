import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { type BoardScope, filterBoards } from '../boards/boardFilter';
import { BoardGrid, BoardGridSkeleton } from '../boards/BoardGrid';
import { BoardMenu, type BoardMenuStep } from '../boards/BoardMenu';
import { BOARD_MENU_OPENED, BoardMenuHint } from '../boards/BoardMenuHint';
import { BoardsHeader } from '../boards/BoardsHeader';
import { NewBoardSheet } from '../boards/NewBoardSheet';
import { Button } from '../design/Button';
import { EmptyState } from '../design/EmptyState';
import { ErrorState } from '../design/ErrorState';
import { Screen } from '../design/Screen';
import { createThemedStyles } from '../design/theme';
import { radii, screenPadding } from '../design/tokens';
import type { ScreenProps } from '../navigation/routes';
import { ReminderOffer } from '../reminders/ReminderOffer';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { savePreference } from '../state/preferences';
import { refreshBoardList } from '../sync/boardCommands';
import { selectBoardListStatus, selectBoardSummaries } from '../sync/selectors';
import { useIsOnline } from '../sync/hooks';

function describeEmptyResult(scope: BoardScope, query: string) {
  if (query.trim()) {
    return {
      title: 'No boards found',
      message: 'I looked twice.\nTry another word from its title.',
    };
  }
  return scope === 'shared'
    ? { title: 'Nothing shared yet', message: 'Invite someone. I can’t be your only critic.' }
    : { title: 'None of your own yet', message: 'Other people’s ideas only go so far.' };
}

export function BoardsScreen({ navigation }: ScreenProps<'Boards'>) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const boards = useAppSelector(selectBoardSummaries);
  const status = useAppSelector(selectBoardListStatus);
  const isOnline = useIsOnline();
  const [query, setQuery] = useState<string | null>(null);
  const [scope, setScope] = useState<BoardScope>('all');
  const [isNewBoardOpen, setIsNewBoardOpen] = useState(false);
  const [menu, setMenu] = useState<{ boardId: string; step: BoardMenuStep } | null>(null);

  const visibleBoards = useMemo(
    () => filterBoards(boards, scope, query ?? ''),
    [boards, scope, query]
  );
  const openBoard = useCallback(
    (boardId: string) => navigation.navigate('Board', { boardId }),
    [navigation]
  );
  const openMenu = useCallback(
    (boardId: string) => {
      setMenu({ boardId, step: 'menu' });
      dispatch(savePreference(BOARD_MENU_OPENED, true));
    },
    [dispatch]
  );
  const refreshBoards = useCallback(() => dispatch(refreshBoardList()), [dispatch]);
  useFocusEffect(useCallback(() => void refreshBoards(), [refreshBoards]));

  const hasBoards = boards.length > 0;
  const isFiltered = query !== null || scope !== 'all';
  const menuBoard = boards.find(board => board.id === menu?.boardId);
  const newBoardProps = {
    label: 'New board',
    icon: 'plus',
    onPress: () => setIsNewBoardOpen(true),
  } as const;

  function renderEmptyState() {
    if (hasBoards) {
      return <EmptyState expression="thinking" {...describeEmptyResult(scope, query ?? '')} />;
    }
    if (status === 'error') {
      return (
        <ErrorState
          title="Couldn’t load your boards"
          message="They’re safe. Check your connection, or start a new one meanwhile."
          isOffline={!isOnline}
          onRetry={refreshBoards}
        >
          <Button variant="secondary" {...newBoardProps} />
        </ErrorState>
      );
    }
    return (
      <EmptyState
        title="Start your first idea"
        message={'Bring me something half-baked.\nI’ll find the soft spots.'}
      >
        <Button {...newBoardProps} />
      </EmptyState>
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <BoardsHeader
          hasBoards={hasBoards}
          query={query}
          scope={scope}
          onQueryChange={setQuery}
          onScopeChange={setScope}
        />
      }
    >
      {status === 'loading' && !hasBoards ? (
        <BoardGridSkeleton />
      ) : (
        <BoardGrid
          boards={visibleBoards}
          emptyState={renderEmptyState()}
          footer={
            isFiltered ? null : (
              <>
                <ReminderOffer />
                <BoardMenuHint />
              </>
            )
          }
          onRefresh={refreshBoards}
          onOpen={openBoard}
          onOpenMenu={openMenu}
        />
      )}
      {hasBoards && query === null && <Button style={styles.floatingButton} {...newBoardProps} />}
      <NewBoardSheet isOpen={isNewBoardOpen} onClose={() => setIsNewBoardOpen(false)} />
      {menu && menuBoard && (
        <BoardMenu
          board={menuBoard}
          step={menu.step}
          onStepChange={step => setMenu({ ...menu, step })}
          onClose={() => setMenu(null)}
        />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ shadows }) =>
  StyleSheet.create({
    floatingButton: {
      position: 'absolute',
      right: screenPadding,
      bottom: screenPadding,
      borderRadius: radii.full,
      boxShadow: shadows.floating,
    },
  })
);
