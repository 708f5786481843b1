import { LIMITS } from '../../api/generated/limits';
import { Button } from '../../design/Button';
import { Sheet } from '../../design/Sheet';
import { TextField } from '../../design/TextField';
import { useSheet } from '../../design/useSheet';
import {
  buildConnectionDelete,
  buildConnectionLabel,
} from '../../records/operations/connectionOperations';
import { EMPTY_TABLE, getRecord } from '../../records/recordTable';
import { selectBoardRecords, selectCard } from '../../records/selectors';
import type { Connection } from '../../records/types';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { applyEdit } from '../../sync/edits';
import { useTextBuffer } from '../../sync/useTextBuffer';
import { resetEditorState, selectEditorState } from '../tools/editorSlice';

interface ConnectionSheetProps {
  boardId: string;
}

function ConnectionForm({
  boardId,
  connection,
}: ConnectionSheetProps & { connection: Connection }) {
  const dispatch = useAppDispatch();
  const { sheetRef, closeSheet } = useSheet();
  const subtitle = useAppSelector(state =>
    [connection.fromCardId, connection.toCardId]
      .map(cardId => selectCard(state, boardId, cardId)?.title || 'Untitled')
      .join(' → ')
  );
  const labelProps = useTextBuffer({
    boardId,
    value: connection.label ?? '',
    maxLength: LIMITS.maxConnectionLabelLength,
    buildOperation: text => buildConnectionLabel(connection.id, text || null),
  });

  function clearSelection() {
    dispatch(resetEditorState(boardId));
  }

  function deleteConnection() {
    dispatch(applyEdit(boardId, [buildConnectionDelete(connection.id)]));
    clearSelection();
  }

  return (
    <Sheet
      ref={sheetRef}
      isOpen
      title="Connection"
      subtitle={subtitle}
      footer={
        <>
          <Button label="Done" onPress={() => closeSheet()} />
          <Button
            label="Delete connection"
            variant="secondary"
            icon="trash-can-outline"
            onPress={() => closeSheet(deleteConnection)}
          />
        </>
      }
      onClose={clearSelection}
    >
      <TextField
        label="Label"
        placeholder="Label, such as “depends on”"
        isRecessed
        enterKeyHint="done"
        maxLength={LIMITS.maxConnectionLabelLength}
        onSubmitEditing={() => closeSheet()}
        {...labelProps}
      />
    </Sheet>
  );
}

/** Labels or deletes the connection that the user tapped. */
export function ConnectionSheet({ boardId }: ConnectionSheetProps) {
  const connection = useAppSelector(state => {
    const { selectedConnectionId } = selectEditorState(state, boardId);
    const connections = selectBoardRecords(state, boardId)?.connections ?? EMPTY_TABLE;
    return selectedConnectionId ? getRecord(connections, selectedConnectionId) : undefined;
  });
  return connection ? <ConnectionForm boardId={boardId} connection={connection} /> : null;
}
