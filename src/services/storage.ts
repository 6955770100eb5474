import AsyncStorage from '@react-native-async-storage/async-storage';

export interface StorageService {
  /** Returns one value per key, in order; null for a missing key. */
  getValues(keys: readonly string[]): Promise<(string | null)[]>;
  setValue(key: string, value: string): Promise<void>;
  removeValues(keys: readonly string[]): Promise<void>;
  listKeys(): Promise<readonly string[]>;
}

export function createStorageAdapter(): StorageService {
  return {
    async getValues(keys) {
      const valuesByKey = new Map(await AsyncStorage.multiGet(keys));
      return keys.map((key) => valuesByKey.get(key) ?? null);
    },
    setValue: (key, value) => AsyncStorage.setItem(key, value),
    // AsyncStorage rejects an empty key list.
    removeValues: async (keys) => (keys.length > 0 ? AsyncStorage.multiRemove(keys) : undefined),
    listKeys: () => AsyncStorage.getAllKeys(),
  };
}
