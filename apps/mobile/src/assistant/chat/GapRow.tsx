import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAddCard } from '../../canvas/placement/useAddCard';
import { Button } from '../../design/Button';
import { Text } from '../../design/Text';
import { spacing } from '../../design/tokens';
import { listRecords } from '../../records/recordTable';
import { selectBoardRecords, selectCanEdit, selectCard } from '../../records/selectors';
import { useAppSelector, useAppStore } from '../../state/hooks';
import type { RootState } from '../../state/store';

/** A longer gap takes the full width, with its action below it. */
const MAX_INLINE_LENGTH = 48;

interface GapRowProps {
  boardId: string;
  gap: string;
  onSelectCard: (cardId: string) => void;
}

function findStickyId(state: RootState, boardId: string, title: string): string | null {
  const records = selectBoardRecords(state, boardId);
  const cards = records ? listRecords(records.cards) : [];
  return cards.find(card => card.kind === 'sticky' && card.title === title)?.id ?? null;
}

export function GapRow({ boardId, gap, onSelectCard }: GapRowProps) {
  const store = useAppStore();
  const addCard = useAddCard(boardId);
  const canEdit = useAppSelector(state => selectCanEdit(state, boardId));
  // Searched once, so that an edit to the board does not scan its cards for every gap.
  const [stickyId, setStickyId] = useState(() => findStickyId(store.getState(), boardId, gap));
  const isOnBoard = useAppSelector(
    state => stickyId !== null && selectCard(state, boardId, stickyId) !== undefined
  );

  function addQuestion() {
    setStickyId(
      findStickyId(store.getState(), boardId, gap) ??
        addCard({ kind: 'sticky', fields: { title: gap } })
    );
  }

  return (
    <View style={styles.row}>
      <Text
        variant="small"
        style={[styles.text, gap.length > MAX_INLINE_LENGTH && styles.longText]}
      >
        {gap}
      </Text>
      {isOnBoard && stickyId !== null ? (
        <Button
          label="Show on board"
          aria-label={`Show on board: ${gap}`}
          icon="check"
          variant="link"
          size="small"
          onPress={() => onSelectCard(stickyId)}
        />
      ) : (
        canEdit && (
          <Button
            label="Add as question"
            aria-label={`Add as question: ${gap}`}
            variant="link"
            size="small"
            onPress={addQuestion}
          />
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  text: { flexGrow: 1, flexBasis: 120, minWidth: 0, paddingVertical: spacing.xs },
  longText: { flexBasis: '100%', paddingRight: spacing.md },
});
