import type { GenericSchema } from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { memoizeSuccess } from './memoizeSuccess';
import type { Table } from './table';

/** Data that stays on this device. `name` and `schema` are a stored format. */
export interface CollectionDefinition<Item> {
  name: string;
  schema: GenericSchema<unknown, Item>;
  isEncrypted?: boolean;
}

interface CollectionState<Item> {
  itemsById: ReadonlyMap<string, Item>;
  isLoaded: boolean;
}

/**
 * A change shows in `store` at once, so that typing is never delayed. Its
 * promise resolves when the change is stored.
 */
export interface Collection<Item> {
  store: StoreApi<CollectionState<Item>>;
  /** Resolves when the stored items are in `store`. After a failure it reads again. */
  load(): Promise<void>;
  saveItem(id: string, item: Item): Promise<void>;
  deleteItems(ids: readonly string[]): Promise<void>;
}

export function createCollection<Item>(table: Table<Item>): Collection<Item> {
  const store = createStore<CollectionState<Item>>(() => ({
    itemsById: new Map(),
    isLoaded: false,
  }));

  const load = memoizeSuccess(async () => {
    const storedItems = await table.readAll();
    store.setState(({ itemsById }) => ({
      itemsById: new Map([...storedItems, ...itemsById]),
      isLoaded: true,
    }));
  });

  return {
    store,
    load,
    saveItem(id, item) {
      store.setState(({ itemsById }) => ({
        itemsById: new Map(itemsById).set(id, item),
      }));
      return table.write([[id, item]]);
    },
    async deleteItems(ids) {
      if (!store.getState().isLoaded) {
        await load();
      }
      const itemsById = new Map(store.getState().itemsById);
      ids.forEach((id) => itemsById.delete(id));
      store.setState({ itemsById });
      await table.remove(ids);
    },
  };
}
