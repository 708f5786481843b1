import type { Board, BoardSnapshot, ChangeSet, Member, RecordLists } from '../../records/types';
import { MAX_CHUNK_LENGTH, mergeChunks, serializeChunks, type Chunk } from './chunks';
import type { JsonStorage } from './jsonStorage';

/** This many small chunks at the end of the log are merged. */
const MAX_SMALL_CHUNK_COUNT = 32;

interface ChunkDescriptor {
  number: number;
  length: number;
}

/** Written after the chunks that it lists, so that an interrupted write changes nothing. */
export interface Manifest {
  epoch: string;
  revision: number;
  board: Board;
  members: Member[];
  chunks: ChunkDescriptor[];
  /** The total chunk length when no record was stored twice. */
  compactedLength: number;
}

function getTotalLength(chunks: readonly ChunkDescriptor[]): number {
  return chunks.reduce((total, chunk) => total + chunk.length, 0);
}

/** The index of the first chunk to merge, or null. Keeps the amortized cost of a write constant. */
function findCompactionIndex({ chunks, compactedLength }: Manifest): number | null {
  if (getTotalLength(chunks) > 2 * (compactedLength + MAX_CHUNK_LENGTH)) {
    return 0;
  }
  let index = chunks.length;
  while (index > 0 && (chunks[index - 1]?.length ?? 0) < MAX_CHUNK_LENGTH / 2) {
    index -= 1;
  }
  return chunks.length - index >= MAX_SMALL_CHUNK_COUNT ? index : null;
}

/**
 * One board's confirmed records, as a log of chunks: a write costs what changed, and needs no
 * board in memory. Calls on one instance must not overlap.
 */
export class BoardCache {
  /** Undefined until it has been read. */
  private manifest: Manifest | null | undefined;
  private hasUnreadableChunk = false;

  constructor(
    private readonly storage: JsonStorage,
    private readonly keyPrefix: string
  ) {}

  async getManifest(): Promise<Manifest | null> {
    if (this.manifest === undefined) {
      this.manifest = await this.storage.readValue<Manifest>(`${this.keyPrefix}manifest`);
    }
    return this.hasUnreadableChunk ? null : this.manifest;
  }

  /** Null when the board is not cached or a chunk is unreadable. */
  async readSnapshot(): Promise<BoardSnapshot | null> {
    const manifest = await this.getManifest();
    const lists = manifest && (await this.readChunks(manifest.chunks));
    if (!manifest || !lists) {
      return null;
    }
    const { epoch, revision, board, members } = manifest;
    return { ...lists, boardId: board.id, epoch, fromRevision: 0, revision, board, members };
  }

  async writeSnapshot(snapshot: BoardSnapshot): Promise<void> {
    await this.getManifest();
    const previousChunks = this.manifest?.chunks ?? [];
    const chunks = await this.writeChunks(snapshot, previousChunks);
    const { epoch, revision, board } = snapshot;
    const members = snapshot.members ?? [];
    const compactedLength = getTotalLength(chunks);
    await this.writeManifest({ epoch, revision, board, members, chunks, compactedLength });
    await this.removeChunks(previousChunks);
  }

  /** Returns false, having written nothing, when `changes` does not continue the cached revision. */
  async appendChanges(changes: ChangeSet): Promise<boolean> {
    const manifest = await this.getManifest();
    if (!manifest || manifest.epoch !== changes.epoch || changes.fromRevision > manifest.revision) {
      return false;
    }
    if (changes.revision > manifest.revision) {
      const nextManifest = {
        ...manifest,
        revision: changes.revision,
        board: changes.board ?? manifest.board,
        members: changes.members ?? manifest.members,
        chunks: [...manifest.chunks, ...(await this.writeChunks(changes, manifest.chunks))],
      };
      await this.writeManifest(nextManifest);
      await this.compactChunks(nextManifest);
    }
    return true;
  }

  async clear(): Promise<void> {
    await this.storage.removeKeys(await this.storage.listKeys(this.keyPrefix));
    this.manifest = null;
  }

  private async compactChunks(manifest: Manifest): Promise<void> {
    const index = findCompactionIndex(manifest);
    if (index === null) {
      return;
    }
    const mergedChunks = manifest.chunks.slice(index);
    const lists = await this.readChunks(mergedChunks);
    if (!lists) {
      return;
    }
    const newChunks = await this.writeChunks(lists, manifest.chunks);
    await this.writeManifest({
      ...manifest,
      chunks: [...manifest.chunks.slice(0, index), ...newChunks],
      compactedLength: index === 0 ? getTotalLength(newChunks) : manifest.compactedLength,
    });
    await this.removeChunks(mergedChunks);
  }

  /** After an unreadable chunk the board counts as not cached, so that it is fetched again. */
  private async readChunks(descriptors: readonly ChunkDescriptor[]): Promise<RecordLists | null> {
    const keys = descriptors.map(chunk => this.getChunkKey(chunk));
    const values = await this.storage.readValues<Chunk>(keys).catch(() => null);
    const chunks = values?.filter(chunk => chunk !== null);
    if (chunks?.length !== descriptors.length) {
      this.hasUnreadableChunk = true;
      return null;
    }
    return mergeChunks(chunks);
  }

  private async writeChunks(
    lists: RecordLists,
    existingChunks: readonly ChunkDescriptor[]
  ): Promise<ChunkDescriptor[]> {
    const firstNumber = (existingChunks.at(-1)?.number ?? 0) + 1;
    const descriptors: ChunkDescriptor[] = [];
    for (const json of serializeChunks(lists)) {
      const descriptor = { number: firstNumber + descriptors.length, length: json.length };
      await this.storage.writeJson([[this.getChunkKey(descriptor), json]]);
      descriptors.push(descriptor);
    }
    return descriptors;
  }

  private async writeManifest(manifest: Manifest): Promise<void> {
    await this.storage.writeValue(`${this.keyPrefix}manifest`, manifest);
    this.manifest = manifest;
    this.hasUnreadableChunk = false;
  }

  private removeChunks(descriptors: readonly ChunkDescriptor[]): Promise<void> {
    return this.storage.removeKeys(descriptors.map(chunk => this.getChunkKey(chunk)));
  }

  private getChunkKey({ number }: ChunkDescriptor): string {
    return `${this.keyPrefix}chunks/${number}`;
  }
}
