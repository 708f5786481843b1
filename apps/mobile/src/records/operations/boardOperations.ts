import type { Board, OperationDraft } from '../types';

export function buildBoardUpdate(
  boardId: string,
  fields: Partial<Pick<Board, 'title' | 'gravityOn'>>
): OperationDraft {
  return { type: 'board:update', recordId: boardId, fields };
}
