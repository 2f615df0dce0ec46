import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { CollectionDefinition } from '../services/storage/collection';
import { useSession } from '../store/contexts';
import { showSaveError } from './errorMessages';

const VALUE_ID = 'value';

/** A failed load is returned as `loadError`, and is tried again at the next mount. */
export function useCollection<Item>(definition: CollectionDefinition<Item>) {
  const { store, load, saveItem, deleteItems } =
    useSession().storage.getCollection(definition);
  const { itemsById, isLoaded } = useStore(store);
  const items = useMemo(() => [...itemsById.values()], [itemsById]);
  const [loadError, setLoadError] = useState<unknown>(null);
  useEffect(() => {
    load().catch(setLoadError);
  }, [load]);
  return {
    items,
    itemsById,
    isLoaded,
    loadError: isLoaded ? null : loadError,
    saveItem,
    deleteItems,
  };
}

/** For a screen that cannot work without the items: a failed load reaches its error boundary. */
export function useRequiredCollection<Item>(
  definition: CollectionDefinition<Item>,
) {
  const collection = useCollection(definition);
  if (collection.loadError) {
    throw collection.loadError;
  }
  return collection;
}

export interface StoredValueDefinition<
  Value,
> extends CollectionDefinition<Value> {
  defaultValue: Value;
}

/** One value that stays on the device. A failed read gives the default, and a failed write a toast. */
export function useStoredValue<Value>(
  definition: StoredValueDefinition<Value>,
) {
  const collection = useSession().storage.getCollection(definition);
  const { itemsById, isLoaded, loadError } = useCollection(definition);
  const { defaultValue } = definition;
  const updateValue = useCallback(
    async (getNextValue: (value: Value) => Value) => {
      try {
        if (!collection.store.getState().isLoaded) {
          await collection.load();
        }
        const value =
          collection.store.getState().itemsById.get(VALUE_ID) ?? defaultValue;
        await collection.saveItem(VALUE_ID, getNextValue(value));
      } catch (error) {
        showSaveError(error);
      }
    },
    [collection, defaultValue],
  );
  return {
    value: itemsById.get(VALUE_ID) ?? defaultValue,
    isLoaded: isLoaded || loadError !== null,
    updateValue,
  };
}
