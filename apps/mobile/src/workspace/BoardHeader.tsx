import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RenameBoardSheet } from '../boards/RenameBoardSheet';
import type { Point } from '../canvas/geometry';
import { FloatingPanel } from '../canvas/overlays/FloatingPanel';
import { PresenceButton } from '../canvas/presence/PresenceButton';
import type { IconName } from '../design/Icon';
import { IconButton } from '../design/IconButton';
import { MenuSheet } from '../design/MenuSheet';
import { Text } from '../design/Text';
import { spacing } from '../design/tokens';
import { Touchable } from '../design/Touchable';
import { barMaxFontScale } from '../design/typography';
import { useAppNavigation } from '../navigation/useAppNavigation';
import {
  selectBoard,
  selectCanEdit,
  selectCanRedo,
  selectCanUndo,
  selectRole,
} from '../records/selectors';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { redoEdit, undoEdit } from '../sync/edits';
import { SyncStatusText } from './SyncStatusText';

/** On a narrower phone, Search moves into the menu to leave room for the title and status. */
const MIN_SEARCH_BUTTON_WIDTH = 360;

interface Destination {
  label: string;
  icon: IconName;
  /** A wide header also shows it as a button. */
  hasShortcut?: boolean;
  onPress: () => void;
}

interface BoardHeaderProps {
  boardId: string;
  isWide: boolean;
  /** Moves the camera to another person's pointer. */
  onJump: (point: Point) => void;
  onOpenDecisionLog: () => void;
}

function useDestinations(boardId: string, onOpenDecisionLog: () => void): Destination[] {
  const navigation = useAppNavigation();
  const params = { boardId };
  return [
    {
      label: 'Outline',
      icon: 'format-list-bulleted',
      hasShortcut: true,
      onPress: () => navigation.navigate('Outline', params),
    },
    { label: 'Decision log', icon: 'history', hasShortcut: true, onPress: onOpenDecisionLog },
    {
      label: 'Plan draft',
      icon: 'text-box-outline',
      hasShortcut: true,
      onPress: () => navigation.navigate('PlanDraft', params),
    },
    {
      label: 'Blind spots',
      icon: 'eye-off-outline',
      onPress: () => navigation.navigate('PerspectiveCoverage', params),
    },
    {
      label: 'Categories',
      icon: 'tag-outline',
      onPress: () => navigation.navigate('Categories', params),
    },
    {
      label: 'Share',
      icon: 'account-plus-outline',
      hasShortcut: true,
      onPress: () => navigation.navigate('Share', params),
    },
    {
      label: 'Export',
      icon: 'tray-arrow-up',
      onPress: () => navigation.navigate('Export', params),
    },
    {
      label: 'Recent changes',
      icon: 'update',
      onPress: () => navigation.navigate('RecentChanges', params),
    },
    {
      label: 'Report board',
      icon: 'flag-outline',
      onPress: () =>
        navigation.navigate('Report', { boardId, targetType: 'board', targetId: boardId }),
    },
  ];
}

function HistoryButtons({ boardId, isWide }: Pick<BoardHeaderProps, 'boardId' | 'isWide'>) {
  const dispatch = useAppDispatch();
  const canUndo = useAppSelector(state => selectCanUndo(state, boardId));
  const canRedo = useAppSelector(state => selectCanRedo(state, boardId));
  const undoButton = (
    <IconButton
      icon="undo"
      label="Undo"
      disabled={!canUndo}
      onPress={() => dispatch(undoEdit(boardId))}
    />
  );
  const redoButton = (
    <IconButton
      icon="redo"
      label="Redo"
      disabled={!canRedo}
      onPress={() => dispatch(redoEdit(boardId))}
    />
  );
  // On a phone, redo appears on the far side, so that undo stays under the finger that repeats it.
  return (
    <>
      {!isWide && canRedo && redoButton}
      {undoButton}
      {isWide && redoButton}
    </>
  );
}

export function BoardHeader({ boardId, isWide, onJump, onOpenDecisionLog }: BoardHeaderProps) {
  const navigation = useAppNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | null>(null);
  const title = useAppSelector(state => selectBoard(state, boardId)?.title ?? '');
  const canEdit = useAppSelector(state => selectCanEdit(state, boardId));
  const isOwner = useAppSelector(state => selectRole(state, boardId) === 'owner');
  const destinations = useDestinations(boardId, onOpenDecisionLog);
  const isNarrow = useWindowDimensions().width < MIN_SEARCH_BUTTON_WIDTH;
  const search: Destination = {
    label: 'Search',
    icon: 'magnify',
    onPress: () => navigation.navigate('Search', { boardId }),
  };
  const shortcuts = isWide ? destinations.filter(({ hasShortcut }) => hasShortcut) : [];

  const titleBlock = (
    <>
      <Text
        role="heading"
        variant="subtitle"
        numberOfLines={1}
        maxFontSizeMultiplier={barMaxFontScale}
      >
        {title}
      </Text>
      <SyncStatusText boardId={boardId} />
    </>
  );

  return (
    <FloatingPanel>
      <IconButton icon="chevron-left" label="Back" onPress={() => navigation.popTo('Boards')} />
      {isOwner ? (
        <Touchable
          accessibilityHint="Renames the board"
          style={styles.title}
          onPress={() => setOpenSheet('rename')}
        >
          {titleBlock}
        </Touchable>
      ) : (
        <View style={styles.title}>{titleBlock}</View>
      )}
      <PresenceButton boardId={boardId} onJump={onJump} />
      {canEdit && <HistoryButtons boardId={boardId} isWide={isWide} />}
      {[...shortcuts, ...(isNarrow ? [] : [search])].map(({ label, icon, onPress }) => (
        <IconButton key={label} icon={icon} label={label} onPress={onPress} />
      ))}

      <IconButton icon="dots-horizontal" label="Board menu" onPress={() => setOpenSheet('menu')} />

      <MenuSheet
        isOpen={openSheet === 'menu'}
        title={title}
        items={isNarrow ? [search, ...destinations] : destinations}
        onClose={() => setOpenSheet(null)}
      />
      {openSheet === 'rename' && (
        <RenameBoardSheet boardId={boardId} title={title} onClose={() => setOpenSheet(null)} />
      )}
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', paddingRight: spacing.xs },
});
