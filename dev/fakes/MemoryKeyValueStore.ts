import type { EnumerableKeyValueStore } from '@/service/device/types';

export class MemoryKeyValueStore implements EnumerableKeyValueStore {
  readonly valueByKey = new Map<string, string>();
  isFull = false;

  async getItem(key: string): Promise<string | null> {
    return this.valueByKey.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.isFull) throw new Error('database or disk is full');
    this.valueByKey.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.valueByKey.delete(key);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.valueByKey.keys()].sort();
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    return keys.map((key) => [key, this.valueByKey.get(key) ?? null]);
  }
}
