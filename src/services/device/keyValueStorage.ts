import AsyncStorage, {
  type AsyncStorageStatic,
} from '@react-native-async-storage/async-storage';

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'getItem' | 'multiGet' | 'multiRemove' | 'multiSet' | 'setItem'
>;

export const deviceKeyValueStorage: KeyValueStorage = AsyncStorage;
