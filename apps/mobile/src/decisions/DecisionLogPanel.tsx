import { StyleSheet, View } from 'react-native';

import { ScreenHeader } from '../design/ScreenHeader';
import { selectBoardRecords } from '../records/selectors';
import { useAppSelector } from '../state/hooks';
import { DecisionLog } from './DecisionLog';

interface DecisionLogPanelProps {
  boardId: string;
  onClose: () => void;
  onSelectCard: (cardId: string) => void;
}

/** The decision log beside the canvas, on a tablet. */
export function DecisionLogPanel({ boardId, onClose, onSelectCard }: DecisionLogPanelProps) {
  const records = useAppSelector(state => selectBoardRecords(state, boardId));
  return (
    <View style={styles.panel}>
      <ScreenHeader title="Decision log" leading="close" onBack={onClose} />
      {records && <DecisionLog records={records} onSelectCard={onSelectCard} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
});
