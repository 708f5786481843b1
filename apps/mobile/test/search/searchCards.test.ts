import type { RecordLists } from '../../src/records/types';
import { buildSearchIndex, searchCards } from '../../src/search/searchCards';
import { createCard, createChecklistItem, createRecords } from '../render/renderSupport';

function search(lists: Partial<RecordLists>, query: string) {
  return searchCards(buildSearchIndex(createRecords(lists)), query);
}

it.each([
  ['Café crème', 'CAFE CREME'],
  ['Cafe', 'café'],
  ['东站出口的咖啡车', '咖啡'],
  ['コーヒー', 'ｺｰﾋｰ'],
  ['Ёлка', 'елка'],
  ['Straße', 'strasse'],
  ['Łódź', 'lodz'],
  ['Οδός', 'ΟΔΟΣ'],
  ['قَهْوَة', 'قهوة'],
  ['It’s dry', "it's"],
  ['Price (a+b)', '(a+b'],
])('finds "%s" with "%s"', (title, query) => {
  expect(search({ cards: [createCard({ title })] }, query)).toHaveLength(1);
});

it('needs every word, in any field', () => {
  const cards = [
    createCard({ id: 'a', title: 'Tea', notes: 'green' }),
    createCard({ id: 'b', title: 'Tea' }),
  ];

  expect(search({ cards }, 'green tea').map(({ card }) => card.id)).toEqual(['a']);
});

it('ranks titles before tags, notes, checklist items and comments', () => {
  const comment = {
    id: 'c',
    revision: 1,
    deletedAt: null,
    userId: null,
    at: '2027-01-10T09:00:00Z',
  };
  const results = search(
    {
      cards: [
        createCard({ id: 'a' }),
        createCard({ id: 'b' }),
        createCard({ id: 'c', notes: 'rain' }),
        createCard({ id: 'd', tags: ['rain'] }),
        createCard({ id: 'e', title: 'Rain' }),
      ],
      comments: [{ ...comment, cardId: 'a', text: 'rain' }],
      checklistItems: [{ ...createChecklistItem('rain', false), cardId: 'b' }],
    },
    'rain'
  );

  expect(results.map(({ source }) => source)).toEqual([
    'title',
    'tag',
    'notes',
    'checklist',
    'comment',
  ]);
});

it('starts the excerpt of long notes shortly before the match', () => {
  const [result] = search({ cards: [createCard({ notes: `${'word '.repeat(50)}rain` })] }, 'rain');

  expect(result.excerpt).toBe('…word word word word word rain');
});
