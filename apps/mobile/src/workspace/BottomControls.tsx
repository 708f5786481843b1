import { StyleSheet, View } from 'react-native';

import type { CanvasSession } from '../canvas/CanvasSession';
import { ZoomButton } from '../canvas/overlays/CameraButtons';
import { FirstUseHint } from '../canvas/overlays/FirstUseHint';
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
import { selectCanEdit } from '../records/selectors';
import { useAppSelector } from '../state/hooks';
import { AskButton } from './AskButton';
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
      <Text variant="smallMedium" color="textMuted" style={styles.viewerText}>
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
  const hasCornerButtons = isWide || (!isToolActive && !isBlank);

  const cornerButtons = hasCornerButtons && (
    <View style={[styles.cornerButtons, isWide && styles.wideCornerButtons]}>
      <View style={[styles.corner, isWide && styles.wideCorner]}>
        <ZoomButton session={session} />
      </View>
      {isWide && <View style={styles.toolbarSpace} />}
      <View style={[styles.corner, styles.endCorner]}>
        {canEdit && <AskButton onPress={onAsk} />}
      </View>
    </View>
  );

  return (
    <View style={styles.container}>
      {isToolActive && <ToolHint boardId={boardId} selectedCount={selectedCount} />}
      {canEdit && !isToolActive && <FirstUseHint session={session} />}
      {cornerButtons}
      <View style={styles.bars}>
        {(tool === 'pen' || tool === 'eraser') && <PenPalette boardId={boardId} />}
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
  cornerButtons: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  wideCornerButtons: { position: 'absolute', left: 0, right: 0, bottom: 6 },
  corner: { flexDirection: 'row', pointerEvents: 'box-none' },
  wideCorner: { flex: 1 },
  endCorner: { flex: 1, justifyContent: 'flex-end' },
  toolbarSpace: { width: MAX_TOOLBAR_WIDTH, pointerEvents: 'none' },
  bars: {
    width: '100%',
    maxWidth: MAX_TOOLBAR_WIDTH,
    alignSelf: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  viewerBar: { justifyContent: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
  viewerText: { flexShrink: 1, paddingVertical: spacing.sm },
});
