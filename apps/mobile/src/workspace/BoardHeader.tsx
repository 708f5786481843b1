import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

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
import { useIsNarrow } from '../design/useIsNarrow';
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

type BoardRoute =
  | 'Share'
  | 'PlanDraft'
  | 'Outline'
  | 'Search'
  | 'PerspectiveCoverage'
  | 'Categories'
  | 'RecentChanges'
  | 'Export';

interface Destination {
  label: string;
  icon: IconName;
  onPress: () => void;
}

interface BoardHeaderProps {
  boardId: string;
  isWide: boolean;
  /** Moves the camera to another person's pointer. */
  onJump: (point: Point) => void;
  onOpenDecisionLog: () => void;
}

/** `menuItems` start with the most used; `shortcuts` are the buttons of a wide header. */
function useDestinations(boardId: string, onOpenDecisionLog: () => void) {
  const navigation = useAppNavigation();
  const buildLink = (label: string, icon: IconName, route: BoardRoute): Destination => ({
    label,
    icon,
    onPress: () => navigation.navigate(route, { boardId }),
  });
  const share = buildLink('Share', 'account-plus-outline', 'Share');
  const plan = buildLink('Plan draft', 'text-box-outline', 'PlanDraft');
  const outline = buildLink('Outline', 'format-list-bulleted', 'Outline');
  const log: Destination = { label: 'Decision log', icon: 'history', onPress: onOpenDecisionLog };
  const report: Destination = {
    label: 'Report board',
    icon: 'flag-outline',
    onPress: () =>
      navigation.navigate('Report', { boardId, targetType: 'board', targetId: boardId }),
  };
  return {
    search: buildLink('Search', 'magnify', 'Search'),
    shortcuts: [outline, log, plan, share],
    menuItems: [
      share,
      plan,
      outline,
      log,
      buildLink('Blind spots', 'eye-off-outline', 'PerspectiveCoverage'),
      buildLink('Categories', 'tag-outline', 'Categories'),
      buildLink('Recent changes', 'update', 'RecentChanges'),
      buildLink('Export', 'tray-arrow-up', 'Export'),
      report,
    ],
  };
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
  const { search, shortcuts, menuItems } = useDestinations(boardId, onOpenDecisionLog);
  // On a narrow phone, Search moves into the menu to leave room for the title and status.
  const isNarrow = useIsNarrow();
  const buttons = [...(isWide ? shortcuts : []), ...(isNarrow ? [] : [search])];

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
      {buttons.map(({ label, icon, onPress }) => (
        <IconButton key={label} icon={icon} label={label} onPress={onPress} />
      ))}

      <IconButton icon="dots-horizontal" label="Board menu" onPress={() => setOpenSheet('menu')} />

      <MenuSheet
        isOpen={openSheet === 'menu'}
        title={title}
        items={isNarrow ? [search, ...menuItems] : menuItems}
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
