import { getReactionId } from '../recordIds';
import type { OperationDraft } from '../types';

export function buildCommentAdd(commentId: string, cardId: string, text: string): OperationDraft {
  return { type: 'comment:add', recordId: commentId, fields: { cardId, text } };
}

export function buildCommentDelete(commentId: string): OperationDraft {
  return { type: 'comment:delete', recordId: commentId, fields: {} };
}

export function buildReactionSet(
  cardId: string,
  userId: string,
  emoji: string,
  isActive: boolean
): OperationDraft {
  return {
    type: 'reaction:set',
    recordId: getReactionId(cardId, userId, emoji),
    fields: { cardId, emoji, isActive },
  };
}

export function buildCommentRestore(commentId: string): OperationDraft {
  return { type: 'comment:restore', recordId: commentId, fields: {} };
}
