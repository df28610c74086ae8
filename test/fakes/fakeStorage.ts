import type { KeyValueStorage } from '@/services/storage/keyValueStorage';

const BYTES_PER_MB = 1024 * 1024;

/** Android accepts a larger value, and then fails to read it. */
const MAX_READABLE_VALUE_BYTES = 2 * BYTES_PER_MB;

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** An in-memory storage with Android's size limits. */
export class FakeStorage implements KeyValueStorage {
  readonly values: Map<string, string>;
  /** The database size that the app's Android configuration sets. */
  capacityBytes = 64 * BYTES_PER_MB;
  shouldFailRead: (key: string) => boolean = () => false;
  /** Every write and every removal of one key fails once this reaches 0. */
  remainingWriteCount = Infinity;
  writeCount = 0;
  private readonly byteCounts = new Map<string, number>();

  constructor(entries: Record<string, string> = {}) {
    this.values = new Map(Object.entries(entries));
    this.values.forEach((value, key) => this.byteCounts.set(key, countBytes(value)));
  }

  getUsedBytes(): number {
    return [...this.byteCounts.values()].reduce((sum, byteCount) => sum + byteCount, 0);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async getItem(key: string): Promise<string | null> {
    if (this.shouldFailRead(key)) throw new Error(`Reading ${key} failed: disk I/O error`);
    if ((this.byteCounts.get(key) ?? 0) > MAX_READABLE_VALUE_BYTES) {
      throw new Error(`Reading ${key} failed: row too big to fit into CursorWindow`);
    }
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    const byteCount = countBytes(value);
    if (this.getUsedBytes() - (this.byteCounts.get(key) ?? 0) + byteCount > this.capacityBytes) {
      throw new Error(`Writing ${key} failed: database or disk is full`);
    }
    this.countWrite(key);
    this.values.set(key, value);
    this.byteCounts.set(key, byteCount);
  }

  /** Removes one key at a time, because the call is not atomic on iOS. */
  async multiRemove(keys: readonly string[]): Promise<void> {
    for (const key of keys) {
      this.countWrite(key);
      this.values.delete(key);
      this.byteCounts.delete(key);
    }
  }

  private countWrite(key: string): void {
    if (this.remainingWriteCount <= 0) throw new Error(`Writing ${key} failed: remainingWriteCount is 0`);
    this.remainingWriteCount -= 1;
    this.writeCount += 1;
  }
}
