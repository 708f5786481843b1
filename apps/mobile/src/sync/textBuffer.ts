import type { Fields, Operation, OperationDraft } from '../records/types';
import type { AppThunk } from '../state/store';
import { flushTextBuffer } from './editQueue';
import { persistOutbox, publishUnsentCount } from './persistence';
import { getTimestamp } from './syncSession';

function isSameField(operation: Operation, draft: OperationDraft): boolean {
  return (
    operation.type === draft.type &&
    operation.recordId === draft.recordId &&
    Object.keys(draft.fields).every(name => name in operation.fields)
  );
}

/**
 * Stores one keystroke. `displayedFields` is what the user saw before it: the first such value
 * becomes `previousFields`, which lets the server detect a concurrent edit and keep both texts.
 */
export function updateTextBuffer(
  boardId: string,
  draft: OperationDraft,
  displayedFields: Fields
): AppThunk {
  return (_dispatch, _getState, { sync: { session } }) => {
    if (!session) {
      return;
    }
    const { outbox } = session;
    const bufferedOperation = outbox.getTextBuffer()?.operation;
    if (bufferedOperation && !isSameField(bufferedOperation, draft)) {
      flushTextBuffer(session);
    }
    const previousOperation = outbox.getTextBuffer()?.operation;
    const previousFields = previousOperation?.previousFields ?? displayedFields;
    const isChanged = Object.entries(draft.fields).some(
      ([name, text]) => text !== previousFields[name]
    );
    const operation = {
      ...draft,
      // One id for all keystrokes lets a restart see that a stored buffer has become an entry.
      id: previousOperation?.id ?? session.generateId(),
      editedAt: getTimestamp(session),
      previousFields,
      isUndo: false,
    };
    outbox.setTextBuffer(isChanged ? { boardId, operation } : null);
    publishUnsentCount(session, boardId);
    void persistOutbox(session);
  };
}

export function commitTextBuffer(): AppThunk {
  return (_dispatch, _getState, { sync: { session } }) => {
    if (session) {
      flushTextBuffer(session);
    }
  };
}
