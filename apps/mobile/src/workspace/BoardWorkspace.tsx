import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AskPanel } from '../assistant/AskPanel';
import { BoardCanvas } from '../canvas/BoardCanvas';
import { isFilterActive, selectCardFilter } from '../canvas/filterSlice';
import { useForceLayout } from '../canvas/forceLayout/useForceLayout';
import type { Rect } from '../canvas/geometry';
import { BlankSheet } from '../canvas/overlays/BlankSheet';
import { BackToContentButton } from '../canvas/overlays/CameraButtons';
import { ConnectionSheet } from '../canvas/overlays/ConnectionSheet';
import { FilterChip } from '../canvas/overlays/FilterChip';
import { PANEL_HEIGHT } from '../canvas/overlays/FloatingPanel';
import { discardAbandonedCards } from '../canvas/placement/blankCards';
import { selectEditorState } from '../canvas/tools/editorSlice';
import { useCanvasSession } from '../canvas/useCanvasSession';
import { DecisionLogPanel } from '../decisions/DecisionLogPanel';
import { createThemedStyles } from '../design/theme';
import { spacing } from '../design/tokens';
import { useIsNarrow } from '../design/useIsNarrow';
import { useIsTablet } from '../design/useIsTablet';
import type { RootStackParamList } from '../navigation/routes';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { AddPhotoSheet } from '../photos/AddPhotoSheet';
import { useThumbnailSource } from '../photos/useThumbnailSource';
import { RecentChangesChip } from '../recentChanges/RecentChangesChip';
import { selectBoardRecords, selectCanEdit } from '../records/selectors';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { BoardHeader } from './BoardHeader';
import { BoardSkeleton } from './BoardSkeleton';
import { BottomControls } from './BottomControls';
import { focusCard, useRouteFocus } from './useRouteFocus';
import {
  MAX_TOOLBAR_WIDTH,
  SIDE_PANEL_WIDTH,
  useWorkspaceLayout,
  type WorkspaceLayout,
} from './useWorkspaceLayout';

type SidePanelRoute = 'AskBoard' | 'DecisionLog';

/** The horizontal distance from the toolbar's edge to the centre of its first button. */
const FIRST_TOOL_OFFSET = 27;

interface BoardWorkspaceProps {
  params: RootStackParamList['Board'];
}

function getFirstToolPosition({ viewport, padding }: WorkspaceLayout) {
  const toolbarX = Math.max(padding.paddingLeft, (viewport.width - MAX_TOOLBAR_WIDTH) / 2);
  return {
    x: toolbarX + FIRST_TOOL_OFFSET,
    y: viewport.height - padding.paddingBottom - PANEL_HEIGHT - spacing.lg,
  };
}

/** The canvas of a loaded board, with the controls that float above it and the tablet's side panel. */
export function BoardWorkspace({ params }: BoardWorkspaceProps) {
  const { boardId } = params;
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isTablet = useIsTablet();
  const isNarrow = useIsNarrow();
  const insets = useSafeAreaInsets();
  const [requestedPanel, setRequestedPanel] = useState<SidePanelRoute | null>(null);
  const [isAddingPhoto, setIsAddingPhoto] = useState(false);
  const sidePanel = isTablet ? requestedPanel : null;
  const hasFilter = useAppSelector(state => isFilterActive(selectCardFilter(state, boardId)));
  const layout = useWorkspaceLayout(sidePanel !== null, hasFilter);
  const session = useCanvasSession(boardId, layout.viewport, useThumbnailSource(boardId));
  const canEdit = useAppSelector(state => selectCanEdit(state, boardId));
  const hasTool = useAppSelector(state => selectEditorState(state, boardId).tool !== 'select');
  const isBlank = useAppSelector(state => {
    const records = selectBoardRecords(state, boardId);
    return records?.cards.size === 0 && records.strokes.size === 0;
  });

  const cardGeometry = useMemo(
    () =>
      session && {
        getCardRect: (cardId: string) => session.layout.getCard(cardId)?.rect,
        findCardIds: (area: Rect) => session.layout.index.searchIds('card', area),
      },
    [session]
  );
  useForceLayout(boardId, cardGeometry);
  useRouteFocus(session, params);
  useEffect(() => void dispatch(discardAbandonedCards(boardId)), [dispatch, boardId]);

  function togglePanel(route: SidePanelRoute) {
    if (isTablet) {
      setRequestedPanel(route === requestedPanel ? null : route);
    } else {
      navigation.navigate(route, { boardId });
    }
  }

  if (!session) return <BoardSkeleton />;

  const panelProps = {
    boardId,
    onClose: () => setRequestedPanel(null),
    onSelectCard: (cardId: string) => focusCard(session, cardId),
  };

  return (
    <View style={styles.screen}>
      <View style={styles.canvasArea}>
        <BoardCanvas boardId={boardId} session={session} />
        {isBlank && !hasTool && (
          <BlankSheet
            area={layout.viewport.contentArea}
            arrowTip={canEdit ? getFirstToolPosition(layout) : null}
          />
        )}
        <View style={[styles.controls, layout.padding]}>
          <View style={styles.topControls}>
            <BoardHeader
              boardId={boardId}
              isWide={layout.isWide}
              onJump={point => session.cameraController.centerOn(point)}
              onOpenDecisionLog={() => togglePanel('DecisionLog')}
            />
            <View style={[styles.chips, layout.isWide && styles.wideChips]}>
              <FilterChip boardId={boardId} />
              {!isNarrow && <RecentChangesChip boardId={boardId} />}
              {!isBlank && <BackToContentButton session={session} />}
            </View>
          </View>
          <BottomControls
            boardId={boardId}
            session={session}
            isWide={layout.isWide}
            isBlank={isBlank}
            onAddPhoto={() => setIsAddingPhoto(true)}
            onAsk={() => togglePanel('AskBoard')}
          />
        </View>
      </View>
      {sidePanel && (
        <View style={[styles.sidePanel, { paddingTop: insets.top, paddingRight: insets.right }]}>
          {sidePanel === 'AskBoard' && <AskPanel {...panelProps} />}
          {sidePanel === 'DecisionLog' && <DecisionLogPanel {...panelProps} />}
        </View>
      )}
      <ConnectionSheet boardId={boardId} />
      <AddPhotoSheet
        boardId={boardId}
        isOpen={isAddingPhoto}
        onClose={() => setIsAddingPhoto(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
    canvasArea: { flex: 1 },
    controls: {
      position: 'absolute',
      inset: 0,
      justifyContent: 'space-between',
      pointerEvents: 'box-none',
    },
    topControls: { gap: spacing.xs, pointerEvents: 'box-none' },
    chips: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      columnGap: spacing.sm,
      pointerEvents: 'box-none',
    },
    // A fitted board is centred, so a wide canvas has free space at its sides.
    wideChips: { justifyContent: 'flex-start' },
    sidePanel: { width: SIDE_PANEL_WIDTH, borderLeftWidth: 1, borderLeftColor: colors.border },
  })
);
