import { getSearchTerms, normalizeSearchText } from '../search/searchText';
import type { BoardSummary } from '../sync/syncSlice';

export type BoardScope = 'all' | 'mine' | 'shared';

type FilterableBoard = Pick<BoardSummary, 'title' | 'role' | 'members'>;

/** "Shared" holds every board with another member on it, whoever owns it. */
function isInScope(board: FilterableBoard, scope: BoardScope): boolean {
  return scope === 'all' || (scope === 'mine' ? board.role === 'owner' : board.members.length > 1);
}

/** Keeps the boards in `scope` whose title contains every word of `query`. */
export function filterBoards<Board extends FilterableBoard>(
  boards: readonly Board[],
  scope: BoardScope,
  query: string
): Board[] {
  const terms = getSearchTerms(query);
  return boards.filter(
    board =>
      isInScope(board, scope) &&
      terms.every(term => normalizeSearchText(board.title).includes(term))
  );
}
