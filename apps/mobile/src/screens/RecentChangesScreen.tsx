import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { CommonActions } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '../design/Avatar';
import { Button } from '../design/Button';
import { EmptyState } from '../design/EmptyState';
import { PanelItem } from '../design/Panel';
import { RouteSheet } from '../design/RouteSheet';
import { Row } from '../design/Row';
import { sheetScrollableStyle } from '../design/SheetScrollView';
import { screenPadding, spacing } from '../design/tokens';
import { formatCount } from '../design/unicode';
import type { ScreenProps } from '../navigation/routes';
import { useCloseRoute } from '../navigation/useCloseRoute';
import { listChangedCards } from '../recentChanges/changedCards';
import { ChangeStepper } from '../recentChanges/ChangeStepper';
import { selectBoardRecords } from '../records/selectors';
import { useAppDispatch, useAppStore } from '../state/hooks';
import { markCardSeen } from '../sync/openBoard';
import { selectRecentCardChanges } from '../sync/selectors';

const TITLE = 'Since your last visit';

export function RecentChangesScreen({ navigation, route }: ScreenProps<'RecentChanges'>) {
  const { boardId } = route.params;
  const dispatch = useAppDispatch();
  const closeRoute = useCloseRoute();
  const store = useAppStore();
  // Read once, so that the list does not shrink as its cards are marked seen.
  const [changes] = useState(() => {
    const records = selectBoardRecords(store.getState(), boardId);
    return records
      ? listChangedCards(records, selectRecentCardChanges(store.getState(), boardId))
      : [];
  });
  const [selectedIndex, setSelectedIndex] = useState(-1);
  const selectedChange = changes[selectedIndex];

  function showChange(index: number) {
    const cardId = changes[index]?.cardId;
    const { key: target, routes } = navigation.getState();
    const source = routes.filter(({ name }) => name === 'Board').at(-1)?.key;
    if (cardId) {
      navigation.dispatch({ ...CommonActions.setParams({ focusCardId: cardId }), source, target });
      dispatch(markCardSeen(boardId, cardId));
      setSelectedIndex(index);
    }
  }

  if (selectedChange) {
    return (
      <ChangeStepper
        change={selectedChange}
        index={selectedIndex}
        changeCount={changes.length}
        onSelectIndex={showChange}
        onOpenCard={() =>
          navigation.navigate('IdeaCard', { boardId, cardId: selectedChange.cardId })
        }
        onClose={closeRoute}
      />
    );
  }
  if (changes.length === 0) {
    return (
      <RouteSheet title={TITLE} onClose={closeRoute}>
        <EmptyState
          title="You’re up to date"
          message="Cards that other people change or comment on while you’re away show up here."
          isPlain
        />
      </RouteSheet>
    );
  }
  return (
    <RouteSheet
      title={TITLE}
      subtitle={`${formatCount(changes.length, 'card')} changed`}
      isScrollable={false}
      onClose={closeRoute}
      footer={<Button label="Step through them" onPress={() => showChange(0)} />}
    >
      <BottomSheetFlatList
        data={changes}
        style={sheetScrollableStyle}
        contentContainerStyle={styles.list}
        keyExtractor={change => change.cardId}
        renderItem={({ item, index }) => (
          <PanelItem isFirst={index === 0} isLast={index === changes.length - 1}>
            <Row
              title={item.title}
              subtitle={item.description}
              leading={<Avatar userId={item.userId} name={item.userName} />}
              hasChevron
              onPress={() => showChange(index)}
            />
          </PanelItem>
        )}
      />
    </RouteSheet>
  );
}

const styles = StyleSheet.create({
  list: { padding: screenPadding, paddingTop: spacing.sm },
});
