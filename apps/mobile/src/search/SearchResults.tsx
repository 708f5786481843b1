import { useDeferredValue, useMemo } from 'react';
import { FlatList, StyleSheet, type ListRenderItemInfo } from 'react-native';

import { EMPTY_FILTER, matchesFilter, type CardFilter } from '../canvas/filterSlice';
import { EmptyState } from '../design/EmptyState';
import { PanelItem } from '../design/Panel';
import { Row } from '../design/Row';
import { screenContentStyle } from '../design/Screen';
import { LiveText } from '../design/LiveText';
import { spacing } from '../design/tokens';
import { ellipsizeText, formatCount } from '../design/unicode';
import { CARD_KINDS, getCardTitle } from '../records/labels';
import type { BoardRecords } from '../records/types';
import { buildSearchIndex, searchCards, type MatchSource, type SearchResult } from './searchCards';

const MAX_EXCERPT_LENGTH = 100;

const SOURCE_PREFIXES: Record<Exclude<MatchSource, 'title'>, string> = {
  tag: '',
  notes: '',
  checklist: 'Checklist: ',
  comment: 'Comment: ',
};

interface SearchResultsProps {
  records: BoardRecords;
  query: string;
  filter?: CardFilter;
  onSelectCard: (cardId: string) => void;
}

export function SearchResults({
  records,
  query,
  filter = EMPTY_FILTER,
  onSelectCard,
}: SearchResultsProps) {
  const deferredQuery = useDeferredValue(query);
  const searchIndex = useMemo(() => buildSearchIndex(records), [records]);
  const results = useMemo(
    () => searchCards(searchIndex, deferredQuery).filter(({ card }) => matchesFilter(card, filter)),
    [searchIndex, deferredQuery, filter]
  );

  function renderResult({
    item: { card, source, excerpt },
    index,
  }: ListRenderItemInfo<SearchResult>) {
    return (
      <PanelItem isFirst={index === 0} isLast={index === results.length - 1}>
        <Row
          icon={CARD_KINDS[card.kind].icon}
          title={getCardTitle(card)}
          subtitle={
            source === 'title'
              ? undefined
              : SOURCE_PREFIXES[source] + ellipsizeText(excerpt, MAX_EXCERPT_LENGTH)
          }
          hasChevron
          onPress={() => onSelectCard(card.id)}
        />
      </PanelItem>
    );
  }

  return (
    <FlatList
      data={results}
      keyExtractor={result => result.card.id}
      renderItem={renderResult}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={screenContentStyle}
      ListHeaderComponent={
        results.length > 0 ? (
          <LiveText variant="small" color="textMuted" style={styles.count}>
            {formatCount(results.length, 'card')}
          </LiveText>
        ) : null
      }
      ListEmptyComponent={
        <EmptyState
          expression="thinking"
          title="Nothing matches"
          message="Try fewer words, or other ones."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  count: { paddingVertical: spacing.sm },
});
