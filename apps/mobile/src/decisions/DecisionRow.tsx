import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../design/color';
import type { IconName } from '../design/Icon';
import { IconTile } from '../design/IconTile';
import { PanelItem } from '../design/Panel';
import { Row } from '../design/Row';
import { SectionHeader } from '../design/SectionHeader';
import { Text } from '../design/Text';
import { formatClockTime, formatDay } from '../design/time';
import { spacing } from '../design/tokens';
import type { Decision } from '../records/types';
import type { DecisionEntry } from './decisionEntries';

const ACTIONS: Record<Decision['action'], { label: string; icon: IconName; tone: Tone }> = {
  accepted: { label: 'Accepted', icon: 'check', tone: 'accent' },
  explored: { label: 'Explored', icon: 'compass-outline', tone: 'warning' },
  dropped: { label: 'Dropped', icon: 'close', tone: 'danger' },
};

interface DecisionRowProps extends DecisionEntry {
  authorName: string;
  /** Absent when the decision has no card on the board. */
  onSelectCard?: (cardId: string) => void;
}

export const DecisionRow = memo(function DecisionRow({
  decision,
  isFirstOfDay,
  isLastOfDay,
  authorName,
  onSelectCard,
}: DecisionRowProps) {
  const { label, icon, tone } = ACTIONS[decision.action];
  const { cardId } = decision;
  const title = decision.summary || 'Untitled';
  const subtitle = [label, decision.perspectiveName, authorName].filter(Boolean).join(' · ');
  const time = formatClockTime(decision.at);
  return (
    <View>
      {isFirstOfDay && (
        <View style={styles.day}>
          <SectionHeader title={formatDay(decision.at)} />
        </View>
      )}
      <PanelItem isFirst={isFirstOfDay} isLast={isLastOfDay}>
        <Row
          aria-label={`${title}, ${subtitle}, ${time}`}
          title={title}
          subtitle={subtitle}
          leading={<IconTile icon={icon} tone={tone} size={32} isRound />}
          trailing={
            <Text variant="caption" color="textMuted" style={styles.time}>
              {time}
            </Text>
          }
          onPress={cardId && onSelectCard ? () => onSelectCard(cardId) : undefined}
        />
      </PanelItem>
    </View>
  );
});

const styles = StyleSheet.create({
  day: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  time: { alignSelf: 'flex-start', marginTop: spacing.lg },
});
