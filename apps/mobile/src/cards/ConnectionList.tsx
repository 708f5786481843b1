import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { StyleSheet } from 'react-native';

import { IconButton } from '../design/IconButton';
import { PanelItem } from '../design/Panel';
import { Row } from '../design/Row';
import { sheetContentStyle, sheetScrollableStyle } from '../design/SheetScrollView';
import { Text } from '../design/Text';
import { showToast } from '../design/toast';
import { spacing } from '../design/tokens';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { CARD_KINDS, getCardTitle } from '../records/labels';
import { getCardConnections, getOtherCardId } from '../records/lookups';
import {
  buildConnectionCreate,
  buildConnectionDelete,
} from '../records/operations/connectionOperations';
import { getRecord } from '../records/recordTable';
import type { BoardRecords, Connection } from '../records/types';
import { useApplyEdit } from '../sync/useApplyEdit';

interface ConnectionListProps {
  records: BoardRecords;
  cardId: string;
  canEdit: boolean;
}

export function ConnectionList({ records, cardId, canEdit }: ConnectionListProps) {
  const boardId = records.board.id;
  const navigation = useAppNavigation();
  const applyEdit = useApplyEdit(boardId);
  const connections = getCardConnections(records, cardId);

  function deleteConnection({ id, fromCardId, toCardId, label }: Connection) {
    applyEdit([buildConnectionDelete(id)]);
    showToast({
      message: 'Connection removed',
      action: {
        label: 'Undo',
        onPress: () => applyEdit([buildConnectionCreate(fromCardId, toCardId, label)]),
      },
    });
  }

  function renderConnection({ item, index }: { item: Connection; index: number }) {
    const otherCard = getRecord(records.cards, getOtherCardId(item, cardId));
    if (!otherCard) {
      return null;
    }
    const title = getCardTitle(otherCard);
    return (
      <PanelItem
        isFirst={index === 0}
        isLast={index === connections.length - 1}
        style={styles.item}
      >
        <Row
          title={title}
          subtitle={item.label ?? undefined}
          icon={CARD_KINDS[otherCard.kind].icon}
          style={styles.row}
          onPress={() => navigation.replace('IdeaCard', { boardId, cardId: otherCard.id })}
        />
        {canEdit && (
          <IconButton
            icon="link-variant-off"
            iconSize={20}
            color="textMuted"
            label={`Disconnect ${title}`}
            style={styles.disconnect}
            onPress={() => deleteConnection(item)}
          />
        )}
      </PanelItem>
    );
  }

  return (
    <BottomSheetFlatList
      data={connections}
      keyExtractor={(connection: Connection) => connection.id}
      renderItem={renderConnection}
      style={sheetScrollableStyle}
      contentContainerStyle={sheetContentStyle}
      ListEmptyComponent={<Text color="textMuted">This card isn’t connected to any other.</Text>}
    />
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1 },
  disconnect: { marginRight: spacing.xs },
});
