import { StyleSheet, View } from 'react-native';

import type { CanvasSession } from '../canvas/CanvasSession';
import { ZoomButton } from '../canvas/overlays/CameraButtons';
import { useFirstUseHint } from '../canvas/overlays/useFirstUseHint';
import { spacing } from '../design/tokens';
import { useIsNarrow } from '../design/useIsNarrow';
import { RecentChangesChip } from '../recentChanges/RecentChangesChip';
import { useChangedCardCount } from '../recentChanges/useChangedCardCount';
import { AskButton } from './AskButton';
import { AssistantHint } from './AssistantHint';
import { MAX_TOOLBAR_WIDTH } from './useWorkspaceLayout';

interface CornerControlsProps {
  boardId: string;
  session: CanvasSession;
  canEdit: boolean;
  isToolActive: boolean;
  /** The controls flank the toolbar instead of forming a row above it. */
  isWide: boolean;
  onAsk: () => void;
}

/**
 * The zoom figure and the Ask button. A first-use hint, or a narrow phone's recent changes chip,
 * shares their row so that it covers no card.
 */
export function CornerControls(props: CornerControlsProps) {
  const { boardId, session, canEdit, isToolActive, isWide, onAsk } = props;
  const isNarrow = useIsNarrow();
  const hasChip = useChangedCardCount(boardId) > 0 && isNarrow;
  const hint = useFirstUseHint(session, canEdit && !isToolActive && !hasChip);
  return (
    <View style={[styles.row, isWide && styles.wideRow]}>
      {(isWide || !hint) && (
        <View style={[styles.corner, isWide && styles.wideCorner]}>
          <ZoomButton session={session} />
        </View>
      )}
      {isWide && <View style={styles.toolbarSpace} />}
      <View style={[styles.corner, styles.endCorner, isWide && styles.wideEndCorner]}>
        {hint && <AssistantHint hint={hint} />}
        {hasChip && <RecentChangesChip boardId={boardId} isCompact />}
        {canEdit && (
          <AskButton hasLabel={!hint && !hasChip} isBesideToolbar={isWide} onPress={onAsk} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, pointerEvents: 'box-none' },
  wideRow: { position: 'absolute', left: 0, right: 0, bottom: 6 },
  corner: { flexDirection: 'row', alignItems: 'flex-end', pointerEvents: 'box-none' },
  wideCorner: { flex: 1 },
  endCorner: { flex: 1, justifyContent: 'flex-end', gap: spacing.xs },
  // In a corner that is too narrow for both, the hint moves above the Ask button.
  wideEndCorner: { flexWrap: 'wrap', rowGap: spacing.md },
  toolbarSpace: { width: MAX_TOOLBAR_WIDTH, pointerEvents: 'none' },
});
