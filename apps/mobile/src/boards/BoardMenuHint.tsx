import { StyleSheet } from 'react-native';

import { Text } from '../design/Text';
import { spacing } from '../design/tokens';
import { useAppSelector } from '../state/hooks';
import { type Preference, usePreference } from '../state/preferences';
import { selectBoardSummaries } from '../sync/selectors';

export const BOARD_MENU_OPENED: Preference<boolean> = {
  key: 'boardMenuOpened',
  defaultValue: false,
};

/** Names the long-press gesture to an owner, until they have used it. */
export function BoardMenuHint() {
  const [hasOpenedMenu] = usePreference(BOARD_MENU_OPENED);
  const isOwner = useAppSelector(state =>
    selectBoardSummaries(state).some(board => board.role === 'owner')
  );
  if (hasOpenedMenu || !isOwner) {
    return null;
  }
  return (
    <Text variant="caption" color="textMuted" style={styles.hint}>
      Touch and hold a board to rename, duplicate or delete it.
    </Text>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.xs },
});
