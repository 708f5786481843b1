import { StyleSheet, View } from 'react-native';

import { ScreenHeader } from '../design/ScreenHeader';
import { useBottomInset } from '../design/useBottomInset';
import { Chat } from './chat/Chat';

interface AskPanelProps {
  boardId: string;
  onClose: () => void;
  onSelectCard: (cardId: string) => void;
}

/** Ask board beside the canvas, on a tablet. */
export function AskPanel({ boardId, onClose, onSelectCard }: AskPanelProps) {
  return (
    <View style={[styles.panel, { paddingBottom: useBottomInset() }]}>
      <ScreenHeader title="Ask board" leading="close" onBack={onClose} />
      <Chat boardId={boardId} onSelectCard={onSelectCard} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
});
