import type { KeyValueStorage } from '../../src/native/keyValueStorage';

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly entries = new Map<string, string>();
  /** While set, every write and removal rejects with it. */
  writeError: Error | null = null;

  async getItem(key: string) {
    return this.entries.get(key) ?? null;
  }

  async getMany(keys: string[]) {
    return Object.fromEntries(keys.map(key => [key, this.entries.get(key) ?? null]));
  }

  async getAllKeys() {
    return [...this.entries.keys()];
  }

  setItem(key: string, value: string) {
    return this.setMany({ [key]: value });
  }

  async setMany(entries: Record<string, string>) {
    this.assertWritable();
    Object.entries(entries).forEach(([key, value]) => this.entries.set(key, value));
  }

  removeItem(key: string) {
    return this.removeMany([key]);
  }

  async removeMany(keys: string[]) {
    this.assertWritable();
    keys.forEach(key => this.entries.delete(key));
  }

  private assertWritable() {
    if (this.writeError !== null) {
      throw this.writeError;
    }
  }
}
