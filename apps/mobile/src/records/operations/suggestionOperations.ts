import type { Card, OperationDraft, Point, Suggestion } from '../types';

/** The top-left corner of a suggestion, which follows its anchor. */
export function getSuggestionPosition(suggestion: Suggestion, anchor: Card): Point {
  return { x: anchor.x + suggestion.offsetX, y: anchor.y + suggestion.offsetY };
}

/** The resulting card has the suggestion's id. */
export function buildSuggestionAccept(suggestion: Suggestion, anchor: Card): OperationDraft {
  return {
    type: 'suggestion:accept',
    recordId: suggestion.id,
    fields: { ...getSuggestionPosition(suggestion, anchor) },
  };
}

export function buildSuggestionDismiss(suggestionId: string): OperationDraft {
  return { type: 'suggestion:dismiss', recordId: suggestionId, fields: {} };
}
