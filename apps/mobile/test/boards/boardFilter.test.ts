import { type BoardScope, filterBoards } from '../../src/boards/boardFilter';

const owner = { id: 'owner', displayName: 'Owner', role: 'owner' } as const;
const editor = { id: 'editor', displayName: 'Editor', role: 'editor' } as const;

const boards: Parameters<typeof filterBoards>[0] = [
  { title: 'Café on wheels', role: 'owner', members: [owner] },
  { title: '小説の第二幕', role: 'owner', members: [owner, editor] },
  { title: 'Garden studio', role: 'editor', members: [owner, editor] },
];

it.each<[BoardScope, string, string[]]>([
  ['mine', '', ['Café on wheels', '小説の第二幕']],
  ['shared', '', ['小説の第二幕', 'Garden studio']],
  ['all', ' WHEELS cafe ', ['Café on wheels']],
  ['all', '第二', ['小説の第二幕']],
  ['mine', 'garden', []],
])('filters scope "%s" with query "%s"', (scope, query, expectedTitles) => {
  expect(filterBoards(boards, scope, query).map(board => board.title)).toEqual(expectedTitles);
});
