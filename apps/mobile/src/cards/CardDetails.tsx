import { StyleSheet } from 'react-native';

import { CommentComposer } from '../comments/CommentComposer';
import { LatestComments } from '../comments/LatestComments';
import { ReactionBar } from '../comments/ReactionBar';
import { Button } from '../design/Button';
import { Divider, Panel } from '../design/Panel';
import type { SheetHandle } from '../design/RouteSheet';
import { Row } from '../design/Row';
import { minTouchTarget } from '../design/tokens';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { getCardConnections, getChecklistItems } from '../records/lookups';
import type { BoardRecords, Card } from '../records/types';
import { CardEditor } from './CardEditor';
import { CardSummary } from './CardSummary';

interface CardDetailsProps {
  records: BoardRecords;
  card: Card;
  canEdit: boolean;
  isNew: boolean;
  closeSheet: SheetHandle['close'];
  onShowList: (list: 'comments' | 'connections') => void;
}

export function CardDetails({
  records,
  card,
  canEdit,
  isNew,
  closeSheet,
  onShowList,
}: CardDetailsProps) {
  const navigation = useAppNavigation();
  const cardParams = { boardId: records.board.id, cardId: card.id };
  const connectionCount = getCardConnections(records, card.id).length;
  return (
    <>
      {canEdit ? (
        <CardEditor records={records} card={card} isNew={isNew} closeSheet={closeSheet} />
      ) : (
        <CardSummary card={card} checklistItems={getChecklistItems(records, card.id)} />
      )}
      {card.photoKey !== null && (
        <Button
          label="View photo"
          icon="image-outline"
          variant="secondary"
          onPress={() => navigation.replace('Photo', cardParams)}
        />
      )}
      {connectionCount > 0 || !canEdit ? (
        <Panel>
          {connectionCount > 0 && (
            <Row
              title="Connections"
              value={String(connectionCount)}
              hasChevron
              style={styles.row}
              onPress={() => onShowList('connections')}
            />
          )}
          {!canEdit && (
            <Row
              title="History"
              hasChevron
              style={styles.row}
              onPress={() => navigation.navigate('DecisionLog', cardParams)}
            />
          )}
        </Panel>
      ) : (
        <Divider />
      )}
      <ReactionBar {...cardParams} />
      <LatestComments records={records} cardId={card.id} onShowAll={() => onShowList('comments')} />
      <CommentComposer {...cardParams} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: minTouchTarget },
});
