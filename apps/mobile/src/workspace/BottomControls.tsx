import { StyleSheet, View } from 'react-native';

import type { CanvasSession } from '../canvas/CanvasSession';
import { FloatingPanel } from '../canvas/overlays/FloatingPanel';
import { PenPalette } from '../canvas/overlays/PenPalette';
import { SelectionBar } from '../canvas/overlays/SelectionBar';
import { ShapePalette } from '../canvas/overlays/ShapePalette';
import { Toolbar } from '../canvas/overlays/Toolbar';
import { ToolHint } from '../canvas/overlays/ToolHint';
import { selectEditorState } from '../canvas/tools/editorSlice';
import { selectSelectedCount } from '../canvas/tools/selectionEdits';
import { Icon } from '../design/Icon';
import { Text } from '../design/Text';
import { spacing } from '../design/tokens';
import { barMaxFontScale } from '../design/typography';
import { useIsShort } from '../design/useIsShort';
import { selectCanEdit } from '../records/selectors';
import { useAppSelector } from '../state/hooks';
import { CornerControls } from './CornerControls';
import { useToolExitOnBack } from './useToolExitOnBack';
import { MAX_TOOLBAR_WIDTH } from './useWorkspaceLayout';

interface BottomControlsProps {
  boardId: string;
  session: CanvasSession;
  isWide: boolean;
  /** The blank sheet's arrow takes the zoom figure's place. */
  isBlank: boolean;
  onAddPhoto: () => void;
  onAsk: () => void;
}

function ViewerBar() {
  return (
    <FloatingPanel style={styles.viewerBar}>
      <Icon name="eye-outline" color="textMuted" size={20} />
      <Text
        variant="smallMedium"
        color="textMuted"
        maxFontSizeMultiplier={barMaxFontScale}
        style={styles.viewerText}
      >
        View only · tap a card to comment
      </Text>
    </FloatingPanel>
  );
}

export function BottomControls(props: BottomControlsProps) {
  const { boardId, session, isWide, isBlank, onAddPhoto, onAsk } = props;
  const canEdit = useAppSelector(state => selectCanEdit(state, boardId));
  const tool = useAppSelector(state => selectEditorState(state, boardId).tool);
  const selectedCount = useAppSelector(state => selectSelectedCount(state, boardId));
  const isSelecting = tool === 'select' && selectedCount > 0;
  const isToolActive = tool !== 'select' || isSelecting;
  useToolExitOnBack(boardId, isToolActive);
  const isDrawing = tool === 'pen' || tool === 'eraser';
  const isLandscapePhone = useIsShort() && isWide;
  // On a phone in landscape, two stacked bars would cover a third of the drawing area.
  const hasBarsInRow = isLandscapePhone && isDrawing;
  const hasCornerControls = isWide ? !hasBarsInRow : !isToolActive && !isBlank;

  return (
    <View style={styles.container}>
      {isToolActive && (
        <View style={[styles.hintRow, isLandscapePhone && styles.sideHintRow]}>
          <ToolHint boardId={boardId} selectedCount={selectedCount} />
        </View>
      )}
      {hasCornerControls && (
        <CornerControls
          boardId={boardId}
          session={session}
          canEdit={canEdit}
          isToolActive={isToolActive}
          isWide={isWide}
          onAsk={onAsk}
        />
      )}
      <View style={[styles.bars, hasBarsInRow && styles.barsInRow]}>
        {isDrawing && <PenPalette boardId={boardId} />}
        {tool === 'shape' && <ShapePalette boardId={boardId} />}
        {isSelecting && <SelectionBar boardId={boardId} />}
        {canEdit && !isSelecting && <Toolbar boardId={boardId} onAddPhoto={onAddPhoto} />}
        {!canEdit && <ViewerBar />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, pointerEvents: 'box-none' },
  hintRow: { flexDirection: 'row', justifyContent: 'center', pointerEvents: 'box-none' },
  // A fitted board is centred, so a wide canvas has free space at its sides.
  sideHintRow: { justifyContent: 'flex-start' },
  bars: {
    width: '100%',
    maxWidth: MAX_TOOLBAR_WIDTH,
    alignSelf: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  barsInRow: { maxWidth: '100%', flexDirection: 'row', justifyContent: 'center' },
  viewerBar: { justifyContent: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
  viewerText: { flexShrink: 1, paddingVertical: spacing.sm },
});
