import { getConnectionColor, listClusterMemberIds } from '../../src/canvas/render/clusterMembers';
import { createCard, createConnection, createRecords, LOCATION } from './renderSupport';

const records = createRecords({
  categories: [LOCATION],
  cards: [
    createCard({ id: 'root', kind: 'cluster' }),
    createCard({ id: 'where', kind: 'cluster', categoryId: LOCATION.id }),
    createCard({ id: 'money', kind: 'cluster' }),
    ...['market', 'pitch', 'park', 'price'].map(id => createCard({ id })),
  ],
  connections: [
    createConnection('root', 'where'),
    createConnection('where', 'market'),
    createConnection('market', 'pitch'),
    createConnection('park', 'where'),
    createConnection('money', 'price'),
    createConnection('market', 'price'),
  ],
});

it('lists the cards of a cluster without those of connected clusters', () => {
  expect(listClusterMemberIds(records, 'where').sort()).toEqual(['market', 'park', 'pitch']);
});

it.each([
  ['root', 'where', '#3E8FB8'],
  ['market', 'pitch', '#3E8FB8'],
  ['money', 'price', null],
])('colours the connection from %s to %s %s', (fromId, toId, expectedColor) => {
  expect(getConnectionColor(records, createConnection(fromId, toId))).toBe(expectedColor);
});
