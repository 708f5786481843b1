import { useCallback } from 'react';

import type { OperationDraft } from '../records/types';
import { useAppDispatch } from '../state/hooks';
import { applyEdit } from './edits';

/** `applyEdit` bound to the store and one board. */
export function useApplyEdit(boardId: string): (drafts: readonly OperationDraft[]) => boolean {
  const dispatch = useAppDispatch();
  return useCallback(drafts => dispatch(applyEdit(boardId, drafts)), [dispatch, boardId]);
}
