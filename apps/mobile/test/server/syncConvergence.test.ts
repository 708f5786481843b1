import { setTimeout as delay } from 'node:timers/promises';
import fc from 'fast-check';

import { buildCard, TestAccount } from '../../../../scripts/testAccount';
import { OPERATION_TYPES } from '../../src/records/operationTypes';
import { isCreation } from '../../src/records/patches';
import type { ChangeSet, Operation } from '../../src/records/types';
import { redoEdit, undoEdit } from '../../src/sync/edits';
import type { SyncTransport } from '../../src/sync/syncTransport';
import { getClientContent, getServerContent } from '../sync/boardContent';
import { buildRandomEdit, randomEditArbitrary } from '../sync/randomEdits';
import {
  addEditor,
  expectConvergence,
  interceptOperations,
  openOnDevice,
  stopClients,
} from '../sync/serverFixtures';
import type { SyncClient } from '../sync/syncClient';

const SEED = Number(process.env.TEST_SEED ?? 20270110);
const DAY_MS = 24 * 60 * 60 * 1000;
const CLOCK_OFFSETS_MS = [0, DAY_MS, -DAY_MS];

const DEVICE_EVENTS = [
  'undo',
  'redo',
  'disconnect',
  'reconnect',
  'restart',
  'loseAcknowledgement',
  'duplicateSend',
  'loseBroadcast',
] as const;

type DeviceEvent = (typeof DEVICE_EVENTS)[number];

interface Device {
  client: SyncClient;
  /** Each fault strikes once, at its next opportunity. */
  faults: Set<DeviceEvent>;
}

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  action: fc.oneof(
    { arbitrary: randomEditArbitrary, weight: 3 },
    { arbitrary: fc.constantFrom(...DEVICE_EVENTS), weight: 2 }
  ),
  delayMs: fc.nat(15),
});

function injectFaults(
  transport: SyncTransport,
  faults: Set<DeviceEvent>,
  acknowledged: Map<string, Operation>
): SyncTransport {
  const lossyTransport: SyncTransport = {
    ...transport,
    createSocket: listener =>
      transport.createSocket({
        ...listener,
        onEvent(name, payload) {
          if (name === 'cursor' || !faults.delete('loseBroadcast')) {
            listener.onEvent(name, payload);
          }
        },
      }),
  };
  return interceptOperations(lossyTransport, async (operations, send) => {
    const [response] = await Promise.all([send(), faults.delete('duplicateSend') && send()]);
    if (faults.delete('loseAcknowledgement')) {
      throw new Error('the acknowledgement was lost');
    }
    operations.forEach(operation => acknowledged.set(operation.id, operation));
    return response;
  });
}

async function applyDeviceEvent({ client, faults }: Device, boardId: string, event: DeviceEvent) {
  switch (event) {
    case 'undo':
      return client.store.dispatch(undoEdit(boardId));
    case 'redo':
      return client.store.dispatch(redoEdit(boardId));
    case 'disconnect':
    case 'reconnect':
      return client.setConnected(event === 'reconnect');
    case 'restart':
      await client.restart();
      await client.openBoard(boardId);
      return;
    default:
      faults.add(event);
  }
}

/** A text may be gone only if it is kept as another version, or its replacer had seen it. */
function findMissingEdits(operations: readonly Operation[], snapshot: ChangeSet): Operation[] {
  const knownTexts = new Set<unknown>([
    ...snapshot.cards.flatMap(card => [card.title, card.notes]),
    ...snapshot.conflictingValues.map(version => version.value),
    ...operations
      .filter(({ type }) => type === 'card:upsert')
      .flatMap(({ previousFields }) => [previousFields?.title, previousFields?.notes]),
  ]);
  return operations.filter(operation => {
    const { type, recordId, fields, isUndo } = operation;
    const { table } = OPERATION_TYPES[type];
    const record = table && snapshot[table].find(({ id }) => id === recordId);
    if (table && table !== 'reactions' && isCreation(operation) && !record) {
      return true;
    }
    // The server withholds the text of a deleted comment.
    if (!record || isUndo || (table === 'comments' && record.deletedAt !== null)) {
      return false;
    }
    const isOnlyWriter = (name: string) =>
      operations.every(
        other => other === operation || other.recordId !== recordId || !(name in other.fields)
      );
    const storedFields: Record<string, unknown> = record;
    return Object.entries(fields).some(([name, value]) =>
      type === 'card:upsert' && (name === 'title' || name === 'notes')
        ? value !== '' && !knownTexts.has(value)
        : name in record &&
          isOnlyWriter(name) &&
          JSON.stringify(storedFields[name]) !== JSON.stringify(value)
    );
  });
}

afterEach(stopClients);

it('brings three devices to the database under random edits and faults', async () => {
  const stepsArbitrary = fc.noBias(fc.array(stepArbitrary, { minLength: 150, maxLength: 150 }));
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const owner = await TestAccount.create();
    const cards = [0, 1, 2].map(x => buildCard({ title: `Card ${x}`, x }));
    const boardId = await owner.createBoard('Shared', cards);
    const accounts = [owner, await addEditor(owner, boardId), await addEditor(owner, boardId)];
    const acknowledged = new Map<string, Operation>();
    const devices = await Promise.all(
      accounts.map(async (account, index): Promise<Device> => {
        const faults = new Set<DeviceEvent>();
        const client = await openOnDevice(account, boardId, {
          clockOffsetMs: CLOCK_OFFSETS_MS[index],
          wrapTransport: transport => injectFaults(transport, faults, acknowledged),
        });
        return { client, faults };
      })
    );

    for (const [stepIndex, { deviceIndex, action, delayMs }] of steps.entries()) {
      const device = devices[deviceIndex] as Device;
      const { client } = device;
      if (typeof action === 'string') {
        await applyDeviceEvent(device, boardId, action);
      } else {
        const records = client.getRecords(boardId);
        client.applyEdit(
          boardId,
          ...buildRandomEdit(action, records, client.account.id, `Edit ${stepIndex}`)
        );
      }
      // Varies how edits interleave with requests; no assertion depends on it.
      await delay(delayMs);
    }

    const clients = devices.map(device => device.client);
    clients.forEach(client => client.setConnected(true));
    const snapshot = await expectConvergence(owner, boardId, clients);
    expect(acknowledged.size).toBeGreaterThan(40);
    expect(findMissingEdits(Array.from(acknowledged.values()), snapshot)).toEqual([]);
    for (const client of clients) {
      expect(client.getState().sync.recoveries).toEqual({});
      client.setConnected(false);
      await client.flushWrites();
      await client.restart();
      await client.openBoard(boardId);
      expect(getClientContent(client.getRecords(boardId))).toEqual(getServerContent(snapshot));
    }
    await stopClients();
  });

  await fc.assert(property, { seed: SEED, numRuns: 4, endOnFailure: true });
});
