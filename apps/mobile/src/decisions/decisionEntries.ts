import { DateTime } from 'luxon';

import { getRecord, listRecords } from '../records/recordTable';
import type { BoardRecords, Decision } from '../records/types';

export type DecisionFilter = Decision['action'] | 'all';

export interface DecisionEntry {
  decision: Decision;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

type DecisionRecords = Pick<BoardRecords, 'decisions' | 'suggestions'>;

/** A card's history includes the decisions on suggestions that were made about it. */
function isAboutCard(records: DecisionRecords, decision: Decision, cardId: string): boolean {
  const suggestion = decision.suggestionId
    ? getRecord(records.suggestions, decision.suggestionId)
    : undefined;
  return decision.cardId === cardId || suggestion?.anchorCardId === cardId;
}

/** Newest first. With `cardId`, only that card's history. */
export function listDecisions(records: DecisionRecords, cardId?: string): Decision[] {
  return listRecords(records.decisions)
    .filter(decision => cardId === undefined || isAboutCard(records, decision, cardId))
    .map(decision => ({ decision, time: Date.parse(decision.at) }))
    .sort(
      (first, second) =>
        second.time - first.time || second.decision.revision - first.decision.revision
    )
    .map(({ decision }) => decision);
}

/** Marks where each local calendar day starts and ends in sorted `decisions`. */
export function groupDecisionsByDay(decisions: readonly Decision[]): DecisionEntry[] {
  const days = decisions.map(decision => DateTime.fromISO(decision.at).toISODate());
  return decisions.map((decision, index) => ({
    decision,
    isFirstOfDay: days[index] !== days[index - 1],
    isLastOfDay: days[index] !== days[index + 1],
  }));
}
