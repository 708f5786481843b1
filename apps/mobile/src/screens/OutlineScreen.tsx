import { useState } from 'react';

import { UnavailableBoardState } from '../boards/UnavailableBoardState';
import { Button } from '../design/Button';
import { EmptyState } from '../design/EmptyState';
import { IconButton } from '../design/IconButton';
import { Screen } from '../design/Screen';
import type { ScreenProps } from '../navigation/routes';
import { OutlineList } from '../outline/OutlineList';
import { useOutlineActions } from '../outline/useOutlineActions';
import { selectBoardRecords, selectCanEdit } from '../records/selectors';
import { SearchField } from '../search/SearchField';
import { SearchResults } from '../search/SearchResults';
import { useAppSelector } from '../state/hooks';

export function OutlineScreen({ route }: ScreenProps<'Outline'>) {
  const { boardId } = route.params;
  const records = useAppSelector(state => selectBoardRecords(state, boardId));
  const canEdit = useAppSelector(state => selectCanEdit(state, boardId));
  const actions = useOutlineActions(boardId);
  const [query, setQuery] = useState('');

  if (!records) {
    return (
      <Screen title="Outline">
        <UnavailableBoardState />
      </Screen>
    );
  }

  if (records.cards.size === 0) {
    return (
      <Screen title="Outline">
        <EmptyState title="No cards yet" message="An outline of nothing. Hard to argue with.">
          {canEdit && <Button label="Add idea" icon="plus" onPress={() => actions.addIdea()} />}
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      title="Outline"
      isScrollable={false}
      actions={
        canEdit && (
          <IconButton
            icon="plus"
            label="Add idea"
            color="accent"
            onPress={() => actions.addIdea()}
          />
        )
      }
    >
      <SearchField query={query} onChangeQuery={setQuery} />
      {query.trim() ? (
        <SearchResults records={records} query={query} onSelectCard={actions.openCard} />
      ) : (
        <OutlineList records={records} canEdit={canEdit} actions={actions} />
      )}
    </Screen>
  );
}
