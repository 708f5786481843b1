import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectBoard } from '../../records/selectors';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { getRotatedArrowFields, isArrow } from '../render/arrowShape';
import { resetEditorState } from '../tools/editorSlice';
import {
  deleteSelection,
  duplicateSelection,
  selectSelectedRecords,
  updateSelectedCards,
} from '../tools/selectionEdits';
import { CategoryMenu } from './CategoryMenu';
import { LabeledButton } from './LabeledButton';
import { ScrollingPanel } from './ScrollingPanel';

interface SelectionBarProps {
  boardId: string;
}

export function SelectionBar({ boardId }: SelectionBarProps) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [isCategoryMenuOpen, setIsCategoryMenuOpen] = useState(false);
  const cards = useAppSelector(state => selectSelectedRecords(state, boardId).cards, shallowEqual);
  const isGravityOn = useAppSelector(state => selectBoard(state, boardId)?.gravityOn);
  const onlyCard = cards.length === 1 ? cards[0] : undefined;
  // "Turn" takes the position of "Category", because a sixth button does not fit at 320 pt.
  const arrow = onlyCard && isArrow(onlyCard) ? onlyCard : undefined;

  function openCard(cardId: string) {
    dispatch(resetEditorState(boardId));
    navigation.navigate('IdeaCard', { boardId, cardId });
  }

  return (
    <>
      <ScrollingPanel label="Selection">
        {onlyCard && (
          <LabeledButton
            icon="pencil-outline"
            label={onlyCard.kind === 'shape' ? 'Label' : 'Edit'}
            onPress={() => openCard(onlyCard.id)}
          />
        )}
        {arrow && (
          <LabeledButton
            icon="rotate-right"
            label="Turn"
            onPress={() => dispatch(updateSelectedCards(boardId, getRotatedArrowFields(arrow)))}
          />
        )}
        <LabeledButton
          icon="content-copy"
          label="Duplicate"
          onPress={() => dispatch(duplicateSelection(boardId))}
        />
        {cards.length > 0 && !arrow && (
          <LabeledButton
            icon="tag-outline"
            label="Category"
            onPress={() => setIsCategoryMenuOpen(true)}
          />
        )}
        {isGravityOn && cards.some(card => card.isPinned) && (
          <LabeledButton
            icon="pin-off-outline"
            label="Unpin"
            onPress={() => dispatch(updateSelectedCards(boardId, { isPinned: false }))}
          />
        )}
        <LabeledButton
          icon="trash-can-outline"
          label="Delete"
          color="danger"
          onPress={() => dispatch(deleteSelection(boardId))}
        />
        <LabeledButton
          icon="check"
          label="Done"
          color="accent"
          onPress={() => dispatch(resetEditorState(boardId))}
        />
      </ScrollingPanel>
      <CategoryMenu
        boardId={boardId}
        cards={cards}
        isOpen={isCategoryMenuOpen}
        onSelect={categoryId => dispatch(updateSelectedCards(boardId, { categoryId }))}
        onClose={() => setIsCategoryMenuOpen(false)}
      />
    </>
  );
}
