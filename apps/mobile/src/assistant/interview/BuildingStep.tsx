import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../design/Button';
import { Screen } from '../../design/Screen';
import { Text } from '../../design/Text';
import { spacing } from '../../design/tokens';
import { useIsShort } from '../../design/useIsShort';
import { BRANCH_COUNT, DraftAnimation } from './DraftAnimation';

const TICK_INTERVAL_MS = 900;
const CAPTIONS = [
  'Looking for what you left out.',
  'Sorting hopes from facts.',
  'Writing down the awkward questions.',
];

interface BuildingStepProps {
  onCancel: () => void;
}

export function BuildingStep({ onCancel }: BuildingStepProps) {
  const isShort = useIsShort();
  const [tickCount, setTickCount] = useState(1);
  useEffect(() => {
    const timer = setInterval(() => setTickCount(count => count + 1), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  const cycleLength = BRANCH_COUNT + 1;
  return (
    <Screen
      hasGrid
      leading="close"
      onBack={onCancel}
      contentStyle={[styles.content, isShort && styles.shortContent]}
      footer={<Button label="Cancel" variant="ghost" onPress={onCancel} />}
    >
      <DraftAnimation filledCount={tickCount % cycleLength} />
      <View
        accessible
        role="progressbar"
        aria-label="Building your board"
        style={[styles.text, isShort && styles.shortText]}
      >
        <Text variant="heading" align="center">
          Building your board
        </Text>
        <Text variant="assistant" color="textMuted" align="center">
          {CAPTIONS[Math.floor(tickCount / cycleLength) % CAPTIONS.length]}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: spacing.xxl },
  shortContent: { flexDirection: 'row' },
  text: { gap: spacing.xs },
  shortText: { flex: 1 },
});
