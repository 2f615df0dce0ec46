import type { GenericSchema } from 'valibot';
import { createStore } from 'zustand/vanilla';

import type { Services } from '../services';
import {
  type Collection,
  type CollectionDefinition,
  createCollection,
} from '../storage/collection';
import { openEncryptionCodec } from '../storage/encryption';
import { memoizeSuccess } from '../storage/memoizeSuccess';
import { createSerialQueue } from '../storage/serialQueue';
import { createTable, StorageError, type Table } from '../storage/table';

type StorageServices = Pick<Services, 'crypto' | 'secrets' | 'storage'>;

interface TableDefinition<Value> {
  name: string;
  schema: GenericSchema<unknown, Value>;
  isEncrypted?: boolean;
  /** Runs before damaged values are set aside. */
  onDamage?: () => Promise<void>;
}

/** One user's tables and collections. Writes reach storage in call order. */
export class UserStorage {
  /** The number of stored values that could not be read since launch. */
  readonly damagedCount = createStore(() => 0);

  private readonly collections = new Map<string, unknown>();
  private readonly enqueueWrite = createSerialQueue();
  private readonly getCodec = memoizeSuccess(() =>
    openEncryptionCodec(this.services, this.userId),
  );
  private isClosed = false;

  constructor(
    private readonly services: StorageServices,
    private readonly userId: string,
  ) {}

  openTable<Value>({
    name,
    schema,
    isEncrypted,
    onDamage,
  }: TableDefinition<Value>): Table<Value> {
    const table = createTable({
      storage: this.services.storage,
      userId: this.userId,
      name,
      schema,
      getCodec: isEncrypted ? this.getCodec : undefined,
      onDamage: async (valueCount) => {
        this.damagedCount.setState((count) => count + valueCount);
        await onDamage?.();
      },
    });
    return {
      readAll: table.readAll,
      write: (entries) => this.writeWhileOpen(() => table.write(entries)),
      remove: (keys) => this.writeWhileOpen(() => table.remove(keys)),
    };
  }

  getCollection<Item>(
    definition: CollectionDefinition<Item>,
  ): Collection<Item> {
    if (!this.collections.has(definition.name)) {
      const table = this.openTable({
        ...definition,
        name: `local:${definition.name}`,
      });
      this.collections.set(definition.name, createCollection(table));
    }
    return this.collections.get(definition.name) as Collection<Item>;
  }

  /** Resolves after the last write, so that a late response cannot restore erased data. */
  close(): Promise<void> {
    return this.enqueueWrite(async () => {
      this.isClosed = true;
    });
  }

  private writeWhileOpen(write: () => Promise<void>): Promise<void> {
    return this.enqueueWrite(async () => {
      if (this.isClosed) {
        throw new StorageError(`The storage of user ${this.userId} is closed`);
      }
      await write();
    });
  }
}
