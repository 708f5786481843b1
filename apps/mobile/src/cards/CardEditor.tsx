import { useRef } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { LIMITS } from '../api/generated/limits';
import { LengthLimitNotice } from '../design/LengthLimitNotice';
import type { SheetHandle } from '../design/RouteSheet';
import { SegmentedControl } from '../design/SegmentedControl';
import { TextInput, type TextInputHandle } from '../design/TextInput';
import { fonts, minTouchTarget, spacing } from '../design/tokens';
import { CARD_KINDS, CARD_STATUS_OPTIONS } from '../records/labels';
import { getChecklistItems, getConflictingValues } from '../records/lookups';
import { buildCardUpdate } from '../records/operations/cardOperations';
import type { BoardRecords, Card } from '../records/types';
import { useApplyEdit } from '../sync/useApplyEdit';
import { useTextBuffer } from '../sync/useTextBuffer';
import { CardActions } from './CardActions';
import { ChecklistEditor } from './ChecklistEditor';
import { ConflictingValuePanel } from './ConflictingValuePanel';
import { TagEditor } from './TagEditor';

/** The share of the space above the keyboard that one input may fill before it scrolls itself. */
const MAX_INPUT_HEIGHT_RATIO = 0.5;
/** Above this length a title is set smaller, so that it leaves room for the rest. */
const LONG_TITLE_LENGTH = 60;

/** Keeps a whole input, and so its caret, visible while the keyboard is open. */
function useMaxInputHeight(): number | undefined {
  const { height } = useWindowDimensions();
  const keyboardHeight = useKeyboardState(state => (state.isVisible ? state.height : 0));
  return keyboardHeight > 0 ? (height - keyboardHeight) * MAX_INPUT_HEIGHT_RATIO : undefined;
}

interface CardEditorProps {
  records: BoardRecords;
  card: Card;
  isNew: boolean;
  closeSheet: SheetHandle['close'];
}

export function CardEditor({ records, card, isNew, closeSheet }: CardEditorProps) {
  const boardId = records.board.id;
  const applyEdit = useApplyEdit(boardId);
  const maxHeight = useMaxInputHeight();
  const newItemRef = useRef<TextInputHandle>(null);
  const checklistItems = getChecklistItems(records, card.id);

  const titleProps = useTextBuffer({
    boardId,
    value: card.title,
    maxLength: LIMITS.maxCardTitleLength,
    buildOperation: title => buildCardUpdate(card.id, { title }),
  });
  const notesProps = useTextBuffer({
    boardId,
    value: card.notes,
    maxLength: LIMITS.maxCardNotesLength,
    buildOperation: notes => buildCardUpdate(card.id, { notes }),
  });

  const hasContent =
    `${titleProps.value}${notesProps.value}`.trim() !== '' ||
    checklistItems.length > 0 ||
    card.kind === 'photo' ||
    card.kind === 'shape';
  const isBlank = isNew && !hasContent;

  /** Most new cards are a title alone, so the keyboard's Done key finishes them. */
  function submitTitle() {
    if (card.kind === 'checklist') return newItemRef.current?.focus();
    Keyboard.dismiss();
    if (isNew && hasContent) closeSheet();
  }

  return (
    <>
      <TextInput
        label="Title"
        placeholder={CARD_KINDS[card.kind].titlePlaceholder}
        variant={titleProps.value.length > LONG_TITLE_LENGTH ? 'title' : 'heading'}
        multiline
        blurOnSubmit
        autoFocus={isNew && card.title === ''}
        enterKeyHint={card.kind === 'checklist' ? 'next' : 'done'}
        style={[styles.title, card.kind === 'sticky' && styles.question, { maxHeight }]}
        onSubmitEditing={submitTitle}
        {...titleProps}
      />
      {titleProps.value !== card.title && (
        <LengthLimitNotice text={titleProps.value} maxLength={LIMITS.maxCardTitleLength} />
      )}
      <TextInput
        label="Notes"
        placeholder="Add notes"
        color="textMuted"
        multiline
        style={[styles.notes, { maxHeight }]}
        {...notesProps}
      />
      {notesProps.value !== card.notes && (
        <LengthLimitNotice text={notesProps.value} maxLength={LIMITS.maxCardNotesLength} />
      )}
      {getConflictingValues(records, card.id).map(conflictingValue => (
        <ConflictingValuePanel
          key={conflictingValue.id}
          records={records}
          conflictingValue={conflictingValue}
          currentNotes={notesProps.value}
        />
      ))}
      {(card.kind === 'checklist' || checklistItems.length > 0) && (
        <ChecklistEditor
          boardId={boardId}
          cardId={card.id}
          items={checklistItems}
          newItemRef={newItemRef}
        />
      )}
      <SegmentedControl
        label="Status"
        options={CARD_STATUS_OPTIONS}
        value={card.status}
        onChange={status => applyEdit([buildCardUpdate(card.id, { status })])}
      />
      <TagEditor boardId={boardId} card={card} />
      <CardActions boardId={boardId} card={card} isBlank={isBlank} closeSheet={closeSheet} />
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margins take back the spacing that the 44 pt targets add.
  title: { minHeight: minTouchTarget, paddingVertical: 6, marginBottom: -spacing.sm },
  notes: { minHeight: minTouchTarget, paddingVertical: 6, marginVertical: -spacing.xs },
  question: { fontFamily: fonts.assistant },
});
