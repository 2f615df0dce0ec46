import type { KeyValueStorage } from '../../src/services/device/keyValueStorage';

export interface FakeKeyValueStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** While true, every write fails. */
  isFull: boolean;
}

export function createFakeKeyValueStorage(): FakeKeyValueStorage {
  const values = new Map<string, string>();
  const storage: FakeKeyValueStorage = {
    values,
    isFull: false,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
    async multiSet(entries) {
      if (storage.isFull) {
        throw new Error('database or disk is full');
      }
      entries.forEach(([key, value]) => values.set(key, value));
    },
    setItem: (key, value) => storage.multiSet([[key, value]]),
  };
  return storage;
}
