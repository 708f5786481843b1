import { hasContentChange } from '../../src/canvas/scene/recordChanges';
import type { Card } from '../../src/records/types';
import { createCard, createRecords } from '../render/renderSupport';

function createBoard(fields: Partial<Card>) {
  return createRecords({ cards: [createCard({ tags: ['rain'], ...fields })] });
}

it('sees no change in an acknowledgement that confirms the pending values', () => {
  const confirmedBoard = createBoard({ revision: 9, updatedAt: '2027-02-01T00:00:00Z' });

  expect(hasContentChange(createBoard({}), confirmedBoard)).toBe(false);
});

it.each<Partial<Card>>([{ title: 'Refused' }, { tags: ['sun'] }, { x: 1 }, { id: 'other' }])(
  'sees a change of %j',
  fields => {
    expect(hasContentChange(createBoard({}), createBoard(fields))).toBe(true);
  }
);
