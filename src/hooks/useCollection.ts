import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

import type { CollectionDefinition } from '../services/storage/collection';
import { useSession } from '../store/contexts';
import { showSaveError } from './errorMessages';

const VALUE_ID = 'value';

export function useCollection<Item>(definition: CollectionDefinition<Item>) {
  const { store, saveItem, deleteItems } =
    useSession().storage.getCollection(definition);
  const { itemsById, isLoaded, loadError } = useStore(store);
  const items = useMemo(() => [...itemsById.values()], [itemsById]);
  if (loadError) {
    throw loadError;
  }
  return { items, itemsById, isLoaded, saveItem, deleteItems };
}

export interface StoredValueDefinition<
  Value,
> extends CollectionDefinition<Value> {
  defaultValue: Value;
}

/** One value that stays on the device. A failed write shows a toast. */
export function useStoredValue<Value>(
  definition: StoredValueDefinition<Value>,
) {
  const collection = useSession().storage.getCollection(definition);
  const { itemsById, isLoaded } = useCollection(definition);
  const { defaultValue } = definition;
  const updateValue = useCallback(
    async (getNextValue: (value: Value) => Value) => {
      if (!collection.store.getState().isLoaded) {
        await collection.loading;
      }
      const value =
        collection.store.getState().itemsById.get(VALUE_ID) ?? defaultValue;
      await collection
        .saveItem(VALUE_ID, getNextValue(value))
        .catch(showSaveError);
    },
    [collection, defaultValue],
  );
  return {
    value: itemsById.get(VALUE_ID) ?? defaultValue,
    isLoaded,
    updateValue,
  };
}
