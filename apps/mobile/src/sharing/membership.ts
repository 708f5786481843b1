import { sharingApi } from '../api/sharingApi';
import type { AppThunk } from '../state/store';
import { refreshBoardList } from '../sync/boardCommands';
import { flushBoard } from '../sync/openBoard';

/** Finds the token in a pasted link, or in a message that holds one. */
export function findJoinToken(text: string): string | null {
  return /\/join\/([\w-]+)/.exec(text)?.[1] ?? null;
}

/** Resolves to the board's id. */
export function joinBoard(token: string): AppThunk<Promise<string>> {
  return async dispatch => {
    const { boardId } = await dispatch(sharingApi.endpoints.joinBoard.initiate(token)).unwrap();
    await dispatch(refreshBoardList());
    return boardId;
  };
}

/** Sends the user's waiting changes first, since they would be refused afterwards. */
export function leaveBoard(boardId: string): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(flushBoard(boardId));
    await dispatch(sharingApi.endpoints.leaveBoard.initiate(boardId)).unwrap();
  };
}
