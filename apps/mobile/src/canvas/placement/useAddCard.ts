import { useCallback } from 'react';

import { useAppDispatch } from '../../state/hooks';
import { addCard, type AddCardOptions } from './addCard';

/** Works on any screen, whether or not the board's canvas is mounted. */
export function useAddCard(boardId: string): (options: AddCardOptions) => string | null {
  const dispatch = useAppDispatch();
  return useCallback(options => dispatch(addCard(boardId, options)), [dispatch, boardId]);
}
