import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import { splitIntoBatches } from '../../domain/collections';
import { createTaskQueue, forEachWithYield } from '../scheduling';
import { decodeValue, encodeValue, type ReadResult } from './storedValue';

export type KeyValueStorage = Pick<AsyncStorage, 'getMany' | 'setMany' | 'removeMany'>;

export interface StorageHealth {
  /** The latest write failed. Its values are held in memory and retried. */
  hasWriteError: boolean;
  /** A value was corrupt or unreadable since launch. */
  hasDamagedData: boolean;
}

/** `setMany` is atomic but cannot delete, so a removal is first written as this value. */
const TOMBSTONE = '';
const KEYS_PER_QUERY = 200;
const RETRY_DELAY_MS = 3000;

const getQuarantineKey = (key: string) => `corrupt/${key}`;

/**
 * Validated, versioned values over AsyncStorage. All `write` and `remove` calls of one synchronous
 * block reach the disk in one transaction, and transactions commit in order.
 */
export class Database {
  readonly health = createStore<StorageHealth>(() => ({
    hasWriteError: false,
    hasDamagedData: false,
  }));

  private readonly pendingTexts = new Map<string, string>();
  private readonly enqueue = createTaskQueue();
  private isFlushQueued = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly storage: KeyValueStorage) {}

  async read<Value>(key: string, schema: v.GenericSchema<unknown, Value>) {
    const [result] = await this.readMany([key], schema);
    return result as ReadResult<Value>;
  }

  /** Returns one result per key, in order. Pending writes are visible. */
  async readMany<Value>(keys: readonly string[], schema: v.GenericSchema<unknown, Value>) {
    const results: ReadResult<Value>[] = [];
    for (const batch of splitIntoBatches(keys, KEYS_PER_QUERY)) {
      const pendingTexts = new Map(this.pendingTexts);
      const storedTexts = await this.readTexts(batch);
      await forEachWithYield(batch, (key) => {
        results.push(this.decodeText(key, pendingTexts.get(key) ?? storedTexts[key], schema));
      });
    }
    return results;
  }

  write(key: string, value: unknown): void {
    this.stageText(key, encodeValue(value));
  }

  remove(key: string): void {
    this.stageText(key, TOMBSTONE);
  }

  /** Resolves once every earlier write is on disk. After a rejection the writes are retried. */
  flush(): Promise<void> {
    return this.enqueue(() => this.commitPending());
  }

  /**
   * Writes replaceable data in a transaction of its own, which is not retried: a large value that
   * does not fit on the disk must not hold back the learner's answers. `undefined` removes a key.
   */
  async writeOnce(values: Map<string, unknown>): Promise<void> {
    const texts = new Map<string, string>();
    await forEachWithYield([...values], ([key, value]) => {
      texts.set(key, value === undefined ? TOMBSTONE : encodeValue(value));
    });
    await this.enqueue(() => this.commit(texts));
  }

  /** A key that cannot be read is absent from the result. */
  private async readTexts(keys: string[]): Promise<Record<string, string | null>> {
    try {
      return await this.storage.getMany(keys);
    } catch {
      if (keys.length === 1) return {};
      const results = await Promise.all(keys.map((key) => this.readTexts([key])));
      return Object.fromEntries(results.flatMap((result) => Object.entries(result)));
    }
  }

  private decodeText<Value>(
    key: string,
    text: string | null | undefined,
    schema: v.GenericSchema<unknown, Value>,
  ): ReadResult<Value> {
    if (text === null || text === TOMBSTONE) return { status: 'missing' };
    const result =
      text === undefined ? { status: 'unreadable' as const } : decodeValue(text, schema);
    if (result.status !== 'found') this.health.setState({ hasDamagedData: true });
    if (text && result.status === 'corrupt') this.stageText(getQuarantineKey(key), text);
    return result;
  }

  private stageText(key: string, text: string): void {
    this.pendingTexts.set(key, text);
    if (!this.isFlushQueued) this.flushInBackground();
  }

  private flushInBackground(): void {
    this.isFlushQueued = true;
    // `commitPending` reports a failure through `health` and schedules the retry.
    this.flush().catch(() => undefined);
  }

  private async commitPending(): Promise<void> {
    this.isFlushQueued = false;
    if (this.pendingTexts.size === 0) return;
    clearTimeout(this.retryTimer);
    const texts = new Map(this.pendingTexts);
    try {
      await this.commit(texts);
    } catch (error) {
      this.health.setState({ hasWriteError: true });
      this.retryTimer = setTimeout(() => this.flushInBackground(), RETRY_DELAY_MS);
      throw error;
    }
    for (const [key, text] of texts) {
      if (this.pendingTexts.get(key) === text) this.pendingTexts.delete(key);
    }
    if (this.health.getState().hasWriteError) this.health.setState({ hasWriteError: false });
  }

  private async commit(texts: Map<string, string>): Promise<void> {
    await this.storage.setMany(Object.fromEntries(texts));
    const removedKeys = [...texts.keys()]
      .filter((key) => texts.get(key) === TOMBSTONE)
      .flatMap((key) => [key, getQuarantineKey(key)]);
    for (const batch of splitIntoBatches(removedKeys, KEYS_PER_QUERY)) {
      // A tombstone that stays behind reads as missing, so a failure here loses nothing.
      await this.storage.removeMany(batch).catch(() => undefined);
    }
  }
}
