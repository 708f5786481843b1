import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCEPTIC_ID } from '../assistant/builtInPerspectives';
import { OfflineBanner } from '../assistant/OfflineBanner';
import { AssistantAvatar } from '../design/AssistantAvatar';
import { Button } from '../design/Button';
import { EmptyState } from '../design/EmptyState';
import { PanelItem } from '../design/Panel';
import { Row } from '../design/Row';
import { ScreenList } from '../design/ScreenList';
import { SectionHeader } from '../design/SectionHeader';
import { Text } from '../design/Text';
import { spacing } from '../design/tokens';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { CARD_KINDS, getCardTitle } from '../records/labels';
import { getCardCategory } from '../records/lookups';
import { selectCanEdit } from '../records/selectors';
import type { BoardRecords, Card } from '../records/types';
import { useAppSelector } from '../state/hooks';
import { useIsOnline } from '../sync/hooks';
import { ClusterCoveragePanel } from './ClusterCoveragePanel';
import { type ClusterCoverage, getPerspectiveCoverage } from './perspectiveCoverage';

type ListItem = { key: string } & (
  | { type: 'header'; title: string }
  | { type: 'cluster'; coverage: ClusterCoverage }
  | { type: 'question' | 'decision'; card: Card; isFirst: boolean; isLast: boolean }
);

function buildSection(title: string, items: ListItem[]): ListItem[] {
  return items.length > 0 ? [{ key: title, type: 'header', title }, ...items] : [];
}

function buildCardItems(type: 'question' | 'decision', cards: Card[]): ListItem[] {
  return cards.map((card, index) => ({
    key: `${type}:${card.id}`,
    type,
    card,
    isFirst: index === 0,
    isLast: index === cards.length - 1,
  }));
}

function buildListItems(records: BoardRecords): ListItem[] {
  const { clusters, openQuestions, unchallengedCards } = getPerspectiveCoverage(records);
  return [
    ...buildSection(
      'Perspectives faced',
      clusters.map(coverage => ({ key: coverage.cluster.id, type: 'cluster', coverage }))
    ),
    ...buildSection('Still open', buildCardItems('question', openQuestions)),
    ...buildSection('Decided, never challenged', buildCardItems('decision', unchallengedCards)),
  ];
}

interface CoverageListProps {
  records: BoardRecords;
}

export function CoverageList({ records }: CoverageListProps) {
  const boardId = records.board.id;
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const canEdit = useAppSelector(state => selectCanEdit(state, boardId));
  const canAsk = canEdit && isOnline;
  const items = useMemo(() => buildListItems(records), [records]);

  function askPerspective(cardId: string, perspectiveId: string) {
    navigation.navigate('PerspectivePicker', { boardId, cardId, perspectiveId });
  }

  function renderItem({ item }: { item: ListItem }) {
    if (item.type === 'header') {
      return (
        <View style={styles.sectionHeader}>
          <SectionHeader title={item.title} />
        </View>
      );
    }
    if (item.type === 'cluster') {
      return (
        <ClusterCoveragePanel
          {...item.coverage}
          color={getCardCategory(records, item.coverage.cluster)?.color}
          onAsk={canAsk ? askPerspective : undefined}
        />
      );
    }
    const { card, isFirst, isLast } = item;
    const isChallengeable = item.type === 'decision' && canAsk;
    return (
      <PanelItem isFirst={isFirst} isLast={isLast} style={[styles.item, isLast && styles.lastItem]}>
        <Row
          title={getCardTitle(card)}
          icon={CARD_KINDS[card.kind].icon}
          hasChevron={!isChallengeable}
          style={[styles.fill, isChallengeable && styles.rowBeforeButton]}
          onPress={() => navigation.navigate('IdeaCard', { boardId, cardId: card.id })}
        />
        {isChallengeable && (
          <Button
            aria-label={`Challenge ${getCardTitle(card)}`}
            label="Challenge"
            variant="link"
            size="small"
            onPress={() => askPerspective(card.id, SCEPTIC_ID)}
          />
        )}
      </PanelItem>
    );
  }

  if (items.length === 0) {
    return (
      <EmptyState
        expression="thinking"
        title="Nothing to check yet"
        message="Once there’s a cluster, a question or a decision, I’ll show what got skipped."
      />
    );
  }

  return (
    <ScreenList
      data={items}
      renderItem={renderItem}
      initialNumToRender={16}
      ListHeaderComponent={
        <View style={styles.header}>
          <View style={styles.introduction}>
            <AssistantAvatar expression={isOnline ? 'sceptical' : 'asleep'} size={56} />
            <Text variant="assistant" color="textMuted" style={styles.fill}>
              {canAsk ? 'Tap a gap and I’ll go poking.' : 'Here’s what nobody has poked at.'}
            </Text>
          </View>
          {canEdit && !isOnline && <OfflineBanner />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: spacing.sm, paddingBottom: spacing.xs },
  introduction: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  sectionHeader: { paddingBottom: spacing.md },
  item: { flexDirection: 'row', alignItems: 'center' },
  lastItem: { marginBottom: spacing.md },
  rowBeforeButton: { paddingRight: 0 },
});
