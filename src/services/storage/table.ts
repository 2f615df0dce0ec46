import * as v from 'valibot';

import type { KeyValueStorage } from '../device/keyValueStorage';

// Each batch is a separate task, so a large table does not block input.
const READ_BATCH_SIZE = 50;

export class StorageError extends Error {}

export interface Codec {
  encode(text: string): Promise<string>;
  decode(storedText: string): Promise<string>;
}

export interface TableOptions<Value> {
  storage: KeyValueStorage;
  userId: string;
  name: string;
  schema: v.GenericSchema<unknown, Value>;
  getCodec?: () => Promise<Codec>;
  /** Called with the number of values that failed validation. */
  onDamage(valueCount: number): Promise<void> | void;
}

/** JSON values of one schema, each under the key `<userId>:<name>:<key>`. */
export interface Table<Value> {
  readAll(): Promise<Map<string, Value>>;
  write(entries: readonly (readonly [string, Value])[]): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
}

export function createTable<Value>({
  storage,
  userId,
  name,
  schema,
  getCodec,
  onDamage,
}: TableOptions<Value>): Table<Value> {
  const prefix = `${userId}:${name}:`;

  /** Keeps unreadable values under another key, so that they are reported once. */
  async function moveInvalidEntries(
    entries: [string, string][],
  ): Promise<void> {
    await onDamage(entries.length);
    await storage.multiSet(
      entries.map(([key, text]) => [`${userId}:damaged:${name}:${key}`, text]),
    );
    await storage.multiRemove(entries.map(([key]) => prefix + key));
  }

  return {
    async readAll() {
      const storageKeys = (await storage.getAllKeys()).filter((key) =>
        key.startsWith(prefix),
      );
      const codec = await getCodec?.();
      const values = new Map<string, Value>();
      const damagedEntries: [string, string][] = [];
      for (
        let start = 0;
        start < storageKeys.length;
        start += READ_BATCH_SIZE
      ) {
        const batch = await storage.multiGet(
          storageKeys.slice(start, start + READ_BATCH_SIZE),
        );
        for (const [storageKey, storedText] of batch) {
          const key = storageKey.slice(prefix.length);
          const text = storedText ?? '';
          try {
            const json = codec ? await codec.decode(text) : text;
            values.set(
              key,
              v.parse(schema, JSON.parse(json), { abortEarly: true }),
            );
          } catch {
            damagedEntries.push([key, text]);
          }
        }
      }
      if (damagedEntries.length > 0) {
        // On a full device the values stay in place until the next read.
        await moveInvalidEntries(damagedEntries).catch(() => undefined);
      }
      return values;
    },

    async write(entries) {
      if (entries.length === 0) {
        return;
      }
      const codec = await getCodec?.();
      const storedEntries: [string, string][] = [];
      for (const [key, value] of entries) {
        const json = JSON.stringify(value);
        storedEntries.push([
          prefix + key,
          codec ? await codec.encode(json) : json,
        ]);
      }
      try {
        await storage.multiSet(storedEntries);
      } catch (cause) {
        throw new StorageError(
          `Cannot write ${entries.length} values to table ${name}`,
          { cause },
        );
      }
    },

    async remove(keys) {
      if (keys.length > 0) {
        await storage.multiRemove(keys.map((key) => prefix + key));
      }
    },
  };
}

export async function removeUserTables(
  storage: KeyValueStorage,
  userId: string,
): Promise<void> {
  const keys = (await storage.getAllKeys()).filter((key) =>
    key.startsWith(`${userId}:`),
  );
  if (keys.length > 0) {
    await storage.multiRemove(keys);
  }
}
