import { TaskQueue } from '../taskQueue';
import type { JsonStorage } from './jsonStorage';

type Values<Value> = Readonly<Record<string, Value>>;

/** Mirrors an immutable map by id to one key per value, and writes only the values that changed. */
export class StoredCollection<Value> {
  private storedValues: Values<Value> = {};
  private readonly writeQueue = new TaskQueue();

  constructor(
    private readonly storage: JsonStorage,
    private readonly keyPrefix: string
  ) {}

  async load(): Promise<Values<Value>> {
    const entries = await this.storage.readCollection<[string, Value]>(this.keyPrefix);
    this.storedValues = Object.fromEntries(entries);
    return this.storedValues;
  }

  persist(values: Values<Value>): Promise<void> {
    return this.writeQueue.runTask(async () => {
      const { storedValues } = this;
      if (values === storedValues) {
        return;
      }
      const changedEntries = Object.entries(values).filter(
        ([id, value]) => value !== storedValues[id]
      );
      const removedIds = Object.keys(storedValues).filter(id => !(id in values));
      await this.storage.writeJson(
        changedEntries.map(entry => [this.keyPrefix + entry[0], JSON.stringify(entry)])
      );
      await this.storage.removeKeys(removedIds.map(id => this.keyPrefix + id));
      this.storedValues = values;
    });
  }
}
