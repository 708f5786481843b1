import { useState } from 'react';

import { UnavailableBoardState } from '../boards/UnavailableBoardState';
import {
  clearCardFilter,
  isFilterActive,
  matchesFilter,
  selectCardFilter,
  setCardFilter,
} from '../canvas/filterSlice';
import { Button } from '../design/Button';
import { IconButton } from '../design/IconButton';
import { Screen } from '../design/Screen';
import { formatCount } from '../design/unicode';
import type { ScreenProps } from '../navigation/routes';
import { compareByPosition } from '../records/lookups';
import { listRecords } from '../records/recordTable';
import { selectBoardRecords } from '../records/selectors';
import { FilterOptions } from '../search/FilterOptions';
import { SearchField } from '../search/SearchField';
import { SearchResults } from '../search/SearchResults';
import { useAppDispatch, useAppSelector } from '../state/hooks';

export function SearchScreen({ route, navigation }: ScreenProps<'Search'>) {
  const { boardId } = route.params;
  const dispatch = useAppDispatch();
  const records = useAppSelector(state => selectBoardRecords(state, boardId));
  const filter = useAppSelector(state => selectCardFilter(state, boardId));
  const [query, setQuery] = useState('');

  if (!records) {
    return (
      <Screen title="Search">
        <UnavailableBoardState />
      </Screen>
    );
  }

  const hasQuery = query.trim() !== '';
  const hasFilter = isFilterActive(filter);
  const matches = hasFilter
    ? listRecords(records.cards).filter(card => matchesFilter(card, filter))
    : [];
  const matchIds = matches.sort(compareByPosition).map(card => card.id);
  const showCard = (focusCardId: string) => navigation.popTo('Board', { boardId, focusCardId });
  return (
    <Screen
      title="Search"
      isScrollable={false}
      actions={
        hasFilter && (
          <IconButton
            icon="filter-off-outline"
            label="Clear filter"
            color="accent"
            onPress={() => dispatch(clearCardFilter(boardId))}
          />
        )
      }
      footer={
        hasFilter &&
        !hasQuery && (
          <Button
            label={
              matches.length > 0 ? `Show ${formatCount(matches.length, 'card')}` : 'No cards match'
            }
            disabled={matches.length === 0}
            onPress={() => navigation.popTo('Board', { boardId, revealCardIds: matchIds })}
          />
        )
      }
    >
      <SearchField query={query} autoFocus={!hasFilter} onChangeQuery={setQuery} />
      {hasQuery ? (
        <SearchResults records={records} query={query} filter={filter} onSelectCard={showCard} />
      ) : (
        <FilterOptions
          records={records}
          filter={filter}
          onChange={nextFilter => dispatch(setCardFilter({ boardId, filter: nextFilter }))}
        />
      )}
    </Screen>
  );
}
