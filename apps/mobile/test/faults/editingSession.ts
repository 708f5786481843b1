import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { TestAccount } from '../../../../scripts/testAccount';
import { buildCardCreate, buildCardUpdate } from '../../src/records/operations/cardOperations';
import { buildStrokeAppend } from '../../src/records/operations/strokeOperations';
import type { ChangeSet } from '../../src/records/types';
import { selectBoardUnsentCount } from '../../src/sync/selectors';
import { getClientContent, getServerContent } from '../sync/boardContent';
import { SyncClient, waitUntil } from '../sync/syncClient';

const DEVICE_COUNT = 3;
const EDIT_INTERVAL_MS = 60;
const MAX_EDIT_COUNT = 3_000;
const STROKE = { points: [{ x: 1, y: 2, pressure: 0.5 }], color: 'ink', width: 3 };

/** Three devices that run the app's own sync code and keep editing one board. */
export class EditingSession {
  private readonly expectedNotes = new Map<string, string>();
  private readonly expectedStrokeIds = new Set<string>();
  private readonly latestCardIds = new Map<SyncClient, string>();
  private readonly pausedDevices = new Set<SyncClient>();
  private readonly timer = setInterval(() => this.makeEdit(), EDIT_INTERVAL_MS);
  private editCount = 0;

  private constructor(
    readonly owner: TestAccount,
    readonly boardId: string,
    readonly devices: SyncClient[]
  ) {}

  /** Devices are spread over `serverUrls` in turn. */
  static async start(serverUrls: string[]): Promise<EditingSession> {
    const owner = await TestAccount.create();
    const boardId = await owner.createBoard('Faults');
    const devices = [];
    for (let index = 0; index < DEVICE_COUNT; index++) {
      const editor = await TestAccount.create('Editor');
      await owner.addMember(boardId, editor, 'editor');
      const serverUrl = serverUrls[index % serverUrls.length];
      const device = await SyncClient.start({ serverUrl, token: editor.token });
      await device.openBoard(boardId);
      await device.waitUntilJoined(boardId);
      devices.push(device);
    }
    return new EditingSession(owner, boardId, devices);
  }

  waitForEdits(count: number): Promise<void> {
    const expectedCount = this.editCount + count;
    return waitUntil(`${count} more edits are made`, () => this.editCount >= expectedCount);
  }

  /** Waits until the server holds every card made so far, while editing goes on. */
  async waitUntilSaved(): Promise<void> {
    const cardIds = [...this.expectedNotes.keys()];
    await waitUntil('the edits so far are saved', async () => {
      const { cards }: ChangeSet = await this.owner.getBoard(this.boardId);
      const savedIds = new Set(cards.map(card => card.id));
      return cardIds.every(id => savedIds.has(id));
    });
  }

  async restartDevice(device: SyncClient): Promise<void> {
    this.pausedDevices.add(device);
    await device.flushWrites();
    await device.restart();
    await device.openBoard(this.boardId);
    this.pausedDevices.delete(device);
  }

  /** Stops editing, then checks that the server has every edit and every device equals it. */
  async verifyConvergence(): Promise<void> {
    clearInterval(this.timer);
    await waitUntil('every outbox is empty', () =>
      this.devices.every(device => selectBoardUnsentCount(device.getState(), this.boardId) === 0)
    );
    const snapshot: ChangeSet = await this.owner.getBoard(this.boardId);
    assert.deepEqual(
      new Map(snapshot.cards.map(card => [card.id, card.notes])),
      this.expectedNotes
    );
    assert.deepEqual(new Set(snapshot.strokes.map(stroke => stroke.id)), this.expectedStrokeIds);
    assert.deepEqual(snapshot.conflictingValues, []);
    const expectedContent = getServerContent(snapshot);
    await waitUntil('every device equals the server', () =>
      this.devices.every(device =>
        isDeepStrictEqual(getClientContent(device.getRecords(this.boardId)), expectedContent)
      )
    );
  }

  async stop(): Promise<void> {
    clearInterval(this.timer);
    await Promise.all(this.devices.map(device => device.stop()));
  }

  /** Each device in turn creates a card, rewrites its notes twice and draws a stroke. */
  private makeEdit(): void {
    if (this.editCount === MAX_EDIT_COUNT) {
      return;
    }
    const index = this.editCount++;
    const device = this.devices[index % DEVICE_COUNT];
    if (this.pausedDevices.has(device)) {
      return;
    }
    const step = Math.floor(index / DEVICE_COUNT) % 4;
    const notes = `Edit ${index}`;
    const latestCardId = this.latestCardIds.get(device);
    if (step === 3) {
      const [draft] = buildStrokeAppend(STROKE, randomUUID);
      device.applyEdit(this.boardId, draft);
      this.expectedStrokeIds.add(draft.recordId);
    } else if (step > 0 && latestCardId) {
      device.applyEdit(this.boardId, buildCardUpdate(latestCardId, { notes }));
      this.expectedNotes.set(latestCardId, notes);
    } else {
      const cardId = randomUUID();
      device.applyEdit(
        this.boardId,
        buildCardCreate(cardId, { kind: 'idea', x: index, y: 0, notes })
      );
      this.latestCardIds.set(device, cardId);
      this.expectedNotes.set(cardId, notes);
    }
  }
}
