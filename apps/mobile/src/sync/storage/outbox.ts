import type { Operation } from '../../records/types';
import { TaskQueue } from '../taskQueue';
import type { JsonStorage } from './jsonStorage';

const ENTRY_KEY_PREFIX = 'outbox/';
const TEXT_BUFFER_KEY = 'textBuffer';

export type OutboxContent =
  | { kind: 'operation'; operation: Operation }
  | { kind: 'createBoard'; title: string; createdAt: string }
  | { kind: 'deleteBoard' };

export type OutboxEntry = OutboxContent & { sequence: number; boardId: string };

/** The operation that the text being typed will become. */
export interface TextBuffer {
  boardId: string;
  operation: Operation;
}

function getEntryKey({ sequence }: OutboxEntry): string {
  return ENTRY_KEY_PREFIX + sequence;
}

export function getOperations(entries: Iterable<OutboxEntry>): Operation[] {
  return Array.from(entries).flatMap(entry => (entry.kind === 'operation' ? entry.operation : []));
}

/** One account's unsent changes. Methods change memory at once, and `persist` stores them. */
export class Outbox {
  /** A Set iterates in insertion order, which is the order of `sequence`. */
  private readonly entriesByBoardId = new Map<string, Set<OutboxEntry>>();
  private readonly unstoredEntries = new Set<OutboxEntry>();
  private readonly writeQueue = new TaskQueue();
  private nextSequence = 0;
  private textBuffer: TextBuffer | null = null;
  private storedTextBuffer: TextBuffer | null = null;

  constructor(private readonly storage: JsonStorage) {}

  /** Text that was being typed when the app stopped becomes the last entry. */
  async load(): Promise<void> {
    const entries = await this.storage.readCollection<OutboxEntry>(ENTRY_KEY_PREFIX);
    const buffer = await this.storage.readValue<TextBuffer>(TEXT_BUFFER_KEY);
    for (const entry of entries.sort((first, second) => first.sequence - second.sequence)) {
      this.insertEntry(entry);
    }
    this.storedTextBuffer = buffer;
    if (buffer && !getOperations(entries).some(({ id }) => id === buffer.operation.id)) {
      this.addEntry(buffer.boardId, { kind: 'operation', operation: buffer.operation });
    }
  }

  addEntry(boardId: string, content: OutboxContent): void {
    const entry = { ...content, boardId, sequence: this.nextSequence };
    this.insertEntry(entry);
    this.unstoredEntries.add(entry);
  }

  getBoardIds(): string[] {
    return Array.from(this.entriesByBoardId.keys());
  }

  getEntries(boardId: string): ReadonlySet<OutboxEntry> {
    return this.entriesByBoardId.get(boardId) ?? new Set();
  }

  getFirstEntry(boardId: string): OutboxEntry | undefined {
    return this.getEntries(boardId).values().next().value;
  }

  /** Includes the text buffer. */
  countChanges(boardId: string): number {
    return this.getEntries(boardId).size + (this.textBuffer?.boardId === boardId ? 1 : 0);
  }

  /** Their keys stay in storage until `removeStoredEntries`, once the cache holds their effect. */
  settleEntries(entries: readonly OutboxEntry[]): void {
    for (const entry of entries) {
      const boardEntries = this.entriesByBoardId.get(entry.boardId);
      boardEntries?.delete(entry);
      if (boardEntries?.size === 0) {
        this.entriesByBoardId.delete(entry.boardId);
      }
      this.unstoredEntries.delete(entry);
    }
  }

  removeStoredEntries(entries: readonly OutboxEntry[]): Promise<void> {
    return this.writeQueue.runTask(() => this.storage.removeKeys(entries.map(getEntryKey)));
  }

  getTextBuffer(): TextBuffer | null {
    return this.textBuffer;
  }

  setTextBuffer(buffer: TextBuffer | null): void {
    this.textBuffer = buffer;
  }

  /** Entries go first, so that committed text is stored before its buffer is overwritten. */
  persist(): Promise<void> {
    return this.writeQueue.runTask(async () => {
      const entries = Array.from(this.unstoredEntries);
      const buffer = this.textBuffer;
      await this.storage.writeJson(
        entries.map(entry => [getEntryKey(entry), JSON.stringify(entry)])
      );
      entries.forEach(entry => this.unstoredEntries.delete(entry));
      if (buffer !== this.storedTextBuffer) {
        await (buffer
          ? this.storage.writeValue(TEXT_BUFFER_KEY, buffer)
          : this.storage.removeKeys([TEXT_BUFFER_KEY]));
        this.storedTextBuffer = buffer;
      }
    });
  }

  private insertEntry(entry: OutboxEntry): void {
    const boardEntries = this.entriesByBoardId.get(entry.boardId) ?? new Set();
    this.entriesByBoardId.set(entry.boardId, boardEntries.add(entry));
    this.nextSequence = entry.sequence + 1;
  }
}
