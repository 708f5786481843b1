import { Settings } from 'luxon';

import { groupDecisionsByDay, listDecisions } from '../../src/decisions/decisionEntries';
import { EMPTY_TABLE, putRecords } from '../../src/records/recordTable';
import type { Decision, Suggestion } from '../../src/records/types';

function buildDecision(id: string, at: string, fields: Partial<Decision> = {}) {
  return { id, at, revision: 1, cardId: null, suggestionId: null, ...fields } as Decision;
}

const decisions = [
  buildDecision('late', '2027-01-10T16:00:00Z', { cardId: 'card' }),
  buildDecision('noon', '2027-01-10T12:00:00Z'),
  buildDecision('early', '2027-01-10T08:00:00.5Z', { suggestionId: 'suggestion' }),
];
const records = {
  decisions: putRecords<Decision>(EMPTY_TABLE, decisions),
  suggestions: putRecords(EMPTY_TABLE, [{ id: 'suggestion', anchorCardId: 'card' } as Suggestion]),
};

afterEach(() => {
  Settings.defaultZone = 'system';
});

it('lists the newest decision first', () => {
  expect(listDecisions(records).map(({ id }) => id)).toEqual(['late', 'noon', 'early']);
});

it('includes dismissed suggestions in the history of their anchor card', () => {
  expect(listDecisions(records, 'card').map(({ id }) => id)).toEqual(['late', 'early']);
});

it('starts a day at local midnight', () => {
  Settings.defaultZone = 'Asia/Tokyo';

  expect(groupDecisionsByDay(decisions)).toMatchObject([
    { isFirstOfDay: true, isLastOfDay: true },
    { isFirstOfDay: true, isLastOfDay: false },
    { isFirstOfDay: false, isLastOfDay: true },
  ]);
});
