import fc from 'fast-check';

import { diffTables, EMPTY_TABLE, listRecords, updateTable } from '../../src/records/recordTable';

type Item = { id: string; value: number };

const updatesArbitrary = fc.array(
  fc
    .tuple(fc.nat(600).map(String), fc.option(fc.nat(), { nil: undefined }))
    .map(([id, value]) => [id, value === undefined ? undefined : { id, value }] as const),
  { maxLength: 400, size: 'max' }
);

function applyToMap(map: Map<string, Item>, updates: (readonly [string, Item | undefined])[]) {
  updates.forEach(([id, item]) => (item ? map.set(id, item) : map.delete(id)));
  return map;
}

it('behaves as a map, and its diff leads from one version to the next', () => {
  const property = fc.property(
    updatesArbitrary,
    updatesArbitrary,
    (firstUpdates, secondUpdates) => {
      const firstTable = updateTable<Item>(EMPTY_TABLE, firstUpdates);
      const secondTable = updateTable(firstTable, secondUpdates);
      const expected = applyToMap(new Map(), [...firstUpdates, ...secondUpdates]);
      const diff = diffTables(firstTable, secondTable).map(({ id, next }) => [id, next] as const);

      expect(new Map(listRecords(secondTable).map(item => [item.id, item]))).toEqual(expected);
      expect(secondTable.size).toBe(expected.size);
      expect(applyToMap(applyToMap(new Map(), firstUpdates), diff)).toEqual(expected);
    }
  );
  fc.assert(property, { seed: 1, numRuns: 25 });
});

it('copies one bucket for one update', () => {
  const items = Array.from({ length: 10_000 }, (_, value) => ({ id: `id-${value}`, value }));
  const table = updateTable<Item>(
    EMPTY_TABLE,
    items.map(item => [item.id, item])
  );

  const { buckets } = updateTable(table, [['id-7', { id: 'id-7', value: -1 }]]);

  expect(buckets.filter((bucket, index) => bucket !== table.buckets[index])).toHaveLength(1);
});
