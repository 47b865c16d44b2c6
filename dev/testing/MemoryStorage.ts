import type { KeyValueStorage } from '../../src/services/storage/database';

/** A phone's storage with faults to inject. Like the real one, `setMany` is all or nothing. */
export class MemoryStorage implements KeyValueStorage {
  readonly unreadableKeys = new Set<string>();
  /** The characters of each successful `setMany`, in order. */
  readonly writeSizes: number[] = [];
  readonly readKeys: string[] = [];
  /** `setMany` rejects once this many further calls have succeeded. */
  remainingWriteCount = Infinity;

  constructor(readonly values = new Map<string, string>()) {}

  /** The storage that the next launch would find if the app were killed now. */
  clone(): MemoryStorage {
    return new MemoryStorage(new Map(this.values));
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    const unreadableKey = keys.find((key) => this.unreadableKeys.has(key));
    if (unreadableKey) throw new Error(`Injected read failure for key ${unreadableKey}`);
    this.readKeys.push(...keys);
    return Object.fromEntries(keys.map((key) => [key, this.values.get(key) ?? null]));
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    if (this.remainingWriteCount <= 0) throw new Error('Injected write failure: disk full');
    this.remainingWriteCount -= 1;
    for (const [key, value] of Object.entries(entries)) this.values.set(key, value);
    this.writeSizes.push(Object.values(entries).reduce((total, value) => total + value.length, 0));
  }

  async removeMany(keys: string[]): Promise<void> {
    for (const key of keys) this.values.delete(key);
  }
}
