import { listKeys, type KeyValueStorage } from '../../native/keyValueStorage';

/** Part of every key. A new version needs a migration for `outbox/`, `textBuffer` and recoveries. */
const FORMAT_VERSION = 1;

export class StorageError extends Error {
  constructor(cause: unknown) {
    super(`device storage failed: ${String(cause)}`);
  }
}

function parseJson(json: string | null | undefined): unknown {
  try {
    return json ? JSON.parse(json) : null;
  } catch {
    return null;
  }
}

/** One account's sync data. Keys are relative, and every failure is a `StorageError`. */
export class JsonStorage {
  private readonly prefix: string;
  private readonly activeCalls = new Set<Promise<unknown>>();
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    accountPrefix: string
  ) {
    this.prefix = `${accountPrefix}sync/v${FORMAT_VERSION}/`;
  }

  /** A missing or malformed value reads as null. */
  async readValues<Value>(keys: readonly string[]): Promise<(Value | null)[]> {
    const fullKeys = keys.map(key => this.prefix + key);
    const values = keys.length > 0 ? await this.call(() => this.storage.getMany(fullKeys)) : {};
    return fullKeys.map(key => parseJson(values[key]) as Value | null);
  }

  async readValue<Value>(key: string): Promise<Value | null> {
    const [value] = await this.readValues<Value>([key]);
    return value ?? null;
  }

  /** The readable values of all keys that start with `keyPrefix`. */
  async readCollection<Value>(keyPrefix: string): Promise<Value[]> {
    const values = await this.readValues<Value>(await this.listKeys(keyPrefix));
    return values.filter(value => value !== null);
  }

  async writeJson(entries: readonly (readonly [key: string, json: string])[]): Promise<void> {
    if (entries.length > 0) {
      const values = Object.fromEntries(entries.map(([key, json]) => [this.prefix + key, json]));
      await this.call(() => this.storage.setMany(values));
    }
  }

  writeValue(key: string, value: unknown): Promise<void> {
    return this.writeJson([[key, JSON.stringify(value)]]);
  }

  async removeKeys(keys: readonly string[]): Promise<void> {
    if (keys.length > 0) {
      await this.call(() => this.storage.removeMany(keys.map(key => this.prefix + key)));
    }
  }

  async listKeys(keyPrefix: string): Promise<string[]> {
    const keys = await this.call(() => listKeys(this.storage, this.prefix + keyPrefix));
    return keys.map(key => key.slice(this.prefix.length));
  }

  /** After this resolves nothing more is written, so the account's keys can be erased. */
  async close(): Promise<void> {
    this.isClosed = true;
    await Promise.allSettled(this.activeCalls);
  }

  private async call<Result>(method: () => Promise<Result>): Promise<Result> {
    if (this.isClosed) {
      throw new StorageError('the session has ended');
    }
    const call = method();
    this.activeCalls.add(call);
    try {
      return await call;
    } catch (error) {
      throw new StorageError(error);
    } finally {
      this.activeCalls.delete(call);
    }
  }
}
