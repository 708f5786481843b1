import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../design/Banner';
import { EmptyState } from '../design/EmptyState';
import { FilterChips } from '../design/FilterChips';
import { ScreenList } from '../design/ScreenList';
import { spacing } from '../design/tokens';
import { getAuthorName } from '../records/labels';
import { getRecord } from '../records/recordTable';
import { selectUserId } from '../records/selectors';
import type { BoardRecords } from '../records/types';
import { useAppSelector } from '../state/hooks';
import { useIsOnline } from '../sync/hooks';
import { type DecisionFilter, groupDecisionsByDay, listDecisions } from './decisionEntries';
import { DecisionRow } from './DecisionRow';

const PAGE_SIZE = 50;

const FILTER_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'accepted', label: 'Accepted' },
  { value: 'explored', label: 'Explored' },
  { value: 'dropped', label: 'Dropped' },
] as const;

const EMPTY_MESSAGES: Record<DecisionFilter, string> = {
  all: 'Accept a suggestion, explore a card or drop one. I’ll keep the minutes.',
  accepted: 'Suggestions that you accept end up here.',
  explored: 'Cards that you mark as exploring end up here.',
  dropped: 'Dropped cards and dismissed suggestions end up here.',
};

interface DecisionLogProps {
  records: BoardRecords;
  /** Limits the log to this card's history. */
  cardId?: string;
  onSelectCard: (cardId: string) => void;
}

export function DecisionLog({ records, cardId, onSelectCard }: DecisionLogProps) {
  const userId = useAppSelector(selectUserId);
  const isOnline = useIsOnline();
  const [filter, setFilter] = useState<DecisionFilter>('all');
  const [pageCount, setPageCount] = useState(1);
  const { decisions, suggestions } = records;

  const matchingDecisions = useMemo(
    () =>
      listDecisions({ decisions, suggestions }, cardId).filter(
        decision => filter === 'all' || decision.action === filter
      ),
    [decisions, suggestions, cardId, filter]
  );
  const entries = useMemo(
    () => groupDecisionsByDay(matchingDecisions.slice(0, pageCount * PAGE_SIZE)),
    [matchingDecisions, pageCount]
  );

  return (
    <ScreenList
      data={entries}
      keyExtractor={entry => entry.decision.id}
      onEndReached={() => setPageCount(Math.floor(entries.length / PAGE_SIZE) + 1)}
      ListHeaderComponent={
        <View style={styles.header}>
          <FilterChips
            label="Show decisions"
            options={FILTER_OPTIONS}
            value={filter}
            onChange={nextFilter => {
              setFilter(nextFilter);
              setPageCount(1);
            }}
          />
          {!isOnline && (
            <Banner
              icon="cloud-off-outline"
              message="You’re offline. New decisions are logged when you reconnect."
            />
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          expression="thinking"
          title={filter === 'all' ? 'Nothing decided yet' : `Nothing ${filter} yet`}
          message={EMPTY_MESSAGES[filter]}
        />
      }
      renderItem={({ item }) => (
        <DecisionRow
          {...item}
          authorName={getAuthorName(records, item.decision.byUserId, userId)}
          onSelectCard={
            item.decision.cardId && getRecord(records.cards, item.decision.cardId)
              ? onSelectCard
              : undefined
          }
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
});
