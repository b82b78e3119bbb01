import type { KeyValueStorage } from '@/shared/storage/keyValueStorage';

const MAX_READABLE_BYTES = 2 * 1024 * 1024;

/**
 * In-memory storage with the platforms' limits: `multiSet` and `multiRemove` change one key at a
 * time, as on iOS, and a value of over 2 MB is written but cannot be read, as on Android.
 */
export class FakeStorage implements KeyValueStorage {
  /** The keys of all writes and removals, in order. */
  writtenKeys: string[] = [];
  readKeys: string[] = [];
  /** The number of further writes that succeed. Later ones throw, as on a full disk or a kill. */
  remainingWriteCount = Infinity;
  isReadFailing = false;

  constructor(public values = new Map<string, string>()) {}

  async getAllKeys() {
    if (this.isReadFailing) throw new Error('Read failed');
    return [...this.values.keys()];
  }

  async multiGet(keys: readonly string[]) {
    if (this.isReadFailing) throw new Error('Read failed');
    return keys.map((key): [string, string | null] => {
      const value = this.values.get(key) ?? null;
      if (Buffer.byteLength(value ?? '') > MAX_READABLE_BYTES) throw new Error('Row too big');
      this.readKeys.push(key);
      return [key, value];
    });
  }

  async multiSet(entries: [string, string][]) {
    for (const [key, value] of entries) {
      this.recordWrite(key);
      this.values.set(key, value);
    }
  }

  async multiRemove(keys: readonly string[]) {
    for (const key of keys) {
      this.recordWrite(key);
      this.values.delete(key);
    }
  }

  private recordWrite(key: string) {
    if (this.remainingWriteCount <= 0) throw new Error('Write failed');
    this.remainingWriteCount -= 1;
    this.writtenKeys.push(key);
  }
}
