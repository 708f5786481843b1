import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CommentComposer } from '../comments/CommentComposer';
import { CommentList } from '../comments/CommentList';
import { Badge } from '../design/Badge';
import { IconButton } from '../design/IconButton';
import { RouteSheet } from '../design/RouteSheet';
import { spacing } from '../design/tokens';
import { useSheet } from '../design/useSheet';
import { getCardTitle } from '../records/labels';
import { selectCanEdit } from '../records/selectors';
import type { BoardRecords, Card } from '../records/types';
import { useAppSelector } from '../state/hooks';
import { CardDetails } from './CardDetails';
import { CardMenu } from './CardMenu';
import { CategoryChip } from './CategoryChip';
import { ConnectionList } from './ConnectionList';

interface CardSheetProps {
  records: BoardRecords;
  card: Card;
  isNew: boolean;
  onClose: () => void;
}

export function CardSheet({ records, card, isNew, onClose }: CardSheetProps) {
  const boardId = records.board.id;
  const canEdit = useAppSelector(state => selectCanEdit(state, boardId));
  // Lists of any length replace the details, since a virtualized list cannot sit in a scroll view.
  const [list, setList] = useState<'comments' | 'connections' | null>(null);
  const { sheetRef, closeSheet } = useSheet();
  const commonProps = { ref: sheetRef, placement: 'center', onClose } as const;

  if (list !== null) {
    const isComments = list === 'comments';
    return (
      <RouteSheet
        {...commonProps}
        title={isComments ? 'Comments' : 'Connections'}
        subtitle={getCardTitle(card)}
        isScrollable={false}
        leading={
          <IconButton
            icon="chevron-left"
            label="Back to card"
            style={styles.back}
            onPress={() => setList(null)}
          />
        }
        footer={isComments && <CommentComposer boardId={boardId} cardId={card.id} />}
      >
        {isComments ? (
          <CommentList records={records} cardId={card.id} />
        ) : (
          <ConnectionList records={records} cardId={card.id} canEdit={canEdit} />
        )}
      </RouteSheet>
    );
  }

  return (
    <RouteSheet
      {...commonProps}
      title="Idea card"
      isCloseConfirming={isNew}
      header={
        <View style={[styles.header, !canEdit && styles.wrappingHeader]}>
          <CategoryChip records={records} card={card} canEdit={canEdit} />
          {canEdit ? <CardMenu boardId={boardId} card={card} /> : <Badge label="View only" />}
        </View>
      }
    >
      <CardDetails
        records={records}
        card={card}
        canEdit={canEdit}
        isNew={isNew}
        closeSheet={closeSheet}
        onShowList={setList}
      />
    </RouteSheet>
  );
}

const styles = StyleSheet.create({
  header: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginRight: -spacing.sm,
  },
  wrappingHeader: { flexWrap: 'wrap', rowGap: 0 },
  back: { marginLeft: -spacing.md, marginRight: -spacing.xs },
});
