import { useDeferredValue, useMemo } from 'react';
import { StyleSheet, type ListRenderItemInfo } from 'react-native';

import {
  clearCardFilter,
  EMPTY_FILTER,
  isFilterActive,
  matchesFilter,
  type CardFilter,
} from '../canvas/filterSlice';
import { Button } from '../design/Button';
import { EmptyState } from '../design/EmptyState';
import { PanelItem } from '../design/Panel';
import { ScreenList } from '../design/ScreenList';
import { LiveText } from '../design/LiveText';
import { spacing } from '../design/tokens';
import { formatCount } from '../design/unicode';
import type { BoardRecords } from '../records/types';
import { useAppDispatch } from '../state/hooks';
import { buildSearchIndex, searchCards, type SearchResult } from './searchCards';
import { SearchResultRow } from './SearchResultRow';
import { getSearchTerms } from './searchText';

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
  const dispatch = useAppDispatch();
  const hasFilter = isFilterActive(filter);
  const deferredQuery = useDeferredValue(query);
  const terms = getSearchTerms(deferredQuery);
  const searchIndex = useMemo(() => buildSearchIndex(records), [records]);
  const results = useMemo(
    () => searchCards(searchIndex, deferredQuery).filter(({ card }) => matchesFilter(card, filter)),
    [searchIndex, deferredQuery, filter]
  );

  function renderResult({ item, index }: ListRenderItemInfo<SearchResult>) {
    return (
      <PanelItem isFirst={index === 0} isLast={index === results.length - 1}>
        <SearchResultRow result={item} terms={terms} onPress={() => onSelectCard(item.card.id)} />
      </PanelItem>
    );
  }

  return (
    <ScreenList
      data={results}
      keyExtractor={result => result.card.id}
      renderItem={renderResult}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        results.length > 0 ? (
          <LiveText variant="small" color="textMuted" style={styles.count}>
            {`${formatCount(results.length, 'card')}${hasFilter ? ' · a filter is on' : ''}`}
          </LiveText>
        ) : null
      }
      ListEmptyComponent={
        <EmptyState
          expression="thinking"
          title="Nothing matches"
          message={
            hasFilter
              ? 'A filter is on. Clear it, or try other words.'
              : 'Try fewer words, or other ones.'
          }
        >
          {hasFilter && (
            <Button
              label="Search all cards"
              variant="secondary"
              onPress={() => dispatch(clearCardFilter(records.board.id))}
            />
          )}
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({
  count: { paddingVertical: spacing.sm },
});
